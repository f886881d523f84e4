"""A rectified view of the region to read."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from waxfolio.recognition.geometry import (
    Image,
    Quad,
    contains_point,
    make_rectangle,
    measure_quad,
    rotate_corners,
    transform_points,
    warp_quad,
)
from waxfolio.recognition.reading import Box

# Page coordinates are scaled so that the card's long side has this length in any photo.
CARD_LENGTH = 1000


@dataclass(frozen=True)
class Page:
    photo: Image
    region_corners: Quad
    card_corners: Quad

    @cached_property
    def size(self) -> tuple[int, int]:
        scale = CARD_LENGTH / max(measure_quad(self.card_corners))
        width, height = measure_quad(self.region_corners)
        return max(1, round(width * scale)), max(1, round(height * scale))

    @cached_property
    def bounds(self) -> Quad:
        return make_rectangle(0, 0, *self.size)

    @cached_property
    def card_quad(self) -> Quad:
        return self.map_from_photo(self.card_corners)

    @cached_property
    def _to_photo(self) -> np.ndarray:
        return cv2.getPerspectiveTransform(self.bounds, self.region_corners)

    def rotate_upright(self, quarter_turns: int) -> "Page":
        """Return the page on which content turned clockwise by `quarter_turns` is upright."""
        return Page(
            self.photo,
            rotate_corners(self.region_corners, quarter_turns),
            rotate_corners(self.card_corners, quarter_turns),
        )

    def map_to_photo(self, quad: Quad) -> Quad:
        return transform_points(quad, self._to_photo)

    def map_from_photo(self, quad: Quad) -> Quad:
        return transform_points(quad, np.linalg.inv(self._to_photo))

    def crop_quad(self, quad: Quad, width: int, height: int) -> Image:
        """Sample the photo itself, since small print does not survive two interpolations."""
        return warp_quad(self.photo, self.map_to_photo(quad), width, height)

    def get_box(self, quad: Quad) -> Box:
        points = (quad.astype(float) / self.size).round(4)
        return Box(*points.min(axis=0), *points.max(axis=0))

    def is_outside_card(self, quad: Quad) -> bool:
        return not contains_point(self.card_quad, quad.mean(axis=0))

    def is_beside_card(self, quad: Quad) -> bool:
        """Return whether `quad` lies beyond one of the card's long sides, where no label is."""
        short_axis = int(np.argmin(measure_quad(self.card_quad)))
        extent = self.card_quad[:, short_axis]
        return not extent.min() < quad[:, short_axis].mean() < extent.max()
