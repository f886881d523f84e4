"""What a device scanned while signed out, and its transfer to an account."""

from uuid import UUID

from sqlalchemy.orm import Session

from waxfolio.catalog.unlisted import transfer_unlisted_cards
from waxfolio.database import lock_key
from waxfolio.media.service import transfer_images
from waxfolio.quota.charges import transfer_charges
from waxfolio.scans.records import transfer_scans


def transfer_device_data(
    session: Session, *, device_key: str, user_id: UUID, user_key: str
) -> None:
    lock_key(session, device_key)
    transfer_scans(session, from_owner_key=device_key, to_owner_key=user_key)
    transfer_images(session, from_owner_key=device_key, to_owner_key=user_key)
    transfer_unlisted_cards(session, from_owner_key=device_key, to_owner_key=user_key)
    transfer_charges(session, device_key=device_key, user_id=user_id)
