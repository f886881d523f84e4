"""The sign-in mail and its delivery."""

import tomllib
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Protocol

import aiosmtplib

from waxfolio.accounts.codes import CODE_LIFETIME_MINUTES
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.schemas import Language
from waxfolio.settings import ApiSettings

TEMPLATES = tomllib.loads(Path(__file__).with_name("sign_in_mail.toml").read_text("utf-8"))
# Below the app's 8 s timeout, so that the app can name the cause.
SMTP_TIMEOUT_SECONDS = 5
IMPLICIT_TLS_PORT = 465


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class SmtpMailer:
    settings: ApiSettings

    async def send_message(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        use_tls = self.settings.smtp_port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=use_tls,
                # A password is never sent without encryption.
                start_tls=bool(password) and not use_tls,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's own text can repeat the recipient's address, which must stay out of logs.
            raise ApiError(
                ErrorCode.MAIL_UNAVAILABLE, f"SMTP delivery failed with {type(error).__name__}."
            ) from None


def build_code_message(
    *, sender: str, recipient: str, code: str, language: Language
) -> EmailMessage:
    template = TEMPLATES[language]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Subject"] = template["subject"].format(code=code)
    message.set_content(template["body"].format(code=code, minutes=CODE_LIFETIME_MINUTES))
    message["Content-Language"] = language.value
    return message
