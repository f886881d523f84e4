"""A release's checklist as a source file gives it, before parallels are folded."""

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
    def identity(self) -> tuple[str, tuple[str, ...]]:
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


def check_entry(entry: Entry) -> Entry:
    if not get_player_keys(entry.player):
        raise RowError(f"player {entry.player!r} has no letter or digit")
    if max(len(entry.player), len(entry.card_number)) > MAX_TEXT_LENGTH:
        raise RowError(f"player or card number is longer than {MAX_TEXT_LENGTH} characters")
    return entry
