"""The daily deletion of data that is no longer needed."""

from datetime import timedelta

from sqlalchemy import Uuid, cast, delete, exists, func, select
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlalchemy.orm import Session, aliased

from waxfolio.accounts.codes import delete_expired_codes
from waxfolio.accounts.tokens import delete_expired_tokens
from waxfolio.accounts.viewer import USER_KEY_PREFIX
from waxfolio.catalog.models import UnlistedCard
from waxfolio.catalog.unlisted import extract_card_id
from waxfolio.database import open_session
from waxfolio.media.models import StoredImage
from waxfolio.media.service import delete_images
from waxfolio.media.stores import MediaStore, create_media_store
from waxfolio.quota.charges import delete_past_charges
from waxfolio.rate_limits.service import delete_past_windows
from waxfolio.scans.models import ScanRecord
from waxfolio.settings import Settings
from waxfolio.spreadsheets.batches import delete_old_batches
from waxfolio.vault.changes import delete_old_change_ids
from waxfolio.vault.models import ItemRecord
from waxfolio.vault.revisions import delete_old_revision_ranges
from waxfolio.watchlist.models import WatchRecord

UNSAVED_SCAN_RETENTION = timedelta(days=30)
# An image without a scan belongs to an upload that is still running, or to one that failed.
UNUSED_IMAGE_RETENTION = timedelta(hours=1)
# A save can wait in an outbox long after its scan expired, and is rejected without its card.
UNUSED_CARD_RETENTION = timedelta(days=365)
CANDIDATE_ID_PATH = cast("$.candidates[*].card.id", JSONPATH)


def run_maintenance() -> None:
    with open_session() as session:
        delete_expired_codes(session)
        delete_expired_tokens(session)
        delete_past_charges(session)
        delete_past_windows(session)
        delete_old_change_ids(session)
        delete_old_revision_ranges(session)
        delete_old_batches(session)
        delete_unsaved_scans(session)
        delete_unused_cards(session)
    with open_session() as session:
        delete_unused_images(session, create_media_store(Settings()))


def delete_unsaved_scans(session: Session) -> None:
    session.execute(
        delete(ScanRecord).where(
            ScanRecord.created_at < func.now() - UNSAVED_SCAN_RETENTION,
            ~exists().where(ItemRecord.scan_id == ScanRecord.id),
        )
    )


def delete_unused_cards(session: Session) -> None:
    """Delete the unlisted cards that a scan or an import added, and that nothing refers to."""
    card, earlier_card = UnlistedCard, aliased(UnlistedCard)
    user_id = cast(func.substring(card.owner_key, f"^{USER_KEY_PREFIX}(.+)"), Uuid)
    # Materialized, so that PostgreSQL joins on the id and does not test each of an owner's scans.
    candidate_id = func.jsonb_path_query(ScanRecord.identification, CANDIDATE_ID_PATH, type_=JSONB)
    candidates = (
        select(ScanRecord.owner_key, candidate_id.label("id")).cte().prefix_with("MATERIALIZED")
    )
    session.execute(
        delete(card).where(
            card.created_at < func.now() - UNUSED_CARD_RETENTION,
            card.search_text.is_(None),
            ~card.is_correction,
            *(
                ~exists().where(table.user_id == user_id, table.card_ref_id == card_ref_id)
                for table in (ItemRecord, WatchRecord)
                # The base version is derived from the row of a parallel.
                for card_ref_id in (card.card_ref_id, extract_card_id(card.card_ref_id))
            ),
            ~exists().where(
                candidates.c.owner_key == card.owner_key,
                candidates.c.id == func.to_jsonb(card.card_ref_id),
            ),
            ~exists().where(
                earlier_card.owner_key == card.owner_key,
                earlier_card.listed_card_ref_id == card.card_ref_id,
                earlier_card.card_ref_id != card.card_ref_id,
            ),
        )
    )


def delete_unused_images(session: Session, store: MediaStore) -> None:
    is_unused = (
        (StoredImage.created_at < func.now() - UNUSED_IMAGE_RETENTION)
        & ~exists().where(ScanRecord.front_image_id == StoredImage.id)
        & ~exists().where(ScanRecord.back_image_id == StoredImage.id)
    )
    delete_images(session, store, condition=is_unused)
