import pytest

from tests.identification.written_cards import read_evidence, write_side, write_slab
from waxfolio.recognition.reading import Box


def read_slab(*rows):
    slab = read_evidence(write_slab(*rows)).text.label.slab
    return slab and (slab.grader, slab.grade, slab.cert_number)


def read_set(title):
    evidence = read_evidence(write_slab(f"{title} | #7", "JOHN DOE | MINT", "12345678 | 9"))
    return evidence.products[evidence.sets.get_best_values(1)[0]].name


def test_reads_a_psa_label_and_keeps_leading_zeros():
    rows = "1986 FLEER | #57", "MICHAEL JORDAN | NM-MT", "PSA | 8", "01234567"
    assert read_slab(*rows) == ("PSA", 8, "01234567")


def test_reads_a_half_grade():
    assert read_slab("1975 TOPPS | #228", "GEORGE BRETT | EX+", "5.5", "41234567")[1] == 5.5


def test_the_grade_name_corrects_a_nine_read_as_six():
    assert read_slab("1989 SCORE | #257", "BARRY SANDERS | MINT", "6", "41234567")[1] == 9


def test_a_bgs_subgrade_is_not_the_grade():
    rows = "2003 TOPPS CHROME", "#111 LEBRON JAMES | GEM MINT", "CENTERING | 10", "0001234567"
    assert read_slab(*rows) == ("BGS", 9.5, "0001234567")


def test_an_sgc_autograph_grade_is_not_the_grade():
    rows = "SGC", "2021 BOWMAN | 109.5", "#12 JOHN DOE", "1234567"
    assert read_slab(*rows) == ("SGC", 9.5, "1234567")


def test_reads_a_cgc_label():
    rows = "CGC", "2023 Topps | GEM MINT", "#12 John Doe | 10", "1401234567"
    assert read_slab(*rows) == ("CGC", 10, "1401234567")


def test_an_authenticated_card_has_no_grade():
    rows = "1990 TOPPS | BECKETT", "#414 FRANK THOMAS | 10", "AUTHENTIC AUTOGRAPH", "00012345678"
    assert read_slab(*rows) is None


def test_a_product_line_is_no_label():
    assert read_evidence(write_side("2020 TOPPS CHROME", "MIKE TROUT", "#27")).text.label is None


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("2020 PAN. NATL. TREAS.", "Panini National Treasures"),
        ("2018 TOPPS CHR. UPDT.", "Topps Chrome Update"),
        ("2003-04 TOPPS CHROME REFRACTORS", "Topps Chrome"),
        ("2019 PRIZM DP", "Panini Prizm Draft Picks"),
        ("2020 TOPPS CHROME F1", "Topps Chrome Formula 1"),
        ("2020 TOPPS TIER ONE BUNDESLIGA", "Topps Tier One Bundesliga"),
        ("1987 TOPPS TIFFANY", "Topps Tiffany"),
    ],
)
def test_reads_the_set_of_a_title(title, expected):
    assert read_set(title) == expected


@pytest.mark.parametrize(
    ("row", "expected"), [("#89BC1", "89bc1"), ("#T88-10", "t8810"), ("#70LAMAR JACKSON", "70")]
)
def test_reads_the_number_of_a_label(row, expected):
    evidence = read_evidence(write_slab("2024 TOPPS", f"{row} | MINT", "12345678"))
    assert evidence.numbers.get_best_values(1) == [expected]


def test_a_special_edition_among_the_varieties_belongs_to_the_set():
    rows = "2020 TOPPS CHROME | #1", "JOHN DOE | MINT", "SAPPHIRE ED.-ORANGE | 9", "12345678"
    products = read_evidence(write_slab(*rows)).products
    assert [product.name for product in products.values()] == ["Topps Chrome Sapphire"]


def test_reads_a_label_that_runs_across_a_landscape_card():
    upright = write_slab("1986 FLEER | #57", "MICHAEL JORDAN | NM-MT", "PSA | 8", "01234567")
    lines = []
    for line in upright.lines:
        left, top, right, bottom = line.box
        box = Box(top, 1 - right, bottom, 1 - left)
        lines.append(line.model_copy(update={"box": box, "rotation": 270}))
    assert read_evidence(upright.model_copy(update={"lines": lines})).text.label.slab.grade == 8
