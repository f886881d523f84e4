"""Decodes uploaded photos, and encodes them again without their metadata."""

import struct
import warnings
from io import BytesIO
from typing import BinaryIO

import numpy as np
from numpy.typing import NDArray
from PIL import ExifTags, Image, ImageOps

from waxfolio.errors import ApiError, ErrorCode

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 420
JPEG_QUALITY = 88
UPRIGHT_ORIENTATION = 1

# MAX_PIXEL_COUNT is below the size at which Pillow warns, and such a file is refused.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return the upright RGB image of a JPEG, PNG or WebP file, within MAX_SIDE_PIXELS."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, "The image file exceeds 15 MB.")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.draft("RGB", get_reduced_size(image, MAX_SIDE_PIXELS))
        photo = reduce_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, "The image exceeds 50 megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.IMAGE_UNREADABLE, "The file is not a complete JPEG, PNG or WebP image."
        ) from error
    # exif_transpose writes the other EXIF tags back, which fails on a malformed one.
    photo.getexif()[ExifTags.Base.Orientation] = read_orientation(image)
    return ImageOps.exif_transpose(photo)


def read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except (SyntaxError, ValueError, IndexError, struct.error):  # The EXIF data is malformed.
        return UPRIGHT_ORIENTATION


def get_reduced_size(image: Image.Image, max_side_pixels: int) -> tuple[int, int]:
    """`Image.thumbnail` would round the short side of a thin strip to 0."""
    scale = min(1, max_side_pixels / max(image.size))
    return round(image.width * scale) or 1, round(image.height * scale) or 1


def reduce_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    return image.resize(get_reduced_size(image, max_side_pixels), reducing_gap=2)


def reduce_to_rgb(image: Image.Image) -> Image.Image:
    """Return a new image within MAX_SIDE_PIXELS, without transparency or metadata."""
    if image.mode == "I;16":  # `convert` would clip 16-bit gray values to white.
        image = image.point(lambda value: value / 256)
    has_transparency = image.has_transparency_data
    image = reduce_image(image.convert("RGBA" if has_transparency else "RGB"), MAX_SIDE_PIXELS)
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image if has_transparency else None)
    return photo


def convert_to_bgr_array(image: Image.Image) -> NDArray[np.uint8]:
    return np.frombuffer(image.tobytes("raw", "BGR"), np.uint8).reshape(image.height, -1, 3)


def convert_from_bgr_array(array: NDArray[np.uint8]) -> Image.Image:
    return Image.frombytes("RGB", (array.shape[1], array.shape[0]), array.tobytes(), "raw", "BGR")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return buffer.getvalue()


def create_thumbnail(image: Image.Image) -> Image.Image:
    return reduce_image(image, THUMBNAIL_SIDE_PIXELS)
