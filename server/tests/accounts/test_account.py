import pytest
from sqlalchemy import Text, cast, func, literal_column, select

from tests.support import build_change, get_page, post_scan, put_changes, save_item
from waxfolio.models import metadata

SIGNED_IN_ROUTES = [
    ("POST", "/auth/signout"),
    ("GET", "/account"),
    ("PATCH", "/account"),
    ("DELETE", "/account"),
    ("POST", "/billing/receipts"),
    ("GET", "/vault"),
    ("PUT", "/vault"),
    ("POST", "/vault/refresh-prices"),
]


def find_tables_mentioning(session, text):
    return [
        table.name
        for table in metadata.sorted_tables
        if session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(literal_column(table.name), Text).contains(text))
        )
    ]


@pytest.fixture
def client_with_data(sign_in):
    client = sign_in(is_pro=True)
    scan = post_scan(client, back="base-back").json()
    save_item(client, scan["candidates"][0]["card"]["id"], scanId=scan["id"])
    snapshot = {"date": "2026-01-01", "totalValue": 40, "currency": "USD", "itemCount": 1}
    put_changes(client, build_change("delete", save_item(client)), snapshots=[snapshot])
    return client


@pytest.mark.parametrize(("method", "path"), SIGNED_IN_ROUTES)
def test_signed_out_device_is_refused(client, method, path):
    assert client.request(method, path, json={}).json()["code"] == "unauthorized"


def test_update_changes_only_the_named_preference(sign_in):
    account = sign_in().patch("/account", json={"currency": "GBP"}).json()

    assert (account["language"], account["currency"]) == ("en", "GBP")


def test_update_leaves_another_account_unchanged(sign_in):
    other = sign_in("other@example.com")

    sign_in().patch("/account", json={"language": "fr"})

    assert other.get("/account").json()["language"] == "en"


def test_deletion_keeps_only_the_id_of_the_user(client_with_data, session):
    user_id = str(client_with_data.user_id)
    assert len(find_tables_mentioning(session, user_id)) >= 10

    client_with_data.delete("/account").raise_for_status()

    assert find_tables_mentioning(session, user_id) == ["deleted_accounts"]
    assert find_tables_mentioning(session, "collector@example.com") == []


def test_deletion_removes_every_image_of_the_user(client_with_data, settings):
    assert len(list(settings.media_directory.rglob("*.jpg"))) == 4

    client_with_data.delete("/account").raise_for_status()

    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_deletion_keeps_the_data_of_another_account(client_with_data, sign_in):
    sign_in("other@example.com").delete("/account").raise_for_status()

    [item] = get_page(client_with_data)["items"]
    assert client_with_data.get(item["imageUrl"]).status_code == 200
