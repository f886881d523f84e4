"""The only writers of a user's Pro entitlement."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from waxfolio.accounts.models import User
from waxfolio.accounts.users import build_deleted_error
from waxfolio.billing.models import Entitlement
from waxfolio.billing.receipts import ReceiptVerifier
from waxfolio.database import lock_key
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.live.events import EventType, publish_event


def redeem_receipt(
    session: Session, *, user_id: UUID, receipt: str, verifier: ReceiptVerifier
) -> None:
    purchase = verifier.verify_receipt(receipt)
    if purchase is None or purchase.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.RECEIPT_REJECTED, "receipt proves no active subscription.")
    assign_entitlement(
        session,
        transaction_id=f"store:{purchase.transaction_id}",
        user_id=user_id,
        expires_at=purchase.expires_at,
    )


def grant_pro(session: Session, *, user_id: UUID, day_count: int) -> None:
    expires_at = datetime.now(UTC) + timedelta(days=day_count)
    assign_entitlement(
        session, transaction_id=f"grant:{user_id}", user_id=user_id, expires_at=expires_at
    )


def assign_entitlement(
    session: Session, *, transaction_id: str, user_id: UUID, expires_at: datetime
) -> None:
    """Entitle `user_id`, and withdraw the transaction from an account that held it before."""
    lock_key(session, transaction_id)
    holder_query = select(Entitlement.user_id).filter_by(transaction_id=transaction_id)
    # Locked before the expiry is computed, so that it includes a simultaneous entitlement.
    affected_user_ids = session.scalars(
        select(User.id)
        .where(User.id.in_([user_id, *session.scalars(holder_query)]))
        .order_by(User.id)
        .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    ).all()
    if user_id not in affected_user_ids:
        raise build_deleted_error(user_id)
    session.merge(
        Entitlement(transaction_id=transaction_id, user_id=user_id, expires_at=expires_at)
    )
    latest_expiry = select(func.max(Entitlement.expires_at)).where(Entitlement.user_id == User.id)
    session.execute(
        update(User)
        .where(User.id.in_(affected_user_ids))
        .values(pro_expires_at=latest_expiry.scalar_subquery())
    )
    for affected_user_id in affected_user_ids:
        publish_event(session, EventType.ACCOUNT, user_id=affected_user_id)
