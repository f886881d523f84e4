"""Queries on stored scans."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, type_coerce, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.scans.models import ScanRecord
from waxfolio.schemas import Grader


def find_scan(session: Session, *, scan_id: UUID, owner_key: str) -> ScanRecord | None:
    """Return the scan, or None if `scan_id` is unused. Another owner's id is refused."""
    scan = session.get(ScanRecord, scan_id)
    if scan is not None and scan.owner_key != owner_key:
        raise ApiError(ErrorCode.CONFLICT, f"The scan id {scan_id} is in use.")
    return scan


def get_scan(session: Session, *, scan_id: UUID, owner_key: str) -> ScanRecord:
    scan = session.get(ScanRecord, scan_id)
    if scan is None or scan.owner_key != owner_key:
        raise ApiError(ErrorCode.NOT_FOUND, f"There is no scan {scan_id}.")
    return scan


def filter_owned_scan_ids(
    session: Session, *, scan_ids: Collection[UUID], owner_key: str
) -> set[UUID]:
    query = select(ScanRecord.id).filter_by(owner_key=owner_key).where(ScanRecord.id.in_(scan_ids))
    return set(session.scalars(query))


def get_front_image_ids(session: Session, *, scan_ids: Collection[UUID]) -> dict[UUID, UUID]:
    query = select(ScanRecord.id, ScanRecord.front_image_id).where(ScanRecord.id.in_(scan_ids))
    return dict(session.execute(query).all())


def has_scanned_slab(
    session: Session, *, owner_key: str, card_ref_id: str, grader: Grader, grade: float
) -> bool:
    slab_of_card = {
        "slab": {"grader": grader, "grade": grade},
        "candidates": [{"card": {"id": card_ref_id}}],
    }
    query = (
        select(ScanRecord.id)
        .filter_by(owner_key=owner_key)
        .where(type_coerce(ScanRecord.identification, JSONB).contains(slab_of_card))
    )
    return session.scalar(query.limit(1)) is not None


def transfer_scans(session: Session, *, from_owner_key: str, to_owner_key: str) -> None:
    session.execute(
        update(ScanRecord).filter_by(owner_key=from_owner_key).values(owner_key=to_owner_key)
    )


def delete_owner_scans(session: Session, *, owner_key: str) -> None:
    session.execute(delete(ScanRecord).filter_by(owner_key=owner_key))
