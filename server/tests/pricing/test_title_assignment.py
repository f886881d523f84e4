import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from typer.testing import CliRunner

from tests.catalog.checklists import import_checklist, list_cards
from tests.support import create_card
from waxfolio.cli import cli
from waxfolio.pricing.titles.assignment import assign_titles

CHROME = "Baseball,2020,2020 Topps Chrome"
TROUT = "Mike Trout,Los Angeles Angels"
BASE_TITLE = "2020 Topps Chrome Mike Trout #1"

with_shared_catalog = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


@pytest.fixture(autouse=True)
def card_ids(session):
    """The ids of the listed cards, by number."""
    import_checklist(
        session,
        f"{CHROME},Base,1,{TROUT},",
        f"{CHROME},Base Refractor,1,{TROUT},",
        f"{CHROME},Base Gold Refractor,1,{TROUT},/50",
        f"{CHROME},Base Gold Wave Refractor,1,{TROUT},/50",
        f"{CHROME},Base Green Refractor,1,{TROUT},/99",
        f"{CHROME},Base,2,Mookie Betts,Boston Red Sox,",
        f"{CHROME},Decade of Dominance,DOD-1,{TROUT},",
        f"{CHROME},Autographs,CA-MT,{TROUT},AU",
        f"Baseball,2020,2020 Topps Chrome Update,Base,U-69,{TROUT},",
        f"Baseball,2020,2020 Bowman,Prospects,BP-1,{TROUT},",
    )
    return {card.card_number: card.id for card in list_cards(session)}


def assign_title(session, title):
    [assignment] = assign_titles(session, [title])
    return assignment


@pytest.mark.parametrize(
    ("title", "expected_number", "expected_suffix"),
    [
        (BASE_TITLE, "1", ""),
        ("🔥 MIKE TROUT Topps 2020 Chrome Base Angels MVP 🔥 Q1234", "1", ""),
        ("2020 Topps Chrome Mookie Betts #2 Red Sox", "2", ""),
        (f"#7 {BASE_TITLE}", "1", ""),
        (f"{BASE_TITLE} Refractor", "1", "_refractor"),
        (f"{BASE_TITLE} Gold Wave 07/50", "1", "_gold-wave"),
        (f"{BASE_TITLE} Refractor /99", "1", "_green"),
        (f"{BASE_TITLE} Sepia Refractor", "1", "_sepia"),
        ("2020 Topps Chrome Decade of Dominance Mike Trout", "DOD-1", ""),
        ("2020 Topps Chrome Mike Trout Auto CA-MT", "CA-MT", ""),
        ("2020 Topps Chrome Mike Trout #U-69", "U-69", ""),
    ],
)
def test_sale_reaches_its_card_and_parallel(
    session, card_ids, title, expected_number, expected_suffix
):
    assert assign_title(session, title).card_ref_id == card_ids[expected_number] + expected_suffix


def test_grade_sets_the_condition(session):
    assert assign_title(session, f"{BASE_TITLE} SGC 9.5").condition == ("SGC", 9.5)


@pytest.mark.parametrize(
    ("title", "expected_reason"),
    [
        (f"{BASE_TITLE} /50", "ambiguous_parallel"),
        (f"{BASE_TITLE} Green Refractor /25", "ambiguous_parallel"),
        (f"{BASE_TITLE} SSP", "ambiguous_parallel"),
        (f"{BASE_TITLE} Zigzag", "unknown_wording"),
        (f"{BASE_TITLE} PSA Authentic", "no_grade"),
        (f"{BASE_TITLE} PSA 10 and PSA 9", "lot"),
        (f"{BASE_TITLE} Prizm", "ambiguous_parallel"),
        ("2020 Bowman Chrome Mike Trout #BP-1", "ambiguous_card"),
        ("2020 Topps Chrome Prospects Mike Trout", "unknown_wording"),
        ("2020 Topps Chrome 1985 Baseball Mike Trout", "unknown_wording"),
        ("Topps Chrome Mike Trout #1", "no_year"),
        ("2020 Mike Trout #1", "no_set"),
        ("2020 Topps Chrome #1", "no_player"),
        ("2021 Topps Finest Mike Trout", "no_number"),
        ("2021 Japanese Full Art Promo #12 PSA 10", "not_sports"),
    ],
)
def test_unsafe_sale_is_unassigned_with_its_reason(session, title, expected_reason):
    assignment = assign_title(session, title)
    assert (assignment.card_ref_id, assignment.unassigned_reason) == (None, expected_reason)


def test_sale_of_an_unlisted_card_has_the_id_of_the_card_added_by_hand(session, client):
    card_id = create_card(client, year=2011, set="Topps Update", cardNumber="US175")
    assert assign_title(session, "2011 Topps Update Mike Trout #US175 RC").card_ref_id == card_id


@with_shared_catalog
@given(
    marker=st.sampled_from(
        ["Refractor", "Gold", "/99", "1/1", "X-Fractor", "SP", "Variation", "Signed", "Zigzag"]
    ),
    words=st.permutations(["2020", "Topps Chrome", "Mike Trout", "#1", "Angels", "PSA 9", "{}"]),
    change_case=st.sampled_from([str.upper, str.lower, str]),
)
def test_other_version_never_reaches_the_base_card(session, card_ids, marker, words, change_case):
    title = change_case(" ".join(words).format(marker))
    assert assign_title(session, title).card_ref_id != card_ids["1"]


@with_shared_catalog
@given(
    st.lists(
        st.text(max_size=20) | st.sampled_from([BASE_TITLE, "PSA", "#", "/", "10", "Gold", "0000"])
    ).map(" ".join)
)
def test_any_text_is_assigned_or_has_a_reason(session, title):
    assignment = assign_title(session, title)
    assert (assignment.card_ref_id is None) != (assignment.unassigned_reason is None)


def test_command_prints_one_label_for_each_line(tmp_path):
    title = f"{BASE_TITLE} Gold Refractor 07/50 BGS 9.5"
    path = tmp_path / "titles.txt"
    path.write_text(f"{title}\n\nMike Trout lot\n")

    result = CliRunner().invoke(cli, ["parse-titles", str(path)])

    card, _, lot = map(json.loads, result.stdout.splitlines())
    assert lot["excluded"] == "lot"
    assert card == {
        **{"title": title, "sale_id": None, "excluded": None, "player": "Mike Trout"},
        **{"year": 2020, "card_number": "1", "is_parallel": True, "print_run": 50},
        **{"autograph": False, "memorabilia": False, "grader": "BGS", "grade": 9.5},
    }
