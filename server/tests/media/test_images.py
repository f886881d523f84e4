from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.media.images import MAX_FILE_BYTES, decode_photo, encode_jpeg

FORMATS = ["JPEG", "PNG", "WEBP"]
# For each EXIF orientation, how a camera stores the pixels of an upright scene.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_portrait_with_white_top_left():
    image = Image.new("RGB", (60, 100))
    image.paste("white", (0, 0, 30, 30))
    return image


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        decode_photo(BytesIO(content))
    return raised.value.code


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_photo_is_decoded_upright(image_format, orientation):
    stored = create_portrait_with_white_top_left().transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = decode_photo(BytesIO(encode_image(stored, image_format, exif=exif)))

    assert photo.size == (60, 100)
    assert min(photo.getpixel((10, 10))) > 240


@pytest.mark.parametrize("image_format", FORMATS)
def test_malformed_exif_tag_does_not_affect_the_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # Give the text of Make (0x010F) the tag of XResolution (0x011A), which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")
    content = encode_image(Image.new("RGB", (100, 60)), image_format, exif=malformed_exif)

    assert decode_photo(BytesIO(content)).size == (60, 100)


def test_large_photo_is_reduced_to_1600_pixels():
    content = encode_image(Image.new("RGB", (3000, 4000)), "JPEG")

    assert decode_photo(BytesIO(content)).size == (1200, 1600)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (10, 10), (255, 0, 0, 0)), "PNG")

    assert decode_photo(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


def test_sixteen_bit_gray_keeps_its_brightness():
    content = encode_image(Image.fromarray(np.full((10, 10), 32768, np.uint16)), "PNG")

    assert decode_photo(BytesIO(content)).getpixel((0, 0)) == (128, 128, 128)


def test_encoded_photo_has_no_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(
        Image.new("RGB", (9, 9)), "JPEG", exif=exif, comment="private", xmp=b"private"
    )

    assert b"private" not in encode_jpeg(decode_photo(BytesIO(content)))


@pytest.mark.parametrize(
    "content", [b"", b"plain text", encode_image(Image.new("P", (9, 9)), "GIF")]
)
def test_file_of_another_type_is_unreadable(content):
    assert get_error_code(content) == ErrorCode.IMAGE_UNREADABLE


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_unreadable(image_format):
    content = encode_image(Image.effect_noise((200, 200), 50), image_format)

    assert get_error_code(content[: len(content) // 2]) == ErrorCode.IMAGE_UNREADABLE


def test_file_over_15_megabytes_is_too_large():
    assert get_error_code(bytes(MAX_FILE_BYTES + 1)) == ErrorCode.IMAGE_TOO_LARGE


def test_image_over_50_megapixels_is_too_large():
    content = encode_image(Image.new("1", (7100, 7100)), "PNG")

    assert get_error_code(content) == ErrorCode.IMAGE_TOO_LARGE
