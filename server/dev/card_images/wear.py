"""Adds wear to a rectified BGR card. `severity` runs from 0 (none) to 1 (heavy)."""

import cv2
import numpy as np

CARD_LENGTH_MM = 88.9
STOCK_COLOR = (232, 238, 240)
BACKGROUND_COLOR = (48, 56, 70)


def add_corner_wear(card: np.ndarray, severity: float) -> np.ndarray:
    """Round each corner to a radius of up to 3 mm, and whiten the new edge."""
    worn = card.copy()
    radius = round(3 * severity * _get_pixels_per_mm(card))
    rows, columns = np.indices((radius, radius))
    distances = np.hypot(radius - rows, radius - columns)
    for turns in range(4):
        tip = np.rot90(worn, turns)[:radius, :radius]
        tip[distances > 0.93 * radius] = STOCK_COLOR
        tip[distances > radius] = BACKGROUND_COLOR
    return worn


def add_edge_wear(card: np.ndarray, severity: float) -> np.ndarray:
    """Add up to 16 chips to each edge; every second one is a nick that shows the background."""
    worn = card.copy()
    scale = _get_pixels_per_mm(card)
    for turns in range(4):
        side = np.rot90(worn, turns)
        random = np.random.default_rng(turns)
        for index in range(round(16 * severity)):
            start = round(random.uniform(0.08, 0.9) * side.shape[1])
            depth, length = np.round(random.uniform((0.4, 0.5), (0.7, 1.5)) * scale).astype(int)
            side[:depth, start : start + length] = BACKGROUND_COLOR if index % 2 else STOCK_COLOR
    return worn


def add_scratches(card: np.ndarray, severity: float) -> np.ndarray:
    """Add up to 16 translucent scratches, each 10 to 30 mm long."""
    scratched = card.copy()
    scale = _get_pixels_per_mm(card)
    random = np.random.default_rng(0)
    for _ in range(round(16 * severity)):
        start = random.uniform(0.1, 0.9, 2) * card.shape[1::-1]
        angle, length = random.uniform((0, 10 * scale), (2 * np.pi, 30 * scale))
        end = start + length * np.array([np.cos(angle), np.sin(angle)])
        points = np.array([start, end], np.int32)
        cv2.polylines(scratched, [points], False, STOCK_COLOR, round(scale / 8), cv2.LINE_AA)
    return cv2.addWeighted(scratched, 0.6, card, 0.4, 0)


def add_glare(card: np.ndarray, center: tuple[float, float]) -> np.ndarray:
    """Add a lamp's reflection; `center` is in fractions of the card's width and height."""
    height, width = card.shape[:2]
    rows, columns = np.indices((height, width))
    distances = np.hypot(columns - center[0] * width, rows - center[1] * height)
    light = 400 * np.exp(-((distances / (12 * _get_pixels_per_mm(card))) ** 2))
    return np.asarray((card + light[..., None]).clip(0, 255), np.uint8)


def _get_pixels_per_mm(card: np.ndarray) -> float:
    return float(max(card.shape[:2]) / CARD_LENGTH_MM)
