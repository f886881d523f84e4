from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np

from waxfolio.grading.schemas import CardPosition, ConditionAspect, ConditionNote, ConditionNoteCode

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


def grade_wear(
    aspect: ConditionAspect,
    wear_by_position: Mapping[CardPosition, float],
    *,
    scale: Scale,
    clean_code: ConditionNoteCode,
    wear_code: ConditionNoteCode,
) -> Subgrade:
    """Score the mean of the worst and the average wear, and name the worst position."""
    worst = max(wear_by_position, key=wear_by_position.__getitem__)
    wear = (wear_by_position[worst] + np.mean(list(wear_by_position.values()))) / 2
    score = convert_to_score(float(wear), scale)
    if score >= CLEAN_SCORE:
        return Subgrade(score, ConditionNote(aspect=aspect, code=clean_code))
    return Subgrade(score, ConditionNote(aspect=aspect, code=wear_code, position=worst))
