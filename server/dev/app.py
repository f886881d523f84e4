"""The development entry: the real API with the receipt stand-in and raised rate limits."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import PositiveInt, SecretStr

from dev.receipts import FakeReceiptVerifier
from waxfolio.accounts.mail import SmtpMailer
from waxfolio.app import create_app
from waxfolio.logs import configure_logging
from waxfolio.media.stores import create_media_store
from waxfolio.services import Services
from waxfolio.settings import ApiSettings

RAISED_RATE_LIMIT = 100_000


class DevelopmentSettings(ApiSettings):
    signing_secret: SecretStr = SecretStr("development-only-signing-secret-0123456789")
    smtp_port: int = 1025
    code_requests_per_email_per_hour: PositiveInt = RAISED_RATE_LIMIT
    code_requests_per_address_per_hour: PositiveInt = RAISED_RATE_LIMIT
    uncounted_uploads_per_owner_per_hour: PositiveInt = RAISED_RATE_LIMIT
    anonymous_uploads_per_address_per_hour: PositiveInt = RAISED_RATE_LIMIT


def create_development_app() -> FastAPI:
    configure_logging()
    settings = DevelopmentSettings()
    services = Services(
        media_store=create_media_store(settings),
        mailer=SmtpMailer(settings),
        receipt_verifier=FakeReceiptVerifier(),
    )
    app = create_app(settings, services)
    # Only the browser preview is subject to the same-origin policy.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(127\.0\.0\.1|localhost)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
