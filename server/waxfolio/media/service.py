"""Stored photos and their thumbnails, which only their owner can read."""

from enum import StrEnum
from io import BytesIO
from uuid import UUID, uuid4

import structlog
from PIL.Image import Image
from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.orm import Session

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.media.images import create_thumbnail, decode_photo, encode_jpeg
from waxfolio.media.models import StoredImage
from waxfolio.media.stores import MediaStore

logger = structlog.get_logger()


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def format_file_name(image_id: UUID, variant: ImageVariant) -> str:
    return f"{image_id}-{variant}.jpg"


def format_image_url(image_id: UUID) -> str:
    return f"/media/{image_id}"


def format_thumbnail_url(image_id: UUID) -> str:
    return f"/media/{image_id}?variant={ImageVariant.THUMBNAIL}"


def register_image(session: Session, *, owner_key: str) -> UUID:
    image = StoredImage(id=uuid4(), owner_key=owner_key)
    session.add(image)
    return image.id


def save_image_files(store: MediaStore, *, image_id: UUID, photo: Image, card: Image) -> None:
    """Store `photo`, and a thumbnail of `card`, which is the part of it that shows the card."""
    store.save_file(format_file_name(image_id, ImageVariant.FULL), encode_jpeg(photo))
    thumbnail = encode_jpeg(create_thumbnail(card))
    store.save_file(format_file_name(image_id, ImageVariant.THUMBNAIL), thumbnail)


def find_image_file(store: MediaStore, *, image_id: UUID, variant: ImageVariant) -> bytes | None:
    """Return None if the store has lost the file. Unlike an outage, that is permanent."""
    try:
        return store.load_file(format_file_name(image_id, variant))
    except FileNotFoundError:
        logger.error("image_file_missing", image_id=str(image_id), variant=variant)
        return None


def find_photo(store: MediaStore, *, image_id: UUID) -> Image | None:
    """Return the decoded full-size photo, or None if its file is lost or damaged."""
    content = find_image_file(store, image_id=image_id, variant=ImageVariant.FULL)
    if content is None:
        return None
    try:
        return decode_photo(BytesIO(content))
    except ApiError:
        logger.error("image_file_damaged", image_id=str(image_id))
        return None


def load_image(
    session: Session, store: MediaStore, *, image_id: UUID, variant: ImageVariant, owner_key: str
) -> bytes:
    image = session.get(StoredImage, image_id)
    is_owner = image is not None and image.owner_key == owner_key
    content = find_image_file(store, image_id=image_id, variant=variant) if is_owner else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"There is no image {image_id}.")
    return content


def transfer_images(session: Session, *, from_owner_key: str, to_owner_key: str) -> None:
    session.execute(
        update(StoredImage)
        .where(StoredImage.owner_key == from_owner_key)
        .values(owner_key=to_owner_key)
    )


def delete_images(session: Session, store: MediaStore, *, condition: ColumnElement[bool]) -> None:
    """Delete the matching images. If a file deletion fails, the rollback allows another attempt."""
    for image_id in session.scalars(delete(StoredImage).where(condition).returning(StoredImage.id)):
        for variant in ImageVariant:
            store.delete_file(format_file_name(image_id, variant))


def delete_owner_images(session: Session, store: MediaStore, *, owner_key: str) -> None:
    delete_images(session, store, condition=StoredImage.owner_key == owner_key)
