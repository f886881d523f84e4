from itertools import pairwise

import numpy as np
from PIL import Image, ImageDraw

from dev.card_images.design import CardDesign
from dev.card_images.drawing import FOIL_COLORS, mix_colors, render_gradient
from dev.card_images.poses import POSES, Point, Pose, Stroke

ATHLETE_SIZE = (900, 1000)


def draw_athlete(image: Image.Image, design: CardDesign, origin: tuple[int, int]) -> None:
    """Draw a foil silhouette with a drop shadow."""
    pose = POSES[design.sport]
    body_mask = _render_mask(_get_body_strokes(pose))
    ball_mask = _render_mask([pose.ball])
    shadow_color = mix_colors(design.secondary_color, "#000000", 0.55)
    for mask in (body_mask, ball_mask):
        image.paste(shadow_color, (origin[0] - 14, origin[1] + 12), mask)
    image.paste(render_gradient(ATHLETE_SIZE, FOIL_COLORS), origin, body_mask)
    image.paste(design.accent_color, origin, ball_mask)


def _get_body_strokes(pose: Pose) -> list[Stroke]:
    head, chest, hips = pose.head, pose.chest, pose.hips
    strokes: list[Stroke] = [
        ((head[0], head[1] - 6, 45), (head[0] + 6, head[1] + 16, 36)),
        ((*head, 24), (*chest, 32)),
        ((*chest, 76), (*_interpolate(chest, hips, 0.7), 56), (*hips, 62)),
        *pose.equipment,
    ]
    for shoulder, elbow, wrist in pose.arms:
        forearm, hand = _interpolate(elbow, wrist, 0.3), _interpolate(elbow, wrist, 1.14)
        strokes.append(
            ((*chest, 44), (*shoulder, 36), (*elbow, 23), (*forearm, 25), (*wrist, 15), (*hand, 21))
        )
    for knee, ankle, toe in pose.legs:
        thigh, calf = _interpolate(hips, knee, 0.4), _interpolate(knee, ankle, 0.3)
        strokes.append(((*hips, 56), (*thigh, 50), (*knee, 31), (*calf, 35), (*ankle, 18)))
        strokes.append(((*ankle, 24), (*toe, 13)))
    return strokes


def _interpolate(start: Point, end: Point, share: float) -> Point:
    return start[0] + (end[0] - start[0]) * share, start[1] + (end[1] - start[1]) * share


def _render_mask(strokes: list[Stroke]) -> Image.Image:
    mask = Image.new("L", ATHLETE_SIZE)
    draw = ImageDraw.Draw(mask)
    for stroke in strokes:
        # Repeating the last circle lets a stroke consist of one circle.
        for start, end in pairwise(stroke + stroke[-1:]):
            for x, y, radius in np.linspace(start, end, 60):
                draw.circle((x, y), radius, fill=255)
    return mask
