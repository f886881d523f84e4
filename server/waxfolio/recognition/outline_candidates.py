"""Score every quadrilateral that two pairs of edges enclose."""

from dataclasses import dataclass

import numpy as np

from waxfolio.recognition.edges import EdgeFamily, FloatArray

CARD_ASPECT = 2.5 / 3.5
MIN_ASPECT, MAX_ASPECT = 0.6, 0.84
MIN_SIDE = 50
MIN_EDGE_SHARE = 0.6
MAX_PERSPECTIVE = 0.35
CORNER_RANGE = (2, 8)
# In the result of _measure_sides.
EDGE_SHARE_INDEX = 0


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
    """Return the quadrilaterals that are shaped like a card and run along edges on all sides."""
    crossings = _intersect_families(vertical, horizontal)
    lefts, rights = _pair_edges(vertical)
    tops, bottoms = _pair_edges(horizontal)
    # Many quadrilaterals share a side, so all sides are measured first.
    across = _measure_sides(horizontal, crossings[lefts], crossings[rights])
    crossings_by_row = crossings.swapaxes(0, 1)
    down = _measure_sides(vertical, crossings_by_row[tops], crossings_by_row[bottoms])
    has_edges_across = across[..., EDGE_SHARE_INDEX] > MIN_EDGE_SHARE
    has_edges_down = down[..., EDGE_SHARE_INDEX] > MIN_EDGE_SHARE
    vertical_pairs, horizontal_pairs = np.nonzero(
        has_edges_across[:, tops]
        & has_edges_across[:, bottoms]
        & (has_edges_down[:, lefts] & has_edges_down[:, rights]).T
    )

    left, right = lefts[vertical_pairs], rights[vertical_pairs]
    top, bottom = tops[horizontal_pairs], bottoms[horizontal_pairs]
    corners = crossings[
        np.column_stack([left, right, right, left]), np.column_stack([top, top, bottom, bottom])
    ]
    sides = np.stack(
        [
            across[vertical_pairs, top],
            down[horizontal_pairs, right],
            across[vertical_pairs, bottom],
            down[horizontal_pairs, left],
        ],
        axis=1,
    )
    lengths = np.linalg.norm(np.roll(corners, -1, axis=1) - corners, axis=2)
    is_card_shaped, areas, shape_scores = _score_shapes(lengths.T.clip(min=1))
    edge_shares, step_shares, corner_scores = np.moveaxis(sides[is_card_shaped], 2, 0)
    return Candidates(
        corners[is_card_shaped],
        areas[is_card_shaped],
        edge_shares,
        step_shares,
        corner_scores,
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


def _measure_sides(family: EdgeFamily, starts: FloatArray, ends: FloatArray) -> FloatArray:
    """Return each side's edge share, step share and corner score, along the last axis.

    `starts` and `ends` hold a point per pair of crossing edges and per edge of `family`.
    """
    indexes = np.arange(len(family.distances))
    limit = 2 * family.origin
    first, last = (
        np.clip(np.vecdot(points, family.directions) + family.origin, 0, limit).astype(int)
        for points in (starts, ends)
    )
    length = np.maximum(abs(last - first), 1)
    first, last = np.minimum(first, last), np.maximum(first, last)

    def sum_between(sums: FloatArray, start: np.ndarray, end: np.ndarray) -> FloatArray:
        return np.asarray(sums[indexes, end.clip(0, limit)] - sums[indexes, start.clip(0, limit)])

    def measure_corner(corner: np.ndarray, outward: int) -> FloatArray:
        near, far = (outward * distance for distance in CORNER_RANGE)
        inside = abs(sum_between(family.step_sums, corner - near, corner - far))
        outside = abs(sum_between(family.step_sums, corner + near, corner + far))
        return np.asarray(np.clip((inside - outside) / abs(far - near), 0, 1))

    edge_shares = sum_between(family.gradient_sums, first, last) / length
    step_shares = sum_between(family.step_sums, first, last) / length
    corner_scores = (measure_corner(first, -1) + measure_corner(last, 1)) / 2
    return np.stack([edge_shares, step_shares, corner_scores], axis=-1)
