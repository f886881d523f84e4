"""Score the names in a side's lines, as log-odds that the card shows that player."""

import math
import re
from collections.abc import Iterator, Sequence

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import get_player_key
from waxfolio.identification.lines import Line, Role, list_neighbors
from waxfolio.identification.names import format_name, has_first_name, is_full_name, parse_name

LABEL_SCORE = 6.0
MAX_NAME_PHRASE_LENGTH = 32
MAX_RECOVERY_PHRASE_COUNT = 8


def score_label_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    """The name follows the number, or else takes the label's second row."""
    name_lines = [line for line in lines if "#" in line.text] or lines[:1]
    for line in lines:
        for match in index.players.find(line.text):
            if line in name_lines or is_full_name(match.value.name):
                yield match.value.name, LABEL_SCORE - 0.4 * match.edit_count
        if line in name_lines and (name := parse_name(line.text, index)):
            is_one_player = not re.search(r"/[A-Z]", line.text)
            yield format_name(name), LABEL_SCORE - (1 if is_one_player else 6)


def score_side_names(lines: Sequence[Line], index: CatalogIndex) -> Iterator[tuple[str, float]]:
    for line in lines:
        if line.role is Role.PROSE:
            for match in index.players.find(line.text, allow_typos=False):
                if is_full_name(match.value.name) and match.is_whole_words:
                    yield match.value.name, -1.0
    for phrase, penalty in _list_phrases(lines):
        for name, score in _score_phrase(phrase, index):
            yield name, score - penalty


def _score_phrase(phrase: str, index: CatalogIndex) -> Iterator[tuple[str, float]]:
    name = parse_name(phrase, index)
    is_spelled_right = name is not None and index.players.get(name) is not None
    allow_typos = len(phrase) <= MAX_NAME_PHRASE_LENGTH and not is_spelled_right
    matches = index.players.find(phrase, allow_typos=allow_typos)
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
    elif name and not index.players.get(name):
        yield format_name(name), 2.4 if has_first_name(name) else 0.6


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
