from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from waxfolio.schemas import ApiModel, Currency, Language

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: Email
    language: Language


class CodeVerification(ApiModel):
    """`language` and `currency` become the preferences of an account that this request creates."""

    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    language: Language
    currency: Currency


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
