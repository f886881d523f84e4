from enum import StrEnum
from typing import Annotated

from pydantic import Field

from waxfolio.schemas import ApiModel, Grade

BorderShare = Annotated[int, Field(ge=0, le=100)]


class ConditionAspect(StrEnum):
    CENTERING = "centering"
    CORNERS = "corners"
    EDGES = "edges"
    SURFACE = "surface"


class ConditionNoteCode(StrEnum):
    CENTERING_MEASURED = "centering_measured"
    CORNERS_SHARP = "corners_sharp"
    CORNER_WEAR = "corner_wear"
    EDGES_CLEAN = "edges_clean"
    EDGE_WEAR = "edge_wear"
    SURFACE_CLEAN = "surface_clean"
    SURFACE_MARKS = "surface_marks"
    # The reasons why an aspect is not measurable.
    OUTLINE_NOT_FOUND = "outline_not_found"
    LOW_RESOLUTION = "low_resolution"
    GLARE = "glare"
    BORDERLESS = "borderless"
    BUSY_DESIGN = "busy_design"


class CardPosition(StrEnum):
    TOP = "top"
    RIGHT = "right"
    BOTTOM = "bottom"
    LEFT = "left"
    TOP_LEFT = "top_left"
    TOP_RIGHT = "top_right"
    BOTTOM_RIGHT = "bottom_right"
    BOTTOM_LEFT = "bottom_left"


class ConditionNote(ApiModel):
    """The finding behind one aspect's score, or the reason why the score is null."""

    aspect: ConditionAspect
    code: ConditionNoteCode
    position: CardPosition | None = Field(
        default=None, description="The most worn corner or edge, for corner_wear and edge_wear."
    )
    left_share: BorderShare | None = Field(
        default=None, description="For centering_measured: 55 means 55/45 from left to right."
    )
    top_share: BorderShare | None = Field(
        default=None, description="For centering_measured: 55 means 55/45 from top to bottom."
    )


class GradeRange(ApiModel):
    low: Grade
    high: Grade


class ConditionEstimate(ApiModel):
    """A null score is not measurable from the photo; its note gives the reason."""

    est_grade: Grade | None
    likely_range: GradeRange | None
    centering: Grade | None
    corners: Grade | None
    edges: Grade | None
    surface: Grade | None
    notes: list[ConditionNote] = Field(description="One note for each aspect.")
