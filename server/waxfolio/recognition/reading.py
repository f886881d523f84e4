"""The result of reading one side of a card."""

from enum import StrEnum
from typing import NamedTuple

import numpy as np
from pydantic import BaseModel, ConfigDict, Field, InstanceOf
from pydantic.json_schema import SkipJsonSchema

from waxfolio.recognition.material import MaterialWindow


class Verdict(StrEnum):
    READABLE = "readable"
    BLURRY = "blurry"
    NO_CARD = "no_card"


class Box(NamedTuple):
    """An axis-aligned box, in fractions of the upright region that was read."""

    left: float
    top: float
    right: float
    bottom: float


class TextLine(BaseModel):
    model_config = ConfigDict(frozen=True)

    text: str
    confidence: float
    box: Box
    # Line height as a fraction of the region's long side, in any direction of the text.
    text_height: float
    # Clockwise degrees from the dominant text direction: 0, 90, 180 or 270.
    rotation: int = 0
    # True for text beyond the card's outline, such as a slab label or a seller's sticker.
    is_outside_card: bool = False


class BorderColor(BaseModel):
    """The dominant colour of the band along the card's edge."""

    model_config = ConfigDict(frozen=True)

    name: str
    share: float


class SideReading(BaseModel):
    """`model_dump(mode="json")` stores everything except `card_image`."""

    model_config = ConfigDict(frozen=True)

    verdict: Verdict = Verdict.READABLE
    lines: list[TextLine] = []
    is_outline_found: bool = False
    # The card's corners in pixels of the photo, clockwise from the upright card's top left.
    card_corners: list[tuple[float, float]] = []
    border_colors: list[BorderColor] = []
    # Identification sets this once it knows which side is the front.
    material_window: MaterialWindow | None = None
    card_image: SkipJsonSchema[InstanceOf[np.ndarray] | None] = Field(
        default=None, exclude=True, repr=False
    )
