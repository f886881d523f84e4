from PIL import Image, ImageDraw

from dev.card_images.design import CardDesign, SlabLabel
from dev.card_images.drawing import INK_COLOR, TEXT_FONT, draw_text, render_gradient

SLAB_SIZE = (1260, 2100)
PLASTIC_COLORS = ("#C9D0D8", "#EEF2F6", "#B9C2CC", "#DDE3EA")
LABEL_COLOR = "#C8202B"


def render_slab(card: Image.Image, design: CardDesign, label: SlabLabel | None) -> Image.Image:
    """Return `card` in a grader's holder. The reverse side has no `label` text."""
    slab = render_gradient(SLAB_SIZE, PLASTIC_COLORS)
    draw = ImageDraw.Draw(slab)
    draw.rounded_rectangle((24, 24, 1236, 2076), 30, outline="#FFFFFF", width=6)
    draw.rounded_rectangle((100, 520, 1160, 1980), 18, fill="#8E98A4", outline="#FFFFFF", width=6)
    slab.paste(card, (130, 550))
    draw.rectangle((70, 80, 1190, 410), fill="#FFFFFF", outline=LABEL_COLOR, width=20)
    if label:
        _draw_label_text(slab, design, label)
    return slab


def _draw_label_text(slab: Image.Image, design: CardDesign, label: SlabLabel) -> None:
    rows = [
        (f"{design.season[:4]} {design.product}", f"#{design.card_number}"),
        (design.player, label.grade_name),
        (label.variety, label.grade),
        ("", label.cert_number),
    ]
    for index, row in enumerate(rows):
        for text, x, anchor in zip(row, (115, 1145), ("lm", "rm"), strict=True):
            draw_text(
                slab,
                text.upper(),
                (x, 142 + 68 * index),
                size=54,
                color=INK_COLOR,
                font_name=TEXT_FONT,
                anchor=anchor,
            )
    draw_text(slab, label.grader, (630, 345), size=68, color=LABEL_COLOR, anchor="mm")
