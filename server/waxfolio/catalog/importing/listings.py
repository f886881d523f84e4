"""One subset name of a checklist with its rows, and what the name and the rows show."""

import re
from collections import Counter, defaultdict
from functools import lru_cache
from itertools import groupby
from operator import attrgetter

from waxfolio.catalog.importing.checklist import Entry, Identity
from waxfolio.catalog.normalization import PLAYER_SEPARATOR, get_number_key, split_terms
from waxfolio.catalog.vocabulary import wording

BASE_PREFIX = re.compile(
    r"^((base( set| cards?)?( checklist)?|series \d|(low|high|update) series)\b[ :*-]*)+",
    re.IGNORECASE,
)
LETTERED_NUMBER = re.compile(r"(\d+)([a-d]?)")
MAX_PLAYERS_PER_CARD = 12
MIN_OVERLAP = 0.5
MIN_SIBLING_COUNT = 3


@lru_cache(maxsize=16384)
def get_term(word: str) -> str:
    return " ".join(split_terms(word))


@lru_cache(maxsize=16384)
def is_parallel_word(word: str) -> bool:
    return all(term in wording.PARALLEL_WORDS for term in split_terms(word))


def has_color_or_finish(words: list[str]) -> bool:
    terms = split_terms(" ".join(words))
    return any(term in wording.COLOR_WORDS or term in wording.FINISH_WORDS for term in terms)


def count_stem_words(words: list[str]) -> int:
    """Return the number of words before the colours and finishes that end a name."""
    count = len(words)
    while count and is_parallel_word(words[count - 1]):
        count -= 1
    # "Rookie Stars Gold" and "Rookie Ink Gold" keep their second word.
    while 0 < count < len(words) and get_term(words[count]) in ("star", "ink", "diamond"):
        count += 1
    return count if has_color_or_finish(words[count:]) else len(words)


def move_parallel_to_end(words: list[str]) -> list[str]:
    """Reorder "Radiance Purple Autographs" as "Radiance Autographs Purple"."""
    if len(words) < 3 or not wording.is_autograph_name(words[-1]) or is_parallel_word(words[-1]):
        return words
    start = len(words) - 1
    while start and is_parallel_word(words[start - 1]):
        start -= 1
    if start and has_color_or_finish(words[start:-1]):
        return [*words[:start], words[-1], *words[start:-1]]
    return words


def fold_lettered_numbers(entries: list[Entry]) -> list[Entry]:
    """Turn a player's 307b into a variation of their 307 or 307a; cards print no letter."""
    if not any(entry.card_number.endswith("b") for entry in entries):
        return entries
    matches = [LETTERED_NUMBER.fullmatch(entry.card_number) for entry in entries]
    pairs = list(zip(matches, entries, strict=True))
    counts = Counter((match[1], entry.player) for match, entry in pairs if match)
    folded = []
    for match, entry in pairs:
        if match and match[2] and counts[match[1], entry.player] > 1:
            flags = entry.flags._replace(variation=entry.flags.variation or match[2] != "a")
            folded.append(entry._replace(card_number=match[1], flags=flags))
        else:
            folded.append(entry)
    return folded


def merge_shared_numbers(entries: list[Entry]) -> list[Entry]:
    """Merge the adjacent rows that list the several players of one card."""
    counts = Counter(entry.card_number for entry in entries)
    if len(counts) == len(entries):
        return entries
    is_multi_player_set = 2 * len(counts) <= len(entries) + 1
    merged = []
    for (number, *_), group in groupby(entries, lambda e: (e.card_number, e.parallel, e.flags)):
        rows = list(group)
        players = dict.fromkeys(row.player for row in rows)
        # A code made of initials can belong to two different cards by coincidence.
        is_one_card = is_multi_player_set or any(map(str.isdigit, number))
        if is_one_card and get_number_key(number) and 1 < len(players) <= MAX_PLAYERS_PER_CARD:
            teams = dict.fromkeys(row.team for row in rows if row.team)
            player, team = PLAYER_SEPARATOR.join(players), PLAYER_SEPARATOR.join(teams)
            merged.append(rows[0]._replace(player=player, team=team))
        else:
            merged += rows
    return merged


class Listing:
    def __init__(self, name: str, entries: list[Entry]) -> None:
        self.name = " ".join(name.split())
        self.entries = merge_shared_numbers(fold_lettered_numbers(entries))
        self.identities = {entry.identity for entry in self.entries}
        self.number_keys = {number_key for number_key, _ in self.identities}
        self.has_base_prefix = not self.name or bool(BASE_PREFIX.match(self.name))
        # Without the "Base" prefix, which checklists add or omit freely.
        self.words = move_parallel_to_end(BASE_PREFIX.sub("", self.name).split())
        self.terms = tuple(map(get_term, self.words))
        self.autograph = wording.is_autograph_name(self.name) or self.has_mostly("autograph")
        self.memorabilia = wording.is_memorabilia_name(self.name) or self.has_mostly("memorabilia")
        self.rookie = wording.is_rookie_name(self.name)
        self.short_print = wording.is_short_print_name(self.name)
        self.variation = wording.is_variation_name(self.name)
        self.stem_length = count_stem_words(self.words)

    @property
    def tail(self) -> list[str]:
        """The colour and finish words that end the name."""
        return self.words[self.stem_length :]

    @property
    def is_hit(self) -> bool:
        return self.autograph or self.memorabilia

    def overlaps_cards(self, identities: set[Identity]) -> bool:
        return len(self.identities & identities) >= MIN_OVERLAP * len(self.identities)

    def has_mostly(self, flag: str) -> bool:
        return 2 * sum(map(attrgetter(f"flags.{flag}"), self.entries)) > len(self.entries)


def extend_tails(listings: list[Listing]) -> None:
    """Treat unknown words after a finish ("Autographs Mojo Parrot") as part of a parallel's name.

    The evidence is that several names share the words before the finish, and the same cards.
    """
    listings_by_stem = defaultdict(list)
    for listing in listings:
        for length in range(1, listing.stem_length):
            if has_color_or_finish([listing.words[length]]):
                listings_by_stem[listing.terms[:length], listing.is_hit].append(listing)
                break
    for (stem, _), siblings in listings_by_stem.items():
        largest = max(siblings, key=lambda listing: len(listing.identities))
        related = [item for item in siblings if item.overlaps_cards(largest.identities)]
        for listing in related if len(related) >= MIN_SIBLING_COUNT else []:
            if not wording.is_autograph_name(" ".join(listing.words[len(stem) :])):
                listing.stem_length = len(stem)
