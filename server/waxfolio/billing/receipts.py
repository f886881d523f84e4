"""The interface to a store's receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    """`transaction_id` stays the same across the renewals of one subscription."""

    transaction_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase that `receipt` proves, or None if the store does not confirm it."""


class RejectingReceiptVerifier:
    """The verifier of a deployment that is connected to no store."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        return None
