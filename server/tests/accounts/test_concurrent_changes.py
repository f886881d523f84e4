"""A request that arrives while another transaction changes its account."""

import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from waxfolio.accounts.service import delete_account
from waxfolio.billing.service import grant_pro
from waxfolio.media.stores import DiskMediaStore

TOMORROW = datetime.now(UTC) + timedelta(days=1)
RECEIPT = {"receipt": json.dumps({"transactionId": "1", "expiresAt": TOMORROW.isoformat()})}
BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def send_before_commit(session, client, method, path, body):
    """Commit `session` once the request waits for one of its locks, and return the response."""
    with ThreadPoolExecutor() as executor:
        response = executor.submit(client.request, method, path, json=body)
        wait_until(lambda: session.scalar(BLOCKED_COUNT_QUERY))
        session.commit()
    return response.result()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/account", {"language": "fr"}),
        ("DELETE", "/account", None),
        ("POST", "/billing/receipts", RECEIPT),
        ("PUT", "/vault", {"changes": [], "snapshots": []}),
        ("POST", "/watchlist/refresh", None),
    ],
)
def test_write_during_account_deletion_is_unauthorized(
    sign_in, session, tmp_path, method, path, body
):
    client = sign_in()
    delete_account(session, user_id=client.user_id, media_store=DiskMediaStore(tmp_path))

    assert send_before_commit(session, client, method, path, body).status_code == 401


def test_receipt_does_not_shorten_a_simultaneous_longer_grant(sign_in, session):
    client = sign_in()
    grant_pro(session, user_id=client.user_id, day_count=30)

    account = send_before_commit(session, client, "POST", "/billing/receipts", RECEIPT).json()

    assert datetime.fromisoformat(account["proExpiresAt"]) > TOMORROW
