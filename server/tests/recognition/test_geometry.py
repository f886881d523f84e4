import numpy as np
import pytest

from waxfolio.recognition.geometry import resize_long_side


@pytest.mark.parametrize("long_side", [140, 360, 512, 700, 1100])
def test_reduction_skips_no_column(long_side):
    def reduce_column(column_index):
        image = np.zeros((16, 1600), np.uint8)
        image[:, column_index] = 255
        return resize_long_side(image, long_side)

    assert all(reduce_column(column_index).any() for column_index in range(700, 760))


def test_reduction_keeps_a_row_of_a_thin_strip():
    assert resize_long_side(np.zeros((2, 1600, 3), np.uint8), 140).shape == (1, 140, 3)
