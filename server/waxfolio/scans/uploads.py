"""An upload's two phases: a quick admission check, then recognition on a scan worker."""

from collections.abc import Iterator
from concurrent.futures import Executor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID

from PIL.Image import Image
from sqlalchemy.orm import Session

from waxfolio.accounts.users import prevent_account_deletion
from waxfolio.accounts.viewer import Viewer
from waxfolio.database import SessionFactory
from waxfolio.identification.service import ERROR_BY_VERDICT
from waxfolio.media.images import convert_from_bgr_array, convert_to_bgr_array, decode_photo
from waxfolio.media.service import register_image, save_image_files
from waxfolio.media.stores import MediaStore
from waxfolio.quota.service import require_remaining_quota
from waxfolio.rate_limits.service import count_request, refund_request
from waxfolio.recognition.reader import CardReader
from waxfolio.recognition.reading import SideReading
from waxfolio.scans.analysis import (
    ScanAnalysis,
    analyze_sides,
    merge_back_analysis,
    restore_front_reading,
)
from waxfolio.scans.models import ScanRecord
from waxfolio.scans.records import find_scan, get_scan
from waxfolio.scans.schemas import Scan
from waxfolio.scans.service import build_scan, count_scan_once, lock_scan
from waxfolio.settings import ApiSettings


@dataclass(frozen=True)
class UploadHandler:
    """Each step has its own transaction, so that no lock is held during recognition."""

    session_factory: SessionFactory
    reader: CardReader
    # Stores a scan's photos during its analysis.
    photo_executor: Executor
    media_store: MediaStore
    settings: ApiSettings
    viewer: Viewer
    client_address: str

    def admit_scan(self, scan_id: UUID) -> Scan | None:
        """Return the stored scan of a repeated request, or None if a new scan may start."""
        with self.session_factory() as session:
            if record := find_scan(session, scan_id=scan_id, owner_key=self.viewer.owner_key):
                return build_scan(session, record=record, viewer=self.viewer)
            require_remaining_quota(session, viewer=self.viewer)
        return None

    def admit_back(self, scan_id: UUID) -> Scan | None:
        """Return the stored scan if it has a back, or None if one may be added."""
        with self.session_factory() as session:
            record = get_scan(session, scan_id=scan_id, owner_key=self.viewer.owner_key)
            if record.back_image_id:
                return build_scan(session, record=record, viewer=self.viewer)
            if not record.is_counted:
                require_remaining_quota(session, viewer=self.viewer)
        return None

    def create_scan(self, scan_id: UUID, files: list[BinaryIO], release_id: str | None) -> Scan:
        self.count_upload()
        photos = [decode_photo(file) for file in files]
        readings = [self.reader.read_side(convert_to_bgr_array(photo)) for photo in photos]
        back_error_code = ERROR_BY_VERDICT.get(readings[1].verdict) if len(readings) > 1 else None
        if back_error_code:  # A scan accepts one back, so an unusable one is left to be retaken.
            photos, readings = photos[:1], readings[:1]
        pending_image_ids = self.photo_executor.map(self.store_photo, photos, readings)
        analysis = self.analyze_readings(readings, release_id)
        image_ids = list(pending_image_ids)
        with self.session_factory.begin() as session:
            lock_scan(session, scan_id=scan_id, viewer=self.viewer)
            record = find_scan(session, scan_id=scan_id, owner_key=self.viewer.owner_key)
            if record is None:
                record = ScanRecord(
                    id=scan_id, owner_key=self.viewer.owner_key, release_id=release_id
                )
                self.save_analysis(session, record, analysis, image_ids)
            scan = build_scan(session, record=record, viewer=self.viewer)
        return scan.model_copy(update={"back_error_code": back_error_code})

    def add_back(self, scan_id: UUID, file: BinaryIO) -> Scan:
        self.count_upload()
        photo = decode_photo(file)
        back = self.reader.read_side(convert_to_bgr_array(photo))
        with self.session_factory() as session:
            record = get_scan(session, scan_id=scan_id, owner_key=self.viewer.owner_key)
            if error_code := ERROR_BY_VERDICT.get(back.verdict):
                scan = build_scan(session, record=record, viewer=self.viewer)
                return scan.model_copy(update={"back_error_code": error_code})
        front = restore_front_reading(record, self.media_store)
        analysis = self.analyze_readings([front, back], record.release_id)
        image_ids = [record.front_image_id, self.store_photo(photo, back)]
        with self.session_factory.begin() as session:
            lock_scan(session, scan_id=scan_id, viewer=self.viewer)
            record = get_scan(session, scan_id=scan_id, owner_key=self.viewer.owner_key)
            if record.back_image_id is None:
                analysis = merge_back_analysis(record, analysis)
                self.save_analysis(session, record, analysis, image_ids)
            return build_scan(session, record=record, viewer=self.viewer)

    def count_upload(self) -> None:
        """Count against the rate limits. `save_analysis` refunds an upload that uses quota."""
        with self.session_factory.begin() as session:
            count_request(
                session,
                key=self.rate_limit_key,
                hourly_limit=self.settings.uncounted_uploads_per_owner_per_hour,
            )
            if self.viewer.user_id is None:  # A client chooses its device id, but not its address.
                count_request(
                    session,
                    key=f"upload-address:{self.client_address}",
                    hourly_limit=self.settings.anonymous_uploads_per_address_per_hour,
                )

    @property
    def rate_limit_key(self) -> str:
        return f"upload:{self.viewer.owner_key}"

    @contextmanager
    def begin_owner_transaction(self) -> Iterator[Session]:
        """What is written in this block is either refused or seen by an account deletion."""
        with self.session_factory.begin() as session:
            prevent_account_deletion(session, user_id=self.viewer.user_id)
            yield session

    def analyze_readings(self, readings: list[SideReading], release_id: str | None) -> ScanAnalysis:
        with self.begin_owner_transaction() as session:
            return analyze_sides(
                session,
                readings=readings,
                owner_key=self.viewer.owner_key,
                release_id=release_id,
            )

    def store_photo(self, photo: Image, reading: SideReading) -> UUID:
        card = photo if reading.card_image is None else convert_from_bgr_array(reading.card_image)
        with self.begin_owner_transaction() as session:
            image_id = register_image(session, owner_key=self.viewer.owner_key)
        with self.begin_owner_transaction():
            save_image_files(self.media_store, image_id=image_id, photo=photo, card=card)
        return image_id

    def save_analysis(
        self, session: Session, record: ScanRecord, analysis: ScanAnalysis, image_ids: list[UUID]
    ) -> None:
        front_index = analysis.front_index
        record.front_image_id = image_ids[front_index]
        record.back_image_id = image_ids[1 - front_index] if len(image_ids) > 1 else None
        record.front_reading = analysis.readings[front_index].model_copy(
            update={"card_image": None}
        )
        record.identification = analysis.identification
        record.condition_estimate = analysis.condition_estimate
        record.is_design_pending = analysis.identification.is_verified
        session.add(record)
        session.flush()
        if count_scan_once(session, record=record, viewer=self.viewer):
            refund_request(session, key=self.rate_limit_key)
