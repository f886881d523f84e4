"""Local features of a rectified, upright card front."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from waxfolio.recognition.geometry import Image, resize_long_side

WORKING_SIZE = 560
MAX_FEATURE_COUNT = 700
DESCRIPTOR_LENGTH = 128
# Positions are stored in thousandths of the card's width and height.
POSITION_SCALE = 1000
FEATURE_TYPE = np.dtype([("position", "<u2", 2), ("descriptor", "u1", DESCRIPTOR_LENGTH)])


@dataclass(frozen=True)
class DesignFeatures:
    records: NDArray[np.void]

    @classmethod
    def from_bytes(cls, content: bytes) -> "DesignFeatures":
        return cls(np.frombuffer(content, FEATURE_TYPE))

    def to_bytes(self) -> bytes:
        return self.records.tobytes()

    @property
    def positions(self) -> NDArray[np.float32]:
        return self.records["position"].astype(np.float32)

    @property
    def descriptors(self) -> NDArray[np.float32]:
        """RootSIFT unit vectors, whose dot product is their similarity."""
        counts = self.records["descriptor"].astype(np.float32)
        return np.asarray(np.sqrt(counts / np.maximum(counts.sum(axis=1, keepdims=True), 1)))


def extract_features(card_image: Image) -> DesignFeatures:
    grey = cv2.cvtColor(resize_long_side(card_image, WORKING_SIZE), cv2.COLOR_BGR2GRAY)
    # Foil is dark in a scan and uneven in a photo.
    grey = cv2.createCLAHE(clipLimit=2, tileGridSize=(4, 4)).apply(grey)
    sift = cv2.SIFT.create(MAX_FEATURE_COUNT, contrastThreshold=0.02)
    keypoints = list({keypoint.pt: keypoint for keypoint in sift.detect(grey)}.values())
    records = np.zeros(len(keypoints), FEATURE_TYPE)
    if keypoints:
        # The card is upright, so rotation invariance would only confuse distinct shapes.
        for keypoint in keypoints:
            keypoint.angle = 0
        records["descriptor"] = sift.compute(grey, keypoints)[1]
        points = np.array([keypoint.pt for keypoint in keypoints])
        records["position"] = points * POSITION_SCALE / grey.shape[::-1]
    return DesignFeatures(records)
