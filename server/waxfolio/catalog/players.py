"""Finds the catalog's players in free text, with missing spaces and wrong letters."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from rapidfuzz.distance import OSA

from waxfolio.catalog.normalization import NAME_SUFFIXES, get_player_key, split_words
from waxfolio.catalog.vocabulary.phrases import CompactText, Match, PhraseIndex, drop_overlaps
from waxfolio.schemas import Sport

MIN_ONE_EDIT_LENGTH = 8
MIN_TWO_EDIT_LENGTH = 12
ANCHOR_LENGTHS = (4, 5, 6)
# Each edit, and each end inside a word, costs a match as much as this many letters of length.
EDIT_COST = 3
EMBEDDING_COST = 2


@dataclass(frozen=True, slots=True)
class KnownPlayer:
    key: str
    name: str
    sports: tuple[Sport, ...]
    card_count: int
    first_year: int
    last_year: int
    rookie_year: int | None

    @property
    def words(self) -> list[str]:
        words = split_words(self.name)
        return words[:1] + [word for word in words[1:] if word not in NAME_SUFFIXES]


class PlayerIndex:
    def __init__(self, players: Iterable[KnownPlayer]) -> None:
        """`players` come with the most cards first, which is the order of every lookup's result."""
        self.players_by_key = {player.key: player for player in players}
        self.phrases = PhraseIndex(self.players_by_key)
        self.players_by_word: dict[str, list[KnownPlayer]] = defaultdict(list)
        # One edit leaves the start or the end of a key intact, so those anchor the typo search.
        self.keys_by_head: dict[str, list[str]] = defaultdict(list)
        self.keys_by_tail: dict[str, list[str]] = defaultdict(list)
        # Two edits can spoil both, so a text that is only a name is compared with more keys.
        self.long_keys_by_start: dict[str, list[str]] = defaultdict(list)
        for key, player in self.players_by_key.items():
            words = player.words
            for word in set(words):
                self.players_by_word[word].append(player)
            # With one edit allowed, "C. McDavid" would match every "McDavid".
            if len(words[0]) == 1:
                continue
            if len(key) >= MIN_TWO_EDIT_LENGTH:
                self.long_keys_by_start[key[:3]].append(key)
            if len(key) >= MIN_ONE_EDIT_LENGTH:
                anchor_length = min(len(key) // 2, ANCHOR_LENGTHS[-1])
                self.keys_by_head[key[:anchor_length]].append(key)
                self.keys_by_tail[key[-anchor_length:]].append(key)
        self.words_by_initial: dict[str, list[str]] = defaultdict(list)
        self.words_by_ending: dict[str, list[str]] = defaultdict(list)
        for word in self.players_by_word:
            self.words_by_initial[word[0]].append(word)
            self.words_by_ending[word[-2:]].append(word)

    def get_player(self, name: str) -> KnownPlayer | None:
        return self.players_by_key.get(get_player_key(name))

    def find_by_last_name(self, word: str) -> list[KnownPlayer]:
        key = get_player_key(word)
        return [player for player in self.players_by_word.get(key, ()) if player.words[-1] == key]

    def find_names(self, text: str, *, allow_typos: bool = True) -> list[Match[KnownPlayer]]:
        """Return the full names in `text` that do not overlap, best first."""
        compact = CompactText(text)
        matches = list(self.phrases.find_all(compact))
        if allow_typos:
            matches += self.find_misspelled(compact)
        matches = [include_suffix(match, compact) for match in matches]
        plausible = [match for match in matches if is_plausible(match, compact)]
        return drop_overlaps(sorted(plausible, key=get_match_quality, reverse=True))

    def find_misspelled(self, text: CompactText) -> Iterator[Match[KnownPlayer]]:
        characters = text.characters
        for key, start, end in self.find_anchored_spans(characters):
            edit_limit = 2 if len(key) >= MIN_TWO_EDIT_LENGTH else 1
            edit_count = OSA.distance(key, characters[start:end], score_cutoff=edit_limit)
            if 0 < edit_count <= edit_limit:
                is_whole_words = text.is_whole_words(start, end)
                yield Match(self.players_by_key[key], start, end, is_whole_words, edit_count)

    def find_anchored_spans(self, characters: str) -> Iterator[tuple[str, int, int]]:
        for key in self.long_keys_by_start.get(characters[:3], ()):
            if abs(len(key) - len(characters)) <= 2:
                yield key, 0, len(characters)
        for length in ANCHOR_LENGTHS:
            for start in range(len(characters) - length + 1):
                end = start + length
                for key in self.keys_by_head.get(characters[start:end], ()):
                    for span_end in range(start + len(key) - 1, start + len(key) + 2):
                        if span_end <= len(characters):
                            yield key, start, span_end
                for key in self.keys_by_tail.get(characters[start:end], ()):
                    for span_start in range(max(end - len(key) - 1, 0), end - len(key) + 2):
                        yield key, span_start, end


def include_suffix(match: Match[KnownPlayer], text: CompactText) -> Match[KnownPlayer]:
    for suffix in NAME_SUFFIXES:
        end = match.end + len(suffix)
        if text.characters[match.end : end] == suffix and end in text.boundaries:
            return replace(match, end=end, is_whole_words=match.start in text.boundaries)
    return match


def is_plausible(match: Match[KnownPlayer], text: CompactText) -> bool:
    """Return whether a match is more than a chance overlap with parts of other words."""
    if match.is_whole_words:
        return True
    # Text that kept its spaces shows where names end, so only a run-on word can hide one.
    is_in_one_word = not any(match.start < offset < match.end for offset in text.offsets)
    is_long = len(match.value.key) >= MIN_TWO_EDIT_LENGTH
    if match.edit_count:
        return is_in_one_word and is_long and match.edit_count == 1
    has_boundary = match.start in text.boundaries or match.end in text.boundaries
    return " " in match.value.name and (is_in_one_word or has_boundary or is_long)


def get_match_quality(match: Match[KnownPlayer]) -> tuple[int, int]:
    cost = EDIT_COST * match.edit_count + EMBEDDING_COST * (not match.is_whole_words)
    return len(match.value.key) - cost, match.value.card_count
