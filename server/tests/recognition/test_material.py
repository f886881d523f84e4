import numpy as np
import pytest

from dev.card_images.design import CardDesign
from dev.card_images.samples import COMPLETE_FRONTS
from tests.card_photos import scan_front
from waxfolio.recognition.material import MaterialKind, detect_material_window


@pytest.mark.parametrize("color", ["#1F4FD8", "#1B7F3B", "#F2B705", "#E8E8E4"])
def test_fabric_of_one_color_is_a_swatch(color):
    window = detect_material_window(scan_front(CardDesign(material_colors=(color,))))

    assert window.probability > 0.7
    assert window.kind == MaterialKind.SWATCH


def test_stitched_panels_are_a_patch():
    window = detect_material_window(scan_front(COMPLETE_FRONTS["patch"]))

    assert window.probability > 0.5
    assert window.kind == MaterialKind.PATCH


def test_window_is_found_on_a_sideways_card():
    card = scan_front(CardDesign(material_colors=("#1F4FD8",)))

    assert detect_material_window(np.rot90(card).copy()).probability > 0.7


@pytest.mark.parametrize("name", ["base", "rookie", "serial", "hockey", "soccer"])
def test_printed_shapes_are_not_a_window(name):
    assert detect_material_window(scan_front(COMPLETE_FRONTS[name])).probability < 0.2


@pytest.mark.parametrize("shape", [(1, 1), (1, 1600), (1600, 7), (700, 500)])
def test_blank_image_of_any_size_has_no_window(shape):
    assert detect_material_window(np.zeros((*shape, 3), np.uint8)).probability < 0.05
