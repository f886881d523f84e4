"""Decodes uploaded photos, and encodes them again without their metadata."""

import warnings
from io import BytesIO
from typing import BinaryIO

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from waxfolio.errors import ApiError, ErrorCode

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 420
JPEG_QUALITY = 88

# MAX_PIXEL_COUNT is below the size at which Pillow warns, and such a file is refused.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return the upright RGB image of a JPEG, PNG or WebP file, within MAX_SIDE_PIXELS."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, "The image file exceeds 15 MB.")
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        scale = MAX_SIDE_PIXELS / max(image.size)
        image.draft("RGB", (round(image.width * scale) or 1, round(image.height * scale) or 1))
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, "The image exceeds 50 megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.IMAGE_UNREADABLE, "The file is not a complete JPEG, PNG or WebP image."
        ) from error
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":  # `convert` would clip 16-bit gray values to white.
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:  # `convert` would reveal the colors of transparent pixels.
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def convert_to_bgr_array(image: Image.Image) -> NDArray[np.uint8]:
    return np.frombuffer(image.tobytes("raw", "BGR"), np.uint8).reshape(image.height, -1, 3)


def convert_from_bgr_array(array: NDArray[np.uint8]) -> Image.Image:
    return Image.frombytes("RGB", (array.shape[1], array.shape[0]), array.tobytes(), "raw", "BGR")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return buffer.getvalue()


def create_thumbnail(image: Image.Image) -> Image.Image:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return thumbnail
