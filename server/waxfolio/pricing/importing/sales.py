"""Stores sold listings and the values that they change, within the caller's transaction."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from sqlalchemy import Text, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, aliased

from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.columns import unnest_arrays
from waxfolio.pricing.conditions import format_condition
from waxfolio.pricing.importing.sale_rows import SaleRow, read_sale_rows, survey_file
from waxfolio.pricing.models import Sale
from waxfolio.pricing.titles.assignment import Assignment, assign_titles
from waxfolio.pricing.valuation import announce_values, lock_values, update_card_values
from waxfolio.tabular.reader import TableError
from waxfolio.tabular.report import ImportReport, track_progress

BATCH_SIZE = 2000


@dataclass
class SalesReport(ImportReport):
    unchanged_count: int = 0
    assigned_count: int = 0
    unassigned_counts: Counter[str] = field(default_factory=Counter)


def assign_stored_sales(session: Session, sales: Sequence[Sale]) -> set[str | None]:
    """Assign `sales` from their titles, and return the ids of the cards that gain or lose one."""
    card_ref_ids = set()
    with session.no_autoflush:
        assignments = assign_titles(session, [sale.title for sale in sales])
    for sale, assignment in zip(sales, assignments, strict=True):
        previous_id = sale.card_ref_id
        for name, value in vars(assignment).items():
            setattr(sale, name, value)
        if session.is_modified(sale):
            card_ref_ids |= {previous_id, sale.card_ref_id}
    return card_ref_ids


def insert_sales(session: Session, rows: Sequence[SaleRow]) -> list[Assignment]:
    assignments = assign_titles(session, [row.title for row in rows])
    records = []
    for row, assignment in zip(rows, assignments, strict=True):
        label = assignment.condition and format_condition(assignment.condition)
        records.append(vars(row) | vars(assignment) | {"condition": label, "is_sample": False})
    if records:
        session.execute(build_bulk_insert(Sale, records))
    return assignments


def get_stored_sales(session: Session, rows: Sequence[SaleRow]) -> dict[tuple[str, str], Sale]:
    """Return the sales that have the marketplace and listing id of one of `rows`."""
    requested = unnest_arrays(
        marketplace=literal([row.marketplace for row in rows], ARRAY(Text)),
        listing_id=literal([row.listing_id for row in rows], ARRAY(Text)),
    )
    # The limit forces an index lookup per row. A plain join scans the table for each batch.
    stored = select(Sale).filter_by(**requested.c).limit(1).lateral()
    sales = session.scalars(select(aliased(Sale, stored)).join_from(requested, stored, true()))
    return {(sale.marketplace, sale.listing_id): sale for sale in sales}


def store_sale_rows(
    session: Session, rows: Sequence[SaleRow], report: SalesReport
) -> set[str | None]:
    """Add new sales, and return the ids of the cards whose sales changed.

    A row that differs from the stored sale with its id corrects that sale.
    """
    stored_by_key = get_stored_sales(session, rows)
    new_rows, corrected_sales = [], []
    for key, row in {(row.marketplace, row.listing_id): row for row in rows}.items():
        if (sale := stored_by_key.get(key)) is None:
            new_rows.append(row)
        elif any(getattr(sale, name) != value for name, value in vars(row).items()):
            for name, value in vars(row).items():
                setattr(sale, name, value)
            corrected_sales.append(sale)
    card_ref_ids = assign_stored_sales(session, corrected_sales)
    outcomes: list[Sale | Assignment] = [*corrected_sales, *insert_sales(session, new_rows)]
    report.unchanged_count += len(rows) - len(outcomes)
    report.assigned_count += sum(outcome.card_ref_id is not None for outcome in outcomes)
    report.unassigned_counts.update(filter(None, (item.unassigned_reason for item in outcomes)))
    return card_ref_ids | {outcome.card_ref_id for outcome in outcomes}


def import_sales(session: Session, *, paths: Sequence[Path]) -> SalesReport:
    """Value each card once, after all files: a valuation counts all of the card's sales."""
    lock_values(session)
    report = SalesReport()
    card_ref_ids: set[str | None] = set()
    for path in paths:
        try:
            survey = survey_file(path)
        except (TableError, OSError) as error:
            report.reject_file(path, error)
            continue
        rows = track_progress(read_sale_rows(path, survey, report), path.name, survey.row_count)
        while batch := list(islice(rows, BATCH_SIZE)):
            card_ref_ids |= store_sale_rows(session, batch, report)
    if report.accepted_count:
        update_card_values(session, list(filter(None, card_ref_ids)))
        announce_values(session)
    return report


def reassign_sales(session: Session) -> None:
    """After a catalog import, retry each sale that has no listed card."""
    lock_values(session)
    card_ref_ids: set[str | None] = set()
    query = select(Sale).where(~Sale.is_listed).execution_options(yield_per=BATCH_SIZE)
    for sales in session.scalars(query).partitions():
        card_ref_ids |= assign_stored_sales(session, sales)
        session.flush()
    update_card_values(session, list(filter(None, card_ref_ids)))
    announce_values(session)
