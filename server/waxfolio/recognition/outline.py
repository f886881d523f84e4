"""Locate the card's outer edge in a photo and rectify it."""

from dataclasses import dataclass

from waxfolio.recognition.geometry import Image, Quad, measure_quad, warp_quad
from waxfolio.recognition.region import find_detail_region


@dataclass(frozen=True)
class CardOutline:
    corners: Quad
    # False when no edge was seen and `corners` only bound the detailed part of the photo.
    is_found: bool


def locate_card(image: Image) -> CardOutline:
    return CardOutline(find_detail_region(image), is_found=False)


def rectify_card(image: Image, corners: Quad) -> Image:
    """Warp the card to a rectangle at the resolution that it has in `image`."""
    width, height = measure_quad(corners)
    return warp_quad(image, corners, max(1, round(width)), max(1, round(height)))
