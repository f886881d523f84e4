from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from waxfolio.accounts.models import User
from waxfolio.database import DatabaseSession

router = APIRouter(tags=["operation"])


@router.get("/health", status_code=HTTPStatus.OK)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.OK)
def check_readiness(session: DatabaseSession) -> None:
    """Succeeds while the database answers and has its tables."""
    session.execute(select(User.id).limit(1))
