from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from tests.support import post_scan, save_item
from waxfolio.maintenance import run_maintenance
from waxfolio.media.models import StoredImage
from waxfolio.scans.models import ScanRecord


@pytest.fixture
def run_maintenance_after(session):
    def run(day_count):
        created_at = datetime.now(UTC) - timedelta(days=day_count)
        session.execute(update(ScanRecord).values(created_at=created_at))
        session.execute(update(StoredImage).values(created_at=created_at))
        session.commit()
        run_maintenance()

    return run


def test_unsaved_photo_is_deleted_after_thirty_days(client, settings, run_maintenance_after):
    post_scan(client)

    run_maintenance_after(31)

    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_unsaved_photo_is_kept_for_thirty_days(client, run_maintenance_after):
    scan = post_scan(client).json()

    run_maintenance_after(29)

    assert client.get(scan["imageUrl"]).status_code == 200


def test_saved_photos_are_kept(sign_in, run_maintenance_after):
    client = sign_in()
    scan = post_scan(client, back="base-back").json()
    save_item(client, scanId=scan["id"])

    run_maintenance_after(400)

    assert client.get(scan["imageUrl"]).status_code == 200
    assert client.get(scan["backImageUrl"]).status_code == 200
