import pytest

from tests.identification.written_cards import read_evidence, write_side, write_slab

BIOGRAPHY = "He led the league in nearly every category that year."
FRONT = write_side("JOHN DOE")


def read_back(*rows, front=FRONT):
    return read_evidence(front, write_side(*rows))


def get_set_name(evidence):
    return evidence.products[evidence.sets.get_best_values(1)[0]].name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("154", "154"),
        ("No. RJA-JML", "RJA-JML"),
        ("NO.7", "7"),
        ("BCP-88", "BCP-88"),
        ("T88-10", "T88-10"),
        ("US175", "US175"),
        ("023", "023"),
        ("98A", "98A"),
        ("19 of 20", "19"),
        ("335 JOHNATHAN DOE", "335"),
    ],
)
def test_reads_the_card_number(text, expected):
    evidence = read_back(text, "JOHN DOE", BIOGRAPHY)
    assert evidence.printed_numbers[evidence.numbers.get_best_values(1)[0]] == expected


def test_a_statistic_is_not_the_card_number():
    evidence = read_back("JOHN DOE", BIOGRAPHY, "YEAR | G | HR", "2019 | 152 | 45")
    assert evidence.numbers.unknown_probability > 0.9


def test_a_number_on_both_sides_is_the_jersey_number():
    evidence = read_back("23 | 141", BIOGRAPHY, front=write_side("JOHN DOE", "23"))
    assert evidence.numbers.get_best_values(1) == ["141"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("2024-25 PANINI - MOSAIC BASKETBALL", (2024, "Panini Mosaic")),
        ("2020PANINI-DONRUSSOPTICF00TBALL", (2020, "Donruss Optic")),
        ("2022 PANINI - PRIZM NASCAR RACING", (2022, "Panini Prizm")),
        ("2017-18 SP AUTHENTIC HOCKEY", (2017, "SP Authentic")),
        ("from 2O2S Topps Pristine Baseball.", (2025, "Topps Pristine")),
        ("2026 PANINI - STARLIGHT SOCCER", (2026, "Panini Starlight")),
    ],
)
def test_reads_the_product_line(line, expected):
    evidence = read_back("No. 1", line)
    assert (evidence.years.get_best_values(1)[0], get_set_name(evidence)) == expected


def test_the_product_line_outweighs_the_copyright_year():
    evidence = read_back("2024 PANINI - SELECT FOOTBALL", "© 2025 Panini America, Inc.")
    assert evidence.years.get_best_values(1) == [2024]


def test_an_anniversary_insert_has_the_year_of_its_copyright():
    evidence = read_back("1989 TOPPS BASEBALL", "© 2024 THE TOPPS COMPANY, INC.")
    assert evidence.years.get_best_values(1) == [2024]


def test_statistics_end_the_season_before_the_card():
    evidence = read_back("YEAR | G | HR", "1973 | 140 | 21", "1974 | 152 | 30")
    assert evidence.years.get_best_values(1) == [1975]


@pytest.mark.parametrize(
    ("notice", "expected"),
    [
        ("TOPPS AND TOPPS FINEST ARE REGISTERED TRADEMARKS", "Topps Finest"),
        ("TOPPS AND BOWMAN ARE REGISTERED TRADEMARKS", "Bowman"),
        ("TOPPS, BOWMAN AND BOWMAN CHROME ARE TRADEMARKS", "Bowman Chrome"),
        ("© 1978 TOPPS CHEWING GUM, INC.", "Topps"),
        ("© T.C.G. PRTD. IN U.S.A.", "Topps"),
        ("© 1987 LEAF, INC. MADE & PRINTED IN U.S.A.", "Donruss"),
    ],
)
def test_reads_the_set_from_the_legal_notice(notice, expected):
    assert get_set_name(read_back("12", notice)) == expected


@pytest.mark.parametrize(
    "notice",
    ["© 2025 THE TOPPS COMPANY, INC. ALL RIGHTS RESERVED.", "© 2025 Topps. All wrestling moves"],
)
def test_an_ordinary_word_of_the_notice_is_no_product(notice):
    assert get_set_name(read_back("12", notice)) == "Topps"


def test_reads_the_set_and_season_from_an_introduction():
    evidence = read_back("A-JD", BIOGRAPHY, "from Topps Finest", "UEFA Club Competitions 2024/25.")
    assert evidence.years.get_best_values(1) == [2024]
    assert get_set_name(evidence).startswith("Topps Finest")


def test_a_convention_card_has_the_year_of_its_copyright():
    notice = "© 2026 Panini America, Inc. NBA Properties"
    evidence = read_back("46", "Sports Collectors Convention", "POINT GUARD", notice)
    assert evidence.years.get_best_values(1) == [2026]
    assert get_set_name(evidence) == "Panini The National"


def test_a_decade_is_no_year():
    evidence = read_back("No. 1", "He was the best player of the 1990's by far.")
    assert evidence.years.probabilities == {}


def test_a_psa_label_gives_its_number_without_the_sign():
    slab = write_slab("2020 DONRUSS | 161", "JOHN DOE | GEM MT", "54321678 | 10")
    assert read_evidence(slab).numbers.get_best_values(3) == ["161"]


def test_the_back_completes_the_number_that_a_label_shortens():
    slab = write_slab("2024 TOPPS | #JD", "JOHN DOE | GEM MT", "54321678 | 10")
    assert read_evidence(slab, write_side("AV-JD", BIOGRAPHY)).numbers.get_best_values(3) == [
        "avjd"
    ]


def test_a_family_logo_is_no_evidence_against_the_trademark():
    notice = "TOPPS AND BOWMAN CHROME ARE REGISTERED TRADEMARKS"
    evidence = read_back("CHROME", notice, front=write_side("JOHN DOE", "CHROME"))
    assert get_set_name(evidence) == "Bowman Chrome"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("49/99", (49, 99)),
        ("007/099", (7, 99)),
        ("One of One", (1, 1)),
        ("65175", (65, 75)),
        ("171199", (171, 199)),
        ("21/22", None),
        ("12/21/06", None),
        ("19 of 20", None),
        ("99/25", None),
    ],
)
def test_reads_the_serial_number(text, expected):
    assert read_evidence(write_side("JOHN DOE", text)).serial == expected


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["GEORGEKITTLE"], "George Kittle"),
        (["J.J.McCARTHY"], "J.J. McCarthy"),
        (["MARIO LEMIEUX - C", "PITTSBURGH PENGUINS"], "Mario Lemieux"),
        (["CENTURY MOMENTS", "KYLE LARSON"], "Kyle Larson"),
        (["JOSÉ RAMÍREZ"], "José Ramírez"),
    ],
)
def test_reads_a_name_that_no_catalog_knows(rows, expected):
    assert read_evidence(write_side(*rows)).players[0].name == expected


def test_the_sport_decides_between_teams_of_one_nickname():
    evidence = read_back("JOHN DOE", "GIANTS", "2024 PANINI - PRIZM FOOTBALL")
    assert evidence.team == "New York Giants"


@pytest.mark.parametrize(
    ("sentence", "flag"),
    [
        ("The enclosed player-worn material is guaranteed by Panini.", "memorabilia"),
        ("This card contains a piece of a race-used tire.", "memorabilia"),
        ("The relic contained in this card is not from any specific game.", "memorabilia"),
        ("TOPPS CERTIFIED AUTOGRAPH ISSUE", "autograph"),
        ("The autograph is guaranteed by Panini America, Inc.", "autograph"),
        ("RATED ROOKIE", "rookie"),
    ],
)
def test_wording_sets_a_flag(sentence, flag):
    assert list(read_back(sentence).worded_flags) == [flag]


@pytest.mark.parametrize(
    "sentence",
    [
        "NEW JERSEY DEVILS",
        "His jersey was retired after a signature win as a rookie.",
        "SIGNED: YANKEES-2019 AS FREE AGENT",
        "The farmhand signed early, and his game worked.",
        "2021-22 SP GAME USED HOCKEY",
    ],
)
def test_a_biography_or_a_name_sets_no_flag(sentence):
    assert read_back(sentence).worded_flags == {}
