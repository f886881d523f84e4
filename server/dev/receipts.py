"""The stand-in for a store: it accepts the receipts that the app's fake Billing writes."""

from pydantic import AwareDatetime, Field, ValidationError

from waxfolio.billing.receipts import VerifiedPurchase
from waxfolio.schemas import ApiModel, SafeText


class FakeReceipt(ApiModel):
    transaction_id: SafeText = Field(max_length=200)
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            parsed = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        return VerifiedPurchase(parsed.transaction_id, parsed.expires_at)
