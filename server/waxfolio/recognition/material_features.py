"""Measure how much each proposed region looks like recessed fabric."""

from dataclasses import dataclass
from math import log

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, resize_long_side
from waxfolio.recognition.material_regions import Region, measure_margin, propose_regions

# Shapes are measured at WORKING_SIZE, and the weave at TEXTURE_SCALE times that.
WORKING_SIZE = 360
TEXTURE_SCALE = 3
TEXTURE_SIDE_RANGE = (16, 96)
TYPICAL_AREA_SHARE = 0.05
MAX_SCORED_MARGIN = 0.25
MIN_CIRCLE_CIRCULARITY = 0.85
INTERIOR_SCALE = 0.85
RIM_SAMPLE_COUNT = 48
# Distances from the outline at which the rim is sampled; negative is inside.
RIM_OFFSETS = np.arange(-4, 9)
LAB_WEIGHTS = np.array([1, 2, 2], np.float32)
SECOND_COLOR_DISTANCE = 45
# In gray levels. Without it, sensor noise on flat print would pass for a weave.
NOISE_FLOOR = 0.6

Features = dict[str, float]


@dataclass(frozen=True)
class WindowCandidate:
    region: Region
    features: Features
    # The share of the interior that differs from its dominant color.
    second_color_share: float


def find_window_candidates(card_image: Image) -> list[WindowCandidate]:
    lab = cv2.cvtColor(resize_long_side(card_image, WORKING_SIZE), cv2.COLOR_BGR2Lab)
    # The median removes the weave and the holes of mesh jerseys, and keeps the window's edge.
    smoothed = cv2.medianBlur(lab, 5)
    candidates = []
    for region in propose_regions(smoothed):
        outline = _sample_outline(region)
        colors = _get_interior_colors(smoothed, region)
        dominant_color = np.median(colors, axis=0)
        distances = np.linalg.norm((colors - dominant_color) * LAB_WEIGHTS, axis=1)
        features = {
            **_measure_shape(region, outline, lab),
            **_measure_rim(outline, lab),
            **_measure_texture(region, card_image),
            "lightness": float(dominant_color[0]) / 255,
            "color_spread": log(1 + np.median(distances)),
        }
        second_color_share = float(np.mean(distances > SECOND_COLOR_DISTANCE))
        candidates.append(WindowCandidate(region, features, second_color_share))
    return candidates


def _sample_outline(region: Region) -> np.ndarray:
    """Return evenly spaced points, clockwise on the screen."""
    vertices = np.concatenate([region.hull[:, 0], region.hull[:1, 0]])
    lengths = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(vertices, axis=0).T))])
    steps = np.linspace(0, lengths[-1], RIM_SAMPLE_COUNT, endpoint=False)
    return np.column_stack([np.interp(steps, lengths, axis) for axis in vertices.T])


def _get_interior_colors(lab: Image, region: Region) -> np.ndarray:
    left, top, width, height = cv2.boundingRect(region.hull)
    interior = (region.hull - region.center) * INTERIOR_SCALE + region.center - (left, top)
    mask = np.zeros((height, width), np.uint8)
    cv2.fillConvexPoly(mask, interior.round().astype(np.int32), 1)
    return np.asarray(lab[top : top + height, left : left + width][mask > 0][::3], np.float32)


def _measure_shape(region: Region, outline: np.ndarray, lab: Image) -> Features:
    height, width = lab.shape[:2]
    relative_area = log(region.area / (width * height) / TYPICAL_AREA_SHARE)
    opposite = np.roll(outline, RIM_SAMPLE_COUNT // 2, axis=0)
    asymmetry = np.abs((outline + opposite) / 2 - region.center).mean() / np.sqrt(region.area)
    return {
        "area": relative_area,
        "area_deviation": abs(relative_area),
        "concavity": log(1.01 - region.solidity),
        "rectangularity": region.rectangularity,
        "circularity": region.circularity,
        "elongation": log(region.elongation),
        "asymmetry": log(0.005 + asymmetry),
        "tilt": log(1 + region.tilt_degrees) if region.circularity < MIN_CIRCLE_CIRCULARITY else 0,
        "margin": min(measure_margin(region.center, lab), MAX_SCORED_MARGIN),
        "is_joined": float(region.is_joined),
    }


def _measure_rim(outline: np.ndarray, lab: Image) -> Features:
    """A die cut has an edge all the way round, and casts a shadow on the fabric."""
    tangents = np.roll(outline, -1, axis=0) - np.roll(outline, 1, axis=0)
    normals = tangents[:, ::-1] * (1, -1) / np.hypot(*tangents.T)[:, None]
    points = (outline[:, None] + normals[:, None] * RIM_OFFSETS[:, None]).astype(np.float32)
    profiles = cv2.remap(
        lab, points[..., 0], points[..., 1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    ).astype(np.float32)
    inside = profiles[:, :3].mean(axis=1)
    rim, outside = profiles[:, 4:9], profiles[:, 8:]
    contrast = np.linalg.norm((profiles[:, 4:11] - inside[:, None]) * LAB_WEIGHTS, axis=2)
    shadow = np.minimum(inside[:, 0], outside[..., 0].max(axis=1)) - rim[..., 0].min(axis=1)
    frame = profiles[:, 7:10].mean(axis=1)
    return {
        "weakest_edge": log(1 + np.percentile(contrast.max(axis=1), 10)),
        "shadow_share": float(np.mean(shadow > 5)),
        "frame_variation": log(1 + np.abs(frame - np.median(frame, axis=0)).mean()),
    }


def _crop_texture(region: Region, card_image: Image) -> Image:
    """Return the middle of `region` in gray, at TEXTURE_SCALE times the working size."""
    side = int(np.clip(region.short_side * TEXTURE_SCALE * 2 / 3, *TEXTURE_SIDE_RANGE))
    scale = max(card_image.shape[:2]) / WORKING_SIZE
    source_side = max(1, round(side / TEXTURE_SCALE * scale))
    left, top = (max(0, round(axis * scale - source_side / 2)) for axis in region.center)
    crop = card_image[top : top + source_side, left : left + source_side]
    return resize_long_side(cv2.cvtColor(crop, cv2.COLOR_BGR2GRAY), side).astype(np.float32)


def _measure_texture(region: Region, card_image: Image) -> Features:
    """Fabric has an even, fine texture; a printed jersey has folds and shading instead."""
    patch = _crop_texture(region, card_image)
    fine, medium, coarse = (cv2.GaussianBlur(patch, (0, 0), sigma) for sigma in (1, 2.5, 6))
    weave = np.abs(fine - medium)
    weave_energy = np.median(weave) + 0.05
    shading_energy = np.median(np.abs(medium - coarse)) + NOISE_FLOOR
    cell_energies = cv2.resize(weave, (4, 4), interpolation=cv2.INTER_AREA) + 0.1
    return {
        "weave": log(weave_energy),
        "weave_to_shading": log(weave_energy / shading_energy),
        "weave_unevenness": log(0.05 + np.log(cell_energies).std()),
    }
