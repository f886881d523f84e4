from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from waxfolio.accounts import service
from waxfolio.accounts.codes import redeem_code
from waxfolio.accounts.mail import build_code_message
from waxfolio.accounts.schemas import Account, AccountUpdate, CodeRequest, CodeVerification, SignIn
from waxfolio.accounts.tokens import get_token_user, revoke_token
from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import CurrentUser, CurrentViewer, RequiredTokenId
from waxfolio.database import AppSessionFactory, DatabaseSession
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.http.dependencies import AppSettings, ClientAddress
from waxfolio.live.events import EventType, publish_event
from waxfolio.services import AppServices

router = APIRouter(tags=["accounts"])


@router.post("/auth/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: CodeRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
) -> None:
    # A slow SMTP server must occupy no lock, database connection or thread.
    def start_sign_in() -> str:
        with session_factory.begin() as session:
            return service.start_sign_in(
                session, email=body.email, client_address=client_address, settings=settings
            )

    def cancel_sign_in() -> None:
        with session_factory.begin() as session:
            service.cancel_sign_in(session, email=body.email)

    code = await run_in_threadpool(start_sign_in)
    message = build_code_message(
        sender=settings.mail_sender, recipient=body.email, code=code, language=body.language
    )
    try:
        await services.mailer.send_message(message)
    except ApiError:
        await run_in_threadpool(cancel_sign_in)
        raise


@router.post("/auth/verify")
def verify_code(
    body: CodeVerification, session: DatabaseSession, settings: AppSettings, viewer: CurrentViewer
) -> SignIn:
    if not redeem_code(session, email=body.email, code=body.code):
        session.commit()  # The failed attempt must count, although the request fails.
        raise ApiError(ErrorCode.CODE_INCORRECT, "The code does not match.")
    return service.complete_sign_in(
        session,
        verification=body,
        device_key=viewer.device_key,
        signing_secret=settings.signing_secret.get_secret_value(),
    )


@router.post("/auth/signout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: DatabaseSession, token_id: RequiredTokenId) -> None:
    # CurrentUser would move the device's scans to the account. After an offline sign-out this
    # request arrives late, when those scans may be another person's.
    user = get_token_user(session, token_id=token_id)
    revoke_token(session, token_id=token_id)
    publish_event(session, EventType.ACCOUNT, user_id=user.id)


@router.get("/account")
def get_account(session: DatabaseSession, viewer: CurrentUser) -> Account:
    return Account.model_validate(get_user(session, user_id=viewer.user_id))


@router.patch("/account")
def update_account(body: AccountUpdate, session: DatabaseSession, viewer: CurrentUser) -> Account:
    return service.update_account(session, user_id=viewer.user_id, update=body)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: DatabaseSession, services: AppServices, viewer: CurrentUser) -> None:
    service.delete_account(session, user_id=viewer.user_id, media_store=services.media_store)
