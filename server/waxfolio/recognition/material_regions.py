"""Propose the regions of a card front that are shaped like a die-cut window."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image

GRADIENT_THRESHOLDS = (6, 10, 18, 32)
KERNEL = np.ones((3, 3), np.uint8)
MIN_PANEL_AREA_SHARE = 0.004
MIN_WINDOW_AREA_SHARE = 0.012
MAX_AREA_SHARE = 0.2
MIN_SOLIDITY = 0.8
MAX_WINDOW_ELONGATION = 3.2
MAX_PANEL_ELONGATION = 8
MIN_WINDOW_REGULARITY = 0.65
# A die cut needs card stock around it.
MIN_MARGIN = 0.1
MAX_PANEL_COUNT = 20
MAX_WINDOW_COUNT = 5
# The stitching between two panels belongs to neither, but is no gap in the window.
SEAM_AREA_SHARE = 0.08
MAX_JOINED_SOLIDITY = 0.98
# Two regions are one if their centers, in short sides, and their areas are this close.
MAX_DUPLICATE_DISTANCE = 0.2
MIN_DUPLICATE_AREA_RATIO = 0.7


@dataclass(frozen=True)
class Region:
    """A convex outline in the pixels of the working image."""

    hull: np.ndarray
    center: tuple[float, float]
    area: float
    short_side: float
    elongation: float
    solidity: float
    rectangularity: float
    circularity: float
    tilt_degrees: float
    is_joined: bool = False

    @property
    def regularity(self) -> float:
        """Near 1 for a rectangle or a circle, the usual die cuts."""
        return self.solidity * max(self.rectangularity, self.circularity)


def propose_regions(smoothed_lab: Image) -> list[Region]:
    """Return the most regular smooth areas that an edge encloses."""
    gradient = _compute_color_gradient(smoothed_lab)
    panels = _remove_duplicates(_find_panels(gradient))[:MAX_PANEL_COUNT]
    joined = [_join_panels(panel, panels) for panel in panels]
    windows = [
        region
        for region in panels + joined
        if region.elongation <= MAX_WINDOW_ELONGATION
        and region.regularity >= MIN_WINDOW_REGULARITY
        and MIN_WINDOW_AREA_SHARE < region.area / gradient.size < MAX_AREA_SHARE
    ]
    return _remove_duplicates(windows)[:MAX_WINDOW_COUNT]


def measure_margin(point: tuple[float, float], image: Image) -> float:
    """Return the distance from `point` to the nearest side, as a share of the card."""
    x, y = point[0] / image.shape[1], point[1] / image.shape[0]
    return float(min(x, y, 1 - x, 1 - y))


def _find_panels(gradient: Image) -> list[Region]:
    # Closing the edges bridges the gaps where fabric and print have the same color.
    closed = cv2.morphologyEx(gradient, cv2.MORPH_CLOSE, KERNEL)
    panels = []
    for threshold in GRADIENT_THRESHOLDS:
        is_smooth = (closed <= threshold).view(np.uint8)
        contours, _ = cv2.findContours(is_smooth, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
        for contour in contours:
            area = cv2.contourArea(contour)
            if MIN_PANEL_AREA_SHARE < area / gradient.size < MAX_AREA_SHARE:
                hull = cv2.convexHull(contour)
                if area >= MIN_SOLIDITY * cv2.contourArea(hull):
                    panels.append(_measure_region(hull, area))
    return [
        panel
        for panel in panels
        if panel.elongation <= MAX_PANEL_ELONGATION
        and measure_margin(panel.center, gradient) >= MIN_MARGIN
    ]


def _compute_color_gradient(lab: Image) -> Image:
    lightness, red_green, yellow_blue = cv2.split(cv2.morphologyEx(lab, cv2.MORPH_GRADIENT, KERNEL))
    # Lab's color axes span about half the range of its lightness axis.
    return cv2.max(lightness, cv2.convertScaleAbs(cv2.max(red_green, yellow_blue), alpha=2))


def _join_panels(region: Region, panels: list[Region]) -> Region:
    """Extend `region` by the neighbors that keep it convex, as the panels of a patch do."""
    for panel in panels:
        filled_area = region.area * region.solidity + panel.area * panel.solidity
        hull = cv2.convexHull(np.concatenate([region.hull, panel.hull]))
        hull_area = cv2.contourArea(hull)
        if region.area + panel.area < hull_area < filled_area / MIN_SOLIDITY:
            solidity = min(filled_area / hull_area + SEAM_AREA_SHARE, MAX_JOINED_SOLIDITY)
            region = replace(_measure_region(hull, solidity * hull_area), is_joined=True)
    return region


def _measure_region(hull: np.ndarray, filled_area: float) -> Region:
    hull_area = cv2.contourArea(hull)
    center, sides, angle = cv2.minAreaRect(hull)
    _, radius = cv2.minEnclosingCircle(hull)
    return Region(
        hull=hull,
        center=(center[0], center[1]),
        area=hull_area,
        short_side=min(sides),
        elongation=max(sides) / min(sides),
        solidity=filled_area / hull_area,
        rectangularity=hull_area / (sides[0] * sides[1]),
        circularity=hull_area / (np.pi * radius**2),
        tilt_degrees=abs((angle + 22.5) % 45 - 22.5),
    )


def _remove_duplicates(regions: list[Region]) -> list[Region]:
    distinct: list[Region] = []
    for region in sorted(regions, key=lambda region: -region.regularity):
        if not any(_is_same_area(region, other) for other in distinct):
            distinct.append(region)
    return distinct


def _is_same_area(first: Region, second: Region) -> bool:
    is_near = math.dist(first.center, second.center) < MAX_DUPLICATE_DISTANCE * first.short_side
    smaller_area, larger_area = sorted((first.area, second.area))
    return is_near and smaller_area > MIN_DUPLICATE_AREA_RATIO * larger_area
