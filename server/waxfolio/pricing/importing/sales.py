"""Stores sold listings. Each batch commits with its values, so a killed import stays consistent."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict, dataclass, field, fields
from itertools import islice
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.columns import is_any_of
from waxfolio.pricing.importing.sale_rows import SaleRow, read_sale_rows, survey_file
from waxfolio.pricing.models import Sale
from waxfolio.pricing.titles.assignment import assign_titles
from waxfolio.pricing.valuation import announce_values, lock_values, update_card_values
from waxfolio.tabular.reader import TableError
from waxfolio.tabular.report import ImportReport, track_progress

BATCH_SIZE = 2000


@dataclass
class SalesReport(ImportReport):
    unchanged_count: int = 0
    assigned_count: int = 0
    unassigned_counts: Counter[str] = field(default_factory=Counter)


def assign_sales(session: Session, sales: Sequence[Sale]) -> None:
    """Assign `sales` from their titles, and update the cards that gain or lose one."""
    card_ref_ids = set()
    assignments = assign_titles(session, [sale.title for sale in sales])
    for sale, assignment in zip(sales, assignments, strict=True):
        previous_id = sale.card_ref_id
        sale.card_ref_id = assignment.card_ref_id
        sale.is_listed = assignment.is_listed
        sale.era = assignment.era
        sale.condition = assignment.condition
        sale.unassigned_reason = assignment.unassigned_reason
        session.add(sale)
        if session.is_modified(sale):
            card_ref_ids |= {previous_id, sale.card_ref_id}
    session.flush()
    update_card_values(session, list(filter(None, card_ref_ids)))


def store_sale_rows(session: Session, rows: Sequence[SaleRow], report: SalesReport) -> None:
    """Add new sales. A row that differs from the stored sale with its id corrects that sale."""
    lock_values(session)
    with session.no_autoflush:
        stored_sales = session.scalars(
            select(Sale).where(
                is_any_of(Sale.marketplace, {row.marketplace for row in rows}),
                is_any_of(Sale.listing_id, {row.listing_id for row in rows}),
            )
        )
        stored_by_key = {(sale.marketplace, sale.listing_id): sale for sale in stored_sales}
        changed_sales = []
        for key, row in {(row.marketplace, row.listing_id): row for row in rows}.items():
            sale = stored_by_key.get(key) or Sale(is_sample=False)
            if any(getattr(sale, item.name) != getattr(row, item.name) for item in fields(row)):
                for name, value in asdict(row).items():
                    setattr(sale, name, value)
                changed_sales.append(sale)
        assign_sales(session, changed_sales)
    report.unchanged_count += len(rows) - len(changed_sales)
    report.assigned_count += sum(sale.card_ref_id is not None for sale in changed_sales)
    report.unassigned_counts.update(filter(None, (s.unassigned_reason for s in changed_sales)))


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
        assign_sales(session, sales)
        last_id = sales[-1].id
        session.commit()
    announce_values(session)
    session.commit()
