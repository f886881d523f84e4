import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support import save_item
from waxfolio.live.events import EventType, publish_event

TIMEOUT_SECONDS = 30


@pytest.fixture
def open_socket(api_url):
    with ExitStack() as stack:

        def open_authenticated_socket(token):
            websocket = stack.enter_context(connect(api_url.replace("http", "ws") + "/live"))
            websocket.send(json.dumps({"token": token}))
            return websocket

        yield open_authenticated_socket


@pytest.fixture
def owner(sign_in):
    return sign_in()


@pytest.fixture
def websocket(open_socket, owner):
    websocket = open_socket(owner.token)
    assert receive_event(websocket) == "vault"
    return websocket


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as raised:
        receive_event(websocket)
    return raised.value.rcvd.code


def test_edit_on_another_device_is_announced(websocket, sign_in):
    save_item(sign_in())

    assert receive_event(websocket) == "vault"


def test_edit_of_another_user_is_not_announced(websocket, sign_in, session):
    save_item(sign_in("other@example.com"))
    publish_event(session, EventType.PRICES)
    session.commit()

    assert receive_event(websocket) == "prices"


def test_invalid_token_closes_the_socket(open_socket):
    assert receive_close_code(open_socket("invalid")) == 1008


def test_sign_out_closes_the_socket(websocket, owner):
    owner.post("/auth/signout")

    assert receive_close_code(websocket) == 1008


def test_lost_database_connection_announces_every_event_type(websocket, session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )

    assert {receive_event(websocket) for _ in EventType} == set(EventType)
