"""Recognises the field of each column, and the app that wrote the file, from the header."""

import re
import tomllib
from collections.abc import Sequence
from functools import lru_cache
from importlib.resources import files

from waxfolio.catalog.normalization import compact_text
from waxfolio.schemas import Currency
from waxfolio.spreadsheets.schemas import ImportField, ImportSource

CURRENCIES_BY_SIGN = {
    **{currency.value: currency for currency in Currency},
    "$": Currency.USD,
    "€": Currency.EUR,
    "£": Currency.GBP,
}
CURRENCY_PATTERN = re.compile(r"[$€£]|(?<![a-z])(?:usd|eur|gbp)(?![a-z])", re.IGNORECASE)
SIGNATURES = {
    ImportSource.WAXFOLIO: {"waxfoliocardid"},
    ImportSource.COLLX: {"collxid"},
    ImportSource.CARD_LADDER: {"investment", "datepurchased"},
    ImportSource.PSA: {"gradeissuer", "certnumber"},
}
SOURCE_NAMES = {
    ImportSource.COLLX: "CollX",
    ImportSource.CARD_LADDER: "Card Ladder",
    ImportSource.PSA: "PSA",
}


@lru_cache(maxsize=4096)
def find_currency(text: str) -> Currency | None:
    match = CURRENCY_PATTERN.search(text)
    return CURRENCIES_BY_SIGN.get(match[0].upper()) if match else None


def get_header_key(name: str) -> str:
    return compact_text(CURRENCY_PATTERN.sub("", name).replace("#", " number"))


def load_header_keys() -> dict[ImportField, list[str]]:
    text = files(__package__).joinpath("column_names.toml").read_text(encoding="utf-8")
    return {
        ImportField(field): [get_header_key(name) for name in names.split(",")]
        for field, names in tomllib.loads(text).items()
    }


HEADER_KEYS_BY_FIELD = load_header_keys()


def recognize_fields(header: Sequence[str]) -> list[ImportField | None]:
    """Return each column's field. Of several columns for one field, the best name wins."""
    keys = [get_header_key(name) for name in header]
    fields: list[ImportField | None] = [None] * len(header)
    for field, field_keys in HEADER_KEYS_BY_FIELD.items():
        if key := next((key for key in field_keys if key in keys), None):
            fields[keys.index(key)] = field
    return fields


def recognize_source(header: Sequence[str]) -> ImportSource:
    keys = set(map(get_header_key, header))
    sources = (source for source, signature in SIGNATURES.items() if signature <= keys)
    return next(sources, ImportSource.SPREADSHEET)
