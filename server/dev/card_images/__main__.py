"""Rewrite the app's sample photos: python -m dev.card_images"""

import json
from pathlib import Path

import cv2
from PIL import Image

from dev.card_images.back import render_back
from dev.card_images.design import CardDesign, SlabLabel
from dev.card_images.front import render_front
from dev.card_images.photo import Camera, photograph_card
from dev.card_images.samples import AMBIGUOUS, BASE, COMPLETE_FRONTS, GRADED
from dev.card_images.slab import render_slab

OUTPUT_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"
JPEG_QUALITY = 82


def write_samples() -> None:
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    manifest = []
    for index, (name, design) in enumerate({**COMPLETE_FRONTS, "ambiguous": AMBIGUOUS}.items()):
        camera = Camera(rotation_degrees=(index % 4 - 1.5) * 0.8, perspective=0.015, seed=index)
        sides = (render_front(design), render_back(design))
        manifest.append(_write_sample(name, design, camera, *sides))

    slab_front = render_slab(render_front(GRADED), GRADED, SlabLabel())
    slab_back = render_slab(render_back(GRADED), GRADED, None)
    manifest.append(_write_sample("slab", GRADED, Camera(fill=0.84), slab_front, slab_back))
    unfocused = Camera(blur_sigma=14, rotation_degrees=3)
    manifest.append(_write_sample("blurry", None, unfocused, render_front(BASE)))
    manifest.append(_write_sample("no-card", None, Camera(), None))
    (OUTPUT_DIRECTORY / "manifest.json").write_text(json.dumps(manifest, indent=2) + "\n")


def _write_sample(
    name: str,
    design: CardDesign | None,
    camera: Camera,
    front: Image.Image | None,
    back: Image.Image | None = None,
) -> dict[str, object]:
    """Write the photos and return their manifest entry."""
    return {
        "name": name,
        "front": _write_photo(f"{name}-front.jpg", front, camera),
        "back": back and _write_photo(f"{name}-back.jpg", back, camera),
        "player": design and design.player,
        "year": design and int(design.season[:4]),
        "set": design and design.product,
        "cardNumber": design and design.card_number,
        "identifiesFromFront": name in COMPLETE_FRONTS,
    }


def _write_photo(file_name: str, card: Image.Image | None, camera: Camera) -> str:
    options = [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY, cv2.IMWRITE_JPEG_OPTIMIZE, 1]
    cv2.imwrite(str(OUTPUT_DIRECTORY / file_name), photograph_card(card, camera), options)
    return file_name


if __name__ == "__main__":
    write_samples()
