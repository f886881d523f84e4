import pytest
from hypothesis import given
from hypothesis import strategies as st

from waxfolio.pricing.titles.grades import parse_grade


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("psa 10 gem mint", ("PSA", 10)),
        ("and dan marino psa 10", ("PSA", 10)),
        ("10 gem mt psa", ("PSA", 10)),
        ("psa 10 contender", ("PSA", 10)),
        ("psa10", ("PSA", 10)),
        ("psa gem mt 10", ("PSA", 10)),
        ("gem mint 10 psa", ("PSA", 10)),
        ("psa nm-mt 8", ("PSA", 8)),
        ("psa vg-ex 4", ("PSA", 4)),
        ("psa 1.5 fr", ("PSA", 1.5)),
        ("psa 1 pr", ("PSA", 1)),
        ("psa 9 auto 10", ("PSA", 9)),
        ("bgs 9.5/10 auto", ("BGS", 9.5)),
        ("bgs 9,5", ("BGS", 9.5)),
        ("bgs black label 10", ("BGS", 10)),
        ("beckett 8.5 nm-mt+", ("BGS", 8.5)),
        ("sgc 2.5 good+", ("SGC", 2.5)),
        ("sgc 88 nm/mt", ("SGC", 8)),
        ("cgc pristine 10", ("CGC", 10)),
        ("csg 9", ("CGC", 9)),
        ("cgc 9.5 like psa 10", ("CGC", 9.5)),
        ("gma gem mt 10", ("other", 10)),
        ("graded 10 gem mint", ("other", 10)),
        ("mint 9", ("other", 9)),
        ("psa/dna auto 10", ("PSA", None)),
        ("auto grade 10 psa/dna", ("PSA", None)),
        ("psa authentic", ("PSA", None)),
        ("psa 10?", (None, None)),
        ("psa ready", (None, None)),
        ("possible psa 10", (None, None)),
        ("gem mint", (None, None)),
        ("laundry tag 1/1", (None, None)),
    ],
)
def test_grader_and_grade(text, expected):
    result = parse_grade(f"1989 upper deck ken griffey #1 {text}")
    assert (result.grader, result.grade) == expected


def test_year_after_a_grader_is_no_grade():
    assert parse_grade("psa 1989 upper deck ken griffey").grade is None


def test_two_different_grades_are_noticed():
    assert parse_grade("ken griffey psa 10 and psa 9").has_several_grades


@given(
    grader=st.sampled_from(["PSA", "BGS", "SGC", "CGC"]),
    separator=st.sampled_from(["", " ", "-", " mint ", " graded "]),
    half_grade_count=st.integers(2, 20),
    words=st.permutations(["2018", "topps chrome", "shohei ohtani", "#150", "rc", "{}"]),
)
def test_grade_is_read_at_any_position(grader, separator, half_grade_count, words):
    grade = half_grade_count / 2
    result = parse_grade(" ".join(words).format(f"{grader.lower()}{separator}{grade:g}"))
    assert (result.grader, result.grade) == (grader, grade)
