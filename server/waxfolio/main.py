"""The production entry: `uvicorn --factory waxfolio.main:create_production_app`."""

from fastapi import FastAPI

from waxfolio.accounts.mail import SmtpMailer
from waxfolio.app import create_app
from waxfolio.billing.receipts import RejectingReceiptVerifier
from waxfolio.logs import configure_logging
from waxfolio.media.stores import create_media_store
from waxfolio.services import Services
from waxfolio.settings import ApiSettings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ApiSettings()
    services = Services(
        media_store=create_media_store(settings),
        mailer=SmtpMailer(settings),
        receipt_verifier=RejectingReceiptVerifier(),
    )
    return create_app(settings, services)
