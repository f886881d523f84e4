import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.card_images.design import Box
from dev.card_images.drawing import FOIL_COLORS, render_gradient

FRAME_WIDTH = 12
CORNER_RADIUS = 26


def draw_material_window(image: Image.Image, box: Box, colors: tuple[str, ...]) -> None:
    """Draw woven fabric, recessed behind a foil frame."""
    size = (box[2] - box[0], box[3] - box[1])
    frame_size = (size[0] + 2 * FRAME_WIDTH, size[1] + 2 * FRAME_WIDTH)
    frame_origin = (box[0] - FRAME_WIDTH, box[1] - FRAME_WIDTH)
    frame_mask = _render_rounded_mask(frame_size, CORNER_RADIUS + FRAME_WIDTH)
    image.paste(render_gradient(frame_size, FOIL_COLORS), frame_origin, frame_mask)

    mask = _render_rounded_mask(size, CORNER_RADIUS)
    lit_area = Image.new("L", size)
    lit_area.paste(mask, (6, 9))
    lighting = 0.35 + 0.65 * np.asarray(lit_area.filter(ImageFilter.GaussianBlur(5))) / 255
    fabric = np.asarray(_render_panels(size, colors)) * (_render_weave(size) * lighting)[..., None]
    image.paste(Image.fromarray(fabric.clip(0, 255).astype(np.uint8)), box[:2], mask)


def _render_rounded_mask(size: tuple[int, int], radius: int) -> Image.Image:
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, size[0] - 1, size[1] - 1), radius, fill=255)
    return mask


def _render_panels(size: tuple[int, int], colors: tuple[str, ...]) -> Image.Image:
    width, height = size
    panels = Image.new("RGB", size, colors[0])
    draw = ImageDraw.Draw(panels)
    for index, color in enumerate(colors[1:]):
        top = width * (0.5 + 0.28 * index)
        bottom = top - width * 0.14
        draw.polygon([(top, 0), (width, 0), (width, height), (bottom, height)], fill=color)
        for y in range(0, height, 9):
            x = top + (bottom - top) * y / height
            draw.line((x - 7, y, x + 5, y + 4), fill=color, width=4)
    return panels


def _render_weave(size: tuple[int, int]) -> np.ndarray:
    rows, columns = np.indices(size[::-1])
    threads = np.sin(columns * 0.9 + np.sin(rows * 0.8)) * np.sin(rows * 0.8)
    return np.asarray(0.92 + 0.12 * threads + np.random.default_rng(0).normal(0, 0.06, rows.shape))
