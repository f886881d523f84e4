"""Finds known phrases in text, also where OCR dropped the spaces between words."""

import tomllib
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from importlib.resources import files
from itertools import accumulate
from typing import Any, Generic, TypeVar

from waxfolio.catalog.normalization import split_words

Value = TypeVar("Value")

PREFIX_LENGTH = 2
# Shorter phrases occur inside unrelated words by chance, so they must be whole words.
MIN_EMBEDDED_LENGTH = 7


def load_vocabulary(file_name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(file_name).read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Match(Generic[Value]):
    """A phrase at `compact_text(text)[start:end]`."""

    value: Value
    start: int
    end: int
    is_whole_words: bool
    edit_count: int = 0


class CompactText:
    """Text without spaces, with the offsets at which its words start or end."""

    def __init__(self, text: str) -> None:
        self.words = split_words(text)
        self.characters = "".join(self.words)
        self.offsets = [0, *accumulate(map(len, self.words))]
        self.boundaries = set(self.offsets)

    def is_whole_words(self, start: int, end: int) -> bool:
        return start in self.boundaries and end in self.boundaries


def remove_matches(text: str, matches: list[Match[Any]]) -> str:
    """Return the lower-case words of `text` that none of `matches` touches."""
    compact = CompactText(text)
    return " ".join(
        word
        for word, start in zip(compact.words, compact.offsets, strict=False)
        if not any(match.start < start + len(word) and start < match.end for match in matches)
    )


def drop_overlaps(ranked_matches: list[Match[Value]]) -> list[Match[Value]]:
    kept: list[Match[Value]] = []
    for match in ranked_matches:
        if all(match.end <= other.start or other.end <= match.start for other in kept):
            kept.append(match)
    return kept


class PhraseIndex(Generic[Value]):
    def __init__(self, values_by_key: Mapping[str, Value]) -> None:
        """`values_by_key` is keyed by `compact_text(phrase)`."""
        self.values_by_key = values_by_key
        self.lengths_by_prefix: dict[str, set[int]] = defaultdict(set)
        for key in values_by_key:
            self.lengths_by_prefix[key[:PREFIX_LENGTH]].add(len(key))

    def find_all(self, text: CompactText) -> Iterator[Match[Value]]:
        characters = text.characters
        for start in range(len(characters)):
            for length in self.lengths_by_prefix.get(characters[start : start + PREFIX_LENGTH], ()):
                end = start + length
                if end <= len(characters) and characters[start:end] in self.values_by_key:
                    is_whole_words = text.is_whole_words(start, end)
                    if is_whole_words or length >= MIN_EMBEDDED_LENGTH:
                        value = self.values_by_key[characters[start:end]]
                        yield Match(value, start, end, is_whole_words)

    def find_matches(self, text: str) -> list[Match[Value]]:
        """Return the matches that do not overlap, longest first."""
        matches = self.find_all(CompactText(text))
        return drop_overlaps(sorted(matches, key=lambda match: match.start - match.end))
