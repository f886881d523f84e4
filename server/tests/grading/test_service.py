import cv2
import numpy as np
import pytest

from dev.card_images.design import CardDesign
from dev.card_images.front import render_front
from dev.card_images.wear import add_glare
from tests.card_photos import scan_front
from waxfolio.grading.schemas import ConditionAspect, ConditionNoteCode
from waxfolio.grading.service import estimate_condition
from waxfolio.recognition.geometry import resize_long_side


@pytest.fixture(scope="module")
def card():
    return scan_front(CardDesign(border_color="#4FA8FF"))


def assert_nothing_is_measured(estimate, reason):
    assert estimate.model_dump(exclude={"notes"}, exclude_none=True) == {}
    assert [(note.aspect, note.code) for note in estimate.notes] == [
        (aspect, reason) for aspect in ConditionAspect
    ]


def test_nothing_is_measured_without_an_outline():
    assert_nothing_is_measured(estimate_condition(None), ConditionNoteCode.OUTLINE_NOT_FOUND)


def test_nothing_is_measured_in_an_outline_that_is_not_card_shaped(card):
    estimate = estimate_condition(cv2.resize(card, (600, 1000)))

    assert_nothing_is_measured(estimate, ConditionNoteCode.OUTLINE_NOT_FOUND)


def test_nothing_is_measured_on_a_small_image(card):
    estimate = estimate_condition(resize_long_side(card, 400))

    assert_nothing_is_measured(estimate, ConditionNoteCode.LOW_RESOLUTION)


def test_nothing_is_measured_on_a_soft_image(card):
    estimate = estimate_condition(cv2.GaussianBlur(card, (0, 0), 3))

    assert_nothing_is_measured(estimate, ConditionNoteCode.LOW_RESOLUTION)


def test_glare_in_the_middle_hides_only_the_surface(card):
    estimate = estimate_condition(add_glare(card, (0.5, 0.4)))

    assert (estimate.surface, estimate.notes[3].code) == (None, ConditionNoteCode.GLARE)
    assert None not in (estimate.centering, estimate.corners, estimate.edges)


def test_glare_on_a_corner_hides_the_corners(card):
    estimate = estimate_condition(add_glare(card, (0.97, 0.02)))

    assert (estimate.corners, estimate.notes[1].code) == (None, ConditionNoteCode.GLARE)


def test_white_border_is_not_glare():
    card = scan_front(CardDesign(border_color="#FFFFFF"))

    assert ConditionNoteCode.GLARE not in [note.code for note in estimate_condition(card).notes]


def test_white_border_without_a_visible_background_hides_corners_and_edges():
    cropped_scan = cv2.cvtColor(np.asarray(render_front(CardDesign())), cv2.COLOR_RGB2BGR)

    estimate = estimate_condition(cropped_scan)

    assert (estimate.corners, estimate.edges) == (None, None)
