"""Decodes an uploaded photo into an upright BGR array of bounded size."""

import io
import struct
from contextlib import suppress

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from doseleaf.text_reading.errors import NotAnImageError, PhotoTooLargeError

MAX_PIXEL_COUNT = 40_000_000
# Just under half of a 12-megapixel photo, which the JPEG decoder can then halve cheaply.
MAX_SIDE_LENGTH = 2000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
TOO_LARGE_MESSAGE = f"The photo has more than {MAX_PIXEL_COUNT} pixels."


def decode_photo(photo: bytes) -> MatLike:
    try:
        with Image.open(io.BytesIO(photo), formats=ACCEPTED_FORMATS) as source:
            # `open` has read only the header.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise PhotoTooLargeError(TOO_LARGE_MESSAGE)
            image = _convert_to_resizable_mode(source)
            image.thumbnail((MAX_SIDE_LENGTH, MAX_SIDE_LENGTH), reducing_gap=1)
            _apply_exif_rotation(image)
            return cv2.cvtColor(np.asarray(_convert_to_rgb(image)), cv2.COLOR_RGB2BGR)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(TOO_LARGE_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise NotAnImageError("The photo is not a complete JPEG, PNG or WebP image.") from error


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    # Pillow resizes these modes without filtering, which breaks up thin strokes.
    return image.convert("RGBA") if image.mode in ("1", "P") else image


def _apply_exif_rotation(image: Image.Image) -> None:
    """Ignores damaged EXIF data, since the reader also finds the text's direction itself."""
    # Errors of the pixel data must not be suppressed.
    image.load()
    with suppress(AttributeError, SyntaxError, TypeError, ValueError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image.convert("RGB")
