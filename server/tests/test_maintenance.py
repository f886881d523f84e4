from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from tests.support import build_change, create_card, post_scan, put_changes, save_item
from waxfolio.catalog.models import UnlistedCard
from waxfolio.maintenance import run_maintenance
from waxfolio.media.models import StoredImage
from waxfolio.scans.models import ScanRecord


@pytest.fixture
def run_maintenance_after(session):
    def run(day_count):
        created_at = datetime.now(UTC) - timedelta(days=day_count)
        for table in (ScanRecord, StoredImage, UnlistedCard):
            session.execute(update(table).values(created_at=created_at))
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


class TestUnlistedCard:
    @pytest.fixture
    def owner(self, sign_in):
        return sign_in()

    @pytest.fixture
    def card_id(self, owner):
        return post_scan(owner).json()["candidates"][0]["card"]["id"]

    def test_of_an_unsaved_scan_is_deleted_after_a_year(
        self, owner, card_id, run_maintenance_after
    ):
        run_maintenance_after(366)

        assert owner.get(f"/cards/{card_id}").status_code == 404

    def test_can_be_saved_after_its_scan_expired(self, owner, card_id, run_maintenance_after):
        run_maintenance_after(364)

        assert put_changes(owner, build_change("create", cardRefId=card_id)) == []

    def test_in_the_vault_is_kept(self, owner, card_id, run_maintenance_after):
        save_item(owner, card_id)

        run_maintenance_after(366)

        assert owner.get(f"/cards/{card_id}").status_code == 200

    def test_on_the_watchlist_is_kept(self, owner, card_id, run_maintenance_after):
        owner.put(f"/watchlist/cards/{card_id}").raise_for_status()

        run_maintenance_after(366)

        assert owner.get(f"/cards/{card_id}").status_code == 200

    def test_that_was_scanned_again_is_kept(self, owner, card_id, session):
        session.execute(update(UnlistedCard).values(created_at=datetime(2020, 1, 1, tzinfo=UTC)))
        session.commit()

        run_maintenance()

        assert owner.get(f"/cards/{card_id}").status_code == 200

    def test_added_by_hand_is_kept(self, owner, run_maintenance_after):
        card_id = create_card(owner)

        run_maintenance_after(366)

        assert owner.get(f"/cards/{card_id}").status_code == 200
