from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from laafi.core.errors import ApiError
from laafi.photos.images import compress_photo
from laafi.photos.tests.sample_images import encode_image


def compress_and_open(content):
    return Image.open(BytesIO(compress_photo(content)))


@pytest.fixture
def camera_jpeg():
    """An 80x40 image whose left half is red, with Orientation=6, GPS tags, XMP and a comment."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 22.0, 5.0)}
    return encode_image(image, exif=exif, comment="private", xmp=b"<private/>")


def test_orientation_6_is_rotated_clockwise(camera_jpeg):
    photo = compress_and_open(camera_jpeg)

    assert photo.size == (40, 80)
    assert photo.getpixel((20, 10)) == pytest.approx((255, 0, 0), abs=5)


def test_malformed_exif_tag_does_not_prevent_the_rotation():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Tecno"})
    # Renames the text tag Make (0x010F) to the numeric tag XResolution (0x011A).
    content = encode_image(exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))

    assert compress_and_open(content).size == (40, 80)


def test_metadata_is_removed(camera_jpeg):
    photo = compress_and_open(camera_jpeg)

    assert [marker for marker, _ in photo.applist] == ["APP0"]


def test_incompressible_image_fits_in_60_kb():
    noise = Image.frombytes("RGB", (1024, 1024), Random(0).randbytes(3 * 1024 * 1024))

    assert len(compress_photo(encode_image(noise))) <= 60_000


def test_image_of_50_megapixels_is_downscaled():
    content = encode_image(Image.new("L", (10_000, 5_000)))

    assert compress_and_open(content).size == (1024, 512)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    assert compress_and_open(content).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_accepted_formats_keep_their_colours(image_format, mode):
    content = encode_image(Image.new("RGB", (8, 8), "red").convert(mode), image_format)

    assert compress_and_open(content).getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused(size):
    content = encode_image(Image.new("1", size), "PNG")

    with pytest.raises(ApiError) as refusal:
        compress_photo(content)

    assert refusal.value.code == "image_too_large"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", b"%!PS-Adobe-3.0 EPSF-3.0", encode_image()[:-30]],
    ids=["empty", "svg", "postscript", "truncated"],
)
def test_file_that_is_not_an_image_is_refused(content):
    with pytest.raises(ApiError) as refusal:
        compress_photo(content)

    assert refusal.value.code == "invalid_image"
