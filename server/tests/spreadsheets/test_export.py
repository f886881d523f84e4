import csv
import io

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.pricing.factories import add_sales
from tests.spreadsheets.requests import export_vault, import_file, preview_file
from tests.support import build_change, create_card, get_page, put_changes, save_item
from waxfolio.schemas import Grader

TROUT = {"year": 2020, "set": "Topps Chrome", "cardNumber": "1"}
FLAGS = dict.fromkeys(["rookie", "autograph", "memorabilia", "insert", "shortPrint"], False)
TEXTS = st.text(
    st.sampled_from("=+-@'\",;\n\r\t ") | st.characters(exclude_categories=["Cc", "Cs"])
)


def read_rows(content):
    return list(csv.DictReader(io.StringIO(content.removeprefix("\ufeff"), newline="")))


def describe_items(items):
    """`attributes` is left out because `card` shows its effect."""
    return {item["id"]: item | {"attributes": None, "lastPricedAt": None} for item in items}


@pytest.fixture
def items(collector):
    save_item(
        collector,
        create_card(collector, **TROUT, parallel="Gold Refractor"),
        attributes=FLAGS | {"autograph": True, "serialNumber": 12, "serialTotal": 50},
        condition="graded",
        grader="BGS",
        grade=9.5,
        certNumber="0012345",
        purchasePrice={"amount": 1234.5, "currency": "EUR"},
        folder="Böx, 1",
        tags=["a, b", 'say "hi"', "PC"],
        notes=" two\nlines ",
    )
    save_item(
        collector,
        create_card(collector, **TROUT, parallel="Teal Wave"),
        quantity=3,
        ownValue={"amount": 7, "currency": "GBP", "source": None, "date": "2025-02-01"},
        sale={"amount": 0, "currency": "USD", "date": "2025-03-04"},
        addedAt="2024-01-02T03:04:05.678Z",
    )
    save_item(
        collector,
        create_card(
            collector, sport="other", player="Al Kay", year=None, set="Ace - Two", subset="X"
        ),
        condition="graded",
        grader="other",
        grade=8,
        ownValue={"amount": 1, "currency": "USD", "source": "CollX", "date": "2025-02-01"},
    )
    corrected_id = create_card(collector, **TROUT, team="Team USA")
    save_item(collector, corrected_id)
    save_item(collector, corrected_id)
    return get_page(collector)["items"]


def test_export_imports_into_an_empty_vault_without_loss(collector, items, sign_in):
    imported_items = import_file(sign_in("other@example.com"), export_vault(collector))

    assert describe_items(imported_items) == describe_items(items)


def test_export_imports_into_its_own_vault_without_change(collector, items):
    assert import_file(collector, export_vault(collector)) == items


def test_edited_row_of_an_export_names_another_card(collector, sign_in):
    save_item(collector, create_card(collector, **TROUT))
    content = export_vault(collector).replace("Mike Trout", "Al Kay")

    [row] = preview_file(sign_in("other@example.com"), content)["rows"]

    assert (row["title"], row["status"]) == ("Al Kay", "unlisted")


@pytest.mark.parametrize("notes", ["=1+1", "+1", "-", "@SUM(A1)", "\t=1", "'=1"])
def test_text_that_starts_like_a_formula_stays_text(collector, notes):
    save_item(collector, notes=notes)

    assert read_rows(export_vault(collector))[0]["Notes"] == f"'{notes}"


@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(notes=TEXTS, tags=st.lists(TEXTS.map(lambda text: f"{text[:20]}x"), unique=True, max_size=4))
def test_any_notes_and_tags_come_back_unchanged(collector, notes, tags):
    item_id = save_item(collector, notes=notes, tags=tags)
    content = export_vault(collector)
    put_changes(collector, build_change("delete", item_id))

    [item] = import_file(collector, content)
    put_changes(collector, build_change("delete", item["id"]))

    assert (item["notes"], item["tags"]) == (notes, tags)


def test_export_of_a_raw_card_has_no_graded_value(collector, session):
    card_id = create_card(collector, **TROUT)
    add_sales(session, card_id, [40])
    add_sales(session, card_id, [151.25], grader=Grader.PSA, grade=9)
    save_item(collector, card_id)

    content = export_vault(collector)

    assert read_rows(content)[0]["Market value"] == "40.00"
    assert "151.25" not in content


def test_export_lacks_other_users_items(items, sign_in):
    assert read_rows(export_vault(sign_in("other@example.com"))) == []


def test_export_requires_sign_in(client):
    assert client.get("/export").status_code == 401
