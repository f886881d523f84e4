"""Classify the recognised lines of one side, since a word's meaning depends on where it stands."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import combinations

from waxfolio.catalog.normalization import split_words
from waxfolio.recognition.reading import Box, TextLine

LEGAL_PATTERN = re.compile(
    r"©|®.*20\d\d|\b(inc|llc|udc|copr|corp|ltd)\b|rights? ?res|trademar|company|licen[sc]e|"
    r"(printed|produced|made) ?in|www\.|property of|respective|likeness|hologram",
    re.IGNORECASE,
)
VITALS_PATTERN = re.compile(
    r"\b(ht|wt|height|weight|b[o0]rn|birth\w*|home\w*|drafted|signed|acq\w*|college|bats|batted|"
    r"throws|sh[o0]{2}ts|scouts?)\b *[:.\d]|signed by",
    re.IGNORECASE,
)
LOWERCASE_WORD_PATTERN = re.compile(r"(?<![\w'])(?!(?:de|del|der|van|von|da|dos|la)\b)[a-z]{2,}")
CELL_PATTERN = re.compile(
    r"(?:(?:[\d.,%+-]++|YEAR|YR|TEAM|CLUB|GP?|AB|[AHRWL]|HR|RBI|AVG|IP|ERA|PTS|PIM|ATT|YDS|TD|REC"
    r"|AST|REB|[FX][GPT][AM%]) ?)+"
)
PLAIN_PUNCTUATION = str.maketrans("\N{EN DASH}\N{EM DASH}\N{RIGHT SINGLE QUOTATION MARK}", "--'")
MIN_PROSE_WORD_COUNT = 7
MIN_TABLE_NEIGHBOR_COUNT = 3
MAX_SHORT_LINE_WORD_COUNT = 3
MIN_TEXT_HEIGHT = 0.001
# In text heights.
MAX_NEIGHBOR_GAP = 1.2
MAX_PARAGRAPH_GAP = 0.4
MAX_PARAGRAPH_HEIGHT_RATIO = 1.25
MAX_CELL_HEIGHT_RATIO = 1.7


class Role(Enum):
    DISPLAY = auto()
    PROSE = auto()
    VITALS = auto()
    LEGAL = auto()


@dataclass(frozen=True)
class Line:
    """`words` are normalised tokens. `key` joins them, since OCR drops and adds spaces."""

    text: str
    words: tuple[str, ...]
    key: str
    role: Role
    is_table_cell: bool
    is_outside_card: bool
    box: Box
    height: float
    rotation: int
    confidence: float

    @property
    def center_x(self) -> float:
        return (self.box.left + self.box.right) / 2

    @property
    def center_y(self) -> float:
        return (self.box.top + self.box.bottom) / 2


def classify_lines(text_lines: Sequence[TextLine]) -> list[Line]:
    cells = [line for line in text_lines if CELL_PATTERN.fullmatch(line.text)]
    lines = []
    for line in text_lines:
        words = tuple(split_words(line.text))
        if words:
            lines.append(
                Line(
                    text=line.text.translate(PLAIN_PUNCTUATION).strip(),
                    words=words,
                    key="".join(words),
                    role=_get_role(line.text, words),
                    is_table_cell=_is_table_cell(line, cells),
                    is_outside_card=line.is_outside_card,
                    box=line.box,
                    height=line.text_height,
                    rotation=line.rotation,
                    confidence=line.confidence,
                )
            )
    return _extend_paragraphs(lines)


def rotate_lines(lines: Sequence[Line], rotation: int) -> list[Line]:
    """Return `lines` on a page that is turned to make the text at `rotation` upright."""
    rotated = []
    for line in lines:
        box = line.box
        for _ in range(rotation // 90):
            box = Box(box.top, 1 - box.right, box.bottom, 1 - box.left)
        rotated.append(replace(line, box=box, rotation=(line.rotation - rotation) % 360))
    return sorted(rotated, key=lambda line: line.box.top)


def measure_gap(first: Line, second: Line) -> float:
    """Return the distance between two lines' boxes, in text heights of the taller line."""
    gap_x = max(first.box.left - second.box.right, second.box.left - first.box.right, 0)
    gap_y = max(first.box.top - second.box.bottom, second.box.top - first.box.bottom, 0)
    return max(gap_x, gap_y) / max(first.height, second.height, MIN_TEXT_HEIGHT)


def list_neighbors(lines: Sequence[Line]) -> list[tuple[Line, Line]]:
    """Return, in both orders, the pairs of short lines that may be one name on two lines."""
    short_lines = [
        line for line in lines if len(line.words) <= MAX_SHORT_LINE_WORD_COUNT and len(line.key) > 1
    ]
    pairs = [pair for pair in combinations(short_lines, 2) if measure_gap(*pair) < MAX_NEIGHBOR_GAP]
    return pairs + [(second, first) for first, second in pairs]


def join_keys(lines: Sequence[Line]) -> str:
    """Return the text of `lines` as one key, to find a phrase that wraps."""
    return "".join(line.key for line in lines)


def _extend_paragraphs(lines: Sequence[Line]) -> list[Line]:
    """A short line of a narrow paragraph is prose too, although it may hold only a name."""
    extended: list[Line] = []
    for line in lines:
        is_prose = line.role is Role.DISPLAY and any(
            _is_next_line(line, other) for other in extended
        )
        extended.append(replace(line, role=Role.PROSE) if is_prose else line)
    return extended


def _is_next_line(line: Line, previous: Line) -> bool:
    """Return whether `line` continues the paragraph of `previous`, in the same type."""
    heights = line.height, previous.height
    return (
        previous.role is Role.PROSE
        and len(line.words) > 1
        and not line.is_table_cell
        and line.text.isupper() == previous.text.isupper()
        and max(heights) < MAX_PARAGRAPH_HEIGHT_RATIO * min(heights)
        and previous.box.left < line.center_x < previous.box.right
        and measure_gap(line, previous) < MAX_PARAGRAPH_GAP
    )


def _get_role(text: str, words: Sequence[str]) -> Role:
    if LEGAL_PATTERN.search(text):
        return Role.LEGAL
    if VITALS_PATTERN.search(text):
        return Role.VITALS
    word_count = sum(word.isalpha() for word in words)
    has_lowercase_words = word_count >= 3 and LOWERCASE_WORD_PATTERN.search(text)
    return Role.PROSE if has_lowercase_words or word_count >= MIN_PROSE_WORD_COUNT else Role.DISPLAY


def _is_table_cell(line: TextLine, cells: Sequence[TextLine]) -> bool:
    """Return whether `line` shares its row, and perhaps its column, with a table's cells."""
    x, y = (line.box.left + line.box.right) / 2, (line.box.top + line.box.bottom) / 2
    others = [
        cell
        for cell in cells
        if cell is not line and line.text_height < MAX_CELL_HEIGHT_RATIO * cell.text_height
    ]
    row = [cell for cell in others if cell.box.top < y < cell.box.bottom]
    column = [cell for cell in others if cell.box.left < x < cell.box.right]
    if line.rotation in (90, 270):
        row, column = column, row
    has_cell_above = any(0 < y - cell.box.bottom < 2 * line.text_height for cell in column)
    return sum(len(cell.text.split()) for cell in row) + has_cell_above >= MIN_TABLE_NEIGHBOR_COUNT
