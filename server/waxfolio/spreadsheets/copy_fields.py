"""Reads what a row says about the owner's copy: quantity, grade, money, dates and notes."""

import csv
import io
import re
from functools import lru_cache
from typing import NamedTuple

from waxfolio.pricing.titles.grades import GRADERS_BY_NAME, parse_grade
from waxfolio.schemas import Grader
from waxfolio.spreadsheets.cells import RowCells
from waxfolio.spreadsheets.schemas import ImportField, ImportSource, RejectionReason
from waxfolio.vault.fields import (
    MAX_LABEL_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_QUANTITY,
    MAX_TAG_COUNT,
    Condition,
    ItemFields,
    ItemSale,
    OwnValue,
)

QUANTITY_PATTERN = re.compile(r"x? ?(\d{1,9})(?:[.,]0{1,2})? ?x?", re.IGNORECASE | re.ASCII)
GRADE_NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)?", re.ASCII)
UNGRADED_TEXTS = frozenset({"", "raw", "ungraded", "no", "none", "false", "0"})

parse_cached_grade = lru_cache(maxsize=4096)(parse_grade)


class Grading(NamedTuple):
    grader: Grader | None = None
    grade: float | None = None
    # A condition in words, such as "Near Mint". An item has no field for it, so it becomes a tag.
    wording: str = ""


def read_quantity(cells: RowCells) -> int:
    match = QUANTITY_PATTERN.fullmatch(cells.get_text(ImportField.QUANTITY) or "1")
    if match is None or not 1 <= int(match[1]) <= MAX_QUANTITY:
        raise cells.build_error(RejectionReason.INVALID_QUANTITY, ImportField.QUANTITY)
    return int(match[1])


def read_grading(cells: RowCells, description: str) -> Grading:
    grader_name = cells.get_text(ImportField.GRADER).lower()
    grade_text = cells.get_identifier(ImportField.GRADE, MAX_LABEL_LENGTH)
    condition = cells.get_text(ImportField.CONDITION, MAX_LABEL_LENGTH)
    for text in filter(None, (f"{grader_name} {grade_text}".strip(), condition, description)):
        stated = parse_cached_grade(text.lower())
        if stated.grade:
            return Grading(stated.grader, stated.grade)
    if grade_text.lower() not in UNGRADED_TEXTS and (
        match := GRADE_NUMBER_PATTERN.search(grade_text)
    ):
        grade = float(match[0].replace(",", "."))
        if not 1 <= grade <= 10 or grade % 0.5:
            raise cells.build_error(RejectionReason.INVALID_GRADE, ImportField.GRADE)
        is_psa = cells.layout.source == ImportSource.PSA and not grader_name
        return Grading(GRADERS_BY_NAME.get("psa" if is_psa else grader_name, Grader.OTHER), grade)
    wordings = (text for text in (grade_text, condition) if text.lower() not in UNGRADED_TEXTS)
    return Grading(wording=next(wordings, ""))


def read_tags(cells: RowCells, extra_tag: str) -> list[str]:
    text = cells.get_text(ImportField.TAGS, MAX_NOTES_LENGTH)
    records = csv.reader(io.StringIO(text, newline=""), skipinitialspace=True) if text else ()
    tags = [tag for record in records for tag in record] + [extra_tag]
    tags = list(dict.fromkeys(filter(str.strip, tags)))
    if len(tags) > MAX_TAG_COUNT or any(len(tag) > MAX_LABEL_LENGTH for tag in tags):
        raise cells.build_error(RejectionReason.TEXT_TOO_LONG, ImportField.TAGS)
    return tags


def read_own_value(cells: RowCells, quantity: int) -> OwnValue | None:
    value = cells.get_money(ImportField.VALUE, ImportField.VALUE_CURRENCY) or cells.get_money(
        ImportField.TOTAL_VALUE, ImportField.VALUE_CURRENCY, quantity
    )
    if value is None:
        return None
    source = cells.get_text(ImportField.VALUE_SOURCE, MAX_LABEL_LENGTH) or cells.layout.value_source
    return OwnValue(**vars(value), source=source, date=cells.get_date(ImportField.VALUE_DATE))


def read_sale(cells: RowCells) -> ItemSale | None:
    price = cells.get_money(ImportField.SALE_PRICE, ImportField.SALE_CURRENCY)
    if price is None:
        return None
    # Spreadsheets fill the column with zeros for the cards that are still held.
    if not price.amount and not cells.get_text(ImportField.SALE_DATE):
        return None
    return ItemSale(**vars(price), date=cells.get_date(ImportField.SALE_DATE))


def read_copy_fields(cells: RowCells, description: str) -> ItemFields:
    """Return the item's fields, without those that depend on the resolved card."""
    quantity = read_quantity(cells)
    grading = read_grading(cells, description)
    return ItemFields(
        scan_id=cells.get_uuid(ImportField.SCAN_ID),
        quantity=quantity,
        purchase_price=cells.get_money(ImportField.PURCHASE_PRICE, ImportField.PURCHASE_CURRENCY)
        or cells.get_money(ImportField.TOTAL_COST, ImportField.PURCHASE_CURRENCY, quantity),
        condition=Condition.GRADED if grading.grade else Condition.RAW,
        grader=grading.grader,
        grade=grading.grade,
        cert_number=cells.get_identifier(ImportField.CERT_NUMBER, MAX_LABEL_LENGTH) or None,
        folder=cells.get_text(ImportField.FOLDER, MAX_LABEL_LENGTH) or None,
        tags=read_tags(cells, grading.wording),
        notes=cells.get_text(ImportField.NOTES, MAX_NOTES_LENGTH),
        own_value=read_own_value(cells, quantity),
        sale=read_sale(cells),
        added_at=cells.get_timestamp(ImportField.ADDED_AT) or cells.layout.imported_at,
    )
