from dataclasses import dataclass

CARD_SIZE = (1000, 1400)

Box = tuple[int, int, int, int]


@dataclass(frozen=True)
class Borders:
    """Border widths in pixels of CARD_SIZE."""

    left: int = 44
    top: int = 44
    right: int = 44
    bottom: int = 44


@dataclass(frozen=True)
class SlabLabel:
    grader: str = "PSA"
    grade: str = "9"
    grade_name: str = "MINT"
    cert_number: str = "04817263"
    variety: str = ""


@dataclass(frozen=True)
class CardDesign:
    """Everything printed on a card. The defaults are a plain base card."""

    player: str = "Mike Trout"
    team: str = "Los Angeles Angels"
    sport: str = "baseball"
    season: str = "2020"
    product: str = "Topps Chrome"
    card_number: str = "1"
    subset: str = ""
    primary_color: str = "#C8102E"
    secondary_color: str = "#0B2545"
    accent_color: str = "#F5C451"
    border_color: str = "#F4F2EC"
    borders: Borders = Borders()
    has_release_on_front: bool = True
    is_rookie: bool = False
    serial: str = ""
    # One color draws a swatch, several draw a stitched patch.
    material_colors: tuple[str, ...] = ()
    # Small print on the back, such as a guarantee or a production code.
    back_lines: tuple[str, ...] = ()

    @property
    def release(self) -> str:
        return f"{self.season} {self.product}"

    @property
    def artwork_box(self) -> Box:
        width, height = CARD_SIZE
        borders = self.borders
        return borders.left, borders.top, width - borders.right, height - borders.bottom
