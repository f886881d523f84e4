from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from waxfolio.catalog.normalization import get_player_keys
from waxfolio.pricing.schemas import PriceSummary
from waxfolio.schemas import ApiModel, SafeText, Sport

MIN_YEAR = 1880
MAX_PRINT_RUN = 1_000_000


def is_valid_year(year: int) -> bool:
    return MIN_YEAR <= year <= datetime.now(UTC).year + 1


def check_year(year: int) -> int:
    if not is_valid_year(year):
        raise ValueError(f"year must be between {MIN_YEAR} and next year, got {year}")
    return year


def check_player(player: str) -> str:
    if not get_player_keys(player):
        raise ValueError("player must contain a letter or digit")
    return player


Year = Annotated[int, AfterValidator(check_year)]
Name = Annotated[SafeText, StringConstraints(strip_whitespace=True, max_length=300)]
Label = Annotated[SafeText, StringConstraints(strip_whitespace=True, max_length=40)]
PrintRun = Annotated[int, Field(ge=1, le=MAX_PRINT_RUN)]


class CardRef(ApiModel):
    """A card in one parallel. `team`, `set`, `cardNumber` and `manufacturer` may be empty."""

    id: str
    is_listed: bool = Field(description="False when the catalog lacks the card or its parallel.")
    sport: Sport
    player: str = Field(description='Several players are separated by " / ".')
    team: str
    year: int | None = Field(description="First year of the season. Null only if unlisted.")
    season: str | None = Field(description='The year as printed: "2018" or "2018-19".')
    set: str
    subset: str | None
    card_number: str
    manufacturer: str
    rookie: bool
    autograph: bool
    memorabilia: bool
    insert: bool
    short_print: bool
    parallel: str | None
    serial_number: int | None
    serial_total: int | None


class CardDetails(ApiModel):
    """A card as a user, a spreadsheet row or a photo describes it."""

    sport: Sport = Sport.OTHER
    player: Annotated[Name, AfterValidator(check_player)]
    team: Name = ""
    year: Year | None = None
    season: Label | None = None
    set: Name = ""
    subset: Name | None = None
    card_number: Label = ""
    manufacturer: Name = ""
    rookie: bool = False
    autograph: bool = False
    memorabilia: bool = False
    insert: bool = False
    short_print: bool = False
    parallel: Name | None = None
    serial_number: PrintRun | None = None
    serial_total: PrintRun | None = None

    @model_validator(mode="after")
    def check_serial(self) -> Self:
        if self.serial_number and self.serial_number > (self.serial_total or 0):
            raise ValueError("serialNumber requires a serialTotal that is at least as large")
        return self


class PricedCard(ApiModel):
    card: CardRef
    price: PriceSummary | None


class CardResults(ApiModel):
    results: list[PricedCard]


class ReleaseSummary(ApiModel):
    id: str
    sport: Sport
    year: int
    season: str
    set: str
    manufacturer: str


class ReleaseResults(ApiModel):
    results: list[ReleaseSummary]
