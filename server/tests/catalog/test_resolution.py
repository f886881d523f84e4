from datetime import UTC, datetime

import pytest

from tests.catalog.checklists import import_checklist

RELEASE = "Basketball,2018,2018-19 Panini Prizm"
DONCIC = {"player": "luka doncic", "year": 2018, "set": "Prizm", "cardNumber": "#280"}


@pytest.fixture(autouse=True)
def catalog(session):
    import_checklist(
        session,
        f"{RELEASE},Base,280,Luka Dončić,Dallas Mavericks,RC",
        f"{RELEASE},Base Prizms Blue,280,Luka Dončić,Dallas Mavericks,/199",
        f"{RELEASE},Emergent,3,Luka Dončić,Dallas Mavericks,",
        f"{RELEASE},Luck of the Lottery,7,Luka Dončić,Dallas Mavericks,/99",
    )


def resolve_card(client, **changes):
    return client.post("/cards/resolve", json=DONCIC | changes).raise_for_status().json()


def test_details_resolve_to_the_listed_card(client):
    card = resolve_card(client)

    assert (card["isListed"], card["set"], card["season"]) == (True, "Panini Prizm", "2018-19")
    assert client.get(f"/cards/{card['id']}").json() == card


def test_details_without_a_number_resolve_to_the_base_card(client):
    assert resolve_card(client, cardNumber="")["cardNumber"] == "280"


@pytest.mark.parametrize(
    "changes",
    [
        {"cardNumber": "281"},
        {"year": 2019},
        {"set": "Select"},
        {"subset": "Color Blast"},
        {"autograph": True},
        {"parallel": "Tiger Stripe"},
        {"serialTotal": 25},
        {"shortPrint": True},
    ],
)
def test_other_card_is_not_forced_onto_the_listed_one(client, changes):
    card = resolve_card(client, **changes)

    assert not card["isListed"]
    assert card["id"] != resolve_card(client)["id"]


@pytest.mark.parametrize(
    "card", [{"cardNumber": "281"}, {"cardNumber": "7", "subset": "Luck of the Lottery"}]
)
def test_copy_with_an_unlisted_print_run_is_not_the_plain_card(client, card):
    assert resolve_card(client, **card, serialTotal=5)["id"] != resolve_card(client, **card)["id"]


def test_edited_print_run_replaces_the_parallel_that_was_named_after_it(client):
    card = resolve_card(client, serialTotal=25)
    assert resolve_card(client, **card | {"serialTotal": 199})["parallel"] == "Blue Prizm"


def test_numbered_copy_is_linked_to_the_parallel_with_its_print_run(client, session):
    card = resolve_card(client, serialTotal=10)
    import_checklist(
        session, f"{RELEASE},Base,280,Luka Doncic,,", f"{RELEASE},Base Gold,280,Luka Doncic,,/10"
    )
    assert client.get(f"/cards/{card['id']}").json()["parallel"] == "Gold"


def test_unlisted_parallel_follows_its_card_to_a_listing_with_another_id(client, session):
    card = resolve_card(client, cardNumber="24", parallel="Tiger Stripe")
    import_checklist(session, f"{RELEASE},Freshman Phenoms,24,Luka Dončić,,")
    linked = client.get(f"/cards/{card['id']}").json()
    assert (linked["subset"], linked["parallel"]) == ("Freshman Phenoms", "Tiger Stripe")
    assert client.get(f"/cards/{linked['id']}").json() == linked


def test_print_run_names_the_parallel(client):
    card = resolve_card(client, serialNumber=42, serialTotal=199)

    assert (card["parallel"], card["serialNumber"]) == ("Blue Prizm", 42)


@pytest.mark.parametrize("changes", [{"cardNumber": "281"}, {"parallel": "Tiger Stripe"}])
def test_unlisted_card_is_visible_only_to_its_owner(client, create_client, changes):
    path = f"/cards/{resolve_card(client, **changes)['id']}"

    assert client.get(path).status_code == 200
    assert create_client().get(path).status_code == 404
    assert create_client().get(f"{path}/parallels").status_code == 404


def test_signing_in_keeps_the_unlisted_cards_of_the_device(client, sign_in):
    card = resolve_card(client, cardNumber="281")

    sign_in(client=client)

    assert sign_in().get(f"/cards/{card['id']}").json() == card


def test_unlisted_card_keeps_its_id_when_it_is_listed(client, session):
    card = resolve_card(client, parallel="Tiger Stripe")

    import_checklist(
        session, f"{RELEASE},Base,280,Luka Doncic,,", f"{RELEASE},Tiger Stripe,280,Luka Doncic,,"
    )

    listed = client.get(f"/cards/{card['id']}").json()
    assert (listed["id"], listed["isListed"]) == (card["id"], True)


def test_unlisted_card_is_linked_to_its_listing_in_a_subset(client, session):
    card = resolve_card(client, cardNumber="24")

    import_checklist(session, f"{RELEASE},Freshman Phenoms,24,Luka Dončić,,")

    assert client.get(f"/cards/{card['id']}").json()["subset"] == "Freshman Phenoms"


def test_corrected_team_is_kept_only_for_its_owner(client, create_client):
    path = f"/cards/{resolve_card(client, team='Real Madrid')['id']}"

    assert client.get(path).json()["team"] == "Real Madrid"
    assert create_client().get(path).json()["team"] == "Dallas Mavericks"


def test_flag_is_cleared_only_in_a_form_that_the_card_filled(client):
    card = resolve_card(client, rookie=False)

    params = {"editedCardId": card["id"]}
    edited = client.post("/cards/resolve", params=params, json=card | {"rookie": False}).json()

    assert (card["rookie"], edited["rookie"], edited["id"]) == (True, False, card["id"])


def test_parallels_start_with_the_base_card(client):
    card = resolve_card(client, parallel="Blue")

    results = client.get(f"/cards/{card['id']}/parallels").json()["results"]

    assert [result["card"]["serialTotal"] for result in results] == [None, 199]


@pytest.mark.parametrize(
    "changes",
    [
        {"year": 1879},
        {"year": datetime.now(UTC).year + 2},
        {"serialNumber": 100, "serialTotal": 99},
        {"serialTotal": 10**30},
        {"player": " - "},
        {"team": "a\0b"},
    ],
)
def test_invalid_details_are_refused(client, changes):
    assert client.post("/cards/resolve", json=DONCIC | changes).status_code == 422


@pytest.mark.parametrize("card_ref_id", ["unknown", "unknown_gold", "_"])
def test_unknown_id_is_not_found(client, card_ref_id):
    assert client.get(f"/cards/{card_ref_id}").status_code == 404
