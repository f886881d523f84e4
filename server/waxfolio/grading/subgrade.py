from dataclasses import dataclass

import numpy as np

from waxfolio.grading.schemas import ConditionAspect, ConditionNote, ConditionNoteCode

# From this score up, a note reports no wear.
CLEAN_SCORE = 9

# Pairs of a measurement and its score, in ascending order of the measurement.
Scale = tuple[tuple[float, float], ...]


@dataclass(frozen=True)
class Subgrade:
    score: float | None
    note: ConditionNote


def create_unmeasured_subgrade(aspect: ConditionAspect, reason: ConditionNoteCode) -> Subgrade:
    return Subgrade(None, ConditionNote(aspect=aspect, code=reason))


def convert_to_score(measurement: float, scale: Scale) -> float:
    """Interpolate `scale` and round down to a half grade, as graders do."""
    measurements, scores = zip(*scale, strict=True)
    return float(np.floor(2 * np.interp(measurement, measurements, scores)) / 2)
