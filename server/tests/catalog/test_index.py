import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.catalog.checklists import import_checklist
from waxfolio.catalog.index import get_catalog_index
from waxfolio.catalog.text_parser import parse_card_text
from waxfolio.catalog.vocabulary.teams import find_teams


@pytest.fixture
def index(session):
    players = ["Ken Griffey Jr.", "Luka Dončić", "Draymond Green", "Al Kaline", "Checklist"]
    import_checklist(session, *(f"Baseball,1989,Topps,Base,,{player},," for player in players))
    return get_catalog_index(session)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("KENGRIFFEYJR.", ["Ken Griffey Jr."]),
        ("OUTFIELDKENGRIFFEYMARINERS", ["Ken Griffey Jr."]),
        ("LUKA D0NCIC guard", ["Luka Dončić"]),
        ("lkua doncic", ["Luka Dončić"]),
        ("Draymnd Gren", ["Draymond Green"]),
        ("Checklist", []),
        ("a typical kal in every game", []),
    ],
)
def test_players_are_found_in_noisy_text(index, text, expected):
    assert [match.value.name for match in index.players.find_names(text)] == expected


@pytest.mark.parametrize(
    ("name", "card_count", "is_player"),
    [
        ("Magic Johnson", 1, True),
        ("Maxx Crosby", 30, True),
        ("Select Concourse", 1, False),
        ("Seattle Mariners Team", 30, False),
    ],
)
def test_titles_in_the_player_column_are_not_players(session, name, card_count, is_player):
    rows = (f"Baseball,1989,Topps,Base,{number},{name},," for number in range(card_count))
    import_checklist(session, *rows)

    assert bool(get_catalog_index(session).players.get_player(name)) == is_player


def test_longest_product_name_wins(index):
    [match] = index.find_products("2023PANINIDONRUSSOPTICFOOTBALL")

    assert match.value.name == "Donruss Optic"


def test_nickname_gives_the_teams_of_each_sport():
    [match] = find_teams("GIANTS")

    assert {team.sport for team in match.value} == {"baseball", "football"}


def test_index_notices_a_later_import(session, index):
    import_checklist(session, "Hockey,2023,Upper Deck,Base,451,Connor Bedard,,RC")

    assert get_catalog_index(session).players.get_player("connor bedard").rookie_year == 2023


def test_description_is_split_into_fields(index):
    parsed = parse_card_text(index, "2018-19 Panini Luka Doncic Prizm Silver #280 Mavericks")

    assert (parsed.players, parsed.year, parsed.product, parsed.card_number, parsed.parallel) == (
        ("Luka Dončić",),
        2018,
        "Panini Prizm",
        "280",
        "Silver",
    )


def test_names_of_players_and_teams_are_not_colors(index):
    assert parse_card_text(index, "2012 Topps Draymond Green Red Sox").parallel is None


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(text=strategies.lists(strategies.sampled_from(["Topps", "Gold", "#"]) | strategies.text()))
def test_any_text_can_be_parsed(index, text):
    assert parse_card_text(index, " ".join(text)).grader is None
