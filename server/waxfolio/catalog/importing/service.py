from collections.abc import Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from pathlib import Path

from sqlalchemy.orm import Session

from waxfolio.catalog.importing.cardlists import read_cardlists_json
from waxfolio.catalog.importing.checklist_csv import read_checklist_csv
from waxfolio.catalog.importing.records import ReleaseRecords
from waxfolio.catalog.importing.storage import publish_catalog, store_releases
from waxfolio.catalog.linking import link_unlisted_cards
from waxfolio.database import lock_key
from waxfolio.tabular.reader import TableError
from waxfolio.tabular.report import ImportReport

CATALOG_SUFFIXES = (".csv", ".json")
BATCH_CARD_COUNT = 20_000
IMPORT_LOCK_KEY = "catalog-import"


def read_releases(paths: Iterable[Path], report: ImportReport) -> Iterator[ReleaseRecords]:
    for path in paths:
        read = read_cardlists_json if path.suffix.lower() == ".json" else read_checklist_csv
        accepted_count = report.accepted_count
        try:
            for checklist in read(path, report):
                yield ReleaseRecords(checklist)
                accepted_count = report.accepted_count
        except (TableError, OSError) as error:
            report.accepted_count = accepted_count
            report.reject_file(path, error)


def batch_releases(releases: Iterable[ReleaseRecords]) -> Iterator[list[ReleaseRecords]]:
    """Group `releases` into batches in which each release id occurs once."""
    batch: dict[str, ReleaseRecords] = {}
    card_count = 0
    for records in releases:
        if records.release["id"] in batch or card_count >= BATCH_CARD_COUNT:
            yield list(batch.values())
            batch, card_count = {}, 0
        batch[records.release["id"]] = records
        card_count += len(records.cards)
    yield list(batch.values())


def commit_batch(session: Session, batch: list[ReleaseRecords]) -> None:
    lock_key(session, IMPORT_LOCK_KEY)
    store_releases(session, batch)
    session.commit()


def commit_batches(session: Session, batches: Iterable[list[ReleaseRecords]]) -> None:
    """Read each batch while PostgreSQL stores the previous one. Only the writer uses `session`."""
    with ThreadPoolExecutor(max_workers=1) as writer:
        pending_write: Future[None] | None = None
        for batch in batches:
            if pending_write:
                pending_write.result()
            pending_write = writer.submit(commit_batch, session, batch)
        if pending_write:
            pending_write.result()


def import_catalog(session: Session, *, paths: Iterable[Path]) -> ImportReport:
    """Import checklist CSV and CardLists JSON files. This is the body of a command or job.

    It commits whole releases as it goes, so an interrupted import is consistent and repeatable.
    """
    report = ImportReport()
    commit_batches(session, batch_releases(read_releases(paths, report)))
    lock_key(session, IMPORT_LOCK_KEY)
    publish_catalog(session)
    session.commit()
    link_unlisted_cards(session)
    session.commit()
    return report
