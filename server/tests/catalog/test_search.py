import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.catalog.checklists import import_checklist
from waxfolio.schemas import Sport

pytestmark = pytest.mark.usefixtures("seed_catalog")


def search_cards(client, text, **filters):
    response = client.get("/cards/search", params={"q": text, **filters})
    return [result["card"] for result in response.raise_for_status().json()["results"]]


def describe_card(card):
    return f"{card['year']} {card['set']} #{card['cardNumber']}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Shohei Ohtani 2018 Topps Chrome", "2018 Topps Chrome #150"),
        ("ohtani 2018 topps", "2018 Topps #700"),
        ("ACUNA chrome", "2018 Topps Chrome #193"),
        ("micheal jordon 86-87 fleer", "1986 Fleer #57"),
        ("wemb priz", "2023 Panini Prizm #136"),
        ("griffey jr #336", "1990 Topps #336"),
        ("burrow phenom jersey", "2020 Donruss #1"),
        ("1989 upper deck 25", "1989 Upper Deck #25"),
    ],
)
def test_first_result(client, text, expected):
    assert describe_card(search_cards(client, text)[0]) == expected


def test_parallels_are_collapsed(client):
    cards = search_cards(client, "Luka Dončić 2018 Prizm")

    assert [card["parallel"] for card in cards if card["set"] == "Panini Prizm"] == [None]


def test_named_parallel_replaces_the_base_card(client):
    assert search_cards(client, "doncic prizm blue")[0]["serialTotal"] == 199


def test_filters_narrow_the_results(client):
    assert [card["year"] for card in search_cards(client, "bo jackson", sport="football")] == [1988]
    assert [card["sport"] for card in search_cards(client, "bo jackson", year=1987)] == ["baseball"]


def test_last_name_does_not_prefer_a_name_with_an_initial(client, session):
    import_checklist(session, "Hockey,2019,SP Game Used,All-Stars,2,C. McDavid,,")

    assert search_cards(client, "mcdavid young guns")[0]["player"] == "Connor McDavid"


def test_unknown_player_gives_no_results(client):
    assert search_cards(client, "Zebulon Quixote 2018 Topps") == []


def test_card_added_by_hand_is_found_only_by_its_owner(client, create_client):
    client.post("/cards/resolve", json={"player": "Zebulon Quixote", "year": 2018, "set": "Topps"})

    assert [card["player"] for card in search_cards(client, "quixote")] == ["Zebulon Quixote"]
    assert search_cards(create_client(), "quixote") == []


def test_releases_are_found_by_year_and_partial_name(client):
    [first, *_] = client.get("/releases", params={"q": "2018 chro"}).json()["results"]

    assert (first["season"], first["set"]) == ("2018", "Topps Chrome")


def test_seed_catalog_covers_every_sport(client):
    assert all(search_cards(client, "topps", sport=sport.value) for sport in Sport)


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=50)
@given(text=strategies.text(max_size=60))
def test_no_query_gives_a_server_error(client, text):
    assert client.get("/cards/search", params={"q": f"jordan {text}"}).status_code in (200, 422)
