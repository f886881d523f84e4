from pydantic import Field

from waxfolio.schemas import ApiModel, SafeText


class ReceiptSubmission(ApiModel):
    receipt: SafeText = Field(max_length=100_000)
