from datetime import datetime
from uuid import UUID

from pydantic import Field

from waxfolio.grading.schemas import ConditionEstimate
from waxfolio.identification.schemas import Identification, IdentificationError
from waxfolio.quota.schemas import Quota
from waxfolio.schemas import ApiModel


class Scan(Identification):
    id: UUID
    created_at: datetime
    image_url: str
    thumbnail_url: str
    back_image_url: str | None
    back_error_code: IdentificationError | None = Field(
        default=None, description="Why the back in this request was not added."
    )
    has_condition_estimate: bool
    condition_estimate: ConditionEstimate | None = Field(description="Pro only.")
    quota: Quota


class CandidatePick(ApiModel):
    card_ref_id: str
