from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np
import pytest

from dev.card_images.back import render_back
from dev.card_images.design import CardDesign, SlabLabel
from dev.card_images.front import render_front
from dev.card_images.photo import Camera, photograph_card
from dev.card_images.slab import render_slab
from waxfolio.recognition.reader import CardReader
from waxfolio.recognition.reading import SideReading, Verdict

DESIGN = CardDesign(
    card_number="154", serial="07/99", back_lines=("© 2020 THE TOPPS COMPANY, INC.",)
)
FRONT = render_front(DESIGN)
FRONT_PHOTO = photograph_card(FRONT, Camera())
BACK_PHOTO = photograph_card(render_back(DESIGN), Camera(rotation_degrees=12, perspective=0.06))


@pytest.fixture(scope="module")
def reader():
    return CardReader()


def get_text(lines):
    return "|".join(line.text for line in lines).upper().replace(" ", "")


@pytest.mark.parametrize("quarter_turns", range(4))
def test_front_is_read_upright_in_any_rotation(reader, quarter_turns):
    reading = reader.read_side(np.rot90(FRONT_PHOTO, quarter_turns).copy())

    name = next(line for line in reading.lines if "TROUT" in line.text)
    assert (name.rotation, name.box.top > 0.7) == (0, True)
    assert reading.card_image.shape[0] > reading.card_image.shape[1]


@pytest.mark.parametrize("expected", ["MIKETROUT", "154", "2020THETOPPS"])
def test_back_is_read_under_perspective(reader, expected):
    assert expected in get_text(reader.read_side(BACK_PHOTO).lines)


def test_serial_stamp_is_read(reader):
    assert "07/99" in get_text(reader.read_side(FRONT_PHOTO).lines)


@pytest.mark.parametrize(("angle", "expected_rotation"), [(90, 270), (-90, 90)])
def test_vertical_text_is_read_without_turning_the_card(reader, angle, expected_rotation):
    card = FRONT.copy()
    name_plate = FRONT.crop((44, 1100, 956, 1356)).reduce(2)
    card.paste(name_plate.rotate(angle, expand=True), (60, 400))

    reading = reader.read_side(photograph_card(card, Camera()))

    assert {line.rotation for line in reading.lines if "TROUT" in line.text} == {
        0,
        expected_rotation,
    }


def test_slab_label_is_outside_the_card(reader):
    slab = render_slab(FRONT, DESIGN, SlabLabel(cert_number="04817263"))

    lines = reader.read_side(photograph_card(slab, Camera(fill=0.85))).lines

    assert "04817263" in get_text(line for line in lines if line.is_outside_card)
    assert "ANGELS" in get_text(line for line in lines if not line.is_outside_card)


@pytest.mark.parametrize(
    ("color", "expected"), [("#F4F2EC", "white"), ("#1F4FD8", "blue"), ("#D4AF37", "gold")]
)
def test_border_color_is_named(reader, color, expected):
    photo = photograph_card(render_front(CardDesign(border_color=color)), Camera())

    assert reader.read_side(photo).border_colors[0].name == expected


@pytest.mark.parametrize(
    ("photo", "expected"),
    [
        (photograph_card(FRONT, Camera(blur_sigma=2.5)), Verdict.READABLE),
        (photograph_card(FRONT, Camera(blur_sigma=14)), Verdict.BLURRY),
        (cv2.blur(FRONT_PHOTO, (70, 1)), Verdict.BLURRY),
        (photograph_card(None, Camera()), Verdict.NO_CARD),
        (np.zeros((700, 500, 3), np.uint8), Verdict.NO_CARD),
        (
            np.random.default_rng(0).integers(256, size=(900, 700, 3), dtype=np.uint8),
            Verdict.NO_CARD,
        ),
        (FRONT_PHOTO[:1, :1], Verdict.NO_CARD),
        (FRONT_PHOTO[:, :2], Verdict.NO_CARD),
    ],
    ids=["soft", "out of focus", "shaken", "table", "black", "noise", "one pixel", "sliver"],
)
def test_verdict(reader, photo, expected):
    assert reader.read_side(photo).verdict is expected


def test_reading_survives_json_except_for_its_image(reader):
    reading = reader.read_side(FRONT_PHOTO)

    restored = SideReading.model_validate_json(reading.model_dump_json())

    assert restored == reading.model_copy(update={"card_image": None})


def test_parallel_reads_match_sequential_reads(reader):
    photos = [FRONT_PHOTO, BACK_PHOTO] * 2
    expected = [reader.read_side(photo).lines for photo in photos[:2]] * 2

    with ThreadPoolExecutor(len(photos)) as executor:
        assert [reading.lines for reading in executor.map(reader.read_side, photos)] == expected
