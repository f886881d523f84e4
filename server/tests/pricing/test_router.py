import pytest

from tests.catalog.checklists import import_checklist
from tests.pricing.factories import add_exchange_rates, add_sales, get_date
from tests.support import create_card, save_item
from waxfolio.schemas import Grader

PSA_9 = {"grader": "PSA", "grade": 9}


@pytest.fixture
def card_id(session, client):
    import_checklist(session, "Baseball,2020,2020 Topps Chrome,Base,1,Mike Trout,,")
    card_id = create_card(client, year=2020, set="Topps Chrome", cardNumber="1")
    add_sales(session, card_id, [40, 40, 40], days_ago=2)
    add_sales(session, card_id, [150, 150], grader=Grader.PSA, grade=9)
    add_sales(session, card_id, [20], grader=Grader.PSA, grade=4)
    return card_id


def get_quote(client, card_id, **parameters):
    return client.get(f"/cards/{card_id}/price", params=parameters).raise_for_status().json()


def get_sales(client, card_id, **parameters):
    return client.get(f"/cards/{card_id}/sales", params=parameters).raise_for_status().json()


def test_quote_has_the_raw_range_with_its_evidence(client, card_id):
    quote = get_quote(client, card_id)

    assert quote["rawLow"] < quote["rawMid"] == 40 < quote["rawHigh"]
    assert (quote["sampleSize"], quote["lastSoldAt"]) == (3, get_date(2).isoformat())


def test_card_without_sales_has_no_price(client):
    quote = get_quote(client, create_card(client))
    assert (quote["rawMid"], quote["sampleSize"]) == (None, 0)


def test_pro_table_lists_grades_7_to_10_and_lower_grades_that_sold(sign_in, card_id):
    rows = get_quote(sign_in(is_pro=True), card_id)["graded"]

    psa_mids = [
        (r["grade"], r["value"] and r["value"]["mid"]) for r in rows if r["grader"] == "PSA"
    ]
    assert psa_mids == [(10, None), (9, 150), (8, None), (7, None), (4, 20)]


def test_free_viewer_gets_no_graded_values(client, card_id):
    quote = get_quote(client, card_id, **PSA_9)
    assert (quote["graded"], quote["slab"], quote["isGradedWithheld"]) == ([], None, True)


def test_free_viewer_gets_no_graded_sales(client, card_id):
    response = client.get(f"/cards/{card_id}/sales", params=PSA_9)
    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_free_owner_of_a_slab_gets_its_value_and_sales(sign_in, card_id):
    owner = sign_in()
    save_item(owner, card_id, condition="graded", **PSA_9)

    assert get_quote(owner, card_id, **PSA_9)["slab"]["value"]["mid"] == 150
    assert get_sales(owner, card_id, **PSA_9)["saleCount"] == 2


def test_free_owner_of_a_slab_gets_no_other_grade(sign_in, card_id):
    owner = sign_in()
    save_item(owner, card_id, condition="graded", **PSA_9)
    assert get_quote(owner, card_id, grader="PSA", grade=4)["slab"] is None


def test_slab_without_sales_names_the_grade_that_its_estimate_comes_from(sign_in, card_id):
    value = get_quote(sign_in(is_pro=True), card_id, grader="PSA", grade=8)["slab"]["value"]
    assert (value["isEstimate"], value["basis"]) == (True, PSA_9)


def test_sales_are_those_of_the_condition_newest_first(client, card_id):
    sales = get_sales(client, card_id)["sales"]
    expected = [(get_date(days_ago).isoformat(), 40) for days_ago in (2, 3, 4)]
    assert [(sale["soldAt"], sale["price"]) for sale in sales] == expected


def test_history_runs_from_the_first_sale_to_the_current_value(session, client):
    card_id = create_card(client)
    add_sales(session, card_id, [10, 20, 30], days_ago=5)

    history = get_sales(client, card_id)["history"]

    assert history[0] == {"date": get_date(7).isoformat(), "value": 10}
    assert history[-1] == {
        "date": get_date(0).isoformat(),
        "value": get_quote(client, card_id)["rawMid"],
    }


def test_sales_and_history_are_in_the_requested_currency(session, client, card_id):
    add_exchange_rates(session, USD=1.25)
    result = get_sales(client, card_id, currency="EUR")
    assert (result["sales"][0]["price"], result["history"][-1]["value"]) == (32, 32)


def test_exchange_rates_omit_a_currency_without_a_rate(session, client):
    add_exchange_rates(session, USD=1.25)
    assert client.get("/exchange-rates").json()["rates"] == {"EUR": 1, "USD": 1.25}


@pytest.mark.parametrize("route", ["price", "sales"])
def test_unknown_card_is_not_found(client, route):
    assert client.get(f"/cards/unknown/{route}").status_code == 404


@pytest.mark.parametrize("route", ["price", "sales"])
def test_unlisted_card_of_another_device_is_not_found(client, create_client, route):
    card_id = create_card(client)
    assert create_client().get(f"/cards/{card_id}/{route}").status_code == 404


@pytest.mark.parametrize(
    "query",
    ["grader=PSA", "grade=9", "grader=PSA&grade=9.3", "grader=PSA&grade=nan", "currency=JPY"],
)
def test_invalid_query_is_refused(client, query):
    assert client.get(f"/cards/{create_card(client)}/price?{query}").status_code == 422
