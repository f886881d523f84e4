from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import update

from tests.catalog.checklists import import_checklist
from tests.pricing.factories import add_sales
from tests.support import build_change, create_card, get_only_item, put_changes, save_item
from waxfolio.pricing.schemas import UnitValue
from waxfolio.vault.models import ItemRecord
from waxfolio.vault.valuation import record_unit_value

PSA_9 = {"condition": "graded", "grader": "PSA", "grade": 9}


@pytest.fixture
def owner(sign_in):
    return sign_in()


@pytest.fixture
def card_id(owner, session):
    card_id = create_card(owner)
    add_sales(session, card_id, [40])
    add_sales(session, card_id, [150], grader="PSA", grade=9)
    session.commit()
    return card_id


def record_values(amounts_by_date):
    item = ItemRecord()
    for day, amount in amounts_by_date.items():
        unit_value = UnitValue(
            amount=amount,
            currency="USD",
            is_estimate=False,
            sale_count=1,
            last_sold_at=day,
            is_sample=False,
        )
        record_unit_value(item, unit_value, today=day)
    return item


def test_raw_item_has_the_raw_mid(owner, card_id):
    save_item(owner, card_id)

    assert get_only_item(owner)["valuation"]["amount"] == 40


def test_marking_an_item_graded_reprices_it_for_a_free_user(owner, card_id):
    put_changes(owner, build_change("update", save_item(owner, card_id), **PSA_9))

    valuation = get_only_item(owner)["valuation"]
    assert (valuation["amount"], valuation["periodStartAmounts"]["days30"]) == (150, 150)


def test_card_without_sales_has_no_valuation(owner):
    save_item(owner)

    assert get_only_item(owner)["valuation"] is None


@pytest.mark.parametrize(
    ("is_pro", "age_hours", "expected_count"),
    [(False, 23, 0), (False, 25, 1), (True, 5, 0), (True, 7, 1)],
)
def test_refresh_reprices_only_stale_items(sign_in, session, is_pro, age_hours, expected_count):
    client = sign_in(is_pro=is_pro)
    save_item(client)
    priced_at = datetime.now(UTC) - timedelta(hours=age_hours)
    session.execute(update(ItemRecord).values(last_priced_at=priced_at))
    session.commit()

    assert client.post("/vault/refresh-prices", json={}).json()["refreshedCount"] == expected_count


def test_refresh_of_a_named_item_finds_new_sales(owner, session):
    card_id = create_card(owner)
    item_id = save_item(owner, card_id)
    add_sales(session, card_id, [25])
    session.commit()

    owner.post("/vault/refresh-prices", json={"itemIds": [item_id]})

    assert get_only_item(owner)["valuation"]["amount"] == 25


def test_card_saved_under_its_id_from_before_an_import_has_the_listed_value(owner, session):
    unlisted_id = create_card(owner, cardNumber="")
    import_checklist(session, "Baseball,2011,2011 Topps Update,Base,US175,Mike Trout,,")
    add_sales(session, create_card(owner), [40])

    save_item(owner, unlisted_id)

    assert get_only_item(owner)["valuation"]["amount"] == 40


def test_period_start_amounts_come_from_the_recorded_history():
    item = record_values(
        {date(2026, 6, 1): 10, date(2026, 9, 1): 20, date(2026, 11, 1): 30, date(2026, 12, 31): 40}
    )

    assert dict(item.valuation.period_start_amounts) == {"days30": 30, "days90": 20, "days365": 10}


def test_history_drops_points_that_no_period_needs():
    item = record_values({date(2023, 1, 1): 10, date(2024, 1, 1): 20, date(2026, 1, 1): 30})

    assert [point.value for point in item.value_history] == [20, 30]
