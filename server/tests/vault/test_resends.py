"""A device's copy of an item, sent again after a restore, merges with the server's."""

from uuid import uuid4

import pytest

from tests.support import build_change, create_card, get_only_item, get_page, put_changes, save_item


@pytest.fixture
def item_id(phone):
    return save_item(phone, notes="In the backup")


@pytest.fixture
def lost_cursor(phone, item_id):
    """Later than the backup, and earlier than the changes that a test makes."""
    return get_page(phone)["cursor"] + 10


def resend_item(client, item_id, lost_cursor, **fields):
    change = build_change("resend", item_id, **fields) | {"lostCursor": lost_cursor}
    assert put_changes(client, change) == []


def test_resend_replaces_the_restored_value(phone, item_id, lost_cursor):
    resend_item(phone, item_id, lost_cursor, notes="After the backup")

    assert get_only_item(phone)["notes"] == "After the backup"


def test_resend_replaces_an_edit_that_its_device_had_read(phone, item_id):
    put_changes(phone, build_change("update", item_id, notes="Edited before the backup"))

    resend_item(phone, item_id, get_page(phone)["cursor"] + 1, notes="After the backup")

    assert get_only_item(phone)["notes"] == "After the backup"


def test_resend_keeps_an_edit_made_after_the_restore(phone, item_id, lost_cursor):
    put_changes(phone, build_change("update", item_id, notes="After the restore"))

    resend_item(phone, item_id, lost_cursor, notes="After the backup")

    assert get_only_item(phone)["notes"] == "After the restore"


def test_resend_restores_the_other_fields_of_an_edited_item(phone, item_id, lost_cursor):
    put_changes(phone, build_change("update", item_id, notes="After the restore"))

    resend_item(phone, item_id, lost_cursor, notes="After the backup", quantity=4)

    assert get_only_item(phone)["quantity"] == 4


def test_resend_keeps_a_deletion_made_after_the_restore(phone, item_id, lost_cursor):
    put_changes(phone, build_change("delete", item_id))

    resend_item(phone, item_id, lost_cursor, cardRefId=create_card(phone))

    assert get_page(phone)["items"] == []


def test_price_refresh_does_not_count_as_an_edit(phone, item_id, lost_cursor):
    phone.post("/vault/refresh-prices", json={"itemIds": [item_id]}).raise_for_status()

    resend_item(phone, item_id, lost_cursor, notes="After the backup")

    assert get_only_item(phone)["notes"] == "After the backup"


def test_creation_repeated_after_the_restore_does_not_count_as_an_edit(phone):
    item_id = save_item(phone, notes="From an outbox")

    resend_item(phone, item_id, lost_cursor=1, notes="Edited before the restore")

    assert get_only_item(phone)["notes"] == "Edited before the restore"


@pytest.mark.parametrize("lost_cursors", [(1, 2), (2, 1)])
def test_copy_with_the_later_cursor_wins_in_either_order(phone, lost_cursors):
    item_id, card_id = str(uuid4()), create_card(phone)

    for cursor in lost_cursors:
        resend_item(phone, item_id, cursor, cardRefId=card_id, notes=f"At {cursor}")

    assert get_only_item(phone)["notes"] == "At 2"


def test_future_cursor_does_not_block_a_later_resend(phone, item_id):
    resend_item(phone, item_id, 2**61, notes="With a future cursor")

    resend_item(phone, item_id, get_page(phone)["cursor"] + 1, notes="After the next restore")

    assert get_only_item(phone)["notes"] == "After the next restore"


@pytest.mark.parametrize("cursor", [-1, 10**30])
def test_cursor_out_of_range_does_not_block_the_request(phone, cursor):
    resend_item(phone, str(uuid4()), cursor, cardRefId=create_card(phone), notes="The only copy")

    assert get_only_item(phone)["notes"] == "The only copy"


def test_resend_of_an_unknown_card_without_details_keeps_the_item(phone):
    resend_item(phone, str(uuid4()), lost_cursor=1, cardRefId="unknown", notes="The only copy")

    assert get_only_item(phone)["notes"] == "The only copy"
