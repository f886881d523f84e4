"""Who makes a request: always a device, and a user when a bearer token is sent."""

import hashlib
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waxfolio.accounts.device_data import transfer_device_data
from waxfolio.accounts.tokens import decode_token_id, get_token_user
from waxfolio.accounts.users import prevent_account_deletion
from waxfolio.database import AppSessionFactory
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.http.dependencies import AppSettings
from waxfolio.scans.records import has_scans

USER_KEY_PREFIX = "user:"
TIME_ZONE_NAMES = available_timezones()


def format_user_key(user_id: UUID) -> str:
    return f"{USER_KEY_PREFIX}{user_id}"


@dataclass(frozen=True)
class Viewer:
    device_key: str
    time_zone: ZoneInfo
    user_id: UUID | None
    is_pro: bool

    @property
    def owner_key(self) -> str:
        """The owner of the scans, images and unlisted cards that this viewer creates and sees."""
        return format_user_key(self.user_id) if self.user_id else self.device_key

    @property
    def local_date(self) -> date:
        return datetime.now(self.time_zone).date()


@dataclass(frozen=True)
class SignedInViewer(Viewer):
    user_id: UUID


async def read_token_id(
    settings: AppSettings,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> UUID | None:
    if credentials is None:
        return None
    signing_secret = settings.signing_secret.get_secret_value()
    return decode_token_id(credentials.credentials, signing_secret=signing_secret)


OptionalTokenId = Annotated[UUID | None, Depends(read_token_id)]


async def require_token_id(token_id: OptionalTokenId) -> UUID:
    if token_id is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "This route requires a bearer token.")
    return token_id


RequiredTokenId = Annotated[UUID, Depends(require_token_id)]


async def read_device(
    x_device_id: Annotated[str, Header(min_length=8, max_length=200)],
    x_time_zone: Annotated[str, Header()],
) -> Viewer:
    device_key = f"device:{hashlib.sha256(x_device_id.encode()).hexdigest()}"
    # A phone can report a zone that is newer than the server's time zone database.
    time_zone = ZoneInfo(x_time_zone if x_time_zone in TIME_ZONE_NAMES else "UTC")
    return Viewer(device_key, time_zone, user_id=None, is_pro=False)


CurrentDevice = Annotated[Viewer, Depends(read_device)]


def get_signed_in_viewer(
    session_factory: AppSessionFactory, token_id: RequiredTokenId, device: CurrentDevice
) -> SignedInViewer:
    # A session of its own returns the connection before a scan waits for a worker.
    with session_factory.begin() as session:
        user = get_token_user(session, token_id=token_id)
        # An upload that was running during sign-in is stored under the device afterwards.
        if has_scans(session, owner_key=device.device_key):
            prevent_account_deletion(session, user_id=user.id)
            transfer_device_data(
                session,
                device_key=device.device_key,
                user_id=user.id,
                user_key=format_user_key(user.id),
            )
    return SignedInViewer(device.device_key, device.time_zone, user.id, user.is_pro)


CurrentUser = Annotated[SignedInViewer, Depends(get_signed_in_viewer)]


def get_viewer(
    session_factory: AppSessionFactory, token_id: OptionalTokenId, device: CurrentDevice
) -> Viewer:
    return get_signed_in_viewer(session_factory, token_id, device) if token_id else device


CurrentViewer = Annotated[Viewer, Depends(get_viewer)]
