"""Queries on stored scans."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, select, type_coerce, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from waxfolio.catalog.schemas import CardRef
from waxfolio.columns import is_any_of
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
    query = select(ScanRecord.id, ScanRecord.front_image_id).where(
        is_any_of(ScanRecord.id, scan_ids)
    )
    return dict(session.execute(query).all())


def has_scans(session: Session, *, owner_key: str) -> bool:
    return bool(session.scalar(select(exists().where(ScanRecord.owner_key == owner_key))))


def list_slab_candidates(
    session: Session, *, owner_key: str, grader: Grader, grade: float
) -> list[CardRef]:
    """Return the candidates of the owner's scans whose slab label has `grader` and `grade`."""
    slab = {"slab": {"grader": grader, "grade": grade}}
    identifications = session.scalars(
        select(ScanRecord.identification)
        .filter_by(owner_key=owner_key)
        .where(type_coerce(ScanRecord.identification, JSONB).contains(slab))
    )
    return [candidate.card for result in identifications for candidate in result.candidates]


def transfer_scans(session: Session, *, from_owner_key: str, to_owner_key: str) -> None:
    session.execute(
        update(ScanRecord).filter_by(owner_key=from_owner_key).values(owner_key=to_owner_key)
    )


def delete_owner_scans(session: Session, *, owner_key: str) -> None:
    session.execute(delete(ScanRecord).filter_by(owner_key=owner_key))
