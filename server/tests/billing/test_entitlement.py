import json
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from typer.testing import CliRunner

from waxfolio.accounts.models import User
from waxfolio.billing.receipts import RejectingReceiptVerifier
from waxfolio.cli import cli


def build_receipt(day_count=7):
    expires_at = datetime.now(UTC) + timedelta(days=day_count)
    return json.dumps({"transactionId": "transaction-1", "expiresAt": expires_at.isoformat()})


def post_receipt(client, receipt):
    return client.post("/billing/receipts", json={"receipt": receipt}).json()


def is_pro(client):
    return client.get("/account").json()["isPro"]


def test_accepted_receipt_grants_pro(sign_in):
    assert post_receipt(sign_in(), build_receipt())["isPro"] is True


def test_unverifiable_receipt_is_rejected(sign_in):
    assert post_receipt(sign_in(), "not a receipt")["code"] == "receipt_rejected"


def test_expired_receipt_is_rejected(sign_in):
    assert post_receipt(sign_in(), build_receipt(day_count=-1))["code"] == "receipt_rejected"


def test_production_verifier_rejects_the_development_receipt():
    assert RejectingReceiptVerifier().verify_receipt(build_receipt()) is None


def test_receipt_entitles_one_account_at_a_time(sign_in):
    first, second = sign_in("first@example.com"), sign_in("second@example.com")
    post_receipt(first, build_receipt())

    post_receipt(second, build_receipt())

    assert (is_pro(first), is_pro(second)) == (False, True)


def test_receipt_does_not_shorten_a_longer_grant(sign_in):
    client = sign_in(is_pro=True)
    granted_expiry = client.get("/account").json()["proExpiresAt"]

    assert post_receipt(client, build_receipt(day_count=1))["proExpiresAt"] == granted_expiry


def test_pro_ends_at_its_expiry(sign_in, session):
    client = sign_in(is_pro=True)
    session.execute(update(User).values(pro_expires_at=datetime.now(UTC)))
    session.commit()

    assert is_pro(client) is False


def test_grant_pro_command_entitles_the_account(sign_in):
    client = sign_in("collector@example.com")

    CliRunner().invoke(cli, ["grant-pro", "Collector@example.com"])

    assert is_pro(client) is True


def test_grant_pro_command_refuses_an_unknown_address(session):
    assert CliRunner().invoke(cli, ["grant-pro", "nobody@example.com"]).exit_code == 2
