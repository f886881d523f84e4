"""Reads an uploaded file and reports what importing it would do."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import uuid4

from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import SignedInViewer
from waxfolio.schemas import Currency
from waxfolio.spreadsheets.batches import store_batches
from waxfolio.spreadsheets.cells import MAX_QUOTED_LENGTH
from waxfolio.spreadsheets.duplicates import plan_items
from waxfolio.spreadsheets.entry import Entry
from waxfolio.spreadsheets.layout import Layout, build_layout
from waxfolio.spreadsheets.row_resolution import build_entries
from waxfolio.spreadsheets.schemas import (
    FileValue,
    ImportOptions,
    ImportPreview,
    PreviewColumn,
    PreviewRow,
    Rejection,
    RowCounts,
    RowStatus,
)
from waxfolio.spreadsheets.sheet import Sheet, read_sheet
from waxfolio.tabular.reader import Row

MAX_LISTED_ROW_COUNT = 500
EXAMPLE_ROW_COUNT = 500
MAX_EXAMPLE_LENGTH = 24


def describe_columns(sheet: Sheet, layout: Layout) -> list[PreviewColumn]:
    fields_by_index = {index: field for field, index in layout.column_indexes.items()}
    columns = []
    for index, name in enumerate(sheet.header):
        rows = sheet.rows[:EXAMPLE_ROW_COUNT]
        cells = (cell.strip() for row in rows for cell in row.cells[index : index + 1])
        columns.append(
            PreviewColumn(
                name=name.strip()[:MAX_QUOTED_LENGTH],
                example=next(filter(None, cells), "")[:MAX_EXAMPLE_LENGTH],
                field=fields_by_index.get(index),
            )
        )
    return columns


def describe_entry(entry: Entry, status: RowStatus, quantity: int) -> PreviewRow:
    card = entry.parse_card()
    number = card.card_number and f"#{card.card_number}"
    return PreviewRow(
        line_number=entry.line_number,
        status=status,
        title=card.player,
        subtitle=" ".join(
            filter(None, [card.season, card.set, card.subset, number, card.parallel])
        ),
        quantity=quantity,
        rejection=None,
    )


def describe_rejection(row: Row, rejection: Rejection) -> PreviewRow:
    return PreviewRow(
        line_number=row.line_number,
        status=RowStatus.REJECTED,
        title=", ".join(filter(None, map(str.strip, row.cells)))[:MAX_QUOTED_LENGTH],
        subtitle="",
        quantity=0,
        rejection=rejection,
    )


def sum_file_values(items: Sequence[Entry]) -> list[FileValue]:
    totals: defaultdict[Currency, Decimal] = defaultdict(Decimal)
    for fields in (item.parse_fields() for item in items):
        if fields.own_value and not fields.sale:
            totals[fields.own_value.currency] += fields.own_value.amount * fields.quantity
    return [FileValue(amount=amount, currency=currency) for currency, amount in totals.items()]


def preview_import(
    session: Session,
    *,
    viewer: SignedInViewer,
    content: bytes,
    file_name: str,
    options: ImportOptions,
) -> ImportPreview:
    sheet = read_sheet(content)
    layout = build_layout(
        sheet,
        options=options,
        file_name=file_name,
        account_currency=Currency(get_user(session, user_id=viewer.user_id).currency),
        imported_at=datetime.now(viewer.time_zone),
    )
    entries, rejections = build_entries(
        session, rows=sheet.rows, layout=layout, owner_key=viewer.owner_key
    )
    items, new_counts = plan_items(
        session,
        user_id=viewer.user_id,
        entries=entries,
        include_duplicates=options.include_duplicates,
    )
    rows = [describe_rejection(row, rejection) for row, rejection in rejections]
    row_counts = Counter({RowStatus.REJECTED: len(rows)})
    for entry, new_count in zip(entries, new_counts, strict=True):
        status = RowStatus.MATCHED if entry.is_listed else RowStatus.UNLISTED
        status = status if new_count else RowStatus.DUPLICATE
        row_counts[status] += 1
        if row_counts[status] <= MAX_LISTED_ROW_COUNT:
            rows.append(describe_entry(entry, status, new_count or entry.quantity))
    import_id = uuid4()
    return ImportPreview(
        id=import_id,
        source=layout.source,
        options=options,
        columns=describe_columns(sheet, layout),
        currency=layout.currency,
        date_order=layout.date_order,
        decimal_mark=layout.decimal_mark,
        broken_line_number=sheet.broken_line_number,
        row_counts=RowCounts(**{status.value: row_counts[status] for status in RowStatus}),
        rows=rows,
        repeated_row_count=sum(map(bool, new_counts)) - len(items),
        card_count=sum(new_counts),
        file_values=sum_file_values(items),
        batch_count=store_batches(
            session, user_id=viewer.user_id, import_id=import_id, items=items
        ),
    )
