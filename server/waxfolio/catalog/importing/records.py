"""Turns a checklist into the rows of the catalog's tables."""

import re
from typing import Any

from waxfolio.catalog.identity import get_card_id, hash_identity
from waxfolio.catalog.importing.checklist import Checklist, Entry
from waxfolio.catalog.importing.folding import Placement, SubsetFolder
from waxfolio.catalog.importing.listings import Listing
from waxfolio.catalog.normalization import (
    PLAYER_SEPARATOR,
    get_parallel_key,
    get_player_key,
    get_subset_key,
    split_players,
)
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.products import get_product, get_set_key

Record = dict[str, Any]


def get_entry_order(entry: Entry) -> tuple[bool, bool]:
    """Put plain rows first, so that a flagged row with the same number becomes their variation."""
    return bool(entry.parallel), entry.flags.variation or entry.flags.short_print


def get_parallel_name(placement: Placement, entry: Entry, listed_card: Record | None) -> str:
    name = f"{placement.parallel} {entry.parallel}".strip()
    if name or listed_card is None:
        return name
    if entry.flags.short_print and not listed_card["short_print"]:
        return "Short Print"
    return "Variation" if entry.flags.variation else ""


def format_parallel_name(name: str) -> str:
    """Return the name of one copy: "Prizms Gold" is "Gold Prizm"."""
    singular = re.sub(r"(?<=[Ff]ractor)s\b|(?<=Prizm)s\b", "", name)
    return re.sub(r"^Prizm (.+)", r"\1 Prizm", singular)


class ReleaseRecords:
    def __init__(self, checklist: Checklist) -> None:
        product = get_product(checklist.product, checklist.year)
        set_key = get_set_key(checklist.product, checklist.year)
        self.release: Record = {
            "id": hash_identity(checklist.sport.value, checklist.year, set_key),
            "sport": checklist.sport.value,
            "year": checklist.year,
            "season": checklist.season,
            "set_name": product.name,
            "set_key": set_key,
            "manufacturer": product.manufacturer,
        }
        self.subsets: dict[str, Record] = {}
        self.cards: dict[tuple[str, str, tuple[str, ...]], Record] = {}
        self.parallels: dict[tuple[str, str, int | None], Record] = {}
        self.card_players: list[Record] = []
        self.listed_numbers: set[tuple[str, str]] = set()
        listings = [Listing(*item) for item in checklist.entries_by_subset.items()]
        placements = SubsetFolder(listings).fold_listings()
        for placement in sorted(placements, key=lambda placement: bool(placement.parallel)):
            self.add_placement(placement)

    def add_placement(self, placement: Placement) -> None:
        subset = self.add_subset(placement)
        listing = placement.listing
        for entry in sorted(listing.entries, key=get_entry_order):
            number_key, player_keys = entry.identity
            card = self.cards.get((subset["key"], number_key, player_keys))
            parallel = get_parallel_name(placement, entry, card)
            short_print = entry.flags.short_print or listing.short_print
            is_number_listed = (subset["key"], number_key) in self.listed_numbers
            if card is None and parallel and is_number_listed:
                if not (short_print or entry.flags.variation or listing.variation):
                    # A parallel's row only spells the name differently.
                    self.add_parallel(subset, parallel, entry, number_key)
                    continue
                # A variation that shows another player is a short-printed card of its own.
                parallel, short_print = "", True
            card = card or self.add_card(subset, placement, entry)
            card["rookie"] |= entry.flags.rookie or listing.rookie
            card["section"] = card["section"] or placement.section
            if get_parallel_key(parallel):
                self.add_parallel(subset, parallel, entry, number_key)
            else:
                card["short_print"] |= short_print
                card["print_run"] = card["print_run"] or entry.flags.print_run
                card["back_code"] = card["back_code"] or entry.back_code or None

    def add_subset(self, placement: Placement) -> Record:
        key = get_subset_key(placement.parent.name)
        subset = {
            "id": hash_identity(self.release["id"], key),
            "release_id": self.release["id"],
            "key": key,
            "name": placement.parent.name if key else None,
            "is_insert": bool(key) and placement.parent.is_insert,
        }
        return self.subsets.setdefault(key, subset)

    def add_card(self, subset: Record, placement: Placement, entry: Entry) -> Record:
        number_key, player_keys = entry.identity
        year, set_key = self.release["year"], self.release["set_key"]
        card_id = get_card_id(
            year=year,
            set_key=set_key,
            subset_key=subset["key"],
            player=entry.player,
            card_number=entry.card_number,
        )
        names = split_players(entry.player)
        # The base set mixes plain and signed cards, so there each row's own flags decide.
        inherits_flags = bool(subset["key"])
        card = {
            "id": card_id,
            "subset_id": subset["id"],
            "section": None,
            "card_number": entry.card_number if number_key else "",
            "number_key": number_key,
            "player": PLAYER_SEPARATOR.join(names),
            "team": entry.team,
            "rookie": entry.flags.rookie,
            "autograph": entry.flags.autograph or (inherits_flags and placement.parent.autograph),
            "memorabilia": entry.flags.memorabilia
            or (inherits_flags and placement.parent.memorabilia),
            "short_print": False,
            "print_run": None,
            "back_code": None,
        }
        self.cards[subset["key"], number_key, player_keys] = card
        if number_key:
            self.listed_numbers.add((subset["key"], number_key))
        release = {"year": year, "release_id": self.release["id"], "card_id": card_id}
        for key, name in {get_player_key(name): name for name in names}.items():
            self.card_players.append({"player_key": key, "name": name, **release})
        return card

    def add_parallel(self, subset: Record, name: str, entry: Entry, number_key: str) -> None:
        flags = entry.flags
        identity = subset["id"], get_parallel_key(name), flags.print_run
        if identity not in self.parallels:
            is_variation = flags.variation or wording.is_variation_name(name)
            self.parallels[identity] = {
                "id": hash_identity(*identity),
                "subset_id": subset["id"],
                "key": identity[1],
                "name": format_parallel_name(name),
                "print_run": flags.print_run,
                "is_variation": is_variation or wording.is_short_print_name(name),
                "short_print": wording.is_short_print_name(name)
                or (flags.short_print and (is_variation or bool(entry.parallel))),
                "back_code": entry.back_code or None,
                "number_keys": [],
            }
        self.parallels[identity]["number_keys"].append(number_key)
