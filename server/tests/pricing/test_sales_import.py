from decimal import Decimal

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.catalog.checklists import HEADER as CHECKLIST_HEADER
from tests.catalog.checklists import import_checklist, list_cards
from waxfolio.cli import cli
from waxfolio.pricing.importing import sales
from waxfolio.pricing.models import CardValue, Sale

HEADER = "sale_id,sold_at,title,price,currency,marketplace,sale_type"
TITLE = "2020 Topps Chrome Mike Trout #1"
CHECKLIST_ROW = "Baseball,2020,2020 Topps Chrome,Base,1,Mike Trout,Los Angeles Angels,"


@pytest.fixture
def card_id(session):
    import_checklist(session, CHECKLIST_ROW)
    return list_cards(session)[0].id


@pytest.fixture
def import_lines(session, tmp_path):
    def import_file(*lines):
        path = tmp_path / "sales.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        report = sales.import_sales(session, paths=[path])
        session.commit()
        return report

    return import_file


def list_values(session):
    columns = CardValue.card_ref_id, CardValue.mid, CardValue.sale_count
    return session.execute(select(*columns)).all()


def test_imported_sale_prices_its_card(session, card_id, import_lines):
    import_lines(HEADER, f"a,2025-01-05,{TITLE},40,USD,ebay,auction")
    assert list_values(session) == [(card_id, 40, 1)]


def test_accepted_best_offer_is_marked(session, card_id, import_lines):
    import_lines(HEADER, f"a,2025-01-05,{TITLE},40,USD,ebay,Best Offer accepted")
    assert session.scalar(select(Sale.is_best_offer))


def test_spreadsheet_form_gives_the_same_value(session, card_id, import_lines):
    import_lines(
        "\ufeffSold listings",
        "",
        "Sale ID;Sold At;Title;Price;Currency",
        f"a;05.01.2025;{TITLE};1.240,50;eur",
    )
    assert list_values(session) == [(card_id, Decimal("1240.50"), 1)]


def test_second_import_changes_nothing(session, card_id, import_lines):
    lines = HEADER, f"a,2025-01-05,{TITLE},40,USD,ebay,"
    import_lines(*lines)

    report = import_lines(*lines)

    assert (report.unchanged_count, list_values(session)) == (1, [(card_id, 40, 1)])


def test_id_written_as_a_decimal_number_is_the_same_sale(session, card_id, import_lines):
    import_lines(HEADER, f"1042,2025-01-05,{TITLE},40,USD,ebay,")
    import_lines(HEADER, f"1042.0,2025-01-05,{TITLE},40,USD,ebay,")
    assert list_values(session) == [(card_id, 40, 1)]


def test_corrected_price_replaces_the_stored_one(session, card_id, import_lines):
    import_lines(HEADER, f"a,2025-01-05,{TITLE},400,USD,ebay,")
    import_lines(HEADER, f"a,2025-01-05,{TITLE},40,USD,ebay,")
    assert list_values(session) == [(card_id, 40, 1)]


def test_corrected_title_takes_the_value_from_the_former_card(session, card_id, import_lines):
    import_lines(HEADER, f"a,2025-01-05,{TITLE},40,USD,ebay,")
    import_lines(HEADER, f"a,2025-01-05,{TITLE} reprint,40,USD,ebay,")
    assert list_values(session) == []


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (f"b,2025-01-05,{TITLE},free,USD,,", "price 'free' is not a number"),
        (f"b,2025-01-05,{TITLE},0,USD,,", "price 0 is not between"),
        (f"b,2025-01-05,{TITLE},{10**14},USD,,", "is not between"),
        (f"b,2999-01-05,{TITLE},40,USD,,", "sold_at 2999-01-05 is not between"),
        (f"b,2025-01-05,{TITLE},40,JPY,,", "currency 'JPY'"),
        (f",2025-01-05,{TITLE},40,USD,,", "sale_id is empty"),
        (f"b,2025-01-05,{TITLE}\0,40,USD,,", "NUL"),
        (f'b,2025-01-05,"{TITLE},40,USD,,', "quotes are malformed"),
        (f'b,2025-01-05,"{TITLE} "Gem"",40,USD,,', "quotes are malformed"),
    ],
)
def test_bad_row_is_reported_with_its_line_and_the_rest_loads(
    session, card_id, import_lines, row, expected_message
):
    report = import_lines(HEADER, row, f"a,2025-01-05,{TITLE},40,USD,,")

    [rejection] = report.rejections
    assert rejection.startswith("sales.csv:2: ")
    assert expected_message in rejection
    assert list_values(session) == [(card_id, 40, 1)]


def test_file_without_a_required_column_is_refused(import_lines):
    [error] = import_lines("title,price", f"{TITLE},40").file_errors
    assert "sale_id, sold_at, title, price, currency" in error


def test_interrupted_import_stores_nothing_and_can_be_repeated(
    session, card_id, import_lines, monkeypatch
):
    lines = HEADER, *(f"{index},2025-01-05,{TITLE},40,USD,," for index in range(3))

    def interrupt_after_first_batch(rows, *_):
        yield from list(rows)[:2]
        raise KeyboardInterrupt

    with monkeypatch.context() as patch:
        patch.setattr(sales, "BATCH_SIZE", 2)
        patch.setattr(sales, "track_progress", interrupt_after_first_batch)
        with pytest.raises(KeyboardInterrupt):
            import_lines(*lines)
    session.rollback()
    assert session.scalars(select(Sale)).all() == []

    import_lines(*lines)
    assert list_values(session) == [(card_id, 40, 3)]


def test_value_counts_the_sales_of_all_batches(session, card_id, import_lines, monkeypatch):
    monkeypatch.setattr(sales, "BATCH_SIZE", 2)
    import_lines(HEADER, *(f"{index},2025-01-05,{TITLE},40,USD,," for index in range(5)))
    assert list_values(session) == [(card_id, 40, 5)]


def test_catalog_import_assigns_the_sales_that_were_unassigned(
    session, import_lines, tmp_path, monkeypatch
):
    monkeypatch.setattr(sales, "BATCH_SIZE", 2)
    title = "2020 Topps Chrome Mike Trout"
    import_lines(HEADER, *(f"{index},2025-01-05,{title},40,USD,," for index in range(5)))
    assert list_values(session) == []
    checklist_path = tmp_path / "checklist.csv"
    checklist_path.write_text(f"{CHECKLIST_HEADER}\n{CHECKLIST_ROW}")

    CliRunner().invoke(cli, ["import-catalog", str(checklist_path)])

    assert list_values(session) == [(list_cards(session)[0].id, 40, 5)]


def test_command_summarises_the_reasons(card_id, tmp_path):
    path = tmp_path / "sales.csv"
    path.write_text(f"{HEADER}\na,2025-01-05,{TITLE},40,USD,,\nb,2025-01-05,{TITLE} lot,9,USD,,")

    result = CliRunner().invoke(cli, ["import-sales", str(path)])

    assert [line.strip() for line in result.stdout.splitlines()] == [
        "1 sales assigned, 1 unassigned, 0 already stored",
        "1 lot",
        "2 rows accepted, 0 rejected",
    ]
