"""Ids derived from normalised identity, so that they are stable across imports."""

import hashlib

from waxfolio.catalog.normalization import (
    get_number_key,
    get_parallel_key,
    get_player_keys,
    get_subset_key,
)
from waxfolio.catalog.schemas import CardDetails
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.catalog.vocabulary.wording import is_base_section

ID_BYTE_COUNT = 8
PARALLEL_SEPARATOR = "_"
NUMBERED_PARALLEL_PREFIX = "Numbered to "


def hash_identity(*parts: object) -> str:
    text = "|".join(map(str, parts))
    return hashlib.blake2b(text.encode(), digest_size=ID_BYTE_COUNT).hexdigest()


def get_card_id(
    *, year: int | None, set_key: str, subset_key: str, player: str, card_number: str
) -> str:
    """Return the id of a card, which is also the CardRef id of its base version.

    The sport is left out: the player implies it, and titles and photos rarely state it.
    """
    player_keys = "/".join(get_player_keys(player))
    return hash_identity(year, set_key, subset_key, player_keys, get_number_key(card_number))


def get_card_ref_id(card_id: str, parallel: str | None) -> str:
    parallel_key = get_parallel_key(parallel)
    return f"{card_id}{PARALLEL_SEPARATOR}{parallel_key}" if parallel_key else card_id


def split_card_ref_id(card_ref_id: str) -> tuple[str, str]:
    """Return the card id and the parallel key, which is "" for the base card."""
    card_id, _, parallel_key = card_ref_id.partition(PARALLEL_SEPARATOR)
    return card_id, parallel_key


def format_numbered_parallel(print_run: int) -> str:
    """Name a parallel of which only the print run is known."""
    return f"{NUMBERED_PARALLEL_PREFIX}{print_run}"


def get_unlisted_card_ref_id(details: CardDetails) -> str:
    """Return the id of the card that `details` describes, without consulting the catalog."""
    subset = "" if is_base_section(details.subset or "") else details.subset
    if not subset:
        # An autograph, relic or insert can have the base card's number, and must not get its price.
        subset = "autograph " * details.autograph + "memorabilia " * details.memorabilia
        subset += "unnamed" * (details.insert and not subset)
    card_id = get_card_id(
        year=details.year,
        set_key=get_set_key(details.set, details.year),
        subset_key=get_subset_key(subset),
        player=details.player,
        card_number=details.card_number,
    )
    if details.serial_total and not get_parallel_key(details.parallel):
        # The copy may be a numbered parallel, and must not get the unnumbered card's price.
        return get_card_ref_id(card_id, format_numbered_parallel(details.serial_total))
    return get_card_ref_id(card_id, details.parallel)
