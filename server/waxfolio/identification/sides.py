"""Sort the text of one or two photos into front, back and slab label."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from waxfolio.catalog.normalization import split_words
from waxfolio.identification.lines import Line, Role, classify_lines, join_keys, rotate_lines
from waxfolio.identification.slab_labels import SlabLabel, read_slab_label
from waxfolio.recognition.reading import SideReading

BACK_NUMBER_PATTERN = re.compile(r"n[o0]\. ?\w", re.IGNORECASE)
MIN_LONE_BACK_SCORE = 3


@dataclass(frozen=True)
class CardText:
    """`front_index` is the front's index among the photos. A side without a photo has no lines."""

    front: list[Line]
    back: list[Line]
    label: SlabLabel | None
    front_index: int

    @cached_property
    def lines(self) -> list[Line]:
        return [*self.front, *self.back]

    @cached_property
    def label_lines(self) -> list[Line]:
        return self.label.description if self.label else []

    @cached_property
    def display_lines(self) -> list[Line]:
        return [line for line in self.lines if line.role is Role.DISPLAY]

    @cached_property
    def has_back_or_label(self) -> bool:
        return bool(self.back or self.label)

    @cached_property
    def is_convention_card(self) -> bool:
        """Whether the card is a promotion of the National Sports Collectors Convention."""
        return "collectorsconvention" in self.key

    @cached_property
    def biography(self) -> str:
        return " ".join(line.text for line in self.back if line.role is Role.PROSE)

    @cached_property
    def biography_names(self) -> set[str]:
        """The capitalised words of the biography, normalised."""
        return set(split_words(" ".join(re.findall(r"\b[A-Z]\w+", self.biography))))

    @cached_property
    def key(self) -> str:
        return join_keys(self.lines)

    @cached_property
    def non_prose_key(self) -> str:
        return join_keys([line for line in self.lines if line.role is not Role.PROSE])

    @cached_property
    def display_key(self) -> str:
        return join_keys([*self.label_lines, *self.display_lines])


def sort_sides(readings: Sequence[SideReading]) -> CardText:
    sides = [classify_lines(reading.lines) for reading in readings]
    first, second = sides[0], sides[1] if len(sides) > 1 else []
    for index, (front, back) in enumerate([(first, second), (second, first)]):
        # The label runs across the text of a landscape card.
        for rotation in sorted({line.rotation for line in front}):
            lines = rotate_lines(front, rotation)
            if label := read_slab_label(lines, back):
                card_lines = [line for line in lines if line not in label.lines]
                return CardText(card_lines, back, label, index)
    if _score_back(first) >= _score_back(second) + MIN_LONE_BACK_SCORE:
        return CardText(second, first, None, len(sides) - 1)
    return CardText(first, second, None, 0)


def _score_back(lines: Sequence[Line]) -> int:
    """Score the kinds of text that backs have and fronts lack."""
    return (
        min(sum(line.role is not Role.DISPLAY for line in lines), 6)
        + 3 * any(BACK_NUMBER_PATTERN.match(line.text) for line in lines)
        + 2 * (sum(line.is_table_cell for line in lines) > 5)
    )
