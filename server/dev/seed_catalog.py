"""A small catalog of well-known cards, for development and tests."""

from pathlib import Path

from sqlalchemy.orm import Session

from waxfolio.catalog.importing.service import CATALOG_SUFFIXES, import_catalog
from waxfolio.tabular.report import ImportReport, list_import_files

SEED_CATALOG_DIRECTORY = Path(__file__).parent / "seed_checklists"


def import_seed_catalog(session: Session) -> ImportReport:
    paths = list_import_files(SEED_CATALOG_DIRECTORY, CATALOG_SUFFIXES)
    return import_catalog(session, paths=paths)
