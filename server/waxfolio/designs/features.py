"""Local features of a rectified, upright card front."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

from waxfolio.recognition.geometry import Image, resize_long_side

WORKING_SIZE = 360
MAX_FEATURE_COUNT = 700
MIN_CONTRAST = 0.02
# KeyPoint.octave holds the octave in its lowest byte, where -1 is the image at twice its size.
OCTAVE_MASK = 0xFF
UPSAMPLED_OCTAVE = -1 & OCTAVE_MASK
# Less blur than the detector's 1.6, which suits the keypoints of the upsampled octave.
DESCRIPTOR_SIGMA = 1.2
DESCRIPTOR_LENGTH = 128
# Positions are stored in thousandths of the card's width and height.
POSITION_SCALE = 1000
FEATURE_TYPE = np.dtype([("position", "<u2", 2), ("descriptor", "u1", DESCRIPTOR_LENGTH)])

Points = NDArray[np.float32]


@dataclass(frozen=True)
class DesignFeatures:
    records: NDArray[np.void]

    @classmethod
    def from_bytes(cls, content: bytes) -> "DesignFeatures":
        return cls(np.frombuffer(content, FEATURE_TYPE))

    def to_bytes(self) -> bytes:
        return self.records.tobytes()

    @cached_property
    def positions(self) -> Points:
        return self.records["position"].astype(np.float32)

    @cached_property
    def descriptors(self) -> NDArray[np.float32]:
        """RootSIFT unit vectors, whose dot product is their similarity."""
        counts = self.records["descriptor"].astype(np.float32)
        return np.asarray(np.sqrt(counts / np.maximum(counts.sum(axis=1, keepdims=True), 1)))


def extract_features(card_image: Image) -> DesignFeatures:
    gray = resize_long_side(cv2.cvtColor(card_image, cv2.COLOR_BGR2GRAY), WORKING_SIZE)
    # Foil is dark in a scan and uneven in a photo.
    gray = cv2.createCLAHE(clipLimit=2, tileGridSize=(4, 4)).apply(gray)
    keypoints = _detect_keypoints(gray)
    records = np.zeros(len(keypoints), FEATURE_TYPE)
    if keypoints:
        records["descriptor"] = cv2.SIFT.create(sigma=DESCRIPTOR_SIGMA).compute(gray, keypoints)[1]
        points = np.array([keypoint.pt for keypoint in keypoints])
        records["position"] = points * POSITION_SCALE / gray.shape[::-1]
    return DesignFeatures(records)


def _detect_keypoints(gray: Image) -> list[cv2.KeyPoint]:
    detector = cv2.SIFT.create(MAX_FEATURE_COUNT, contrastThreshold=MIN_CONTRAST)
    keypoints = list({keypoint.pt: keypoint for keypoint in detector.detect(gray)}.values())
    for keypoint in keypoints:
        # The card is upright, so rotation invariance would only confuse distinct shapes.
        keypoint.angle = 0
        # Describing a keypoint at the image's own size saves a second pyramid of twice that size.
        if keypoint.octave & OCTAVE_MASK == UPSAMPLED_OCTAVE:
            keypoint.octave = 0
    return keypoints
