"""The daily deletion of data that is no longer needed."""

from datetime import timedelta

from sqlalchemy import delete, exists, func
from sqlalchemy.orm import Session

from waxfolio.accounts.codes import delete_expired_codes
from waxfolio.accounts.tokens import delete_expired_tokens
from waxfolio.database import open_session
from waxfolio.media.models import StoredImage
from waxfolio.media.service import delete_images
from waxfolio.media.stores import MediaStore, create_media_store
from waxfolio.quota.service import delete_past_charges
from waxfolio.rate_limits.service import delete_past_windows
from waxfolio.scans.models import ScanRecord
from waxfolio.settings import Settings
from waxfolio.spreadsheets.batches import delete_old_batches
from waxfolio.vault.changes import delete_old_change_ids
from waxfolio.vault.models import ItemRecord

UNSAVED_SCAN_RETENTION = timedelta(days=30)
# An image without a scan belongs to an upload that is still running, or to one that failed.
UNUSED_IMAGE_RETENTION = timedelta(hours=1)


def run_maintenance() -> None:
    with open_session() as session:
        delete_expired_codes(session)
        delete_expired_tokens(session)
        delete_past_charges(session)
        delete_past_windows(session)
        delete_old_change_ids(session)
        delete_old_batches(session)
        delete_unsaved_scans(session)
    with open_session() as session:
        delete_unused_images(session, create_media_store(Settings()))


def delete_unsaved_scans(session: Session) -> None:
    session.execute(
        delete(ScanRecord).where(
            ScanRecord.created_at < func.now() - UNSAVED_SCAN_RETENTION,
            ~exists().where(ItemRecord.scan_id == ScanRecord.id),
        )
    )


def delete_unused_images(session: Session, store: MediaStore) -> None:
    is_unused = (
        (StoredImage.created_at < func.now() - UNUSED_IMAGE_RETENTION)
        & ~exists().where(ScanRecord.front_image_id == StoredImage.id)
        & ~exists().where(ScanRecord.back_image_id == StoredImage.id)
    )
    delete_images(session, store, condition=is_unused)
