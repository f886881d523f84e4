"""A second API process on the same database: shared limits, and recovery when it is killed."""

import json
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from itertools import cycle
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import make_url, text
from websockets.sync.client import connect

from dev.databases import connect_to_cluster
from dev.processes import start_api_process, wait_until
from tests.support import (
    build_change,
    create_card,
    get_page,
    post_scan,
    put_changes,
    run_concurrently,
    save_item,
)


@pytest.fixture(scope="module")
def get_running_api(database_url, tmp_path_factory):
    """A process takes seconds to start, so tests share one until a test kills it."""
    environment = {
        "CODE_REQUESTS_PER_EMAIL_PER_HOUR": "2",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
    }
    api = None
    with ExitStack() as stack:

        def start_unless_running():
            nonlocal api
            if api is None or api.process.poll() is not None:
                api = stack.enter_context(start_api_process(**environment))
            return api

        yield start_unless_running


@pytest.fixture
def second_api(get_running_api):
    return get_running_api()


@pytest.fixture
def client(sign_in):
    return sign_in()


@pytest.fixture
def second_client(client, second_api):
    """The same device and user as `client`, connected to the second process."""
    with httpx.Client(base_url=second_api.url, headers=client.headers, timeout=120) as connected:
        yield connected


def kill_during_request(api, session, *, blocked_table, send_request):
    """Kill `api` while its transaction waits to write `blocked_table`."""
    waiting_locks = text(
        "SELECT count(*) FROM pg_locks WHERE relation = CAST(:name AS regclass) AND NOT granted"
    )
    session.execute(text(f"LOCK TABLE {blocked_table} IN SHARE MODE"))
    with ThreadPoolExecutor() as executor:
        request = executor.submit(send_request)
        wait_until(lambda: session.scalar(waiting_locks, {"name": blocked_table}))
        api.process.kill()
        api.process.wait()
        assert isinstance(request.exception(), httpx.TransportError)
    session.rollback()


@contextmanager
def refuse_database_connections(database_url):
    name = make_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(
            text("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name"),
            {"name": name},
        )
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def test_two_processes_share_the_quota(client, second_client):
    clients = cycle([client, second_client])

    responses = run_concurrently(lambda: post_scan(next(clients)), 6)

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 3}


def test_two_processes_share_rate_limits(client, second_client):
    body = {"email": "new@example.com", "language": "en"}
    for _ in range(2):
        client.post("/auth/request-code", json=body)

    assert second_client.post("/auth/request-code", json=body).json()["code"] == "rate_limited"


def test_edit_through_one_process_is_announced_by_the_other(client, second_api):
    with connect(second_api.url.replace("http", "ws") + "/live") as websocket:
        websocket.send(json.dumps({"token": client.token}))
        websocket.recv(timeout=30)

        save_item(client)

        assert json.loads(websocket.recv(timeout=30)) == {"type": "vault"}


def test_upload_repeated_after_a_kill_counts_once(client, second_client, second_api, session):
    scan_id = uuid4()
    kill_during_request(
        second_api,
        session,
        blocked_table="scan_charges",
        send_request=lambda: post_scan(second_client, scan_id=scan_id),
    )

    scan = post_scan(client, scan_id=scan_id).json()

    assert (scan["status"], scan["quota"]["used"]) == ("identified", 1)


def test_sync_repeated_after_a_kill_stores_each_item_once(
    client, second_client, second_api, session
):
    changes = [build_change("create", cardRefId=create_card(client)) for _ in range(3)]
    kill_during_request(
        second_api,
        session,
        blocked_table="vault_items",
        send_request=lambda: put_changes(second_client, *changes),
    )

    put_changes(client, *changes)

    assert len(get_page(client)["items"]) == 3


def test_database_outage_is_a_retryable_error(client, database_url):
    with refuse_database_connections(database_url):
        response = client.get("/vault")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_service_resumes_after_a_database_outage(client, database_url):
    item_id = save_item(client)
    with refuse_database_connections(database_url):
        client.get("/vault")

    assert [item["id"] for item in get_page(client)["items"]] == [item_id]
