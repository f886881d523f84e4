from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.support import (
    build_change,
    create_card,
    get_only_item,
    get_page,
    post_scan,
    put_changes,
    run_concurrently,
    save_item,
)
from waxfolio.catalog.models import UnlistedCard
from waxfolio.catalog.schemas import MAX_PRINT_RUN

ATTRIBUTES = {
    "rookie": True,
    "autograph": False,
    "memorabilia": True,
    "insert": False,
    "shortPrint": False,
    "serialNumber": 7,
    "serialTotal": 99,
}


@pytest.fixture
def tablet(sign_in):
    return sign_in()


def test_saved_item_reaches_another_device_unchanged(phone, tablet):
    fields = {
        "quantity": 2,
        "purchasePrice": {"amount": 12.34, "currency": "EUR"},
        "condition": "graded",
        "grader": "BGS",
        "grade": 9.5,
        "certNumber": "0012345",
        "folder": "Box '1'; --",
        "tags": ["keeper", "é,{}"],
        "notes": "=1+1\n<b>",
        "ownValue": {"amount": 20, "currency": "GBP", "source": "CollX", "date": "2026-01-02"},
        "sale": {"amount": 30, "currency": "USD", "date": "2026-03-04"},
    }
    save_item(phone, **fields)

    assert get_only_item(tablet).items() >= fields.items()


def test_attributes_of_the_copy_appear_on_its_card(phone):
    save_item(phone, attributes=ATTRIBUTES)

    assert get_only_item(phone)["card"].items() >= ATTRIBUTES.items()


def test_edits_of_different_fields_both_survive(phone, tablet):
    item_id = save_item(phone)

    put_changes(phone, build_change("update", item_id, quantity=3))
    put_changes(tablet, build_change("update", item_id, notes="From the show"))

    item = get_only_item(phone)
    assert (item["quantity"], item["notes"]) == (3, "From the show")


def test_last_received_edit_of_a_field_wins(phone, tablet):
    item_id = save_item(phone)

    put_changes(phone, build_change("update", item_id, quantity=3))
    put_changes(tablet, build_change("update", item_id, quantity=5))

    assert get_only_item(phone)["quantity"] == 5


def test_repeated_change_does_not_overwrite_a_later_edit(phone, tablet):
    item_id = save_item(phone)
    change = build_change("update", item_id, quantity=3)
    put_changes(phone, change)
    put_changes(tablet, build_change("update", item_id, quantity=5))

    put_changes(phone, change)

    assert get_only_item(phone)["quantity"] == 5


def test_null_clears_a_field(phone):
    item_id = save_item(phone, folder="Box 1")

    put_changes(phone, build_change("update", item_id, folder=None))

    assert get_only_item(phone)["folder"] is None


def test_changes_in_one_request_apply_in_order(phone):
    creation = build_change("create", cardRefId=create_card(phone))

    put_changes(phone, creation, build_change("update", creation["itemId"], quantity=4))

    assert get_only_item(phone)["quantity"] == 4


def test_creation_of_an_existing_item_is_ignored(phone):
    item_id = save_item(phone, quantity=3)

    assert put_changes(phone, build_change("create", item_id, quantity=1)) == []
    assert get_only_item(phone)["quantity"] == 3


def test_item_created_and_deleted_in_one_request_is_not_stored(phone):
    creation = build_change("create", cardRefId=create_card(phone))

    put_changes(phone, creation, build_change("delete", creation["itemId"]))

    assert get_page(phone)["items"] == []


def test_deletion_reaches_a_device_that_has_the_item(phone, tablet):
    item_id = save_item(phone)
    cursor = get_page(tablet)["cursor"]

    put_changes(phone, build_change("delete", item_id))

    assert get_page(tablet, cursor=cursor)["deletedItemIds"] == [item_id]


def test_deleted_item_ignores_a_later_edit(phone, tablet):
    item_id = save_item(phone)
    put_changes(phone, build_change("delete", item_id))

    assert put_changes(tablet, build_change("update", item_id, quantity=2)) == []
    assert get_page(phone)["items"] == []


def test_page_holds_only_the_changes_after_the_cursor(phone):
    save_item(phone)
    cursor = get_page(phone)["cursor"]
    item_id = save_item(phone)

    assert [item["id"] for item in get_page(phone, cursor=cursor)["items"]] == [item_id]


def test_pages_cover_items_that_were_saved_concurrently(phone):
    card_id = create_card(phone)
    expected_ids = run_concurrently(lambda: save_item(phone, card_id), 7)

    pages = [get_page(phone, limit=3)]
    while pages[-1]["hasMore"]:
        pages.append(get_page(phone, limit=3, cursor=pages[-1]["cursor"]))

    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(expected_ids)


@pytest.mark.parametrize(
    "fields",
    [
        {"quantity": 0},
        {"quantity": 1000},
        {"grade": 9.3},
        {"grade": 10.5},
        {"condition": "graded"},
        {"purchasePrice": {"amount": -1, "currency": "USD"}},
        {"attributes": ATTRIBUTES | {"serialNumber": 100}},
        {"notes": "a\0b"},
        {"addedAt": "0001-01-01T00:00:00+14:00"},
        {"addedAt": "1880-01-01T00:00:00+14:00"},
        {"addedAt": "2999-12-31T23:00:00-12:00"},
    ],
)
def test_invalid_change_is_rejected_without_blocking_the_next(phone, fields):
    item_id = save_item(phone)
    invalid_change = build_change("update", item_id, **fields)

    rejected = put_changes(phone, invalid_change, build_change("update", item_id, folder="Box"))

    assert rejected == [{"changeId": invalid_change["changeId"], "code": "invalid_request"}]
    assert get_only_item(phone)["folder"] == "Box"


def test_timestamp_with_an_offset_beyond_those_of_postgresql_is_saved(phone):
    save_item(phone, addedAt="2026-01-01T23:00:00+23:00")

    assert datetime.fromisoformat(get_only_item(phone)["addedAt"]) == datetime(
        2026, 1, 1, tzinfo=UTC
    )


def test_copy_with_the_largest_print_run_of_a_card_can_be_saved(phone):
    save_item(phone, attributes=ATTRIBUTES | {"serialTotal": MAX_PRINT_RUN})

    assert get_only_item(phone)["card"]["serialTotal"] == MAX_PRINT_RUN


def test_graded_item_cannot_lose_its_grade(phone):
    item_id = save_item(phone, condition="graded", grader="PSA", grade=9)

    [rejected] = put_changes(phone, build_change("update", item_id, grade=None))

    assert rejected["code"] == "invalid_request"


def test_unknown_card_is_rejected(phone):
    assert put_changes(phone, build_change("create", cardRefId="unknown"))[0]["code"] == "not_found"


def test_first_snapshot_of_a_date_stays(phone, tablet):
    snapshot = {"date": "2026-01-01", "totalValue": 40, "currency": "USD", "itemCount": 1}

    put_changes(phone, snapshots=[snapshot])
    put_changes(tablet, snapshots=[snapshot | {"totalValue": 99}])

    assert get_page(tablet)["snapshots"] == [snapshot]


@pytest.mark.parametrize("total_value", ["1e-99999", "999999999999999999.999"])
def test_extreme_snapshot_total_leaves_the_vault_readable(phone, total_value):
    snapshot = {"date": "2026-01-01", "totalValue": total_value, "currency": "USD", "itemCount": 1}

    response = phone.put("/vault", json={"changes": [], "snapshots": [snapshot]})

    assert response.status_code < 500
    assert phone.get("/vault").status_code == 200


def test_card_with_the_longest_parallel_name_can_be_saved(phone):
    save_item(phone, create_card(phone, parallel="x" * 300))

    assert get_only_item(phone)["card"]["parallel"] == "x" * 300


def test_item_saved_from_a_scan_has_its_photo(phone):
    scan = post_scan(phone).json()

    save_item(phone, scanId=scan["id"])

    assert get_only_item(phone)["thumbnailUrl"] == scan["thumbnailUrl"]


def test_item_with_an_unknown_scan_is_saved_without_a_photo(phone):
    save_item(phone, scanId=str(uuid4()))

    assert get_only_item(phone)["imageUrl"] is None


class TestItemWhoseCardIsMissing:
    @pytest.fixture
    def item_id(self, phone, session):
        item_id = save_item(phone, notes="From the show")
        session.execute(delete(UnlistedCard))
        session.commit()
        return item_id

    def test_keeps_the_fields_of_its_owner(self, phone, item_id):
        assert get_only_item(phone)["notes"] == "From the show"

    def test_does_not_stop_a_price_refresh(self, phone, item_id):
        response = phone.post("/vault/refresh-prices", json={"itemIds": [item_id]})

        assert response.json()["refreshedCount"] == 1


class TestAnotherUser:
    @pytest.fixture
    def other_user(self, sign_in):
        return sign_in("other@example.com")

    def test_cannot_read_the_item(self, phone, other_user):
        save_item(phone)

        assert get_page(other_user)["items"] == []

    def test_cannot_edit_the_item(self, phone, other_user):
        change = build_change("update", save_item(phone), quantity=9)

        assert put_changes(other_user, change)[0]["code"] == "not_found"

    def test_cannot_delete_the_item(self, phone, other_user):
        item_id = save_item(phone)

        put_changes(other_user, build_change("delete", item_id))

        assert get_only_item(phone)["id"] == item_id

    def test_cannot_refresh_the_item(self, phone, other_user):
        response = other_user.post("/vault/refresh-prices", json={"itemIds": [save_item(phone)]})

        assert response.json()["refreshedCount"] == 0

    def test_cannot_attach_the_scan(self, phone, other_user):
        save_item(other_user, scanId=post_scan(phone).json()["id"])

        assert get_only_item(other_user)["imageUrl"] is None

    def test_cannot_save_the_unlisted_card(self, phone, other_user):
        change = build_change("create", cardRefId=create_card(phone))

        assert put_changes(other_user, change)[0]["code"] == "not_found"
