"""Read-only catalog rows, light enough to load by the thousand."""

from typing import NamedTuple

from waxfolio.catalog.identity import get_card_ref_id
from waxfolio.catalog.schemas import CardRef


class ListedCard(NamedTuple):
    id: str
    release_id: str
    sport: str
    year: int
    season: str
    set_name: str
    set_key: str
    manufacturer: str
    subset_id: str
    subset_key: str
    subset: str | None
    insert: bool
    card_number: str
    number_key: str
    player: str
    team: str
    rookie: bool
    autograph: bool
    memorabilia: bool
    short_print: bool
    print_run: int | None
    back_code: str | None

    @property
    def is_base(self) -> bool:
        return not self.subset_key


class ListedParallel(NamedTuple):
    key: str
    name: str
    print_run: int | None
    is_variation: bool
    short_print: bool
    back_code: str | None


def build_card_ref(card: ListedCard, parallel: ListedParallel | None = None) -> CardRef:
    return CardRef.model_validate(
        {
            **card._asdict(),
            "id": get_card_ref_id(card.id, parallel.name if parallel else None),
            "is_listed": True,
            "set": card.set_name,
            "short_print": card.short_print or bool(parallel and parallel.short_print),
            "parallel": parallel.name if parallel else None,
            "serial_number": None,
            "serial_total": (parallel or card).print_run,
        }
    )
