import numpy as np
import pytest

from dev.card_images.design import CardDesign
from dev.card_images.samples import COMPLETE_FRONTS
from dev.card_images.wear import add_corner_wear, add_edge_wear, add_scratches
from tests.card_photos import scan_front
from waxfolio.grading.schemas import CardPosition, ConditionNoteCode
from waxfolio.grading.service import estimate_condition


@pytest.fixture(scope="module", params=["#F4F2EC", "#4FA8FF"], ids=["white border", "blue border"])
def card(request):
    return scan_front(CardDesign(border_color=request.param), rotation_degrees=2)


def test_unworn_card_has_no_wear_notes(card):
    assert [note.code for note in estimate_condition(card).notes[1:]] == [
        ConditionNoteCode.CORNERS_SHARP,
        ConditionNoteCode.EDGES_CLEAN,
        ConditionNoteCode.SURFACE_CLEAN,
    ]


@pytest.mark.parametrize(
    ("aspect", "add_wear"),
    [("corners", add_corner_wear), ("edges", add_edge_wear), ("surface", add_scratches)],
)
def test_score_falls_as_wear_is_added(card, aspect, add_wear):
    unworn, light, heavy = (
        getattr(estimate_condition(add_wear(card, severity)), aspect) for severity in (0, 0.4, 1)
    )

    assert unworn > light > heavy


def test_note_names_the_worn_corner(card):
    worn = card.copy()
    worn[-60:, :60] = add_corner_wear(card, 0.8)[-60:, :60]

    note = estimate_condition(worn).notes[1]

    assert (note.code, note.position) == (ConditionNoteCode.CORNER_WEAR, CardPosition.BOTTOM_LEFT)


def test_note_names_the_worn_edge(card):
    worn = card.copy()
    worn[:, -20:] = add_edge_wear(card, 1)[:, -20:]

    note = estimate_condition(worn).notes[2]

    assert (note.code, note.position) == (ConditionNoteCode.EDGE_WEAR, CardPosition.RIGHT)


def test_patterned_print_is_not_scored_as_wear():
    pattern = np.random.default_rng(0).integers(0, 200, (112, 80, 3), np.uint8)

    estimate = estimate_condition(pattern.repeat(8, axis=0).repeat(8, axis=1))

    assert (estimate.corners, estimate.edges, estimate.surface) == (None, None, None)
    assert {note.code for note in estimate.notes[1:]} == {ConditionNoteCode.BUSY_DESIGN}


def test_line_work_on_an_off_center_card_is_not_a_scratch():
    estimate = estimate_condition(scan_front(COMPLETE_FRONTS["vintage"]))

    assert estimate.notes[3].code == ConditionNoteCode.SURFACE_CLEAN
