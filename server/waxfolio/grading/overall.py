"""The overall grade and its likely range, from the subgrades that were measurable."""

from waxfolio.grading.schemas import ConditionAspect, ConditionEstimate, GradeRange
from waxfolio.grading.subgrade import Subgrade

# What separates a 10 from a 9 is too fine for a photo, and may be on the back.
MAX_ESTIMATED_GRADE = 9.0
MIN_MEASURED_ASPECT_COUNT = 2


def combine_subgrades(subgrades: list[Subgrade]) -> ConditionEstimate:
    scores = {subgrade.note.aspect: subgrade.score for subgrade in subgrades}
    measured = sorted(score for score in scores.values() if score is not None)
    grade = likely_range = None
    if len(measured) >= MIN_MEASURED_ASPECT_COUNT:
        # Graders allow half a grade above the lowest subgrade when the others are better.
        grade = min(measured[0] + 0.5, measured[1], MAX_ESTIMATED_GRADE)
        # An aspect that the photo does not show can only lower the grade.
        unmeasured_count = len(scores) - len(measured)
        likely_range = GradeRange(
            low=max(grade - 1 - 0.5 * unmeasured_count, 1), high=min(grade + 1, 10)
        )
    return ConditionEstimate(
        est_grade=grade,
        likely_range=likely_range,
        centering=scores[ConditionAspect.CENTERING],
        corners=scores[ConditionAspect.CORNERS],
        edges=scores[ConditionAspect.EDGES],
        surface=scores[ConditionAspect.SURFACE],
        notes=[subgrade.note for subgrade in subgrades],
    )
