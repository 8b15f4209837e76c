"""Converts an uploaded image to the small JPEG that phones download."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from laafi.core.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_BYTES = 60_000
MAX_EDGE_PIXELS = 1024
JPEG_QUALITIES = (80, 65, 50)
DOWNSCALE_FACTOR = 0.85


def compress_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG of at most MAX_STORED_BYTES, without metadata."""
    image = _decode_image(content)
    while True:
        for quality in JPEG_QUALITIES:
            output = BytesIO()
            image.save(output, "JPEG", quality=quality, optimize=True)
            if output.tell() <= MAX_STORED_BYTES:
                return output.getvalue()
        image = ImageOps.scale(image, DOWNSCALE_FACTOR)


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Image.open reads only the header, so this check precedes any pixel allocation.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            return _copy_upright_pixels(image)
    except Image.DecompressionBombError:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE, f"file has more than {MAX_PIXEL_COUNT} pixels"
        ) from None
    # Pillow raises SyntaxError for a malformed PNG chunk, and IndexError for an empty EXIF tag.
    except (IndexError, OSError, SyntaxError, ValueError):
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"file is not a valid image ({', '.join(ACCEPTED_FORMATS)})"
        ) from None


def _copy_upright_pixels(image: Image.Image) -> Image.Image:
    """Composite `image` onto a new white image, which has no metadata for Pillow to write."""
    overlay = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(overlay, mask=overlay)
    # exif_transpose serialises the image's tags again, and fails on those that cameras malform.
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)
