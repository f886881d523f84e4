import pytest
from sqlalchemy import select

from tests.scans.stored_photos import truncate_stored_photos
from tests.support import post_scan, save_item
from waxfolio.designs.models import DesignReference
from waxfolio.scans.design_indexing import index_saved_scans


@pytest.fixture
def owner(sign_in):
    return sign_in()


def save_scan(client, scan):
    save_item(client, scan["candidates"][0]["card"]["id"], scanId=scan["id"])


def get_indexed_designs(session):
    index_saved_scans()
    return session.execute(select(DesignReference.year, DesignReference.set_name)).all()


def test_saved_scan_with_a_back_is_indexed(owner, session):
    save_scan(owner, post_scan(owner, back="base-back").json())

    assert get_indexed_designs(session) == [(2020, "Topps Chrome")]


def test_unsaved_scan_is_not_indexed(owner, session):
    post_scan(owner, back="base-back")

    assert get_indexed_designs(session) == []


def test_front_alone_is_not_indexed(owner, session):
    save_scan(owner, post_scan(owner).json())

    assert get_indexed_designs(session) == []


def test_scan_saved_as_another_card_is_not_indexed(owner, session):
    save_item(owner, scanId=post_scan(owner, back="base-back").json()["id"])

    assert get_indexed_designs(session) == []


def test_damaged_photo_does_not_stop_the_other_scans(owner, session, settings):
    save_scan(owner, post_scan(owner, back="base-back").json())
    truncate_stored_photos(settings)
    save_scan(owner, post_scan(owner, back="base-back").json())

    assert get_indexed_designs(session) == [(2020, "Topps Chrome")]


def test_account_deletion_removes_the_indexed_design(owner, session):
    save_scan(owner, post_scan(owner, back="base-back").json())
    index_saved_scans()

    owner.delete("/account").raise_for_status()

    assert get_indexed_designs(session) == []
