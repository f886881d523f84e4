import json
import socket
import threading
from urllib.parse import urlparse

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from tests.support import run_concurrently
from waxfolio.http.body_limit import MAX_JSON_BYTES
from waxfolio.main import create_production_app


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_succeeds_without_device_headers(client, path):
    client.headers.clear()

    assert client.get(path).status_code == 200


def test_readiness_fails_without_the_database(client, settings):
    settings.database_url += "_missing"

    assert client.get("/ready").json()["code"] == "service_unavailable"


def test_missing_device_id_is_named(client):
    del client.headers["X-Device-Id"]

    assert client.get("/quota").json()["message"] == "'header.x-device-id': Field required"


def test_unknown_route_has_an_error_code(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_oversized_body_is_refused_before_it_is_sent(api_url):
    with socket.create_connection(("127.0.0.1", urlparse(api_url).port), timeout=30) as connection:
        connection.sendall(b"POST /scans HTTP/1.1\r\nHost: a\r\nContent-Length: 99000000\r\n\r\n")

        assert connection.recv(1024).startswith(b"HTTP/1.1 413")


def test_oversized_chunked_body_is_refused(client):
    response = client.post("/auth/request-code", content=iter([b" " * (MAX_JSON_BYTES + 1)]))

    assert response.json()["code"] == "request_too_large"


def test_response_has_a_request_id(client):
    assert len(client.get("/health").headers["X-Request-Id"]) == 32


def test_logs_hold_no_code_token_or_email_address(sign_in, mailer):
    with capture_logs() as entries:
        client = sign_in("collector@example.com")
        client.get("/cards/search", params={"q": "collector@example.com"})

    log_text = json.dumps(entries)
    assert "/auth/verify" in log_text
    for secret in (mailer.get_latest_code(), client.token, "collector"):
        assert secret not in log_text


def test_production_refuses_to_start_without_a_signing_secret(monkeypatch):
    monkeypatch.delenv("SIGNING_SECRET", raising=False)

    with pytest.raises(ValidationError, match="signing_secret"):
        create_production_app()


def test_more_simultaneous_requests_than_threads_and_connections_all_succeed(client, session):
    session.execute(text("LOCK TABLE scan_charges"))
    release_timer = threading.Timer(2, session.rollback)
    release_timer.start()

    responses = run_concurrently(lambda: client.get("/quota"), 90)

    release_timer.join()
    assert {response.status_code for response in responses} == {200}


def test_unexpected_error_is_logged_with_the_request_id_of_its_response(client, running_app):
    app, _ = running_app
    app.state.services = None

    with capture_logs(processors=[merge_contextvars]) as entries:
        response = client.post(
            "/auth/request-code", json={"email": "a@b.example.com", "language": "en"}
        )

    [failure] = [entry for entry in entries if entry["event"] == "request_failed"]
    assert response.json()["code"] == "internal_error"
    assert failure["request_id"] == response.headers["X-Request-Id"]
