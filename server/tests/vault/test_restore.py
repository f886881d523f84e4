"""Cursors after the database was restored from a backup."""

from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from tests.support import get_page, save_item
from waxfolio.accounts.models import User
from waxfolio.vault import revisions
from waxfolio.vault.models import ItemRecord, RevisionRange


def restore_backup(session, revision):
    session.execute(delete(ItemRecord).where(ItemRecord.revision > revision))
    session.execute(delete(RevisionRange).where(RevisionRange.last_revision > revision))
    session.execute(update(User).values(vault_revision=revision))
    session.commit()


@pytest.fixture
def cursors(phone, session):
    """The cursors at the backup, which holds one item, and after a second item that is lost."""
    save_item(phone)
    backup_cursor = get_page(phone)["cursor"]
    save_item(phone)
    lost_cursor = get_page(phone)["cursor"]
    restore_backup(session, backup_cursor)
    return {"backup": backup_cursor, "lost": lost_cursor}


def test_lost_cursor_restarts_from_the_first_page(phone, cursors):
    page = get_page(phone, cursor=cursors["lost"])

    assert (page["isReset"], len(page["items"])) == (True, 1)


def test_lost_cursor_restarts_even_after_new_changes(phone, cursors):
    save_item(phone)
    save_item(phone)

    page = get_page(phone, cursor=cursors["lost"])

    assert (page["isReset"], len(page["items"])) == (True, 3)


def test_cursor_within_the_backup_continues(phone, cursors):
    item_id = save_item(phone)

    page = get_page(phone, cursor=cursors["backup"])

    assert (page["isReset"], [item["id"] for item in page["items"]]) == (False, [item_id])


def test_cursor_continues_after_its_range_has_expired(phone, session, monkeypatch):
    save_item(phone)
    cursor = get_page(phone)["cursor"]
    monkeypatch.setattr(revisions, "RANGE_RETENTION", timedelta())
    revisions.delete_old_revision_ranges(session)
    session.commit()

    assert session.scalars(select(RevisionRange)).all() == []
    assert get_page(phone, cursor=cursor)["isReset"] is False
