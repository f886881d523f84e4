"""Move an approximate outline onto the card's edge at the photo's full resolution."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad

SEGMENT_COUNT = 24
SAMPLES_PER_SEGMENT = 8


def refine_corners(image: Image, corners: Quad, search_radius: int) -> Quad:
    """Fit each side to the steepest colour change within `search_radius` pixels of it."""
    centred = corners - 0.5
    lines = np.array(
        [
            _fit_side(image, centred[side], centred[(side + 1) % 4], search_radius)
            for side in range(4)
        ]
    )
    crossings = np.cross(np.roll(lines, 1, axis=0), lines)
    return np.asarray(crossings[:, :2] / crossings[:, 2:] + 0.5, np.float32)


def _fit_side(image: Image, start: np.ndarray, end: np.ndarray, search_radius: int) -> np.ndarray:
    """Return the side as a line in homogeneous coordinates."""
    direction = (end - start) / np.linalg.norm(end - start)
    normal = np.array([-direction[1], direction[0]])
    # Corners may be rounded or worn, so the ends are left out.
    fractions = np.linspace(0.06, 0.94, SEGMENT_COUNT * SAMPLES_PER_SEGMENT)
    points = start + fractions[:, None] * (end - start)
    offsets = np.arange(-search_radius - 1, search_radius + 2)
    grid = (points[:, None] + offsets[None, :, None] * normal).astype(np.float32)
    strip = cv2.remap(
        image, grid[..., 0], grid[..., 1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )

    profiles = strip.reshape(SEGMENT_COUNT, SAMPLES_PER_SEGMENT, len(offsets), -1).mean(axis=1)
    slopes = np.linalg.norm(np.diff(profiles, axis=1), axis=2)
    peaks = slopes[:, 1:-1].argmax(axis=1) + 1
    before, peak, after = (slopes[np.arange(SEGMENT_COUNT), peaks + step] for step in (-1, 0, 1))
    vertex = np.clip(
        (after - before) / np.maximum(2 * (2 * peak - before - after), 1e-6), -0.5, 0.5
    )
    edge_offsets = offsets[peaks] + 0.5 + vertex

    centres = points.reshape(SEGMENT_COUNT, SAMPLES_PER_SEGMENT, 2).mean(axis=1)
    edge_points = (centres + edge_offsets[:, None] * normal).astype(np.float32)
    step_x, step_y, x, y = (
        cv2.fitLine(edge_points, cv2.DIST_L1, 0, 0.01, 0.01).ravel().astype(float)
    )
    return np.cross([x, y, 1], [x + step_x, y + step_y, 1])
