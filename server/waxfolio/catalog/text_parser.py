"""Reads a one-line description of a card, such as a sale title or a spreadsheet cell."""

import re
from itertools import groupby

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import SEASON_PATTERN, parse_season, split_terms
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.phrases import remove_matches
from waxfolio.catalog.vocabulary.products import Product, get_set_key
from waxfolio.catalog.vocabulary.teams import find_teams

NUMBER_PATTERN = re.compile(r"(?:#|\bno\.)\s*([a-z0-9]+(?:-[a-z0-9]+)*)(?![\w/])", re.IGNORECASE)
CODE_PATTERN = re.compile(r"\b([A-Z][A-Z0-9]{0,5}-\d{1,3}|[A-Z]{2,4}\d{1,3}(?<!PSA\d)(?<!\D10))\b")


def cut_pattern(pattern: re.Pattern[str], text: str) -> tuple[str | None, str]:
    """Return the first group of the first match, and `text` without that match."""
    match = pattern.search(text)
    return (match[1], pattern.sub(" ", text, count=1)) if match else (None, text)


def cut_product(index: CatalogIndex, text: str) -> tuple[Product | None, list[str]]:
    """Return the most specific product whose words are all in `text`, and the other words."""
    matches = index.find_products(text)
    if not matches:
        return None, text.split()
    named_keys = [frozenset(get_set_key(match.value.name).split()) for match in matches]
    words = text.split()
    # In "Topps Chrome Black Refractor", the colour belongs to the parallel.
    has_finish = any(
        first in wording.COLOR_WORDS - {"sapphire"} and second in wording.FINISH_WORDS
        for first, second in zip(words, split_terms(text)[1:], strict=False)
    )
    other_terms = set(split_terms(text)) - (wording.PARALLEL_WORDS - {"sapphire"})
    terms = other_terms.union(*named_keys)
    if has_finish:
        terms -= wording.COLOR_WORDS - {"sapphire"}
    first_key = (
        min(zip(matches, named_keys, strict=True), key=lambda pair: pair[0].start)[1] & terms
    )
    keys = [key for key in index.products_by_terms if first_key <= key <= terms]
    best_key = max(keys, key=lambda key: (len(key), key in named_keys), default=named_keys[0])
    product = index.products_by_terms.get(best_key, matches[0].value)
    product_terms = {*split_terms(product.name), *split_terms(product.manufacturer)}
    other_words = []
    for word, term in zip(words, split_terms(text), strict=True):
        if term in product_terms:
            product_terms.remove(term)
        else:
            other_words.append(word)
    return product, other_words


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
    text = SEASON_PATTERN.sub(" ", text, count=1)
    if card_number is None:
        card_number, text = cut_pattern(CODE_PATTERN, text)
    players = [
        match for match in index.players.find(text, allow_typos=False) if " " in match.value.name
    ] or index.players.find(text)[:1]
    text = remove_matches(text, players)
    team_matches = [match for match in find_teams(text) if match.is_whole_words]
    teams = team_matches[0].value if team_matches else ()
    product, words = cut_product(index, remove_matches(text, team_matches))
    parallel, words = cut_parallel(words)
    description = " ".join(words)
    return ParsedCard(
        players=tuple(match.value.name for match in players),
        team=teams[0].name if len(teams) == 1 else None,
        sport=wording.find_sport(text),
        year=season[0] if season else None,
        product=product.name if product else None,
        card_number=card_number,
        parallel=parallel,
        rookie=wording.is_rookie_name(description) or None,
        autograph=wording.is_autograph_name(description) or None,
        memorabilia=wording.is_memorabilia_name(description) or None,
        short_print=wording.is_short_print_name(f"card {description}") or None,
        other_text=description,
    )
