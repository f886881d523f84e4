import pytest

from waxfolio.pricing.titles.print_runs import parse_print_run


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2023 prizm gold /10", 10),
        ("2023 prizm 007/099", 99),
        ("2023 prizm #8/10", 10),
        ("2023 prizm #/49", 49),
        ("2023 prizm #'d to 25", 25),
        ("2023 prizm refractor/50", 50),
        ("2023 prizm one of one", 1),
        ("2023 prizm 24/25", 25),
        ("2023/24 prizm", None),
        ("2023/2024 prizm", None),
        ("23/24 prizm", None),
        ("2023 prizm w/10 centering", None),
        ("2023 prizm subs 9.5/10/9.5", None),
        ("2023 prizm ebay 1/1", None),
        ("2023 topps now 10/28/23", None),
    ],
)
def test_print_run(text, expected):
    assert parse_print_run(text)[0] == expected


def test_card_number_before_a_print_run_is_kept():
    print_run, remaining_text = parse_print_run("prizm #136/99")
    assert (print_run, remaining_text.split()) == (99, ["prizm", "#136"])
