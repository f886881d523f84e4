"""Card search: the query's players, then their best releases, then the cards in those."""

import heapq
from dataclasses import replace

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.index import CatalogIndex, get_catalog_index
from waxfolio.catalog.listed_card import ListedCard, build_card_ref
from waxfolio.catalog.normalization import get_player_keys, split_terms, split_words
from waxfolio.catalog.ranking import RankedCard, match_parallel
from waxfolio.catalog.schemas import CardRef
from waxfolio.catalog.search.players import PlayerHit, find_players, get_name_words
from waxfolio.catalog.search.query import SearchQuery, match_words, parse_query
from waxfolio.catalog.search.releases import find_releases, get_prominence, score_release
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
ROOKIE_BONUS = 0.2


def score_card(
    index: CatalogIndex, query: SearchQuery, words: tuple[str, ...], card: ListedCard
) -> float:
    score, other_words = score_release(words, index.releases[card.release_id])
    if other_words:
        flags = "rookie rc " * card.rookie + "autograph " * card.autograph
        flags += "patch relic jersey " * card.memorabilia + "sp " * card.short_print
        card_terms = split_terms(f"{card.subset or ''} {card.team} {flags}")
        score += sum(match_words(split_terms(" ".join(other_words)), card_terms).values())
    score += NUMBER_BONUS * (card.number_key in query.number_keys)
    score += BASE_BONUS * card.is_base + ROOKIE_BONUS * card.rookie + get_prominence(card.set_name)
    return score - 0.1 * (card.autograph + card.memorabilia + ("/" in card.player))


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
        score = PLAYER_WEIGHT * hit.score + score_release(hit.other_words, release)[0]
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
    keys = [(key, index.releases[release_id].year, release_id) for key, release_id in best_pairs]
    cards_by_key = queries.get_cards_by_player_and_release(session, keys=keys)
    cards = [card for key in keys for card in cards_by_key[key]]

    best_key, best_release_id = best_pairs[0]
    release_ids = [release_id for key, release_id in pairs if key == best_key]
    if query.number_keys and not any(card.number_key in query.number_keys for card in cards):
        cards += queries.get_player_cards(
            session, player_keys=[best_key], release_ids=release_ids, number_keys=query.number_keys
        )
    _, other_words = score_release(hits[best_key].other_words, index.releases[best_release_id])
    terms = [term for term in split_terms(" ".join(other_words)) if not is_hobby_term(term)]
    if len(subset_term := max(terms, key=len, default="")) > 3:
        cards += queries.get_player_cards(
            session, player_keys=[best_key], release_ids=release_ids, subset_term=subset_term
        )
    return cards


def rank_player_cards(
    session: Session, index: CatalogIndex, query: SearchQuery, sport: Sport | None
) -> list[tuple[RankedCard, tuple[str, ...]]]:
    hits = {hit.player.key: hit for hit in find_players(index, query, sport)}
    ranked = []
    for card in dict.fromkeys(load_player_cards(session, index, query, hits, sport)):
        card_hits = [hits[key] for key in get_player_keys(card.player) if key in hits]
        hit = max(card_hits, key=lambda hit: hit.score)
        score = PLAYER_WEIGHT * hit.score + score_card(index, query, hit.other_words, card)
        ranked.append((RankedCard(card, score), hit.other_words))
    return ranked


def rank_release_cards(
    session: Session, index: CatalogIndex, query: SearchQuery, sport: Sport | None
) -> list[tuple[RankedCard, tuple[str, ...]]]:
    """Rank the cards of a query that names a set and no player."""
    releases = find_releases(index, words=query.words, year=query.year, sport=sport)
    if not releases or get_name_words(index, query) & set(
        score_release(query.words, releases[0])[1]
    ):
        return []
    release_ids = [release.id for release in releases[:MAX_BROWSED_RELEASE_COUNT]]
    cards = queries.get_release_cards(session, release_ids=release_ids)
    return [
        (RankedCard(card, score_card(index, query, query.words, card)), query.words)
        for card in cards
    ]


def search_cards(
    session: Session, *, text: str, sport: Sport | None, year: int | None, owner_key: str
) -> list[CardRef]:
    """Return the best cards, each once: in the parallel that `text` names, or else as the base."""
    query = parse_query(text)
    query = replace(query, year=year or query.year)
    if not query.words:
        return []
    index = get_catalog_index(session)
    ranked = (
        rank_release_cards(session, index, query, sport) if not get_name_words(index, query) else []
    )
    ranked = rank_player_cards(session, index, query, sport) + ranked or rank_release_cards(
        session, index, query, sport
    )
    ranked.sort(
        key=lambda item: (
            -item[0].score,
            item[0].card.year,
            len(item[0].card.number_key),
            item[0].card.number_key,
            item[0].card.id,
        )
    )
    best = ranked[:MAX_RESULT_COUNT]
    parallel_names = {
        item.card: cut_parallel(
            list(score_release(words, index.releases[item.card.release_id])[1])
        )[0]
        for item, words in best
    }
    card_ids = [card.id for card, name in parallel_names.items() if name]
    parallels = queries.get_parallels(session, card_ids=card_ids)
    listed = [
        build_card_ref(card, match_parallel(parallels.get(card.id, []), name=name))
        for card, name in parallel_names.items()
    ]
    owned = search_unlisted_cards(
        session, words=split_words(text), owner_key=owner_key, limit=MAX_RESULT_COUNT
    )
    owned = [
        card for card in owned if sport in (None, card.sport) and query.year in (None, card.year)
    ]
    return (owned + listed)[:MAX_RESULT_COUNT]
