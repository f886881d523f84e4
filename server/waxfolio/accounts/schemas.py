from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from waxfolio.schemas import ApiModel, Currency, Language


def normalize_email(email: str) -> str:
    """A mail header would decode an RFC 2047 encoded word into other recipients."""
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email
    language: Language


class CodeVerification(ApiModel):
    """`language` and `currency` become the preferences of an account that this request creates."""

    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    language: Language
    currency: Currency
    previous_account_id: UUID | None = Field(
        default=None, description="The account whose Vault is still on the device."
    )


class Account(ApiModel):
    id: UUID
    email: str
    created_at: datetime
    language: Language
    currency: Currency
    is_pro: bool
    pro_expires_at: datetime | None


class AccountUpdate(ApiModel):
    language: Language | None = None
    currency: Currency | None = None


class SignIn(ApiModel):
    token: str
    account: Account
    is_previous_account_deleted: bool = Field(
        description="Its user deleted `previousAccountId`, so the device must discard that Vault."
    )
