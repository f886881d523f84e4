from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image, ImageColor


@dataclass(frozen=True)
class Camera:
    """How a card is photographed. Lengths are in pixels of `size`."""

    size: tuple[int, int] = (960, 1280)
    # The share of the photo's height that the card fills.
    fill: float = 0.72
    rotation_degrees: float = 0
    # How much narrower the top edge is than the bottom edge, as a share of the width.
    perspective: float = 0
    noise_sigma: float = 1.5
    blur_sigma: float = 0.5
    table_color: str = "#5A4030"
    seed: int = 0


def photograph_card(card: Image.Image | None, camera: Camera) -> np.ndarray:
    """Return a BGR photo of `card` on a wooden table, or of the empty table."""
    random = np.random.default_rng(camera.seed)
    photo = _render_table(camera, random)
    if card is not None:
        photo = _composite_card(photo, card, camera)
    photo = cv2.GaussianBlur(photo, (0, 0), camera.blur_sigma)
    noise = camera.noise_sigma * random.standard_normal(photo.shape, dtype=np.float32)
    return np.asarray((photo + noise).round().clip(0, 255), np.uint8)


def get_card_corners(card_size: tuple[int, int], camera: Camera) -> np.ndarray:
    """Return the card's corners in the photo, clockwise from the top left."""
    half_height = camera.fill * camera.size[1] / 2
    half_width = half_height * card_size[0] / card_size[1]
    top = half_width * (1 - camera.perspective)
    corners = np.array(
        [
            (-top, -half_height),
            (top, -half_height),
            (half_width, half_height),
            (-half_width, half_height),
        ]
    )
    rotation = cv2.getRotationMatrix2D((0, 0), camera.rotation_degrees, 1)[:, :2]
    return np.asarray(corners @ rotation.T + np.array(camera.size) / 2, dtype=np.float32)


def _render_table(camera: Camera, random: np.random.Generator) -> np.ndarray:
    width, height = camera.size
    shade = np.ones((height, width), np.float32)
    for grid_shape, strength in (((3, 14), 0.05), ((7, 90), 0.035), ((24, 380), 0.025)):
        grain = random.standard_normal(grid_shape, dtype=np.float32)
        shade += strength * cv2.resize(grain, camera.size, interpolation=cv2.INTER_CUBIC)
    distance = np.add.outer(np.linspace(-0.8, 1.2, height) ** 2, np.linspace(-1, 1, width) ** 2)
    shade *= 1.1 - 0.2 * distance
    return shade[..., None] * np.array(ImageColor.getrgb(camera.table_color)[::-1], np.float32)


def _composite_card(table: np.ndarray, card: Image.Image, camera: Camera) -> np.ndarray:
    corners = get_card_corners(card.size, camera)
    # warpPerspective does not low-pass filter, so reduce the card to about its final size first.
    height = round(camera.fill * camera.size[1])
    width = round(height * card.width / card.height)
    reduced = np.asarray(card.resize((width, height), Image.Resampling.LANCZOS), np.float32)
    source = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32) - 0.5
    transform = cv2.getPerspectiveTransform(source, corners)
    pixels = cv2.warpPerspective(reduced[..., ::-1], transform, camera.size)
    coverage = cv2.warpPerspective(np.ones((height, width), np.float32), transform, camera.size)
    shadow = cv2.blur(np.roll(coverage, (9, 4), axis=(0, 1)), (25, 25))
    return np.asarray(table * ((1 - 0.5 * shadow) * (1 - coverage))[..., None] + pixels)
