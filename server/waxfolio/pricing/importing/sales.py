"""Stores sold listings. Each batch commits with its values, so a killed import stays consistent."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.columns import is_any_of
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


def store_sale_rows(session: Session, rows: Sequence[SaleRow], report: SalesReport) -> None:
    """Add new sales. A row that differs from the stored sale with its id corrects that sale."""
    lock_values(session)
    stored_sales = session.scalars(
        select(Sale).where(
            is_any_of(Sale.marketplace, {row.marketplace for row in rows}),
            is_any_of(Sale.listing_id, {row.listing_id for row in rows}),
        )
    )
    stored_by_key = {(sale.marketplace, sale.listing_id): sale for sale in stored_sales}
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
    card_ref_ids |= {outcome.card_ref_id for outcome in outcomes}
    update_card_values(session, list(filter(None, card_ref_ids)))
    report.unchanged_count += len(rows) - len(outcomes)
    report.assigned_count += sum(outcome.card_ref_id is not None for outcome in outcomes)
    report.unassigned_counts.update(filter(None, (item.unassigned_reason for item in outcomes)))


def import_sales(session: Session, *, paths: Sequence[Path]) -> SalesReport:
    """The body of the command and of the feed job: it commits after each batch."""
    report = SalesReport()
    for path in paths:
        try:
            survey = survey_file(path)
        except (TableError, OSError) as error:
            report.reject_file(path, error)
            continue
        rows = track_progress(read_sale_rows(path, survey, report), path.name, survey.row_count)
        while batch := list(islice(rows, BATCH_SIZE)):
            store_sale_rows(session, batch, report)
            session.commit()
    if report.accepted_count:
        announce_values(session)
        session.commit()
    return report


def reassign_sales(session: Session) -> None:
    """After a catalog import, retry each sale that has no listed card. Commits after each batch."""
    last_id = 0
    while True:
        lock_values(session)
        sales = session.scalars(
            select(Sale)
            .where(Sale.id > last_id, ~Sale.is_listed)
            .order_by(Sale.id)
            .limit(BATCH_SIZE)
        ).all()
        if not sales:
            break
        update_card_values(session, list(filter(None, assign_stored_sales(session, sales))))
        last_id = sales[-1].id
        session.commit()
    announce_values(session)
    session.commit()
