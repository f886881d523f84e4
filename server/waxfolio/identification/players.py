"""Find the players that a card shows, whether or not the catalog knows them."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import permutations

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import NAME_SUFFIXES, compact_text, get_player_key, split_words
from waxfolio.catalog.players import KnownPlayer
from waxfolio.identification.lines import Line, Role, join_keys, list_neighbors
from waxfolio.identification.names import (
    format_name,
    has_first_name,
    is_full_name,
    is_place_or_title,
    parse_name,
)
from waxfolio.identification.sides import CardText

MIN_COMPANION_SCORE = 3.5
MAX_PLAYER_COUNT = 4
MAX_MENTION_COUNT = 6
MAX_NAME_PHRASE_LENGTH = 32
LABEL_SCORE = 6.0
RECOVERED_SCORE = 2.3
MAX_RECOVERY_PHRASE_COUNT = 8


@dataclass(frozen=True)
class PlayerMention:
    """`score` is the log-odds that the card shows this player."""

    name: str
    known: KnownPlayer | None
    score: float

    @property
    def key(self) -> str:
        return get_player_key(self.name)


def find_players(text: CardText, index: CatalogIndex) -> list[PlayerMention]:
    """Return the mentions, best first. A name scores once on the label and once on each side."""
    names: dict[str, str] = {}
    scores: dict[str, float] = {}
    for scored_names in (
        _score_label_names(text.label_lines, index),
        _score_names(text.back, index),
        _score_names(text.front, index),
    ):
        best_scores = {}
        for name, score in sorted(scored_names, key=lambda item: item[1]):
            if not is_place_or_title(name):
                best_scores[get_player_key(name)] = name, score
        for key, (name, score) in best_scores.items():
            names.setdefault(key, name)
            scores[key] = scores.get(key, 0) + score
    if not any(index.players.get(names[key]) and score > 2.5 for key, score in scores.items()):
        for name in _recover_names(text, index):
            names[get_player_key(name)] = name
            scores[get_player_key(name)] = RECOVERED_SCORE
    mentions = [
        PlayerMention(name, index.players.get(name), scores[key] + _score_support(name, text))
        for key, name in names.items()
    ]
    return _drop_fragments(sorted(mentions, key=lambda mention: -mention.score))[:MAX_MENTION_COUNT]


def select_featured_players(mentions: Sequence[PlayerMention]) -> list[PlayerMention]:
    """Return the best mention and the others that the card shows about as prominently."""
    if not mentions:
        return []
    best = mentions[0]
    minimum = max(MIN_COMPANION_SCORE, 0.55 * best.score if best.known else 0.8 * best.score)
    companions = [
        mention
        for mention in mentions[1:]
        if mention.score >= minimum
        and (mention.known or not best.known)
        and is_full_name(mention.name)
    ]
    return [best, *companions][:MAX_PLAYER_COUNT]


def _score_label_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    """The name follows the number, or else takes the label's second row."""
    name_lines = [line for line in lines if "#" in line.text] or lines[:1]
    for line in lines:
        for match in index.players.find(line.text):
            if line in name_lines or is_full_name(match.value.name):
                yield match.value.name, LABEL_SCORE
        if line in name_lines and (name := parse_name(line.text, index)):
            is_one_player = not re.search(r"/[A-Z]", line.text)
            yield format_name(name), LABEL_SCORE - (1 if is_one_player else 6)


def _score_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    for line in lines:
        if line.role is Role.PROSE:
            for match in index.players.find(line.text, allow_typos=False):
                if is_full_name(match.value.name) and match.is_whole_words:
                    yield match.value.name, -1.0
    for phrase, penalty in _list_phrases(lines):
        for name, score in _score_phrase(phrase, index):
            yield name, score - penalty


def _score_phrase(phrase: str, index: CatalogIndex) -> Iterator[tuple[str, float]]:
    matches = index.players.find(phrase, allow_typos=len(phrase) <= MAX_NAME_PHRASE_LENGTH)
    name = parse_name(phrase, index)
    length = len(get_player_key(name or phrase))
    for match in matches:
        score = (4.0 if match.end - match.start >= length - 2 else 2.5) - 0.8 * match.edit_count
        # A name with very few cards is as often a checklist's typo or a chance match.
        score -= 1.5 / match.value.card_count if match.edit_count else 0
        if not is_full_name(match.value.name):
            score -= (
                2 if match.value.card_count >= 20 and not has_first_name(match.value.name) else 4
            )
        yield match.value.name, score
    if name and not is_full_name(name):
        yield from _score_last_name(name, index)
    elif name and not any(match.end - match.start >= length for match in matches):
        yield format_name(name), 2.4 if has_first_name(name) else 0.6


def _recover_names(text: CardText, index: CatalogIndex) -> Iterator[str]:
    """Find known names that are badly misread, or whose two halves stand far apart."""
    names = [name for line in text.display_lines if (name := parse_name(line.text, index))]
    words = [name for name in names if not is_full_name(name)]
    for first, last in permutations(words[:MAX_RECOVERY_PHRASE_COUNT], 2):
        if player := index.players.get(f"{first} {last}"):
            yield player.name
    keys = [key for key in map(get_player_key, names) if len(key) >= 9]
    for key in keys[:MAX_RECOVERY_PHRASE_COUNT]:
        known_keys = index.players.players_by_key.keys()
        if nearest := process.extractOne(key, known_keys, scorer=fuzz.ratio, score_cutoff=81):
            player = index.players.players_by_key[nearest[0]]
            if player.card_count >= 20:
                yield player.name


def _score_last_name(word: str, index: CatalogIndex) -> Iterator[tuple[str, float]]:
    players = index.players.find_by_last_name(word) if len(word) > 3 else []
    total_count = sum(player.card_count for player in players) + 50
    for player in players[:4]:
        yield player.name, 1.5 + math.log(player.card_count / total_count)


def _list_phrases(lines: Sequence[Line]) -> Iterator[tuple[str, float]]:
    """Yield each display line, then neighbouring short lines joined, each with a penalty."""
    display_lines = [
        line
        for line in lines
        if line.role is Role.DISPLAY and not line.is_table_cell and re.search(r"[a-z]{2}", line.key)
    ]
    for line in display_lines:
        yield line.text, 1 - line.confidence
    for first, second in list_neighbors(display_lines):
        if len(first.words) + len(second.words) <= 4:
            advance = second.center_x - first.center_x + 3 * (second.center_y - first.center_y)
            penalty = 2 - first.confidence - second.confidence + (0.2 if advance > 0 else 1.0)
            yield f"{first.text} {second.text}", penalty


def _score_support(name: str, text: CardText) -> float:
    """A biography calls its subject by the first or the last name alone."""
    words = [word for word in split_words(name) if word not in NAME_SUFFIXES and len(word) > 2]
    prose = " ".join(line.text for line in text.back if line.role is Role.PROSE)
    prose_words = split_words(" ".join(re.findall(r"\b[A-Z]\w+", prose)))
    is_in_prose = any(word in prose_words for word in words)
    is_on_both_sides = bool(words) and all(
        words[-1] in join_keys(side) for side in (text.front, text.back)
    )
    return (
        1.2 * is_in_prose
        + 0.8 * is_on_both_sides
        + 1.5 * (get_player_key(name) in compact_text(prose))
    )


def _drop_fragments(ranked_mentions: Sequence[PlayerMention]) -> list[PlayerMention]:
    """Drop misread or partial copies of a better mention."""
    kept: list[PlayerMention] = []
    for mention in ranked_mentions:
        if not any(
            fuzz.partial_ratio(mention.key, other.key) >= 80
            or (
                not mention.known
                and set(split_words(mention.name)) & set(split_words(other.name)) - NAME_SUFFIXES
            )
            for other in kept
        ):
            kept.append(mention)
    return kept
