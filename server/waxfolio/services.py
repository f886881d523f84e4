"""The external services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from waxfolio.accounts.mail import Mailer
from waxfolio.billing.receipts import ReceiptVerifier
from waxfolio.media.stores import MediaStore


@dataclass(frozen=True)
class Services:
    media_store: MediaStore
    mailer: Mailer
    receipt_verifier: ReceiptVerifier


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]
