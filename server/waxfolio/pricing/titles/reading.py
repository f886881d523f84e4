"""Parses titles and looks them up in the catalog, with a fixed number of queries per batch."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from waxfolio.catalog.index import get_catalog_index
from waxfolio.catalog.listed_card import ListedParallel
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.queries import get_parallels
from waxfolio.catalog.ranking import CardMatch
from waxfolio.pricing.titles.exclusions import Exclusion
from waxfolio.pricing.titles.matching import match_title_cards
from waxfolio.pricing.titles.parser import parse_title
from waxfolio.pricing.titles.wording import Wording, explain_wording


@dataclass(frozen=True)
class TitleReading:
    parsed: ParsedCard
    exclusion: Exclusion | None
    match: CardMatch
    parallels: list[ListedParallel]
    wording: Wording


def read_titles(session: Session, titles: Sequence[str]) -> list[TitleReading]:
    index = get_catalog_index(session)
    parsed_titles = {title: parse_title(index, title) for title in dict.fromkeys(titles)}
    matches = match_title_cards(session, index, [item.card for item in parsed_titles.values()])
    parallels_by_card = get_parallels(
        session, card_ids={match.card.id for match in matches if match.card}
    )
    readings = {}
    for (title, item), match in zip(parsed_titles.items(), matches, strict=True):
        parallels = parallels_by_card[match.card.id] if match.card else []
        wording = explain_wording(item.card, match.card, parallels)
        readings[title] = TitleReading(item.card, item.exclusion, match, parallels, wording)
    return [readings[title] for title in titles]
