from dev.card_images.front import render_front
from dev.card_images.photo import Camera, photograph_card
from waxfolio.recognition.outline import locate_card, rectify_card


def scan_front(design, **camera_settings):
    """Render a design, photograph it, and rectify it as a scan does."""
    photo = photograph_card(render_front(design), Camera(**camera_settings))
    return rectify_card(photo, locate_card(photo).corners)
