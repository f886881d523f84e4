"""Which graded values a free user may see."""

import pytest

from tests.catalog.checklists import import_checklist
from tests.support import create_card, post_scan, save_item

PSA_9 = {"grader": "PSA", "grade": 9}


def is_slab_visible(client, card_id, condition=PSA_9):
    quote = client.get(f"/cards/{card_id}/price", params=condition).raise_for_status().json()
    return quote["slab"] is not None


@pytest.fixture
def slab_card(client):
    return post_scan(client, "slab-front").json()["candidates"][0]["card"]


def test_scanned_slab_is_visible(client, slab_card):
    assert is_slab_visible(client, slab_card["id"])


@pytest.mark.parametrize("correction", [{"parallel": "Gold"}, {"cardNumber": "999"}])
def test_scanned_slab_stays_visible_after_a_correction(client, slab_card, correction):
    assert is_slab_visible(client, create_card(client, **slab_card | correction))


def test_other_grade_of_the_scanned_card_is_withheld(client, slab_card):
    assert not is_slab_visible(client, slab_card["id"], PSA_9 | {"grade": 10})


def test_scanned_grade_of_another_player_is_withheld(client, slab_card):
    assert not is_slab_visible(client, create_card(client, player="Another Player"))


def test_slab_that_another_device_scanned_is_withheld(create_client, slab_card):
    other_client = create_client()

    assert not is_slab_visible(other_client, create_card(other_client, **slab_card))


def test_owned_slab_stays_visible_when_an_import_links_its_card(sign_in, session):
    owner = sign_in()
    unlisted_id = create_card(owner, cardNumber="")
    save_item(owner, unlisted_id, condition="graded", **PSA_9)

    import_checklist(session, "Baseball,2011,2011 Topps Update,Base,US175,Mike Trout,,")

    assert is_slab_visible(owner, unlisted_id)
