from collections.abc import Iterable
from pathlib import Path

from sqlalchemy.orm import Session

from waxfolio.catalog.importing.cardlists import read_cardlists_json
from waxfolio.catalog.importing.checklist_csv import read_checklist_csv
from waxfolio.catalog.importing.records import ReleaseRecords
from waxfolio.catalog.importing.storage import publish_catalog, store_release
from waxfolio.catalog.unlisted import link_unlisted_cards
from waxfolio.database import lock_key
from waxfolio.tabular.reader import TableError
from waxfolio.tabular.report import ImportReport

CATALOG_SUFFIXES = (".csv", ".json")
IMPORT_LOCK_KEY = "catalog-import"


def import_catalog(session: Session, *, paths: Iterable[Path]) -> ImportReport:
    """Import checklist CSV and CardLists JSON files. This is the body of a command or job.

    It commits each release, so an interrupted import leaves whole releases and can be repeated.
    """
    report = ImportReport()
    for path in paths:
        read = read_cardlists_json if path.suffix.lower() == ".json" else read_checklist_csv
        accepted_count = report.accepted_count
        try:
            for checklist in read(path, report):
                lock_key(session, IMPORT_LOCK_KEY)
                store_release(session, ReleaseRecords(checklist))
                session.commit()
                accepted_count = report.accepted_count
        except (TableError, OSError) as error:
            report.accepted_count = accepted_count
            report.reject_file(path, error)
    lock_key(session, IMPORT_LOCK_KEY)
    publish_catalog(session)
    link_unlisted_cards(session)
    session.commit()
    return report
