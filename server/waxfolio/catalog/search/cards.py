"""Card search: the query's players, then their best releases, then the cards in those."""

import heapq
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.index import CatalogIndex, get_catalog_index
from waxfolio.catalog.listed_card import ListedCard, build_card_ref
from waxfolio.catalog.normalization import get_player_keys, split_terms, split_words
from waxfolio.catalog.ranking import match_parallel
from waxfolio.catalog.schemas import CardRef
from waxfolio.catalog.search.players import PlayerHit, find_players, get_name_words
from waxfolio.catalog.search.query import SearchQuery, match_words, parse_query
from waxfolio.catalog.search.releases import find_releases, get_prominence, score_set
from waxfolio.catalog.text_parser import cut_parallel
from waxfolio.catalog.unlisted import search_unlisted_cards
from waxfolio.catalog.vocabulary.wording import is_hobby_term
from waxfolio.schemas import Sport

MAX_RESULT_COUNT = 30
MAX_PLAYER_RELEASE_COUNT = 30
MAX_BROWSED_RELEASE_COUNT = 2
PLAYER_WEIGHT = 2
NUMBER_BONUS = 2
BASE_BONUS = 0.6
RARITY_PENALTY = 0.1
ROOKIE_BONUS = 0.2


class CardHit(NamedTuple):
    card: ListedCard
    score: float
    # The query's words that name neither the player nor the set.
    other_words: tuple[str, ...]


def score_card(
    card: ListedCard, query: SearchQuery, words: tuple[str, ...], player_score: float
) -> CardHit:
    score, other_words = score_set(words, card)
    if other_words:
        flags = "rookie rc " * card.rookie + "autograph " * card.autograph
        flags += "patch relic jersey " * card.memorabilia + "sp " * card.short_print
        card_terms = split_terms(f"{card.subset or ''} {card.team} {flags}")
        score += sum(match_words(split_terms(" ".join(other_words)), card_terms).values())
    score += player_score + NUMBER_BONUS * (card.number_key in query.number_keys)
    score += BASE_BONUS * card.is_base + ROOKIE_BONUS * card.rookie + get_prominence(card.set_name)
    score -= RARITY_PENALTY * (card.autograph + card.memorabilia + ("/" in card.player))
    return CardHit(card, score, other_words)


def load_player_cards(
    session: Session,
    index: CatalogIndex,
    query: SearchQuery,
    hits: dict[str, PlayerHit],
    sport: Sport | None,
) -> list[ListedCard]:
    """Load the players' cards in the best releases, and those with a queried number or subset."""

    def get_rank(pair: tuple[str, str]) -> tuple[float, int]:
        hit, release = hits[pair[0]], index.releases[pair[1]]
        score = PLAYER_WEIGHT * hit.score + score_set(hit.other_words, release)[0]
        score += ROOKIE_BONUS * (release.year == hit.player.rookie_year)
        return score + get_prominence(release.set_name), -release.year

    pairs = [
        (player_key, release_id)
        for player_key, release_id in queries.get_player_release_ids(
            session, player_keys=hits, year=query.year
        )
        if release_id in index.releases and sport in (None, index.releases[release_id].sport)
    ]
    best_pairs = heapq.nlargest(MAX_PLAYER_RELEASE_COUNT, pairs, key=get_rank)
    if not best_pairs:
        return []
    keys = [
        queries.LookupKey(key, index.releases[release_id].year, release_id)
        for key, release_id in best_pairs
    ]
    cards_by_key = queries.look_up_cards(session, keys=keys)
    cards = [card for key in keys for card in cards_by_key[key]]

    best_key, best_release_id = best_pairs[0]
    release_ids = [release_id for key, release_id in pairs if key == best_key]
    if query.number_keys and not any(card.number_key in query.number_keys for card in cards):
        cards += queries.get_player_cards(
            session, player_keys=[best_key], release_ids=release_ids, number_keys=query.number_keys
        )
    _, other_words = score_set(hits[best_key].other_words, index.releases[best_release_id])
    terms = [term for term in split_terms(" ".join(other_words)) if not is_hobby_term(term)]
    if len(subset_term := max(terms, key=len, default="")) > 3:
        cards += queries.get_player_cards(
            session, player_keys=[best_key], release_ids=release_ids, subset_term=subset_term
        )
    return cards


def find_player_cards(
    session: Session, index: CatalogIndex, query: SearchQuery, sport: Sport | None
) -> list[CardHit]:
    hits = {hit.player.key: hit for hit in find_players(index, query, sport)}
    card_hits = []
    for card in load_player_cards(session, index, query, hits, sport):
        player_hits = [hits[key] for key in get_player_keys(card.player) if key in hits]
        hit = max(player_hits, key=lambda hit: hit.score)
        card_hits.append(score_card(card, query, hit.other_words, PLAYER_WEIGHT * hit.score))
    return card_hits


def find_release_cards(
    session: Session, index: CatalogIndex, query: SearchQuery, sport: Sport | None
) -> list[CardHit]:
    """Return the cards of the set that `query` names, unless it may also name a player."""
    releases = find_releases(index, words=query.words, year=query.year, sport=sport)
    if not releases or get_name_words(index, query) & set(score_set(query.words, releases[0])[1]):
        return []
    release_ids = [release.id for release in releases[:MAX_BROWSED_RELEASE_COUNT]]
    cards = queries.get_release_cards(session, release_ids=release_ids)
    return [score_card(card, query, query.words, 0) for card in cards]


def get_display_order(hit: CardHit) -> tuple[float, int, int, str, str]:
    card = hit.card
    return -hit.score, card.year, len(card.number_key), card.number_key, card.id


def build_results(session: Session, hits: list[CardHit]) -> list[CardRef]:
    """Return each card once: in the parallel that the query names, or else as the base card."""
    names = {hit.card: cut_parallel(list(hit.other_words))[0] for hit in hits}
    card_ids = [card.id for card, name in names.items() if name]
    parallels = queries.get_parallels(session, card_ids=card_ids)
    return [
        build_card_ref(card, match_parallel(parallels.get(card.id, []), name=name))
        for card, name in names.items()
    ]


def search_cards(
    session: Session, *, text: str, sport: Sport | None, year: int | None, owner_key: str
) -> list[CardRef]:
    query = parse_query(text)
    query = replace(query, year=year or query.year)
    if not query.words:
        return []
    index = get_catalog_index(session)
    hits = find_player_cards(session, index, query, sport)
    hits = hits or find_release_cards(session, index, query, sport)
    listed = build_results(session, heapq.nsmallest(MAX_RESULT_COUNT, set(hits), get_display_order))
    owned = search_unlisted_cards(
        session, words=split_words(text), owner_key=owner_key, limit=MAX_RESULT_COUNT
    )
    owned = [card for card in owned if sport in (None, card.sport) and year in (None, card.year)]
    return (owned + listed)[:MAX_RESULT_COUNT]
