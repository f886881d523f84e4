"""Finds the players that a query may mean, from whole, partial or misspelled words."""

import heapq
import math
from bisect import bisect_left
from collections import Counter
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import split_terms
from waxfolio.catalog.players import KnownPlayer, PlayerIndex
from waxfolio.catalog.search.query import SearchQuery, get_edit_limit, match_words
from waxfolio.catalog.vocabulary.phrases import remove_matches
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY
from waxfolio.catalog.vocabulary.teams import find_teams
from waxfolio.catalog.vocabulary.wording import is_hobby_term
from waxfolio.schemas import Sport

MAX_PLAYER_COUNT = 8
MAX_SCORED_COUNT = 200
MAX_SCORE_GAP = 0.75
# A word that also names a product, team or finish ("Bowman", "Green") is weak evidence of a name.
WEAK_WORD_WEIGHT = 0.4
FULL_NAME_BONUS = 0.5
LAST_NAME_BONUS = 0.15
POPULARITY_WEIGHT = 0.05


class PlayerHit(NamedTuple):
    player: KnownPlayer
    score: float
    other_words: tuple[str, ...]


def get_name_words(index: CatalogIndex, query: SearchQuery) -> set[str]:
    """Return the words of `query` that are likely to be part of a name."""
    text = " ".join(query.words)
    words = remove_matches(text, [*index.find_products(text), *find_teams(text)]).split()
    return {word for word in words if word.isalpha() and not is_hobby_term(split_terms(word)[0])}


def find_similar_words(players: PlayerIndex, typed: str) -> set[str]:
    words = players.sorted_words
    similar = (
        words[bisect_left(words, typed) : bisect_left(words, f"{typed}~")] if typed[1:] else []
    )
    if edit_limit := get_edit_limit(typed):
        results = process.extract(
            typed, words, scorer=OSA.distance, score_cutoff=edit_limit, limit=None
        )
        similar += [word for word, _, _ in results]
    return set(similar)


def score_player(player: KnownPlayer, query: SearchQuery, name_words: set[str]) -> PlayerHit:
    similarities = match_words(query.words, player.words)
    is_full_name = len(similarities) == len(player.words) > 1
    score = sum(
        similarity * (1 if word in name_words or similarity == is_full_name else WEAK_WORD_WEIGHT)
        for word, similarity in similarities.items()
    )
    score += FULL_NAME_BONUS * is_full_name + POPULARITY_WEIGHT * math.log(player.card_count)
    score += LAST_NAME_BONUS * (player.words[-1] in query.words)
    other_words = list(query.words)
    for word in similarities:
        other_words.remove(word)
    return PlayerHit(player, score, tuple(other_words))


def find_players(index: CatalogIndex, query: SearchQuery, sport: Sport | None) -> list[PlayerHit]:
    text = " ".join(query.words)
    name_words = get_name_words(index, query)
    hits = []
    for match in index.players.find(text):
        # This finds a name whatever its spaces ("de la cruz", "delacruz").
        if match.is_whole_words and " " in match.value.name:
            score = (
                len(match.value.words) + FULL_NAME_BONUS + LAST_NAME_BONUS - 0.3 * match.edit_count
            )
            score += POPULARITY_WEIGHT * math.log(match.value.card_count)
            hits.append(PlayerHit(match.value, score, tuple(remove_matches(text, [match]).split())))
    if (
        not hits
        or any(set(hit.other_words) & name_words for hit in hits)
        or not hits[0].other_words
    ):
        candidates = find_candidates(index.players, query, name_words, sport)
        hits += [score_player(player, query, name_words) for player in candidates]
    best_hits = {hit.player.key: hit for hit in sorted(hits, key=lambda hit: hit.score)}
    hits = heapq.nlargest(MAX_PLAYER_COUNT, best_hits.values(), key=lambda hit: hit.score)
    return [hit for hit in hits if hits[0].score - hit.score <= MAX_SCORE_GAP]


def find_candidates(
    players: PlayerIndex, query: SearchQuery, name_words: set[str], sport: Sport | None
) -> list[KnownPlayer]:
    """Return the players with cards in the queried year and sport that match the most words."""
    if not name_words and len(query.words) == 1 and query.words[0] not in PRODUCTS_BY_KEY:
        # A lone word such as "Green" may be a last name.
        return players.find_by_last_name(query.words[0])[:MAX_SCORED_COUNT]
    word_counts: Counter[str] = Counter()
    for typed in name_words:
        similar_words = find_similar_words(players, typed)
        word_counts.update({p.key for word in similar_words for p in players.players_by_word[word]})
        word_counts.update(player.key for player in players.players_by_word.get(typed, ()))
    candidates = (
        player
        for player in map(players.players_by_key.__getitem__, word_counts)
        if sport in (None, *player.sports)
        and (query.year is None or player.first_year <= query.year <= player.last_year)
    )
    return heapq.nlargest(
        MAX_SCORED_COUNT,
        candidates,
        key=lambda player: (word_counts[player.key], player.card_count),
    )
