import pytest
from sqlalchemy import delete, select

from tests.pricing.factories import add_exchange_rates, add_sales
from tests.support import create_card
from waxfolio import jobs
from waxfolio.pricing.models import Sale
from waxfolio.watchlist import service
from waxfolio.watchlist.models import WatchRecord


@pytest.fixture
def collector(sign_in):
    return sign_in()


@pytest.fixture
def card_id(collector):
    return create_card(collector)


@pytest.fixture
def set_value(session, card_id):
    def replace_sales(amount):
        session.execute(delete(Sale))
        add_sales(session, card_id, [amount])

    replace_sales(40)
    return replace_sales


def put_target(client, card_id, amount, currency="USD"):
    target = None if amount is None else {"amount": amount, "currency": currency}
    return client.put(f"/watchlist/cards/{card_id}/target", json={"target": target})


def list_cards(client):
    return client.post("/watchlist/refresh").raise_for_status().json()["cards"]


def get_crossing(client):
    return list_cards(client)[0]["crossing"]


def dismiss_crossing(client, crossing):
    client.post("/watchlist/seen", json={"crossingIds": [crossing["id"]]}).raise_for_status()


def test_starred_card_is_listed_once_with_its_value(collector, card_id, set_value):
    collector.put(f"/watchlist/cards/{card_id}")
    collector.put(f"/watchlist/cards/{card_id}")

    [watched] = list_cards(collector)

    assert (watched["card"]["id"], watched["price"]["mid"]) == (card_id, 40)


def test_unstarred_card_is_removed(collector, card_id):
    collector.put(f"/watchlist/cards/{card_id}")
    collector.delete(f"/watchlist/cards/{card_id}")

    assert list_cards(collector) == []


@pytest.mark.parametrize(("target", "nearer", "beyond"), [(30, 31, 29), (50, 49, 50)])
def test_crossing_is_recorded_in_either_direction(
    collector, card_id, set_value, target, nearer, beyond
):
    put_target(collector, card_id, target)
    set_value(nearer)
    assert get_crossing(collector) is None

    set_value(beyond)

    assert get_crossing(collector)["amount"] == beyond


def test_crossing_is_reported_once_until_the_value_crosses_again(collector, card_id, set_value):
    put_target(collector, card_id, 30)
    set_value(25)
    dismiss_crossing(collector, get_crossing(collector))
    set_value(20)
    assert get_crossing(collector) is None
    set_value(35)
    assert get_crossing(collector) is None

    set_value(28)

    assert get_crossing(collector)["amount"] == 28


def test_job_records_a_crossing_that_ends_before_the_app_opens(collector, card_id, set_value):
    put_target(collector, card_id, 30)
    set_value(25)
    jobs.check_watchlists()
    set_value(40)

    assert get_crossing(collector)["amount"] == 25


def test_target_is_compared_in_its_own_currency(collector, card_id, set_value, session):
    add_exchange_rates(session, USD=2)
    put_target(collector, card_id, 15, "EUR")
    set_value(28)

    assert get_crossing(collector)["amount"] == 14


def test_target_without_an_exchange_rate_is_not_compared(collector, card_id, set_value):
    put_target(collector, card_id, 50, "GBP")

    assert get_crossing(collector) is None


def test_removed_target_keeps_the_card(collector, card_id):
    put_target(collector, card_id, 30)
    put_target(collector, card_id, None)

    assert list_cards(collector)[0]["target"] is None


def test_invalid_input_is_refused(collector, card_id):
    assert put_target(collector, card_id, -1).status_code == 422
    assert collector.put("/watchlist/cards/unknown").status_code == 404
    assert collector.delete("/watchlist/cards/%00").status_code == 422
    assert collector.post("/watchlist/refresh?currency=JPY").status_code == 422
    assert collector.post("/watchlist/seen", json={"crossingIds": ["1"]}).status_code == 422


def test_full_watchlist_refuses_another_card(collector, card_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_WATCHED_COUNT", 0)

    assert collector.put(f"/watchlist/cards/{card_id}").json()["code"] == "watchlist_full"


def test_another_user_can_neither_see_nor_change_the_list(collector, card_id, set_value, sign_in):
    put_target(collector, card_id, 30)
    set_value(25)
    expected = list_cards(collector)
    other = sign_in("other@example.com")

    assert put_target(other, card_id, 1).status_code == 404
    other.delete(f"/watchlist/cards/{card_id}")
    dismiss_crossing(other, expected[0]["crossing"])

    assert list_cards(other) == []
    assert list_cards(collector) == expected


def test_watchlist_requires_sign_in(client, card_id):
    assert client.post("/watchlist/refresh").status_code == 401
    assert client.put(f"/watchlist/cards/{card_id}").status_code == 401


def test_account_deletion_removes_the_list(collector, card_id, session):
    collector.put(f"/watchlist/cards/{card_id}").raise_for_status()

    collector.delete("/account").raise_for_status()

    assert session.scalars(select(WatchRecord)).all() == []
