"""Check that two fronts share a design, and not just a logo."""

import math

import cv2
import numpy as np

from waxfolio.designs.features import DesignFeatures, Points

MIN_SIMILARITY = 0.88
# Distances are in thousandths of the card.
MAX_DISPLACEMENT = 200
MAX_REPROJECTION_ERROR = 11
CELL_SIZE = 85
MIN_PAIR_COUNT = 6
MAX_SCALE = 1.35
EVEN_ODDS_CELL_COUNT = 9
CELLS_PER_LOG_ODDS = 1.5
# Sister products and consecutive years sometimes share a design.
MAX_STRENGTH = 0.95


def measure_match_strength(query: DesignFeatures, reference: DesignFeatures) -> float:
    """Return the approximate probability that both fronts belong to one release."""
    cell_count = _count_matching_cells(query, reference)
    return MAX_STRENGTH / (1 + math.exp((EVEN_ODDS_CELL_COUNT - cell_count) / CELLS_PER_LOG_ODDS))


def _count_matching_cells(query: DesignFeatures, reference: DesignFeatures) -> int:
    """Count the grid cells with features that one transform maps onto the reference."""
    points, reference_points = _pair_features(query, reference)
    if len(points) < MIN_PAIR_COUNT:
        return 0
    transform, is_inlier = cv2.estimateAffine2D(
        points, reference_points, ransacReprojThreshold=MAX_REPROJECTION_ERROR
    )
    if transform is None or abs(transform[:, :2] - np.eye(2)).max() > MAX_SCALE - 1:
        return 0
    return len(np.unique(points[is_inlier.ravel() > 0] // CELL_SIZE, axis=0))


def _pair_features(query: DesignFeatures, reference: DesignFeatures) -> tuple[Points, Points]:
    """Return the positions of the nearby features that are each other's best match."""
    similarities = query.descriptors @ reference.descriptors.T
    rows, columns = np.divmod(np.flatnonzero(similarities > MIN_SIMILARITY), similarities.shape[1])
    displacements = abs(query.positions[rows] - reference.positions[columns]).sum(axis=1)
    is_near = displacements < MAX_DISPLACEMENT
    rows, columns = rows[is_near], columns[is_near]
    best_first = np.argsort(-similarities[rows, columns])
    rows, columns = rows[best_first], columns[best_first]
    _, best_of_row = np.unique(rows, return_index=True)
    _, best_of_column = np.unique(columns, return_index=True)
    mutual = np.intersect1d(best_of_row, best_of_column)
    return query.positions[rows[mutual]], reference.positions[columns[mutual]]
