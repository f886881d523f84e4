"""Check that two fronts share a design, and not just a logo."""

import math

import cv2
import numpy as np

from waxfolio.designs.features import DesignFeatures

MIN_SIMILARITY = 0.88
# Distances are in thousandths of the card.
MAX_DISPLACEMENT = 200
MAX_REPROJECTION_ERROR = 11
CELL_SIZE = 85
MIN_PAIR_COUNT = 6
MAX_SCALE = 1.35
EVEN_ODDS_CELL_COUNT = 9
# Sister products and consecutive years sometimes share a design.
MAX_STRENGTH = 0.95


def measure_match_strength(query: DesignFeatures, reference: DesignFeatures) -> float:
    """Return the approximate probability that both fronts belong to one release."""
    cell_count = _count_matching_cells(query, reference)
    return MAX_STRENGTH / (1 + math.exp((EVEN_ODDS_CELL_COUNT - cell_count) / 1.5))


def _count_matching_cells(query: DesignFeatures, reference: DesignFeatures) -> int:
    """Count the grid cells with features that one transform maps onto the reference."""
    query_positions, reference_positions = query.positions, reference.positions
    similarities = query.descriptors @ reference.descriptors.T
    displacements = sum(
        abs(np.subtract.outer(query_positions[:, axis], reference_positions[:, axis]))
        for axis in (0, 1)
    )
    similarities *= displacements < MAX_DISPLACEMENT
    indexes, nearest = np.arange(len(similarities)), similarities.argmax(axis=1)
    is_mutual = similarities.argmax(axis=0)[nearest] == indexes
    is_pair = is_mutual & (similarities[indexes, nearest] > MIN_SIMILARITY)
    if is_pair.sum() < MIN_PAIR_COUNT:
        return 0

    points = query_positions[is_pair]
    transform, is_inlier = cv2.estimateAffine2D(
        points, reference_positions[nearest[is_pair]], ransacReprojThreshold=MAX_REPROJECTION_ERROR
    )
    if transform is None or abs(transform[:, :2] - np.eye(2)).max() > MAX_SCALE - 1:
        return 0
    return len(np.unique(points[is_inlier.ravel() > 0] // CELL_SIZE, axis=0))
