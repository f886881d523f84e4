"""The base model and the value types that several packages share."""

import re
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_AMOUNT = Decimal(100_000_000)
CENT = Decimal("0.01")
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Sport(StrEnum):
    BASKETBALL = "basketball"
    FOOTBALL = "football"
    BASEBALL = "baseball"
    HOCKEY = "hockey"
    SOCCER = "soccer"
    RACING = "racing"
    OTHER = "other"


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"
    IT = "it"
    PT = "pt"
    ES = "es"


class Grader(StrEnum):
    PSA = "PSA"
    BGS = "BGS"
    SGC = "SGC"
    CGC = "CGC"
    OTHER = "other"


def check_storable_text(text: str) -> str:
    """Reject the characters that PostgreSQL cannot store in a text or JSONB value."""
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text must not contain NUL or an unpaired surrogate")
    return text


SafeText = Annotated[str, AfterValidator(check_storable_text)]
Grade = Annotated[float, Field(ge=1, le=10, multiple_of=0.5)]
Amount = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]


def round_amount(amount: Decimal | float) -> Decimal:
    return Decimal(amount).quantize(CENT, ROUND_HALF_UP)


class Money(ApiModel):
    amount: Annotated[Amount, Field(ge=0, le=MAX_AMOUNT), AfterValidator(round_amount)]
    currency: Currency
