"""Finds the players that a query may mean, from whole, partial or misspelled words."""

import heapq
import math
from collections import defaultdict
from functools import partial
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import split_terms
from waxfolio.catalog.players import KnownPlayer, PlayerIndex
from waxfolio.catalog.search.query import (
    TYPO_SIMILARITY,
    SearchQuery,
    compare_words,
    get_edit_limit,
    match_words,
)
from waxfolio.catalog.vocabulary.phrases import remove_matches
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY
from waxfolio.catalog.vocabulary.teams import find_teams
from waxfolio.catalog.vocabulary.wording import is_hobby_term
from waxfolio.schemas import Sport

MAX_PLAYER_COUNT = 8
MAX_SCORED_COUNT = 60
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


def get_popularity(player: KnownPlayer) -> float:
    """Return a small bonus for many cards, and for cards long after a career has ended."""
    year_count = player.last_year - player.first_year + 1
    return POPULARITY_WEIGHT * math.log(player.card_count * year_count)


def get_name_words(index: CatalogIndex, query: SearchQuery) -> set[str]:
    """Return the words of `query` that are likely to be part of a name."""
    text = " ".join(query.words)
    words = remove_matches(text, [*index.find_products(text), *find_teams(text)]).split()
    return {word for word in words if word.isalpha() and not is_hobby_term(split_terms(word)[0])}


def find_similar_words(players: PlayerIndex, typed: str) -> set[str]:
    """Return the words of names that start with `typed`, or that it misspells."""
    words = players.words_by_initial.get(typed[0], [])
    similar = {word for word in words if word.startswith(typed)} if len(typed) > 1 else set()
    if edit_limit := get_edit_limit(typed):
        # A typo rarely changes both ends of a word.
        words = words + players.words_by_ending.get(typed[-2:], [])
        results = process.extract(
            typed, words, scorer=OSA.distance, score_cutoff=edit_limit, limit=None
        )
        similar.update(word for word, _, _ in results)
    return similar


def score_player(player: KnownPlayer, query: SearchQuery, name_words: set[str]) -> PlayerHit:
    similarities = match_words(query.words, player.words)
    is_full_name = len(similarities) == len(player.words) > 1
    score = 0.0
    for word, similarity in similarities.items():
        is_strong = word in name_words or (is_full_name and word in player.words)
        score += similarity * (1 if is_strong else WEAK_WORD_WEIGHT)
    score += FULL_NAME_BONUS * is_full_name + get_popularity(player)
    score += LAST_NAME_BONUS * (player.words[-1] in query.words)
    other_words = list(query.words)
    for word in similarities:
        other_words.remove(word)
    return PlayerHit(player, score, tuple(other_words))


def find_full_names(index: CatalogIndex, query: SearchQuery) -> list[PlayerHit]:
    """Return the players named in full, whatever the spaces ("de la cruz", "delacruz")."""
    text = " ".join(query.words)
    hits = []
    for match in index.players.find_names(text):
        player = match.value
        if match.is_whole_words and len(player.words) > 1:
            score = len(player.words) - (1 - TYPO_SIMILARITY) * match.edit_count
            score += FULL_NAME_BONUS + LAST_NAME_BONUS + get_popularity(player)
            hits.append(PlayerHit(player, score, tuple(remove_matches(text, [match]).split())))
    return hits


def find_players(index: CatalogIndex, query: SearchQuery, sport: Sport | None) -> list[PlayerHit]:
    name_words = get_name_words(index, query)
    hits = find_full_names(index, query)
    # An unexplained word, or a name that is still being typed, may point to another player.
    if not any(hit.other_words and name_words.isdisjoint(hit.other_words) for hit in hits):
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
    similarities: dict[str, float] = defaultdict(float)
    for typed in name_words:
        similarity_by_key: dict[str, float] = {}
        # A player who has several similar words counts once, with the best, which comes last.
        for word in sorted(find_similar_words(players, typed), key=partial(compare_words, typed)):
            keys = (player.key for player in players.players_by_word[word])
            similarity_by_key |= dict.fromkeys(keys, compare_words(typed, word))
        for key, similarity in similarity_by_key.items():
            similarities[key] += similarity
    candidates = (
        player
        for player in map(players.players_by_key.__getitem__, similarities)
        if sport in (None, *player.sports)
        and (query.year is None or player.first_year <= query.year <= player.last_year)
    )
    return heapq.nlargest(
        MAX_SCORED_COUNT,
        candidates,
        key=lambda player: similarities[player.key] + get_popularity(player),
    )
