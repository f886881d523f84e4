from fastapi import APIRouter

from waxfolio.accounts.schemas import Account
from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import CurrentUser
from waxfolio.billing import service
from waxfolio.billing.schemas import ReceiptSubmission
from waxfolio.database import DatabaseSession
from waxfolio.services import AppServices

router = APIRouter(tags=["billing"])


@router.post("/billing/receipts")
def redeem_receipt(
    body: ReceiptSubmission, session: DatabaseSession, services: AppServices, viewer: CurrentUser
) -> Account:
    service.redeem_receipt(
        session, user_id=viewer.user_id, receipt=body.receipt, verifier=services.receipt_verifier
    )
    return Account.model_validate(get_user(session, user_id=viewer.user_id))
