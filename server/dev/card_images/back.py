from PIL import Image, ImageDraw

from dev.card_images.athlete import draw_athlete
from dev.card_images.design import CARD_SIZE, CardDesign
from dev.card_images.drawing import INK_COLOR, TEXT_FONT, draw_text, render_gradient

PAPER_COLOR = "#F4F2EC"
MARGIN = 44


def render_back(design: CardDesign) -> Image.Image:
    card = Image.new("RGB", CARD_SIZE, PAPER_COLOR)
    card.paste(_render_header(design), (MARGIN, MARGIN))
    product_line = f"{design.release} {design.sport}".upper()
    center = card.width / 2
    draw_text(card, design.subset.upper(), (center, 950), size=52, color=INK_COLOR, anchor="mm")
    for index, line in enumerate(design.back_lines):
        position = (center, 1030 + 48 * index)
        draw_text(card, line, position, size=32, color=INK_COLOR, font_name=TEXT_FONT, anchor="mm")
    ImageDraw.Draw(card).line((100, 1230, 900, 1230), fill=design.primary_color, width=5)
    draw_text(card, product_line, (center, 1296), size=44, color=INK_COLOR, anchor="mm")
    return card


def _render_header(design: CardDesign) -> Image.Image:
    size = (CARD_SIZE[0] - 2 * MARGIN, 840)
    header = render_gradient(size, (design.secondary_color, design.primary_color))
    portrait = Image.new("RGBA", (900, 1000))
    draw_athlete(portrait, design, (0, 0))
    portrait = portrait.reduce(2)
    header.paste(portrait, (230, 320), portrait)
    draw_text(header, f"No. {design.card_number}", (48, 76), size=64, color=design.accent_color)
    draw_text(header, design.player.upper(), (48, 176), size=88, color="#FFFFFF")
    draw_text(header, design.team.upper(), (50, 260), size=38, color="#FFFFFF", font_name=TEXT_FONT)
    return header
