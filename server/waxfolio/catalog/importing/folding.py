"""Decides which of a checklist's subset names are parallels, and of what.

Checklists repeat a subset's cards under one name for each parallel ("Rookie Signatures Gold"), so
a name is a parallel when it extends another name, or the base set, and lists the same cards.
"""

from collections import Counter
from dataclasses import dataclass, field
from typing import NamedTuple

from waxfolio.catalog.importing.checklist import Identity
from waxfolio.catalog.importing.listings import MIN_OVERLAP, Listing, extend_tails
from waxfolio.catalog.vocabulary import wording

MIN_UNNAMED_BASE_SIZE = 50
# An insert restarts its numbers at 1, so numbers that start higher continue the base set.
MIN_CONTINUED_NUMBER = 20


@dataclass
class Parent:
    """A subset, or the base set if `name` is None."""

    name: str | None
    is_insert: bool = False
    autograph: bool = False
    memorabilia: bool = False
    identities: set[Identity] = field(default_factory=set)


class Placement(NamedTuple):
    listing: Listing
    parent: Parent
    parallel: str = ""
    section: str | None = None


class SubsetFolder:
    def __init__(self, listings: list[Listing]) -> None:
        extend_tails(listings)
        self.listings = sorted(listings, key=get_placement_order)
        self.base = Parent(None)
        self.parents: dict[tuple[str, ...], Parent] = {}
        self.stem_counts = Counter(item.terms[: item.stem_length] for item in listings if item.tail)
        self.unnamed_base = find_unnamed_base(listings)
        if self.unnamed_base:
            self.listings.sort(key=lambda listing: listing is not self.unnamed_base)

    def fold_listings(self) -> list[Placement]:
        """Place every listing. Parents come before their parallels."""
        placements = []
        for listing in self.listings:
            placement = (
                self.find_parent(listing) or self.find_base(listing) or self.add_parent(listing)
            )
            placement.parent.identities |= listing.identities
            placements.append(placement)
        return placements

    def find_parent(self, listing: Listing) -> Placement | None:
        for length in range(len(listing.terms), 0, -1):
            parent = self.parents.get(listing.terms[:length])
            if parent is None:
                continue
            suffix = " ".join(listing.words[length:])
            if length >= listing.stem_length and parent is not self.base:
                return Placement(listing, parent, suffix)
            adds_autograph = listing.autograph and not parent.autograph
            adds_memorabilia = wording.is_memorabilia_name(suffix) and not parent.memorabilia
            is_related = length >= listing.stem_length or listing.overlaps_cards(parent.identities)
            if is_related and not adds_autograph and not adds_memorabilia:
                return Placement(listing, parent, suffix)
        return None

    def find_base(self, listing: Listing) -> Placement | None:
        name = " ".join(listing.words)
        if not name:
            self.base.autograph, self.base.memorabilia = listing.autograph, listing.memorabilia
            return Placement(listing, self.base)
        if listing.autograph > self.base.autograph or listing.memorabilia > self.base.memorabilia:
            return None
        is_variation = listing.variation or listing.short_print
        base_numbers = {number_key for number_key, _ in self.base.identities} - {""}
        shared_count = len(listing.number_keys & base_numbers)
        has_base_numbers = shared_count >= MIN_OVERLAP * len(listing.number_keys)
        # Unnumbered inserts repeat the base set's players without being parallels.
        is_named_like_parallel = listing.has_base_prefix or not listing.stem_length
        if listing.overlaps_cards(self.base.identities) and (
            has_base_numbers or is_named_like_parallel
        ):
            if wording.is_base_section(name) and not is_variation:
                return Placement(listing, self.base, section=name)
            return Placement(listing, self.base, remove_section_name(listing.words))
        varies_base = listing.has_base_prefix or listing.terms[0] in ("image", "variation")
        if varies_base and (listing.variation or (listing.short_print and has_base_numbers)):
            return Placement(listing, self.base, name)
        if has_base_numbers:
            return None
        if not listing.stem_length and not self.base.identities:
            return Placement(listing, self.base, name)
        is_section = listing.has_base_prefix or wording.is_base_section(name)
        if (
            is_section
            or listing is self.unnamed_base
            or (base_numbers and is_continuation(listing))
        ):
            section, parallel = self.split_stem(listing)
            self.parents[listing.terms[: len(section.split())]] = self.base
            return Placement(listing, self.base, parallel, section)
        return None

    def add_parent(self, listing: Listing) -> Placement:
        name, parallel = self.split_stem(listing)
        parent = Parent(
            name=f"Base {name}" if listing.has_base_prefix else name,
            is_insert=not (
                listing.has_base_prefix or "base" in listing.terms or is_continuation(listing)
            ),
            autograph=listing.autograph,
            memorabilia=listing.memorabilia,
        )
        self.parents[listing.terms[: len(name.split())]] = parent
        return Placement(listing, parent, parallel)

    def split_stem(self, listing: Listing) -> tuple[str, str]:
        """Split off the parallel's name if the subset is listed only in several colours."""
        length = listing.stem_length
        if length and listing.tail and self.stem_counts[listing.terms[:length]] > 1:
            return " ".join(listing.words[:length]), " ".join(listing.tail)
        return " ".join(listing.words), ""


def get_placement_order(listing: Listing) -> tuple[bool, bool, bool, int, int, str]:
    is_base_like = listing.has_base_prefix or wording.is_base_section(listing.name)
    size = -len(listing.identities)
    has_words = bool(listing.words)
    return has_words, bool(listing.tail), not is_base_like, len(listing.words), size, listing.name


def is_continuation(listing: Listing) -> bool:
    numbers = [int(key) for key in listing.number_keys if key.isdigit() and len(key) < 5]
    return len(numbers) == len(listing.number_keys) > 2 and min(numbers) >= MIN_CONTINUED_NUMBER


def find_unnamed_base(listings: list[Listing]) -> Listing | None:
    """Return the listing that serves as the base set of a release with none called "Base"."""
    plain = [listing for listing in listings if not listing.is_hit]
    if any(listing.has_base_prefix for listing in plain):
        return None
    candidates = [
        listing
        for listing in plain
        if "1" in listing.number_keys and not listing.tail
        if len(listing.identities) >= MIN_UNNAMED_BASE_SIZE or len(listings) == 1
    ]
    return max(candidates, key=lambda item: (len(item.identities), -len(item.name)), default=None)


def remove_section_name(words: list[str]) -> str:
    """Return "Holo" for "Rated Rookies Holo"."""
    for length in range(len(words) - 1, 0, -1):
        prefix = " ".join(words[:length])
        if wording.is_base_section(prefix) and not wording.is_short_print_name(prefix):
            return " ".join(words[length:])
    return " ".join(words)
