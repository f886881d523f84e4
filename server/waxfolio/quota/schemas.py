import datetime

from waxfolio.schemas import ApiModel


class Quota(ApiModel):
    date: datetime.date
    used: int
    limit: int
