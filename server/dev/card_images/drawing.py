from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageColor, ImageDraw, ImageFont

FONT_DIRECTORY = Path(__file__).parents[3] / "assets" / "fonts"
TITLE_FONT = "Barlow-Bold"
TEXT_FONT = "Inter-SemiBold"
INK_COLOR = "#12151C"
FOIL_COLORS = ("#DDE3EC", "#FFFFFF", "#CFEAF7", "#F3EEFB", "#FFF3CF", "#FFFFFF", "#C5CEDB")


@cache
def load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"{name}.ttf", size)


def draw_text(
    image: Image.Image,
    text: str,
    position: tuple[float, float],
    *,
    size: int,
    color: str,
    font_name: str = TITLE_FONT,
    anchor: str = "lm",
    max_width: int = 800,
) -> None:
    """Draw one line, reducing `size` if the line would exceed `max_width`."""
    width = load_font(font_name, size).getlength(text)
    if width > max_width:
        size = int(size * max_width / width)
    font = load_font(font_name, size)
    ImageDraw.Draw(image).text(position, text, fill=color, font=font, anchor=anchor)


def mix_colors(first: str, second: str, second_share: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * second_share):02x}" for a, b in channels)


def render_gradient(size: tuple[int, int], colors: tuple[str, ...]) -> Image.Image:
    """Return a diagonal gradient through evenly spaced `colors`."""
    offsets = np.add.outer(np.linspace(0, 0.7, 256), np.linspace(0, 0.3, 256))
    stops = np.linspace(0, 1, len(colors))
    values = np.array([ImageColor.getrgb(color) for color in colors])
    channels = [np.interp(offsets, stops, values[:, index]) for index in range(3)]
    gradient = Image.fromarray(np.dstack(channels).astype(np.uint8))
    return gradient.resize(size, Image.Resampling.BILINEAR)
