"""Imports the files in the feed directory that are new or have changed."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from pathlib import Path

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from waxfolio.catalog.importing.service import CATALOG_SUFFIXES, import_catalog
from waxfolio.database import open_session
from waxfolio.feeds.models import FeedImport
from waxfolio.pricing.importing.exchange_rates import import_exchange_rates
from waxfolio.pricing.importing.sales import import_sales, reassign_sales
from waxfolio.tabular.report import ImportReport, list_import_files

# A file that changed more recently may still be being written.
MIN_FILE_AGE = timedelta(minutes=1)

logger = structlog.get_logger()


def find_new_files(
    session: Session, directory: Path, suffixes: Collection[str]
) -> dict[Path, FeedImport]:
    """Return the files to import, each with the record to store once its import has finished."""
    if not directory.is_dir():
        return {}
    new_files = {}
    for path in list_import_files(directory, suffixes):
        status = path.stat()
        modified_at = datetime.fromtimestamp(status.st_mtime, UTC)
        version = {
            "path": path.relative_to(directory.parent).as_posix(),
            "byte_count": status.st_size,
            "modified_at": modified_at,
        }
        is_complete = datetime.now(UTC) - modified_at >= MIN_FILE_AGE
        if is_complete and session.get(FeedImport, version) is None:
            new_files[path] = FeedImport(**version)
    return new_files


def record_import(session: Session, records: Collection[FeedImport], report: ImportReport) -> None:
    session.add_all(records)
    session.commit()
    for rejection in report.rejections:
        logger.warning("feed_row_rejected", reason=rejection)
    for error in report.file_errors:
        logger.error("feed_file_rejected", reason=error)
    logger.info(
        "feed_imported",
        paths=[record.path for record in records],
        accepted_count=report.accepted_count,
        rejected_count=report.rejected_count,
    )


def import_feeds(session: Session, feed_directory: Path) -> None:
    for path, record in find_new_files(
        session, feed_directory / "exchange-rates", {".csv"}
    ).items():
        record_import(session, [record], import_exchange_rates(session, paths=[path]))

    if catalog_files := find_new_files(session, feed_directory / "catalog", CATALOG_SUFFIXES):
        report = import_catalog(session, paths=list(catalog_files))
        reassign_sales(session)
        record_import(session, catalog_files.values(), report)

    for path, record in find_new_files(session, feed_directory / "sales", {".csv"}).items():
        record_import(session, [record], import_sales(session, paths=[path]))


def import_new_feed_files(feed_directory: Path) -> None:
    """Run the imports, unless another worker is already running them."""
    # The imports commit as they go, so a session of its own holds the lock.
    with open_session() as lock_session, open_session() as session:
        lock_id = func.hashtextextended("feeds", 0)
        if lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            import_feeds(session, feed_directory)
