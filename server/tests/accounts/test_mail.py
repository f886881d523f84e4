import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.app import DevelopmentSettings
from dev.processes import find_free_port
from waxfolio.accounts.mail import SmtpMailer, build_code_message
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.schemas import Language

MESSAGE = build_code_message(
    sender="Waxfolio <no-reply@example.com>",
    recipient="collector@example.com",
    code="123456",
    language=Language.IT,
)


class Inbox(list):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def inbox(smtp_port):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    yield controller.handler
    controller.stop()


def send_message(**settings):
    asyncio.run(SmtpMailer(DevelopmentSettings(**settings)).send_message(MESSAGE))


def test_message_is_delivered_over_smtp(inbox, smtp_port):
    send_message(smtp_port=smtp_port)

    assert [message["Subject"] for message in inbox] == ["123456 è il tuo codice Waxfolio"]


def test_stopped_smtp_server_is_reported(smtp_port):
    with pytest.raises(ApiError) as raised:
        send_message(smtp_port=smtp_port)

    assert raised.value.code == ErrorCode.MAIL_UNAVAILABLE


def test_password_is_not_sent_to_a_server_without_tls(inbox, smtp_port):
    with pytest.raises(ApiError):
        send_message(smtp_port=smtp_port, smtp_username="waxfolio", smtp_password="password")

    assert inbox == []
