import numpy as np
import pytest

from dev.card_images.design import CardDesign, SlabLabel
from dev.card_images.front import render_front
from dev.card_images.photo import Camera, get_card_corners, photograph_card
from dev.card_images.slab import render_slab
from waxfolio.media.images import convert_to_bgr_array
from waxfolio.recognition.geometry import get_image_quad, measure_quad
from waxfolio.recognition.outline import locate_card

FRONT = render_front(CardDesign())


@pytest.mark.parametrize(
    "camera",
    [
        Camera(),
        Camera(fill=0.35),
        Camera(rotation_degrees=-28, fill=0.6),
        Camera(rotation_degrees=9, perspective=0.1),
        Camera(table_color="#B8B4AC", noise_sigma=5),
    ],
    ids=["plain", "distant", "rotated", "perspective", "light table"],
)
def test_outline_is_the_outer_edge_of_a_white_border(camera):
    outline = locate_card(photograph_card(FRONT, camera))

    assert outline.is_found
    assert outline.corners == pytest.approx(get_card_corners(FRONT.size, camera), abs=1.5)


def test_scan_cropped_to_the_card_keeps_its_border():
    scan = convert_to_bgr_array(FRONT.convert("RGB"))

    assert np.array_equal(locate_card(scan).corners, get_image_quad(scan))


def test_outline_of_a_slab_is_the_card_inside_it():
    slab = render_slab(FRONT, CardDesign(), SlabLabel())
    camera = Camera(fill=0.85)

    _, height = measure_quad(locate_card(photograph_card(slab, camera)).corners)

    expected_height = camera.fill * camera.size[1] * FRONT.height / slab.height
    assert height == pytest.approx(expected_height, rel=0.04)


def test_empty_table_has_no_outline():
    assert not locate_card(photograph_card(None, Camera())).is_found
