import pytest

from waxfolio.catalog.normalization import (
    expand_short_season,
    get_number_key,
    get_parallel_key,
    get_player_keys,
    parse_season,
)
from waxfolio.catalog.vocabulary.products import get_product, get_set_key


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Luka Dončić", "LUKA DONCIC"),
        ("Martin Ødegaard", "Martin Odegaard"),
        ("Ken Griffey, Jr.", "Ken Griffey"),
        ("Phil Foden, Jack Grealish", "Phil Foden & Jack Grealish"),
        ("C.J. Stroud", "CJ Stroud"),
        ("Nolan Ryan / Jerry Koosman", "Jerry Koosman/Nolan Ryan"),
    ],
)
def test_player_spellings_share_a_key(first, second):
    assert get_player_keys(first) == get_player_keys(second)


@pytest.mark.parametrize(
    ("number", "expected"), [("No. BCP-088", "bcp88"), ("#100", "100"), ("0", "0"), ("NNO", "")]
)
def test_number_key(number, expected):
    assert get_number_key(number) == expected


@pytest.mark.parametrize(
    ("first", "second"),
    [("Prizms Gold", "Gold Prizm /10"), ("Prizm", "Silver Prizm"), ("X-Fractor", "Xfractors")],
)
def test_parallel_spellings_share_a_key(first, second):
    assert get_parallel_key(first) == get_parallel_key(second)


def test_refractor_is_not_the_base_card():
    assert get_parallel_key("Refractor") != get_parallel_key("Base") == ""


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2019/20 Prizm", (2019, "2019-20")), ("1999-00", (1999, "1999-00")), ("#2018", None)],
)
def test_season(text, expected):
    assert parse_season(text) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("2018-19 Prizm Basketball", "Panini Prizm"),
        ("2020 Topps Series 2 Baseball", "Topps"),
        ("Panini Donruss Optic", "Donruss Optic"),
        ("Upper Deck SP Authentic Hockey", "SP Authentic"),
        ("Stadium Club Chrome UEFA", "Topps Stadium Club Chrome UEFA"),
        ("Local Bakery Stars", "Local Bakery Stars"),
    ],
)
def test_canonical_set_name(name, expected):
    assert get_product(name, 2020).name == expected


def test_brand_is_not_attributed_to_a_later_owner():
    assert get_product("Select", 1993).name == "Select"


def test_set_key_ignores_word_order():
    assert get_set_key("Panini WNBA Prizm") == get_set_key("Prizm WNBA")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("23-24 Prizm", "2023-24 Prizm"),
        ("48-49 Leaf", "1948-49 Leaf"),
        ("2020 Prizm 24/25", "2020 Prizm 24/25"),
        ("Prizm 12/25", "Prizm 12/25"),
    ],
)
def test_short_season_is_expanded_only_without_a_year(text, expected):
    assert expand_short_season(text) == expected
