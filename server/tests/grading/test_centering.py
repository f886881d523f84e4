import numpy as np
import pytest

from dev.card_images.design import Borders, CardDesign
from tests.card_photos import scan_front
from waxfolio.grading.schemas import ConditionNoteCode
from waxfolio.grading.service import estimate_condition


@pytest.mark.parametrize(
    ("borders", "left_share", "top_share"),
    [
        (Borders(left=50, top=50, right=50, bottom=50), 50, 50),
        (Borders(left=62, top=45, right=38, bottom=55), 62, 45),
        (Borders(left=20, top=56, right=60, bottom=24), 25, 70),
    ],
)
@pytest.mark.parametrize(
    "camera_settings",
    [{}, {"rotation_degrees": -7, "perspective": 0.08, "noise_sigma": 8, "blur_sigma": 1.2}],
    ids=["straight", "tilted and noisy"],
)
def test_border_shares_are_within_two_points(borders, left_share, top_share, camera_settings):
    card = scan_front(CardDesign(borders=borders), **camera_settings)

    note = estimate_condition(card).notes[0]

    assert note.left_share == pytest.approx(left_share, abs=2)
    assert note.top_share == pytest.approx(top_share, abs=2)


@pytest.mark.parametrize(("top", "expected_score"), [(53, 10), (40, 9), (70, 7), (20, 6)])
def test_score_follows_the_widest_border_share(top, expected_score):
    card = scan_front(CardDesign(borders=Borders(left=50, top=top, right=50, bottom=100 - top)))

    assert estimate_condition(card).centering == expected_score


def test_landscape_card_is_measured_along_its_own_axes():
    card = scan_front(CardDesign(borders=Borders(left=50, top=65, right=50, bottom=35)))

    note = estimate_condition(np.rot90(card).copy()).notes[0]

    assert (note.left_share, note.top_share) == pytest.approx((65, 50), abs=2)


@pytest.mark.parametrize(
    "borders",
    [Borders(left=0, top=0, right=0, bottom=0), Borders(bottom=110)],
    ids=["no border", "wide bottom border by design"],
)
def test_design_without_an_even_border_is_not_measurable(borders):
    estimate = estimate_condition(scan_front(CardDesign(borders=borders), table_color="#B8BCC2"))

    assert estimate.centering is None
    assert estimate.notes[0].code == ConditionNoteCode.BORDERLESS
