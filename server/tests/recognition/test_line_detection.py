import cv2
import numpy as np
import pytest

from waxfolio.recognition.geometry import contains_point, get_image_quad, make_rectangle
from waxfolio.recognition.line_detection import NAME_SCALE, NUMBER_SCALE, detect_missed_lines
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.page import Page

# The card is 1,000 px high, so that page coordinates equal the photo's.
CARD_CORNERS = make_rectangle(20, 100, 734, 1100)


@pytest.fixture(scope="module")
def engine():
    return OcrEngine()


def create_page(name_row):
    photo = np.full((1150, 760, 3), 230, np.uint8)
    cv2.putText(photo, "MIKE TROUT", (250, name_row + 14), cv2.FONT_HERSHEY_SIMPLEX, 1.4, 0, 3)
    return Page(photo, get_image_quad(photo), CARD_CORNERS)


@pytest.mark.parametrize("scale", [NAME_SCALE, NUMBER_SCALE])
@pytest.mark.parametrize("name_row", [180, 1020], ids=["top", "bottom"])
def test_second_pass_locates_a_line_near_either_end_of_the_card(engine, name_row, scale):
    quads = detect_missed_lines(engine, create_page(name_row), scale=scale)

    assert [contains_point(quad, np.array([380.0, name_row])) for quad in quads] == [True]


def test_second_pass_skips_the_middle_of_the_card(engine):
    assert detect_missed_lines(engine, create_page(600), scale=NAME_SCALE) == []


@pytest.mark.parametrize("shape", [(100, 1600, 3), (1600, 100, 3)])
def test_second_pass_accepts_a_narrow_page(engine, shape):
    photo = np.zeros(shape, np.uint8)
    page = Page(photo, get_image_quad(photo), get_image_quad(photo))

    assert detect_missed_lines(engine, page, scale=NUMBER_SCALE) == []
