from waxfolio.grading.card_view import create_card_view, is_pale_on_pale, measure_sharpness
from waxfolio.grading.centering import grade_centering
from waxfolio.grading.corners import grade_corners
from waxfolio.grading.edges import grade_edges
from waxfolio.grading.overall import combine_subgrades
from waxfolio.grading.schemas import ConditionAspect, ConditionEstimate, ConditionNoteCode
from waxfolio.grading.subgrade import create_unmeasured_subgrade
from waxfolio.grading.surface import grade_surface
from waxfolio.recognition.geometry import Image

# About 7 pixels for each millimetre; a chip or a scratch is a third of a millimetre wide.
MIN_SHORT_SIDE = 450
# Blur of about a fifth of a millimetre hides them as well.
MIN_SHARPNESS = 0.22
# An outline with other proportions is a holder, a printed frame or a steeply tilted card.
MIN_ASPECT_RATIO = 0.66
MAX_ASPECT_RATIO = 0.77


def estimate_condition(card_image: Image | None) -> ConditionEstimate:
    """Grade a rectified BGR front. `card_image` is None when no outline was found."""
    if card_image is None:
        return _create_unmeasured_estimate(ConditionNoteCode.OUTLINE_NOT_FOUND)
    short_side, long_side = sorted(card_image.shape[:2])
    if short_side < MIN_SHORT_SIDE:
        return _create_unmeasured_estimate(ConditionNoteCode.LOW_RESOLUTION)
    if not MIN_ASPECT_RATIO < short_side / long_side < MAX_ASPECT_RATIO:
        return _create_unmeasured_estimate(ConditionNoteCode.OUTLINE_NOT_FOUND)

    view = create_card_view(card_image)
    if measure_sharpness(view) < MIN_SHARPNESS:
        return _create_unmeasured_estimate(ConditionNoteCode.LOW_RESOLUTION)
    if is_pale_on_pale(view):
        corners, edges = (
            create_unmeasured_subgrade(aspect, ConditionNoteCode.OUTLINE_NOT_FOUND)
            for aspect in (ConditionAspect.CORNERS, ConditionAspect.EDGES)
        )
    else:
        corners, edges = grade_corners(view), grade_edges(view)
    return combine_subgrades([grade_centering(view), corners, edges, grade_surface(view)])


def _create_unmeasured_estimate(reason: ConditionNoteCode) -> ConditionEstimate:
    return combine_subgrades(
        [create_unmeasured_subgrade(aspect, reason) for aspect in ConditionAspect]
    )
