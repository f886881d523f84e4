"""Score the names in a side's lines, as log-odds that the card shows that player."""

import math
import re
from collections.abc import Iterator, Sequence

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import get_player_key
from waxfolio.catalog.players import KnownPlayer
from waxfolio.catalog.vocabulary.phrases import Match
from waxfolio.identification.lines import Line, Role, list_neighbors
from waxfolio.identification.names import format_name, has_first_name, is_full_name, parse_name

LABEL_SCORE = 6.0
HEADING_SCORE = 4.0
PARTIAL_HEADING_SCORE = 2.5
BIOGRAPHY_SCORE = -1.0
# For a name that the catalog lacks, with and without a common first name.
FAMILIAR_NAME_SCORE = 2.4
UNFAMILIAR_NAME_SCORE = 0.6
LAST_NAME_SCORE = 1.5

LABEL_EDIT_PENALTY = 0.4
HEADING_EDIT_PENALTY = 0.8
# Divided by the card count: a name with very few cards is as often a typo or a chance match.
RARE_NAME_PENALTY = 1.5
UNLISTED_LABEL_PENALTY = 1
SEVERAL_PLAYERS_PENALTY = 6
FAMOUS_ONE_WORD_PENALTY = 2
ONE_WORD_PENALTY = 4
TWO_LINES_PENALTY = 0.2
REVERSED_LINES_PENALTY = 1.0

MIN_FAMOUS_CARD_COUNT = 20
MIN_LAST_NAME_LENGTH = 4
MAX_NAMESAKE_COUNT = 4
# The cards of the players with a last name that the catalog lacks.
UNLISTED_NAMESAKE_CARD_COUNT = 50
MAX_NAME_WORD_COUNT = 4
MAX_NAME_PHRASE_LENGTH = 32


def score_label_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    """The name follows the number, or else takes the label's second row."""
    name_lines = [line for line in lines if "#" in line.text] or lines[:1]
    for line in lines:
        for match in index.players.find_names(line.text):
            if line in name_lines or is_full_name(match.value.name):
                yield match.value.name, LABEL_SCORE - LABEL_EDIT_PENALTY * match.edit_count
        if line in name_lines and (name := parse_name(line.text, index)):
            is_one_player = not re.search(r"/[A-Z]", line.text)
            penalty = UNLISTED_LABEL_PENALTY if is_one_player else SEVERAL_PLAYERS_PENALTY
            yield format_name(name), LABEL_SCORE - penalty


def score_side_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    for line in lines:
        if line.role is Role.PROSE:
            for match in index.players.find_names(line.text, allow_typos=False):
                if is_full_name(match.value.name) and match.is_whole_words:
                    yield match.value.name, BIOGRAPHY_SCORE
    for phrase, penalty in _list_phrases(lines, index):
        for name, score in _score_phrase(phrase, index):
            yield name, score - penalty


def _score_phrase(phrase: str, index: CatalogIndex) -> Iterator[tuple[str, float]]:
    name = parse_name(phrase, index)
    is_spelled_right = name is not None and index.players.get_player(name) is not None
    allow_typos = len(phrase) <= MAX_NAME_PHRASE_LENGTH and not is_spelled_right
    matches = index.players.find_names(phrase, allow_typos=allow_typos)
    length = len(get_player_key(name or phrase))
    for match in matches:
        yield match.value.name, _score_match(match, length)
    if name and not is_full_name(name):
        yield from _score_last_name(name, index)
    elif name and not index.players.get_player(name):
        yield (
            format_name(name),
            FAMILIAR_NAME_SCORE if has_first_name(name) else UNFAMILIAR_NAME_SCORE,
        )


def _score_match(match: Match[KnownPlayer], name_length: int) -> float:
    player = match.value
    score = HEADING_SCORE if match.end - match.start >= name_length - 2 else PARTIAL_HEADING_SCORE
    if match.edit_count:
        score -= HEADING_EDIT_PENALTY * match.edit_count + RARE_NAME_PENALTY / player.card_count
    if not is_full_name(player.name):
        is_famous = player.card_count >= MIN_FAMOUS_CARD_COUNT and not has_first_name(player.name)
        score -= FAMOUS_ONE_WORD_PENALTY if is_famous else ONE_WORD_PENALTY
    return score


def _score_last_name(word: str, index: CatalogIndex) -> Iterator[tuple[str, float]]:
    players = index.players.find_by_last_name(word) if len(word) >= MIN_LAST_NAME_LENGTH else []
    total_count = sum(player.card_count for player in players) + UNLISTED_NAMESAKE_CARD_COUNT
    for player in players[:MAX_NAMESAKE_COUNT]:
        yield player.name, LAST_NAME_SCORE + math.log(player.card_count / total_count)


def _is_known_full_name(text: str, index: CatalogIndex) -> bool:
    return index.players.get_player(text) is not None and is_full_name(text)


def _list_phrases(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    """Yield each display line, then neighbouring short lines joined, each with a penalty."""
    display_lines = [
        line
        for line in lines
        if line.role is Role.DISPLAY and not line.is_table_cell and re.search(r"[a-z]{2}", line.key)
    ]
    for line in display_lines:
        yield line.text, 1 - line.confidence
    partial_lines = [line for line in display_lines if not _is_known_full_name(line.text, index)]
    for first, second in list_neighbors(partial_lines):
        if len(first.words) + len(second.words) <= MAX_NAME_WORD_COUNT:
            advance = second.center_x - first.center_x + 3 * (second.center_y - first.center_y)
            penalty = TWO_LINES_PENALTY if advance > 0 else REVERSED_LINES_PENALTY
            penalty += (1 - first.confidence) + (1 - second.confidence)
            yield f"{first.text} {second.text}", penalty
