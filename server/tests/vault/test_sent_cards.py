"""A change carries its card, which the server stores if a restore has removed it."""

import pytest

from dev.seed_catalog import import_seed_catalog
from tests.support import build_change, create_card, get_only_item, put_changes, save_item

LOST_CARD = {
    "id": "0123456789abcdef_gold",
    "isListed": False,
    "sport": "hockey",
    "player": "Jane Doe",
    "team": "Otters",
    "year": 2020,
    "season": "2020-21",
    "set": "Team Issue",
    "subset": None,
    "cardNumber": "7",
    "manufacturer": "",
    "rookie": True,
    "autograph": False,
    "memorabilia": False,
    "insert": False,
    "shortPrint": False,
    "parallel": "Gold",
    "serialNumber": None,
    "serialTotal": 50,
}


def put_card(client, card, kind="create", item_id=None):
    return put_changes(client, build_change(kind, item_id, cardRefId=card["id"]) | {"card": card})


@pytest.mark.parametrize("kind", ["create", "resend"])
def test_new_item_keeps_a_card_that_the_server_lacks(phone, kind):
    put_card(phone, LOST_CARD, kind)

    assert get_only_item(phone)["card"] == LOST_CARD


def test_correction_keeps_a_card_that_the_server_lacks(phone):
    put_card(phone, LOST_CARD, "update", save_item(phone))

    assert get_only_item(phone)["card"] == LOST_CARD


def test_card_of_a_lost_catalog_import_becomes_unlisted(phone):
    put_card(phone, LOST_CARD | {"isListed": True})

    assert get_only_item(phone)["card"]["isListed"] is False


def test_catalog_takes_precedence_once_it_lists_the_card(phone, sign_in, session):
    other_user = sign_in("other@example.com")
    card_id = create_card(other_user, year=2020, set="Topps Chrome", cardNumber="1")
    put_card(phone, LOST_CARD | {"id": card_id, "isListed": True})

    import_seed_catalog(session)
    session.commit()

    assert get_only_item(phone)["card"]["player"] == "Mike Trout"


def test_known_card_is_not_replaced(phone):
    put_card(phone, LOST_CARD | {"id": create_card(phone, player="Mike Trout")})

    assert get_only_item(phone)["card"]["player"] == "Mike Trout"


def test_card_is_visible_only_to_its_sender(phone, sign_in):
    assert put_card(phone, LOST_CARD) == []

    assert sign_in("other@example.com").get(f"/cards/{LOST_CARD['id']}").status_code == 404


@pytest.mark.parametrize(
    "values",
    [{"id": ""}, {"player": "?"}, {"team": "a\0b"}, {"set": "x" * 301}, {"year": 10**12}],
)
def test_invalid_card_rejects_only_its_change(phone, values):
    [rejected] = put_card(phone, LOST_CARD | values)

    assert rejected["code"] == "not_found"
