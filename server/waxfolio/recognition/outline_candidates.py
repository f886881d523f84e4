"""Score every quadrilateral that two pairs of edges enclose."""

from dataclasses import dataclass

import numpy as np

from waxfolio.recognition.edges import EdgeFamily, FloatArray

CARD_ASPECT = 2.5 / 3.5
MIN_ASPECT, MAX_ASPECT = 0.6, 0.84
MIN_SIDE = 50
MAX_PERSPECTIVE = 0.35
CORNER_RANGE = (2, 8)


@dataclass(frozen=True)
class Candidates:
    """One row per quadrilateral."""

    corners: FloatArray
    areas: FloatArray
    # The share of each of the four sides that runs along an edge, and along a colour step.
    edge_shares: FloatArray
    step_shares: FloatArray
    # For each side, 1 when its edge reaches both corners and stops there.
    corner_scores: FloatArray
    # 1 for a card's proportions, falling towards 0.
    shape_scores: FloatArray


def enumerate_candidates(vertical: EdgeFamily, horizontal: EdgeFamily) -> Candidates:
    crossings = _intersect_families(vertical, horizontal)
    lefts, rights = _pair_edges(vertical)
    tops, bottoms = _pair_edges(horizontal)
    # Each side's length, for every pair of vertical edges and every pair of horizontal ones.
    spans_x = np.linalg.norm(crossings[rights] - crossings[lefts], axis=2)
    spans_y = np.linalg.norm(crossings[:, bottoms] - crossings[:, tops], axis=2)
    lengths = np.array([spans_x[:, tops], spans_y[rights], spans_x[:, bottoms], spans_y[lefts]])
    is_card_shaped, areas, shape_scores = _score_shapes(lengths.clip(min=1))

    vertical_pairs, horizontal_pairs = np.nonzero(is_card_shaped)
    left, right = lefts[vertical_pairs], rights[vertical_pairs]
    top, bottom = tops[horizontal_pairs], bottoms[horizontal_pairs]
    corners = crossings[
        np.column_stack([left, right, right, left]), np.column_stack([top, top, bottom, bottom])
    ]
    side_edges = [(horizontal, top), (vertical, right), (horizontal, bottom), (vertical, left)]
    shares = np.array(
        [
            _measure_side(family, indexes, corners[:, side], corners[:, (side + 1) % 4])
            for side, (family, indexes) in enumerate(side_edges)
        ]
    )
    return Candidates(
        corners,
        areas[is_card_shaped],
        shares[:, 0].T,
        shares[:, 1].T,
        shares[:, 2].T,
        shape_scores[is_card_shaped],
    )


def _score_shapes(lengths: FloatArray) -> tuple[np.ndarray, FloatArray, FloatArray]:
    """Return which quadrilaterals could be a card, their areas and their shape scores."""
    top, right, bottom, left = lengths
    widths, heights = (top + bottom) / 2, (left + right) / 2
    aspects = np.minimum(widths, heights) / np.maximum(widths, heights)
    # Perspective, seen as unequal opposite sides, also distorts the proportions.
    perspective = abs(np.log(top / bottom)) + abs(np.log(right / left))
    tolerance = 0.025 + 0.8 * np.minimum(perspective, 0.1)
    shape_scores = (1 - 2 * perspective) * np.exp(
        -0.5 * (np.log(aspects / CARD_ASPECT) / tolerance) ** 2
    )
    is_card_shaped = (
        (perspective < MAX_PERSPECTIVE)
        & (lengths.min(axis=0) > MIN_SIDE)
        & (aspects > MIN_ASPECT)
        & (aspects < MAX_ASPECT)
    )
    return is_card_shaped, widths * heights, shape_scores


def _pair_edges(family: EdgeFamily) -> tuple[np.ndarray, np.ndarray]:
    first, second = np.triu_indices(len(family.distances), 1)
    is_apart = abs(family.distances[second] - family.distances[first]) > MIN_SIDE
    return first[is_apart], second[is_apart]


def _intersect_families(vertical: EdgeFamily, horizontal: EdgeFamily) -> FloatArray:
    normals = np.broadcast_arrays(vertical.normals[:, None], horizontal.normals[None])
    distances = np.broadcast_arrays(vertical.distances[:, None], horizontal.distances[None])
    solved = np.linalg.solve(np.stack(normals, axis=2), np.stack(distances, axis=2)[..., None])
    return np.asarray(solved[..., 0], np.float32)


def _measure_side(
    family: EdgeFamily, indexes: np.ndarray, starts: FloatArray, ends: FloatArray
) -> list[FloatArray]:
    directions = family.directions[indexes]
    first, last = (
        np.clip(
            np.einsum("nc,nc->n", points, directions) + family.origin, 0, 2 * family.origin
        ).astype(int)
        for points in (starts, ends)
    )
    length = np.maximum(abs(last - first), 1)
    first, last = np.minimum(first, last), np.maximum(first, last)

    def sum_between(sums: FloatArray, start: np.ndarray, end: np.ndarray) -> FloatArray:
        limit = 2 * family.origin
        return np.asarray(sums[indexes, end.clip(0, limit)] - sums[indexes, start.clip(0, limit)])

    def measure_corner(corner: np.ndarray, outward: int) -> FloatArray:
        near, far = (outward * distance for distance in CORNER_RANGE)
        inside = abs(sum_between(family.step_sums, corner - near, corner - far))
        outside = abs(sum_between(family.step_sums, corner + near, corner + far))
        return np.asarray(np.clip((inside - outside) / abs(far - near), 0, 1))

    return [
        sum_between(family.gradient_sums, first, last) / length,
        sum_between(family.step_sums, first, last) / length,
        (measure_corner(first, -1) + measure_corner(last, 1)) / 2,
    ]
