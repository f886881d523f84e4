"""Adds to the design index the fronts that a back or a slab label verified and a user saved."""

from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.database import open_session
from waxfolio.designs.service import Design, add_reference
from waxfolio.media.stores import MediaStore, create_media_store
from waxfolio.scans.analysis import restore_front_reading
from waxfolio.scans.models import ScanRecord
from waxfolio.settings import Settings
from waxfolio.vault.models import ItemRecord

logger = structlog.get_logger()


def index_saved_scans() -> None:
    store = create_media_store(Settings())
    with open_session() as session:
        saved_scans = session.execute(
            select(ScanRecord.id, ItemRecord.user_id, ItemRecord.card_ref_id)
            .join(ItemRecord)
            .where(ScanRecord.is_design_pending)
        ).all()
    for scan_id, user_id, card_ref_id in saved_scans:
        try:
            with open_session() as session:
                index_scan(session, store, scan_id=scan_id, user_id=user_id, saved_id=card_ref_id)
        except OSError:
            logger.exception("scan_image_unavailable", scan_id=str(scan_id))


def index_scan(
    session: Session, store: MediaStore, *, scan_id: UUID, user_id: UUID, saved_id: str
) -> None:
    scan = session.get(ScanRecord, scan_id)
    if scan is None:  # The account was deleted in the meantime.
        return
    scan.is_design_pending = False
    card = scan.identification.candidates[0].card
    # An owner who saved the scan as another card, parallels aside, has refuted the identification.
    is_confirmed = split_card_ref_id(saved_id)[0] == split_card_ref_id(card.id)[0]
    if not (is_confirmed and scan.identification.is_verified and card.year and card.set):
        return
    card_image = restore_front_reading(scan, store).card_image
    if card_image is not None:
        design = Design(card.year, card.set, card.subset or "")
        add_reference(session, card_image=card_image, design=design, user_id=user_id)
