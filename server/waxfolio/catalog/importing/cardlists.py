"""Reads release files of the CardLists JSON format (github.com/JunkWaxHero/CardLists)."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from pydantic import ValidationError

from waxfolio.catalog.importing.checklist import Checklist, Entry, build_entry, build_flags
from waxfolio.catalog.normalization import parse_season
from waxfolio.catalog.vocabulary.wording import find_sport
from waxfolio.schemas import ApiModel, SafeText, Sport
from waxfolio.tabular.reader import RowError, TableError
from waxfolio.tabular.report import ImportReport


class ParallelItem(ApiModel):
    name: SafeText
    numbered_to: int | None = None


class VariationItem(ApiModel):
    variation: SafeText
    attributes: tuple[str, ...] = ()
    numbered_to: int | None = None


class Printing(ApiModel):
    """The fields that a set and a card share. A set's apply to each of its cards."""

    name: SafeText
    attributes: tuple[str, ...] = ()
    numbered_to: int | None = None
    parallels: tuple[ParallelItem, ...] = ()
    variations: tuple[VariationItem, ...] = ()


class CardItem(Printing):
    number: SafeText = ""


class SetItem(Printing):
    # Validated one by one, so that a bad card does not reject its release.
    cards: list[Any]


class ReleaseFile(ApiModel):
    name: SafeText = ""
    sets: list[SetItem] | None = None


def describe_error(error: ValidationError) -> str:
    first = error.errors()[0]
    return f"{'.'.join(map(str, first['loc']))}: {first['msg']}".removeprefix(": ")


def build_entries(card_set: SetItem, card: CardItem) -> list[Entry]:
    codes = (*card_set.attributes, *card.attributes)
    flags = build_flags(codes, card.numbered_to or card_set.numbered_to)
    entries = [build_entry(card.number, card.name, "", flags)]
    for parallel in card_set.parallels + card.parallels:
        flags = build_flags((), parallel.numbered_to)
        entries.append(build_entry(card.number, card.name, "", flags, parallel.name))
    for variation in card_set.variations + card.variations:
        flags = build_flags(("VAR", *variation.attributes), variation.numbered_to)
        entries.append(build_entry(card.number, card.name, "", flags, variation.variation))
    return entries


def read_cardlists_json(path: Path, report: ImportReport) -> Iterator[Checklist]:
    """Yield the file's release. The format's index and schema files hold none."""
    try:
        release = ReleaseFile.model_validate_json(path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        raise TableError("the file is not UTF-8 text") from error
    except ValidationError as error:
        raise TableError(describe_error(error)) from error
    if release.sets is None and not release.name:
        return
    season = parse_season(release.name)
    if season is None or release.sets is None:
        raise TableError(f"release {release.name!r} needs a year in its name, and sets")
    sport = find_sport(release.name) or find_sport(path.parent.parent.name) or Sport.OTHER
    checklist = Checklist(sport, *season, release.name)
    for card_set in release.sets:
        for position, card in enumerate(card_set.cards, start=1):
            try:
                entries = build_entries(card_set, CardItem.model_validate(card))
            except (ValidationError, RowError) as error:
                reason = describe_error(error) if isinstance(error, ValidationError) else error
                report.reject_record(f"{path.name}: {card_set.name}, card {position}", reason)
                continue
            checklist.entries_by_subset[card_set.name] += entries
            report.accepted_count += 1
    yield checklist
