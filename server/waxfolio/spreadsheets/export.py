"""Writes the Vault as a CSV file that the importer reads back without loss."""

import csv
import io
from collections.abc import Iterator
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.schemas import Money
from waxfolio.spreadsheets.formulas import escape_formula
from waxfolio.spreadsheets.schemas import VaultExport
from waxfolio.vault.fields import Condition
from waxfolio.vault.models import ItemRecord
from waxfolio.vault.pages import build_items
from waxfolio.vault.schemas import MAX_PAGE_SIZE, Valuation, VaultItem

# Excel reads a file without it in a legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FLAG_NAMES = {
    "rookie": "RC",
    "autograph": "Auto",
    "memorabilia": "Memorabilia",
    "insert": "Insert",
    "short_print": "SP",
}


def quote_tag(tag: str) -> str:
    """Tags share one cell as a CSV record of their own."""
    is_plain = tag == tag.strip() and set(tag).isdisjoint(',"\r\n')
    return tag if is_plain else '"' + tag.replace('"', '""') + '"'


def format_amount(money: Money | Valuation | None) -> str | None:
    return f"{money.amount:.2f}" if money else None


def describe_basis(valuation: Valuation) -> str:
    if valuation.is_sample:
        return "Sample data"
    return "Estimate" if valuation.is_estimate else "Sales"


def build_row(item: VaultItem) -> dict[str, object]:
    """The market value is that of the owned copy alone, which a free user may see too."""
    card, purchase, own_value, sale = item.card, item.purchase_price, item.own_value, item.sale
    valuation, is_graded = item.valuation, item.condition == Condition.GRADED
    return {
        "Player": card.player,
        "Year": card.season,
        "Set": card.set,
        "Subset": card.subset,
        "Card number": card.card_number,
        "Parallel": card.parallel,
        # A spreadsheet would turn "12/25" into a date.
        "Serial number": card.serial_total
        and f"{card.serial_number or ''} of {card.serial_total}".strip(),
        "Flags": ", ".join(name for flag, name in FLAG_NAMES.items() if getattr(card, flag)),
        "Team": card.team,
        "Sport": card.sport.title(),
        "Manufacturer": card.manufacturer,
        "Quantity": item.quantity,
        "Grader": item.grader if is_graded else None,
        "Grade": f"{item.grade:g}" if is_graded else None,
        "Cert number": item.cert_number,
        "Market value": format_amount(valuation),
        "Market value currency": valuation and valuation.currency,
        "Market value basis": valuation and describe_basis(valuation),
        "Purchase price": format_amount(purchase),
        "Purchase currency": purchase and purchase.currency,
        "Own value": format_amount(own_value),
        "Own value currency": own_value and own_value.currency,
        "Own value source": own_value and own_value.source,
        "Own value date": own_value and own_value.date,
        "Sale price": format_amount(sale),
        "Sale currency": sale and sale.currency,
        "Sale date": sale and sale.date,
        "Folder": item.folder,
        "Tags": ", ".join(map(quote_tag, item.tags)),
        "Notes": item.notes,
        "Date added": item.added_at.isoformat(),
        "Waxfolio item ID": item.id,
        "Waxfolio card ID": card.id,
        "Waxfolio scan ID": item.scan_id,
    }


def read_rows(session: Session, *, user_id: UUID) -> Iterator[dict[str, object]]:
    """Load the items in parts, since an item's objects take far more memory than its row."""
    query = (
        select(ItemRecord)
        .filter_by(user_id=user_id)
        .order_by(ItemRecord.added_at, ItemRecord.id)
        .execution_options(yield_per=MAX_PAGE_SIZE)
    )
    for records in session.scalars(query).partitions():
        yield from map(build_row, build_items(session, user_id=user_id, records=records))


def export_vault(session: Session, *, user_id: UUID, today: date) -> VaultExport:
    file = io.StringIO()
    writer = csv.writer(file)
    item_count = 0
    for item_count, row in enumerate(read_rows(session, user_id=user_id), start=1):
        if item_count == 1:
            writer.writerow(row.keys())
        writer.writerow(
            "" if value is None else escape_formula(str(value)) for value in row.values()
        )
    return VaultExport(
        file_name=f"waxfolio-{today.isoformat()}.csv",
        content=BYTE_ORDER_MARK + file.getvalue(),
        item_count=item_count,
    )
