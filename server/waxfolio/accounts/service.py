"""Signing in and deleting an account, which span the other packages' data."""

from uuid import UUID

from sqlalchemy.orm import Session

from waxfolio.accounts.codes import create_code, delete_code
from waxfolio.accounts.device_data import transfer_device_data
from waxfolio.accounts.models import DeletedAccount
from waxfolio.accounts.schemas import Account, AccountUpdate, CodeVerification, SignIn
from waxfolio.accounts.tokens import issue_token
from waxfolio.accounts.users import get_or_create_user, get_user, is_account_deleted
from waxfolio.accounts.viewer import format_user_key
from waxfolio.catalog.unlisted import delete_unlisted_cards
from waxfolio.live.events import EventType, publish_event
from waxfolio.media.service import delete_owner_images
from waxfolio.media.stores import MediaStore
from waxfolio.rate_limits.service import count_request, refund_request
from waxfolio.scans.records import delete_owner_scans
from waxfolio.settings import ApiSettings


def format_email_limit_key(email: str) -> str:
    return f"code-email:{email}"


def start_sign_in(
    session: Session, *, email: str, client_address: str, settings: ApiSettings
) -> str:
    """Return the code to mail. The work is the same whether or not the account exists."""
    count_request(
        session,
        key=f"code-address:{client_address}",
        hourly_limit=settings.code_requests_per_address_per_hour,
    )
    count_request(
        session,
        key=format_email_limit_key(email),
        hourly_limit=settings.code_requests_per_email_per_hour,
    )
    return create_code(session, email=email)


def cancel_sign_in(session: Session, *, email: str) -> None:
    """Withdraw a code that was not delivered, so that an SMTP outage locks nobody out."""
    refund_request(session, key=format_email_limit_key(email))
    delete_code(session, email=email)


def complete_sign_in(
    session: Session, *, verification: CodeVerification, device_key: str, signing_secret: str
) -> SignIn:
    """Issue a token, and move what the device scanned while signed out to the account."""
    user = get_or_create_user(
        session,
        email=verification.email,
        language=verification.language,
        currency=verification.currency,
    )
    transfer_device_data(
        session, device_key=device_key, user_id=user.id, user_key=format_user_key(user.id)
    )
    token = issue_token(session, user_id=user.id, signing_secret=signing_secret)
    is_deleted = is_account_deleted(session, user_id=verification.previous_account_id)
    return SignIn(
        token=token, account=Account.model_validate(user), is_previous_account_deleted=is_deleted
    )


def update_account(session: Session, *, user_id: UUID, update: AccountUpdate) -> Account:
    user = get_user(session, user_id=user_id, lock=True)
    user.language = update.language or user.language
    user.currency = update.currency or user.currency
    publish_event(session, EventType.ACCOUNT, user_id=user_id)
    return Account.model_validate(user)


def delete_account(session: Session, *, user_id: UUID, media_store: MediaStore) -> None:
    """Delete the user's rows and images, and record its id. Tables with a `user_id` cascade."""
    user = get_user(session, user_id=user_id, lock=True)
    user_key = format_user_key(user_id)
    delete_code(session, email=user.email)
    session.delete(user)
    session.add(DeletedAccount(id=user_id))
    delete_owner_scans(session, owner_key=user_key)
    delete_unlisted_cards(session, owner_key=user_key)
    delete_owner_images(session, media_store, owner_key=user_key)
    publish_event(session, EventType.ACCOUNT, user_id=user_id)
