from tests.catalog.checklists import import_checklist
from tests.spreadsheets.requests import (
    HEADER,
    TROUT,
    import_file,
    post_file,
    preview_file,
    put_batch,
)
from tests.support import build_change, create_card, get_page, put_changes, save_item
from waxfolio.spreadsheets import batches

UNLISTED = "Al Kay,1999,Ace,7"


def list_quantities(items):
    return sorted(item["quantity"] for item in items)


def test_preview_counts_each_status_and_leaves_the_vault_unchanged(collector):
    import_file(collector, HEADER, TROUT)

    preview = preview_file(collector, HEADER, TROUT, TROUT, UNLISTED, ",2020,Topps,5")

    assert preview["rowCounts"] == {"matched": 1, "unlisted": 1, "duplicate": 1, "rejected": 1}
    assert list_quantities(get_page(collector)["items"]) == [1]


def test_repeated_rows_add_quantity_and_keep_both_notes(collector):
    [item] = import_file(collector, f"{HEADER},Notes", f"{TROUT},gift", f"{TROUT},trade")

    assert (item["quantity"], item["notes"]) == (2, "gift\ntrade")


def test_copies_with_different_costs_stay_separate(collector):
    items = import_file(collector, f"{HEADER},Cost", f"{TROUT},5", f"{TROUT},7")

    assert sorted(item["purchasePrice"]["amount"] for item in items) == [5, 7]


def test_copies_beyond_the_quantity_limit_become_a_second_item(collector):
    items = import_file(collector, f"{HEADER},Qty", f"{TROUT},999", f"{TROUT},2")

    assert list_quantities(items) == [2, 999]


def test_same_file_twice_does_not_double_the_vault(collector):
    lines = HEADER, TROUT, TROUT, UNLISTED

    assert import_file(collector, *lines) == import_file(collector, *lines)


def test_newer_file_adds_only_its_further_copies(collector):
    import_file(collector, f"{HEADER},Value", f"{TROUT},5")

    items = import_file(collector, f"{HEADER},Value", *[f"{TROUT},6"] * 3)

    assert list_quantities(items) == [1, 2]


def test_card_that_was_graded_after_its_import_is_still_a_duplicate(collector):
    [item] = import_file(collector, HEADER, TROUT)
    grading = {"condition": "graded", "grader": "PSA", "grade": 9}
    put_changes(collector, build_change("update", item["id"], **grading))

    assert len(import_file(collector, HEADER, TROUT)) == 1


def test_card_that_was_saved_by_hand_is_a_duplicate(collector):
    save_item(collector, create_card(collector, year=2020, set="Topps Chrome", cardNumber="1"))

    assert preview_file(collector, HEADER, TROUT)["rowCounts"]["duplicate"] == 1


def test_card_that_the_catalog_listed_after_its_import_is_still_a_duplicate(collector, session):
    import_file(collector, HEADER, UNLISTED)
    import_checklist(session, "Baseball,1999,1999 Ace,Heroes,7,Al Kay,,")

    assert preview_file(collector, HEADER, UNLISTED)["rowCounts"]["duplicate"] == 1


def test_duplicates_are_added_on_request(collector):
    import_file(collector, HEADER, TROUT)

    assert len(import_file(collector, HEADER, TROUT, includeDuplicates=True)) == 2


def test_deleted_card_can_be_imported_again(collector):
    [item] = import_file(collector, HEADER, TROUT)
    put_changes(collector, build_change("delete", item["id"]))

    assert len(import_file(collector, HEADER, TROUT)) == 1


def test_interrupted_import_can_be_repeated(collector, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 1)
    lines = HEADER, TROUT, UNLISTED, TROUT
    put_batch(collector, preview_file(collector, *lines), 0)

    assert list_quantities(import_file(collector, *lines)) == [1, 2]


def test_repeated_batch_keeps_a_later_edit(collector):
    preview = preview_file(collector, HEADER, TROUT)
    put_batch(collector, preview, 0)
    [item] = get_page(collector)["items"]
    put_changes(collector, build_change("update", item["id"], quantity=5))

    assert put_batch(collector, preview, 0).status_code == 204
    assert list_quantities(get_page(collector)["items"]) == [5]


def test_newer_preview_replaces_the_older_one(collector):
    older_preview = preview_file(collector, HEADER, TROUT)
    preview_file(collector, HEADER, TROUT)

    assert put_batch(collector, older_preview, 0).status_code == 404


def test_another_user_cannot_apply_a_batch(collector, sign_in):
    preview = preview_file(collector, HEADER, TROUT)

    assert put_batch(sign_in("other@example.com"), preview, 0).status_code == 404


def test_import_requires_sign_in(collector, client):
    assert post_file(client, HEADER, TROUT).status_code == 401
    assert put_batch(client, preview_file(collector, HEADER, TROUT), 0).status_code == 401
