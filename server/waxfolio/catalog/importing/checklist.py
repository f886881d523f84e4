"""A release's checklist as a source file gives it, before parallels are folded."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from functools import lru_cache
from typing import NamedTuple

from waxfolio.catalog.normalization import get_number_key, get_player_keys
from waxfolio.catalog.schemas import MAX_PRINT_RUN
from waxfolio.schemas import Sport
from waxfolio.tabular.reader import RowError

# Keys are indexed, and PostgreSQL limits the size of an index entry.
MAX_TEXT_LENGTH = 1000
# Checklists put codes and notes after a name ("Earl Weaver MG"), or the card number before it.
NAME_CODES = re.compile(
    r"(?:(?<=[a-z.)])|(?<=II)),?\s+(?!(?:I+|IV|[JS]R|FC|CF|SC|USA)\b)[A-Z]{2,4}\b(,[^/]*|(?=\s*/)|$)"
)
NUMBER_PREFIX = re.compile(r"^[A-Z0-9]{2,}-[A-Z0-9]{2,}\s+(?=[A-Z].*[a-z])")

# A card's number key and player keys.
Identity = tuple[str, tuple[str, ...]]


class Flags(NamedTuple):
    rookie: bool = False
    autograph: bool = False
    memorabilia: bool = False
    short_print: bool = False
    variation: bool = False
    print_run: int | None = None


class Entry(NamedTuple):
    card_number: str
    player: str
    team: str
    flags: Flags
    # Set when the source names the parallel apart from the subset.
    parallel: str = ""
    back_code: str = ""

    @property
    def identity(self) -> Identity:
        return get_number_key(self.card_number), get_player_keys(self.player)


@dataclass
class Checklist:
    sport: Sport
    year: int
    season: str
    product: str
    entries_by_subset: dict[str, list[Entry]] = field(default_factory=lambda: defaultdict(list))


@lru_cache(maxsize=4096)
def build_flags(codes: tuple[str, ...], print_run: int | None) -> Flags:
    """Interpret checklist codes such as RC and AU. Codes that set no flag are ignored."""
    if print_run is not None and not 1 <= print_run <= MAX_PRINT_RUN:
        raise RowError(f"print run {print_run} is not between 1 and {MAX_PRINT_RUN}")
    known = {code.upper() for code in codes}
    return Flags(
        rookie="RC" in known,
        autograph=bool(known & {"AU", "AUTO"}),
        memorabilia=bool(known & {"MEM", "RELIC", "JSY", "PATCH"}),
        short_print=bool(known & {"SP", "SSP", "SSSP"}),
        variation="VAR" in known,
        print_run=print_run,
    )


@lru_cache(maxsize=65536)
def clean_player(text: str) -> str:
    """Return the names in a checklist's player field, without its title, notes and codes."""
    names = NAME_CODES.sub("", NUMBER_PREFIX.sub("", text))
    listed = re.search(r"\(([^()]+/[^()]+)\)", names)
    names = listed[1] if listed else re.sub(r"(?<=.)\s*\([^()]*\)", "", names)
    names = " ".join(re.sub(r"(,\s*|(?<=[a-z]))(?=[JS]r\b)", " ", names).split())
    if not get_player_keys(names):
        raise RowError(f"player {text!r} has no letter or digit")
    return names


def build_entry(
    card_number: str, player: str, team: str, flags: Flags, parallel: str = "", back_code: str = ""
) -> Entry:
    if max(len(player), len(card_number)) > MAX_TEXT_LENGTH:
        raise RowError(f"player or card number is longer than {MAX_TEXT_LENGTH} characters")
    return Entry(
        card_number, clean_player(player), " ".join(team.split()), flags, parallel, back_code
    )
