from fastapi import APIRouter

from waxfolio.accounts.viewer import CurrentViewer
from waxfolio.database import DatabaseSession
from waxfolio.quota import service
from waxfolio.quota.schemas import Quota

router = APIRouter(tags=["quota"])


@router.get("/quota")
def get_quota(session: DatabaseSession, viewer: CurrentViewer) -> Quota:
    return service.get_quota(session, viewer=viewer)
