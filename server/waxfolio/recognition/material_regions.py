"""Proposes the regions of a card front that are shaped like a die-cut window."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image

GRADIENT_THRESHOLDS = (5, 8, 12, 18, 27, 40)
MIN_AREA_SHARE = 0.004
MAX_AREA_SHARE = 0.2
MIN_SOLIDITY = 0.8
MAX_WINDOW_ELONGATION = 3.2
MAX_PANEL_ELONGATION = 8
MAX_REGION_COUNT = 10
# The stitching between two panels belongs to neither, but is no gap in the window.
SEAM_AREA_SHARE = 0.08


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
    regions = []
    for threshold in GRADIENT_THRESHOLDS:
        is_smooth = (gradient <= threshold).astype(np.uint8)
        # Opening closes the gaps where fabric and print have the same color.
        opened = cv2.morphologyEx(is_smooth, cv2.MORPH_OPEN, np.ones((3, 3), np.uint8))
        contours, _ = cv2.findContours(opened, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
        for contour in contours:
            if MIN_AREA_SHARE < cv2.contourArea(contour) / gradient.size < MAX_AREA_SHARE:
                region = _measure_region(contour, cv2.contourArea(contour))
                if region.solidity >= MIN_SOLIDITY and region.elongation <= MAX_PANEL_ELONGATION:
                    regions.append(region)
    regions = _remove_duplicates(regions)[: 2 * MAX_REGION_COUNT]
    joined = [_join_panels(region, regions) for region in regions]
    windows = [
        region
        for region in regions + joined
        if region.elongation <= MAX_WINDOW_ELONGATION
        and region.area < MAX_AREA_SHARE * gradient.size
    ]
    return _remove_duplicates(windows)[:MAX_REGION_COUNT]


def _compute_color_gradient(lab: Image) -> Image:
    lightness, red_green, yellow_blue = cv2.split(
        cv2.morphologyEx(lab, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    )
    # Lab's color axes span about half the range of its lightness axis.
    return cv2.max(lightness, cv2.convertScaleAbs(cv2.max(red_green, yellow_blue), alpha=2))


def _join_panels(region: Region, panels: list[Region]) -> Region:
    """Extend `region` by the neighbors that keep it convex, as the panels of a patch do."""
    for panel in panels:
        filled_area = region.area * region.solidity + panel.area * panel.solidity
        points = np.concatenate([region.hull, panel.hull])
        hull_area = cv2.contourArea(cv2.convexHull(points))
        if region.area + panel.area < hull_area < filled_area / MIN_SOLIDITY:
            solidity = min(filled_area / hull_area + SEAM_AREA_SHARE, 0.98)
            region = replace(_measure_region(points, solidity * hull_area), is_joined=True)
    return region


def _measure_region(points: np.ndarray, filled_area: float) -> Region:
    hull = cv2.convexHull(points)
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
    distance = np.hypot(first.center[0] - second.center[0], first.center[1] - second.center[1])
    return bool(distance < 0.2 * first.short_side and 0.7 < first.area / second.area < 1 / 0.7)
