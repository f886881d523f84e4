import pytest

from waxfolio.grading.overall import combine_subgrades
from waxfolio.grading.schemas import ConditionAspect, ConditionNote, ConditionNoteCode, GradeRange
from waxfolio.grading.subgrade import Subgrade


def combine_scores(*scores):
    notes = [
        ConditionNote(aspect=aspect, code=ConditionNoteCode.GLARE) for aspect in ConditionAspect
    ]
    return combine_subgrades([Subgrade(*pair) for pair in zip(scores, notes, strict=True)])


@pytest.mark.parametrize(
    ("scores", "expected_grade"),
    [((10, 4, 10, 10), 4.5), ((10, 4, 4, 10), 4), ((7, None, 10, None), 7.5)],
)
def test_grade_follows_the_lowest_subgrade(scores, expected_grade):
    assert combine_scores(*scores).est_grade == expected_grade


def test_flawless_photo_suggests_a_nine_with_ten_in_range():
    estimate = combine_scores(10, 10, 10, 10)

    assert (estimate.est_grade, estimate.likely_range) == (9, GradeRange(low=8, high=10))


def test_unmeasured_aspects_extend_the_range_downwards():
    assert combine_scores(None, 10, 10, None).likely_range == GradeRange(low=7, high=10)


def test_range_stays_on_the_grading_scale():
    assert combine_scores(1, 1, 1, 1).likely_range == GradeRange(low=1, high=2)


def test_one_subgrade_gives_no_grade():
    estimate = combine_scores(10, None, None, None)

    assert (estimate.est_grade, estimate.likely_range, estimate.centering) == (None, None, 10)
