"""An upload that is still running when its user signs in or deletes the account."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support import get_only_item, post_scan, save_item
from waxfolio.catalog.models import UnlistedCard

TIMEOUT_SECONDS = 60


@pytest.fixture
def pause_upload(running_app, monkeypatch):
    """Return a context manager whose block runs while an upload is in recognition."""
    reader = running_app[0].state.card_reader
    read_side = reader.read_side
    paused, resumed = Event(), Event()

    def read_side_after_pause(image):
        paused.set()
        resumed.wait(TIMEOUT_SECONDS)
        return read_side(image)

    monkeypatch.setattr(reader, "read_side", read_side_after_pause)

    @contextmanager
    def pause(client, scan_id=None):
        with ThreadPoolExecutor() as executor:
            upload = executor.submit(post_scan, client, scan_id=scan_id)
            assert paused.wait(TIMEOUT_SECONDS)
            yield upload
            resumed.set()

    return pause


def test_scan_that_finishes_after_sign_in_can_be_saved_with_its_photo(
    client, sign_in, pause_upload
):
    with pause_upload(client) as upload:
        sign_in(client=client)
    scan = upload.result().json()

    save_item(client, scan["candidates"][0]["card"]["id"], scanId=scan["id"])

    assert client.get(get_only_item(client)["imageUrl"]).status_code == 200


def test_scan_that_finishes_after_sign_in_can_be_repeated(client, sign_in, pause_upload):
    scan_id = uuid4()
    with pause_upload(client, scan_id):
        sign_in(client=client)

    assert post_scan(client, scan_id=scan_id).json()["quota"]["used"] == 1


def test_scan_that_finishes_after_account_deletion_stores_nothing(
    sign_in, pause_upload, session, settings
):
    client = sign_in()

    with pause_upload(client):
        client.delete("/account").raise_for_status()

    assert session.scalars(select(UnlistedCard)).all() == []
    assert list(settings.media_directory.rglob("*.jpg")) == []
