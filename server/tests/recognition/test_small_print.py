import pytest
from PIL import ImageDraw

from dev.card_images.back import render_back
from dev.card_images.design import CardDesign
from dev.card_images.photo import Camera, photograph_card
from waxfolio.recognition.line_recognition import LineRecognizer
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.outline import locate_card
from waxfolio.recognition.page import Page
from waxfolio.recognition.small_print import has_copyright_year, read_small_print


@pytest.fixture
def recognizer():
    back = render_back(CardDesign())
    notice = "© 2019 THE TOPPS COMPANY, INC. ALL RIGHTS RESERVED."
    ImageDraw.Draw(back).text((260, 1368), notice, "black", font_size=16)
    photo = photograph_card(back, Camera(blur_sigma=0.8))
    corners = locate_card(photo).corners
    return LineRecognizer(OcrEngine(), Page(photo, corners, corners))


def test_copyright_is_read_when_the_detector_missed_it(recognizer):
    lines = read_small_print(recognizer, [], [])

    assert any(has_copyright_year(line) and "2019" in line.text for line in lines)


def test_nothing_is_read_again_once_the_year_is_known(recognizer):
    lines = read_small_print(recognizer, [], [])
    cost = recognizer.cost

    assert (read_small_print(recognizer, lines, []), recognizer.cost) == (lines, cost)
