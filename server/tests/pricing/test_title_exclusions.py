import pytest

from waxfolio.pricing.titles.exclusions import find_exclusion


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("mike trout lot of 12", "lot"),
        ("(3) 2011 topps update mike trout", "lot"),
        ("2011 topps update mike trout x2", "lot"),
        ("2011 topps update mike trout #us175 (4) cards", "lot"),
        ("2020 topps chrome mike trout refractor + base", "lot"),
        ("5 mike trout cards", "lot"),
        ("2024 topps chrome you pick", "lot"),
        ("1989 upper deck complete set", "lot"),
        ("1952 topps mickey mantle reprint", "reprint"),
        ("1986 fleer michael jordan rp", "reprint"),
        ("mike trout custom aceo art", "reprint"),
        ("mike trout facsimile auto", "reprint"),
        ("topps bunt digital mike trout", "digital"),
        ("lebron james top shot nft", "digital"),
        ("pokemon charizard base set", "not_sports"),
        ("2023 topps chrome star wars darth vader", "not_sports"),
        ("2024 topps chrome hobby box", "not_a_card"),
        ("angels 2024 bowman case break", "not_a_card"),
    ],
)
def test_excluded_listing(text, expected):
    assert find_exclusion(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "1970 topps lou brock #330 set break",
        "1989 pro set barry sanders #494",
        "2022 prizm fast break luka doncic",
        "2024 bowman chrome mega box mojo shohei ohtani",
        "2023 prizm kaboom case hit luka doncic",
        "2024 topps now paul skenes 1st overall pick",
        "2023 select patch #rp-zf zay flowers",
        "2022 topps mike trout 3x mvp",
        "2021 topps chrome x-fractor mike trout #27 card",
    ],
)
def test_single_card_is_not_excluded(text):
    assert find_exclusion(text) is None
