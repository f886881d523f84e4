"""Graded prices on the candidates of a slab scan that is still ambiguous."""

from dataclasses import replace

import cv2
import pytest

from dev.card_images.design import SlabLabel
from dev.card_images.front import render_front
from dev.card_images.photo import Camera, photograph_card
from dev.card_images.samples import AMBIGUOUS
from dev.card_images.slab import render_slab
from tests.catalog.checklists import import_checklist
from tests.pricing.factories import add_sales
from tests.support import create_card, post_scan
from waxfolio.schemas import Grader


@pytest.fixture(scope="module")
def slab_photo():
    """A PSA 9 whose label lacks the card number."""
    slab = render_slab(render_front(AMBIGUOUS), replace(AMBIGUOUS, card_number=""), SlabLabel())
    return cv2.imencode(".jpg", photograph_card(slab, Camera(fill=0.84)))[1].tobytes()


@pytest.fixture
def card_ids(session, client, slab_photo):
    """The ids of the two listed cards that fit the slab, by number. `client` has scanned it."""
    import_checklist(
        session,
        "Baseball,2018,2018 Topps Chrome,Base,150,Shohei Ohtani,,",
        "Baseball,2018,2018 Topps Chrome,Base,151,Shohei Ohtani,,",
    )
    scan = post_scan(client, slab_photo).json()
    assert scan["status"] == "ambiguous"
    cards = [candidate["card"] for candidate in scan["candidates"]]
    card_ids = {card["cardNumber"]: card["id"] for card in cards if card["isListed"]}
    add_sales(session, card_ids["150"], [300], grader=Grader.PSA, grade=9)
    add_sales(session, card_ids["151"], [80], grader=Grader.PSA, grade=9)
    return card_ids


def get_slab_row(client, card_id, grade=9):
    response = client.get(f"/cards/{card_id}/price", params={"grader": "PSA", "grade": grade})
    return response.raise_for_status().json()["slab"]


def test_free_viewer_gets_each_candidate_in_the_scanned_grade(client, card_ids):
    prices = {
        number: get_slab_row(client, card_id)["value"]["mid"]
        for number, card_id in card_ids.items()
    }

    assert prices == {"150": 300, "151": 80}


def test_free_viewer_gets_no_other_grade(client, card_ids):
    assert get_slab_row(client, card_ids["150"], grade=10) is None


def test_free_viewer_gets_no_card_of_another_player(client, card_ids):
    assert get_slab_row(client, create_card(client, player="Mike Trout")) is None


def test_another_free_viewer_gets_no_graded_price(create_client, card_ids):
    assert get_slab_row(create_client(), card_ids["150"]) is None
