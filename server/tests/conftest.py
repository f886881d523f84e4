"""Tests talk HTTP to the real API, which runs in a thread on a temporary PostgreSQL database."""

import hashlib
import re
import socket
import ssl
import threading
from contextlib import ExitStack
from uuid import UUID, uuid4

import httpx
import pytest
import uvicorn
from hypothesis import settings as hypothesis_settings

from dev.app import DevelopmentSettings
from dev.databases import create_temporary_database
from dev.processes import wait_until
from dev.receipts import FakeReceiptVerifier
from dev.seed_catalog import import_seed_catalog
from waxfolio.app import create_app
from waxfolio.billing.service import grant_pro
from waxfolio.database import get_session_factory
from waxfolio.logs import configure_logging
from waxfolio.media.stores import DiskMediaStore
from waxfolio.models import metadata
from waxfolio.recognition.reader import CardReader
from waxfolio.services import Services

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

# Without a shared context, each client would load the certificate bundle again.
SSL_CONTEXT = ssl.create_default_context()


class InMemoryMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1]["Subject"])[0]


class CachingCardReader(CardReader):
    """The real reader. Many tests upload the same few photos, so it reads each one once."""

    def __init__(self):
        super().__init__()
        self.readings_by_digest = {}

    def read_side(self, image):
        digest = hashlib.sha1(image.tobytes()).digest()
        if digest not in self.readings_by_digest:
            self.readings_by_digest[digest] = super().read_side(image)
        return self.readings_by_digest[digest]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url, pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", url)
        yield url


@pytest.fixture
def session(database_url):
    """A session whose commits are real. Every table is emptied after the test."""
    session_factory = get_session_factory(database_url)
    with session_factory() as session:
        yield session
    with session_factory.begin() as cleanup_session:
        for table in reversed(metadata.sorted_tables):
            cleanup_session.execute(table.delete())


@pytest.fixture
def seed_catalog(session):
    import_seed_catalog(session)
    session.commit()


@pytest.fixture
def settings(database_url, tmp_path, monkeypatch):
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
    return DevelopmentSettings()


@pytest.fixture
def mailer():
    return InMemoryMailer()


@pytest.fixture(scope="session")
def running_app(database_url):
    configure_logging()
    app = create_app(DevelopmentSettings(), services=None)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=600))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started)
        app.state.card_reader = CachingCardReader()
        yield app, f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def api_url(running_app, session, settings, mailer):
    """The API's address. It uses this test's settings, mailer and media directory."""
    app, url = running_app
    app.state.settings = settings
    app.state.services = Services(
        DiskMediaStore(settings.media_directory), mailer, FakeReceiptVerifier()
    )
    return url


@pytest.fixture
def create_client(api_url):
    """Return a function that makes the client of a new, signed-out device."""
    with ExitStack() as stack:

        def create():
            headers = {"X-Device-Id": str(uuid4()), "X-Time-Zone": "UTC"}
            client = httpx.Client(
                base_url=api_url, headers=headers, timeout=120, verify=SSL_CONTEXT
            )
            return stack.enter_context(client)

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def sign_in(create_client, mailer, session):
    """Return a function that signs in on `client`, or on a new device."""

    def sign_in_client(email="collector@example.com", is_pro=False, client=None):
        client = client or create_client()
        client.post("/auth/request-code", json={"email": email, "language": "en"})
        verification = {"email": email, "language": "en", "currency": "USD"}
        response = client.post(
            "/auth/verify", json=verification | {"code": mailer.get_latest_code()}
        )
        client.token = response.raise_for_status().json()["token"]
        client.user_id = UUID(response.json()["account"]["id"])
        client.headers["Authorization"] = f"Bearer {client.token}"
        if is_pro:
            grant_pro(session, user_id=client.user_id, day_count=30)
            session.commit()
        return client

    return sign_in_client
