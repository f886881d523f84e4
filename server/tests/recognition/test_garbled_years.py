import numpy as np
import pytest
from PIL import Image, ImageDraw

from waxfolio.recognition.garbled_years import correct_garbled_year
from waxfolio.recognition.geometry import get_image_quad, make_rectangle
from waxfolio.recognition.line_recognition import Line, LineRecognizer
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.page import Page

NOTICE = "TM & © 2026 THE TOPPS COMPANY, INC."


@pytest.fixture(scope="module")
def engine():
    return OcrEngine()


def correct_text(engine, *, printed_text, recognized_text):
    card = Image.new("RGB", (714, 1000), "white")
    draw = ImageDraw.Draw(card)
    draw.text((100, 900), printed_text, "black", font_size=16)
    left, top, right, bottom = draw.textbbox((100, 900), printed_text, font_size=16)
    photo = np.array(card)
    recognizer = LineRecognizer(engine, Page(photo, get_image_quad(photo), get_image_quad(photo)))
    line = Line(make_rectangle(left - 3, top - 3, right + 3, bottom + 3), recognized_text, 0.9)
    return correct_garbled_year(recognizer, line).text


@pytest.mark.parametrize("garbled_year", ["202S", "20ZS", "Z025"])
def test_garbled_year_becomes_the_printed_year(engine, garbled_year):
    recognized_text = NOTICE.replace("2026", garbled_year)

    assert correct_text(engine, printed_text=NOTICE, recognized_text=recognized_text) == NOTICE


@pytest.mark.parametrize("years", ["2025-202S", "202S-2027"])
def test_garbled_year_does_not_become_the_year_beside_it(engine, years):
    recognized_text = NOTICE.replace("2026", years)
    printed_text = recognized_text.replace("202S", "2026")

    text = correct_text(engine, printed_text=printed_text, recognized_text=recognized_text)

    assert text == printed_text


def test_letters_that_resemble_a_year_are_kept(engine):
    text = "FEATURING THE ZOZS OF THE NATIONAL LEAGUE"

    assert correct_text(engine, printed_text=text, recognized_text=text) == text
