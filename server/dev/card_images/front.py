import math

from PIL import Image, ImageDraw

from dev.card_images.athlete import draw_athlete
from dev.card_images.design import CARD_SIZE, CardDesign
from dev.card_images.drawing import (
    FOIL_COLORS,
    INK_COLOR,
    TEXT_FONT,
    draw_text,
    mix_colors,
    render_gradient,
)
from dev.card_images.material import draw_material_window

RAY_COUNT = 18
NAMEPLATE_HEIGHT = 250
MATERIAL_BOX = (560, 700, 850, 990)


def render_front(design: CardDesign) -> Image.Image:
    left, top, right, bottom = design.artwork_box
    artwork = _render_backdrop(design, (right - left, bottom - top))
    athlete_left = -60 if design.material_colors else (artwork.width - 900) // 2
    draw_athlete(artwork, design, (athlete_left, 90))
    if design.material_colors:
        draw_material_window(artwork, MATERIAL_BOX, design.material_colors)
    _draw_nameplate(artwork, design)
    _draw_header(artwork, design)
    card = Image.new("RGB", CARD_SIZE, design.border_color)
    card.paste(artwork, (left, top))
    return card


def _render_backdrop(design: CardDesign, size: tuple[int, int]) -> Image.Image:
    primary, secondary = design.primary_color, design.secondary_color
    backdrop = render_gradient(size, (secondary, primary, primary, secondary))
    draw = ImageDraw.Draw(backdrop, "RGBA")
    width, height = size
    x, y = width / 2, height * 0.42
    for index in range(RAY_COUNT):
        angles = [(index + offset) * math.tau / RAY_COUNT for offset in (0, 0.5)]
        tips = [(x + height * math.cos(angle), y + height * math.sin(angle)) for angle in angles]
        draw.polygon([(x, y), *tips], fill="#FFFFFF14")
    draw.circle((x, y), 345, fill=f"{secondary}B8")
    draw.circle((x, y), 372, outline=design.accent_color, width=7)
    draw.circle((x, y), 410, outline="#FFFFFF40", width=3)
    return backdrop


def _draw_nameplate(artwork: Image.Image, design: CardDesign) -> None:
    width, height = artwork.size
    top = height - NAMEPLATE_HEIGHT
    draw = ImageDraw.Draw(artwork)
    plate_color = mix_colors(design.secondary_color, "#000000", 0.45)
    for offset, color in ((16, design.accent_color), (0, plate_color)):
        outline = [(0, top + 36 - offset), (width, top - 24 - offset), (width, height), (0, height)]
        draw.polygon(outline, fill=color)
    draw_text(artwork, design.player.upper(), (48, top + 104), size=100, color="#FFFFFF")
    draw_text(
        artwork,
        design.team.upper(),
        (50, top + 192),
        size=36,
        color=design.accent_color,
        font_name=TEXT_FONT,
        max_width=560,
    )
    if design.has_release_on_front:
        position = (width - 48, top + 190)
        number = f"No. {design.card_number}"
        draw_text(artwork, number, position, size=48, color="#FFFFFF", anchor="rm")


def _draw_header(artwork: Image.Image, design: CardDesign) -> None:
    if design.has_release_on_front:
        release = design.release.upper()
        draw_text(artwork, release, (44, 66), size=50, color="#FFFFFF", max_width=660)
    draw_text(artwork, design.subset.upper(), (44, 126), size=40, color=design.accent_color)
    if design.is_rookie:
        _draw_foil_badge(artwork, "RC", (artwork.width - 156, 36), 120)
    if design.serial:
        _draw_foil_badge(artwork, design.serial, (44, 120), 230)


def _draw_foil_badge(artwork: Image.Image, text: str, origin: tuple[int, int], width: int) -> None:
    badge = render_gradient((width, 76), FOIL_COLORS)
    draw_text(badge, text, (width / 2, 36), size=54, color=INK_COLOR, anchor="mm")
    mask = Image.new("L", badge.size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, width - 1, 75), 18, fill=255)
    artwork.paste(badge, origin, mask)
