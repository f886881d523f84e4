"""Reads a one-line description of a card, such as a sale title or a spreadsheet cell."""

import re
from itertools import groupby
from typing import Any

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import SEASON_PATTERN, parse_season, split_terms
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.players import KnownPlayer, include_suffix
from waxfolio.catalog.text_products import cut_product, find_whole_products
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.phrases import CompactText, Match, drop_overlaps, remove_matches
from waxfolio.catalog.vocabulary.teams import find_teams

NUMBER_PATTERN = re.compile(
    r"(?:#|(?:# |\bno\. ?)(?=\S*[\d-]))([a-z0-9]+(?:-[a-z0-9]+)*)(?![\w/])", re.IGNORECASE
)
CODE_PATTERN = re.compile(
    r"\b([A-Z][A-Z0-9]{0,5}-[A-Z]{0,3}\d{1,3}|[A-Z]{2,4}\d{1,3}(?<!PSA\d)(?<!\D10))\b"
)
# Checklists list some card titles as players. Those have few cards; most real players have many.
MIN_TRUSTED_CARD_COUNT = 25


def cut_pattern(pattern: re.Pattern[str], text: str) -> tuple[str | None, str]:
    """Return the first group of the first match, and `text` without that match."""
    match = pattern.search(text)
    return (match[1], pattern.sub(" ", text, count=1)) if match else (None, text)


def overlaps_any(match: Match[Any], others: list[Match[Any]]) -> bool:
    return any(match.start < other.end and other.start < match.end for other in others)


def find_trusted_players(index: CatalogIndex, text: str) -> list[Match[KnownPlayer]]:
    """Return the correctly spelled names of well-known players, in the order of `text`."""
    products = find_whole_products(index, text)
    compact = CompactText(text)
    matches = [
        include_suffix(match, compact)
        for match in index.players.phrases.find_all(compact)
        if match.is_whole_words
        and " " in match.value.name
        and match.value.card_count >= MIN_TRUSTED_CARD_COUNT
        and not any(match.start == item.start and item.end <= match.end for item in products)
    ]
    matches = drop_overlaps(sorted(matches, key=lambda match: -match.value.card_count))
    return sorted(matches, key=lambda match: match.start)


def find_other_players(index: CatalogIndex, text: str) -> list[Match[KnownPlayer]]:
    """Return full names in the order of `text`, or else the best misspelled or one-word name."""
    matches = [match for match in index.players.find_names(text) if match.is_whole_words]
    full_names = [match for match in matches if " " in match.value.name and not match.edit_count]
    if full_names:
        return sorted(full_names, key=lambda match: match.start)
    return [
        match
        for match in matches
        if " " in match.value.name or match.value.card_count >= MIN_TRUSTED_CARD_COUNT
    ][:1]


def cut_parallel(words: list[str]) -> tuple[str | None, list[str]]:
    """Return the runs of parallel words that include a colour or finish, and the other words."""
    parallel_words: list[str] = []
    other_words: list[str] = []
    for _, group in groupby(words, key=lambda word: split_terms(word)[0] in wording.PARALLEL_WORDS):
        run = list(group)
        is_parallel = set(split_terms(" ".join(run))) & (wording.COLOR_WORDS | wording.FINISH_WORDS)
        (parallel_words if is_parallel else other_words).extend(run)
    return " ".join(dict.fromkeys(parallel_words)).title() or None, other_words


def parse_card_text(index: CatalogIndex, text: str) -> ParsedCard:
    """Parse `text`, from which the caller has cut any grade and print run.

    `other_text` holds the words that were not understood, in lower case.
    """
    card_number, text = cut_pattern(NUMBER_PATTERN, text)
    season = parse_season(text)
    year = season[0] if season else None
    text = SEASON_PATTERN.sub(" ", text, count=1)
    if card_number is None:
        card_number, text = cut_pattern(CODE_PATTERN, text)
    players = find_trusted_players(index, text)
    text = remove_matches(text, players)
    products = find_whole_products(index, text)
    team_matches = [
        match
        for match in find_teams(text)
        if match.is_whole_words and not overlaps_any(match, products)
    ]
    teams = team_matches[0].value if team_matches else ()
    product, words = cut_product(index, remove_matches(text, team_matches), year)
    if not players:
        players = find_other_players(index, " ".join(words))
        words = remove_matches(" ".join(words), players).split()
    parallel, words = cut_parallel(words)
    description = " ".join(words)
    return ParsedCard(
        players=tuple(dict.fromkeys(match.value.name for match in players)),
        team=teams[0].name if len(teams) == 1 else None,
        sport=wording.find_sport(text),
        year=year,
        product=product.name if product else None,
        card_number=card_number,
        parallel=parallel,
        rookie=wording.is_rookie_name(description) or None,
        autograph=wording.is_autograph_name(description) or None,
        memorabilia=wording.is_memorabilia_name(description) or None,
        short_print=wording.is_short_print_name(f"card {description}") or None,
        other_text=description,
    )
