from uuid import UUID

from fastapi import APIRouter, Response

from waxfolio.accounts.viewer import CurrentViewer
from waxfolio.database import DatabaseSession
from waxfolio.media.service import ImageVariant, load_image
from waxfolio.services import AppServices

router = APIRouter(tags=["media"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/media/{image_id}", response_class=JpegResponse)
def get_image(
    image_id: UUID,
    session: DatabaseSession,
    services: AppServices,
    viewer: CurrentViewer,
    variant: ImageVariant = ImageVariant.FULL,
) -> JpegResponse:
    content = load_image(
        session,
        services.media_store,
        image_id=image_id,
        variant=variant,
        owner_key=viewer.owner_key,
    )
    # The app keeps its own copies and deletes them at sign-out; an HTTP cache would outlive that.
    return JpegResponse(content, headers={"Cache-Control": "no-store"})
