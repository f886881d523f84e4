"""Long straight edges in a photo, in two roughly perpendicular families."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from waxfolio.recognition.geometry import Image

FloatArray = NDArray[np.float32]

EDGE_COUNT = 24
# Perspective turns a card's side by up to this much from the photo's dominant direction.
ANGLE_OFFSETS = np.radians(np.arange(-12, 12.1, 0.5))
GRADIENT_ANGLE_TOLERANCE = np.radians(12)
MIN_GRADIENT = 12
FULL_GRADIENT = 160
STEP_DISTANCE = 4
FULL_STEP = 40


@dataclass(frozen=True)
class EdgeFamily:
    """Lines `normal . point = distance`, sorted by their position across the photo."""

    normals: FloatArray
    distances: FloatArray
    # Running sums along each line, at positions from -origin to +origin.
    origin: int
    gradient_sums: FloatArray
    step_sums: FloatArray

    @property
    def directions(self) -> FloatArray:
        return _turn_perpendicular(self.normals)


def find_edge_families(image: Image) -> tuple[EdgeFamily, EdgeFamily] | None:
    """Return the near-vertical and near-horizontal edges, or None without two of each."""
    smooth = cv2.GaussianBlur(image, (0, 0), 0.8)
    gradient_x, gradient_y = _compute_color_gradient(smooth)
    indexes = np.flatnonzero(cv2.Canny(gradient_x, gradient_y, MIN_GRADIENT, 2 * MIN_GRADIENT) > 0)
    rows, columns = np.divmod(indexes, image.shape[1])
    points = np.column_stack([columns, rows]).astype(np.float32)
    slopes_x, slopes_y = gradient_x.take(indexes), gradient_y.take(indexes)
    angles = np.arctan2(slopes_y, slopes_x)
    gradient = cv2.merge([gradient_x, gradient_y]).astype(np.float32)

    # Without weights, faint wood grain outvotes the card.
    weights = np.minimum(np.hypot(slopes_x, slopes_y) / FULL_GRADIENT, 1)

    tilt = _estimate_tilt(angles, weights**2)
    families = []
    for family_angle in (tilt, tilt + np.pi / 2):
        normals, distances = _vote_for_lines(points, angles, np.sqrt(weights), family_angle, image)
        if len(distances) < 2:
            return None
        families.append(_sample_lines(smooth, gradient, normals, distances))
    return families[0], families[1]


def _turn_perpendicular(vectors: FloatArray) -> FloatArray:
    return np.stack([-vectors[..., 1], vectors[..., 0]], axis=-1)


def _compute_color_gradient(image: Image) -> tuple[Image, Image]:
    """Take each pixel's gradient from its steepest channel: a border may differ only in hue."""
    channel_gradients = [cv2.spatialGradient(channel) for channel in cv2.split(image)]
    best_x, best_y = channel_gradients[0]
    for gradient_x, gradient_y in channel_gradients[1:]:
        is_steeper = abs(gradient_x) + abs(gradient_y) > abs(best_x) + abs(best_y)
        best_x = np.where(is_steeper, gradient_x, best_x)
        best_y = np.where(is_steeper, gradient_y, best_y)
    return best_x, best_y


def _estimate_tilt(angles: FloatArray, weights: FloatArray) -> float:
    """Return the dominant edge direction, in radians within 45 degrees of upright."""
    counts = np.bincount(np.round(np.degrees(angles) + 45).astype(int) % 90, weights, minlength=90)
    smoothed = sum(np.roll(counts, shift) * (5 - abs(shift)) for shift in range(-4, 5))
    return float(np.radians(np.argmax(smoothed) - 45))


def _vote_for_lines(
    points: FloatArray, angles: FloatArray, weights: FloatArray, family_angle: float, image: Image
) -> tuple[FloatArray, FloatArray]:
    """A Hough transform in which a point votes only for lines along its own edge."""
    centre = np.array([image.shape[1], image.shape[0]], np.float32) / 2
    radius = int(np.hypot(*centre)) + 2
    offsets = (angles - family_angle + np.pi / 2) % np.pi - np.pi / 2
    (in_family,) = np.nonzero(abs(offsets) < ANGLE_OFFSETS[-1] + GRADIENT_ANGLE_TOLERANCE)
    # Sorted by offset, the points that vote for one angle are a slice.
    order = in_family[np.argsort(offsets[in_family])]
    offsets, weights = offsets[order], weights[order]
    centred_points = points.take(order, axis=0) - centre
    starts = np.searchsorted(offsets, ANGLE_OFFSETS - GRADIENT_ANGLE_TOLERANCE)
    ends = np.searchsorted(offsets, ANGLE_OFFSETS + GRADIENT_ANGLE_TOLERANCE)

    line_angles = family_angle + ANGLE_OFFSETS
    normals = np.column_stack([np.cos(line_angles), np.sin(line_angles)]).astype(np.float32)
    votes = np.zeros((len(normals), 2 * radius), np.float32)
    for index, (normal, start, end) in enumerate(zip(normals, starts, ends, strict=True)):
        bins = (centred_points[start:end] @ normal + radius + 0.5).astype(int)
        votes[index] = np.bincount(bins, weights[start:end], minlength=2 * radius)

    cv2.sepFilter2D(votes, -1, np.array([0.5, 1, 0.5]), np.ones(1), dst=votes)
    is_peak = (votes == cv2.dilate(votes, np.ones((13, 5)))) & (votes > 0.05 * radius)
    angle_indexes, distance_bins = np.nonzero(is_peak)
    strongest = np.argsort(-votes[is_peak])[:EDGE_COUNT]
    selected = strongest[np.argsort(distance_bins[strongest])]
    normals = normals[angle_indexes[selected]]
    return normals, (distance_bins[selected] - radius + normals @ centre).astype(np.float32)


def _sample_lines(
    image: Image, gradient: FloatArray, normals: FloatArray, distances: FloatArray
) -> EdgeFamily:
    origin = int(np.hypot(*image.shape[:2]))
    positions = np.arange(-origin, origin + 1, dtype=np.float32)
    directions = _turn_perpendicular(normals)
    shifts_x, shifts_y = (np.outer(directions[:, axis], positions) for axis in (0, 1))

    def sample_image(source: Image, offset: float) -> Image:
        base_x, base_y = (normals.T * (distances + offset))[..., None]
        return cv2.remap(source, base_x + shifts_x, base_y + shifts_y, cv2.INTER_LINEAR)

    has_edge = np.zeros(shifts_x.shape, bool)
    for offset in (-1, 1):
        sampled = sample_image(gradient, offset)
        across, along = (abs(sampled @ axes[..., None])[..., 0] for axes in (normals, directions))
        has_edge |= (across > MIN_GRADIENT) & (across > 2.5 * along)
    # A clear holder's edge is a thin ridge with the same colour on both sides; a card's is a step.
    differences = cv2.absdiff(
        sample_image(image, STEP_DISTANCE), sample_image(image, -STEP_DISTANCE)
    )
    step = np.minimum(np.max(cv2.split(differences), axis=0) / FULL_STEP, 1) * has_edge
    return EdgeFamily(
        normals,
        distances,
        origin,
        has_edge.cumsum(axis=1, dtype=np.float32),
        step.cumsum(axis=1, dtype=np.float32),
    )
