from dataclasses import dataclass

from waxfolio.schemas import Grader, Sport


@dataclass(frozen=True, kw_only=True)
class ParsedCard:
    """What a photo, title, spreadsheet row or query says about a card. None means not stated."""

    players: tuple[str, ...] = ()
    team: str | None = None
    sport: Sport | None = None
    year: int | None = None
    product: str | None = None
    subset: str | None = None
    card_number: str | None = None
    parallel: str | None = None
    print_run: int | None = None
    rookie: bool | None = None
    autograph: bool | None = None
    memorabilia: bool | None = None
    short_print: bool | None = None
    grader: Grader | None = None
    grade: float | None = None
    # Text that no field accounts for. It may name a subset, and never rules a card out.
    other_text: str = ""
