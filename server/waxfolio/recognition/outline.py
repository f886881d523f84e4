"""Locate the card's outer edge in a photo and rectify it."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from waxfolio.recognition.edges import FloatArray, find_edge_families
from waxfolio.recognition.geometry import (
    Image,
    Quad,
    get_image_quad,
    measure_quad,
    resize_long_side,
    warp_quad,
)
from waxfolio.recognition.outline_candidates import CARD_ASPECT, enumerate_candidates
from waxfolio.recognition.outline_refinement import refine_corners

WORKING_SIZE = 512
MIN_AREA_SHARE = 0.05
MIN_QUALITY = 0.55
CERTAIN_QUALITY = 0.75
CROPPED_ASPECT_TOLERANCE = 0.022


@dataclass(frozen=True)
class CardOutline:
    corners: Quad
    # False when no card edge was seen; `corners` are then those of the photo.
    is_found: bool
    # False when `corners` may enclose only a panel of the design.
    is_certain: bool = False


class _Match(NamedTuple):
    corners: Quad
    quality: float
    area_share: float


def locate_card(image: Image) -> CardOutline:
    match = _find_best_match(resize_long_side(image, WORKING_SIZE))
    if _is_cropped_to_card(image, match):
        return CardOutline(get_image_quad(image), is_found=True)
    if match is None:
        return CardOutline(get_image_quad(image), is_found=False)
    scale = max(image.shape[:2]) / WORKING_SIZE
    corners = refine_corners(image, (match.corners + 0.5) * scale, round(2 * scale) + 2)
    return CardOutline(corners, is_found=True, is_certain=match.quality > CERTAIN_QUALITY)


def rectify_card(image: Image, corners: Quad) -> Image:
    """Warp the card to a rectangle at the resolution that it has in `image`."""
    width, height = measure_quad(corners)
    return warp_quad(image, corners, max(1, round(width)), max(1, round(height)))


def _is_cropped_to_card(image: Image, match: _Match | None) -> bool:
    """A scan has a card's proportions, and any rectangle within it is part of the design."""
    aspect = min(image.shape[:2]) / max(image.shape[:2])
    if abs(aspect - CARD_ASPECT) > CROPPED_ASPECT_TOLERANCE:
        return False
    return match is None or match.quality < 0.7 or not 0.15 < match.area_share < 0.66


def _find_best_match(image: Image) -> _Match | None:
    families = find_edge_families(image)
    if families is None:
        return None
    candidates = enumerate_candidates(*families)
    area_shares = candidates.areas / (image.shape[0] * image.shape[1])
    side_scores = 0.4 * candidates.edge_shares + 0.6 * candidates.step_shares
    qualities = np.sqrt(side_scores.prod(axis=1)) * (0.4 + 0.6 * candidates.shape_scores)
    (plausible,) = np.nonzero(
        (area_shares > MIN_AREA_SHARE)
        & (qualities > MIN_QUALITY * (1.2 - area_shares).clip(0.6, 1))
    )
    if not len(plausible):
        return None
    # Area favours the card over its printed frame; the penalty favours it over its holder.
    penalties = _penalize_holders(
        candidates.corners[plausible], candidates.corner_scores[plausible], image
    )
    best = plausible[np.argmax((qualities * np.sqrt(area_shares))[plausible] * penalties)]
    return _Match(candidates.corners[best], float(qualities[best]), float(area_shares[best]))


def _penalize_holders(corners: FloatArray, corner_scores: FloatArray, image: Image) -> np.ndarray:
    """A holder's edges run on past the corners, and a photo is often cropped to them."""
    positions = corners / (image.shape[1], image.shape[0])
    margins = np.hstack([positions.min(axis=1), 1 - positions.max(axis=1)])
    closeness_to_frame = np.clip(1 - margins / 0.06, 0, 1).mean(axis=1)
    corner_score = (0.8 + 0.2 * corner_scores).prod(axis=1)
    return np.asarray(corner_score * (1 - 0.45 * closeness_to_frame))
