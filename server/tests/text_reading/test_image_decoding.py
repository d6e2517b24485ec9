from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from doseleaf.text_reading.errors import NotAnImageError, PhotoTooLargeError
from doseleaf.text_reading.image_decoding import MAX_SIDE_LENGTH, decode_photo
from tests.text_reading.drawn_photos import encode_image

RED_IMAGE = Image.new("RGB", (40, 20), "red")
BLUE_GREEN_RED = (0, 0, 255)


def encode_rotated_image(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(RED_IMAGE, image_format, exif=exif)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "JPEG"), ("CMYK", "JPEG"), ("RGB", "PNG"), ("P", "PNG"), ("RGBA", "WEBP")],
)
def test_decodes_color_modes_to_bgr(mode, image_format):
    image = decode_photo(encode_image(RED_IMAGE.convert(mode), image_format))

    assert image[10, 20].tolist() == pytest.approx(BLUE_GREEN_RED, abs=3)


@pytest.mark.parametrize(("mode", "value"), [("L", 128), ("LA", (128, 255)), ("I;16", 32768)])
def test_decodes_grayscale_modes(mode, value):
    image = decode_photo(encode_image(Image.new(mode, (4200, 20), value), "PNG"))

    assert image[0, 0].tolist() == [128, 128, 128]


def test_shows_transparent_pixels_as_white():
    image = decode_photo(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert image[0, 0].tolist() == [255, 255, 255]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_applies_exif_rotation(image_format):
    assert decode_photo(encode_rotated_image(image_format)).shape == (40, 20, 3)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("field_type", range(1, 13))
def test_ignores_an_exif_field_of_the_wrong_type(image_format, field_type):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.XResolution] = 72.0
    damaged_exif = exif.tobytes().replace(b"\x01\x1a\0\x05", b"\x01\x1a\0" + bytes([field_type]))

    photo = encode_image(RED_IMAGE, image_format, exif=damaged_exif)

    assert decode_photo(photo).shape == (40, 20, 3)


def test_scales_a_large_photo_down():
    image = decode_photo(encode_image(Image.new("RGB", (4032, 3024))))

    assert max(image.shape) == MAX_SIDE_LENGTH


@pytest.mark.parametrize("content", [b"", b"plain text", encode_image(RED_IMAGE, "GIF")])
def test_refuses_other_content(content):
    with pytest.raises(NotAnImageError):
        decode_photo(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_refuses_a_truncated_file(image_format):
    photo = encode_image(Image.effect_noise((200, 200), 60), image_format)

    with pytest.raises(NotAnImageError):
        decode_photo(photo[: len(photo) // 2])


@pytest.mark.parametrize("size", [(8000, 5001), (20_000, 10_000)])
def test_refuses_too_many_pixels_from_the_header_alone(size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    with pytest.raises(PhotoTooLargeError):
        decode_photo(header)


@pytest.mark.filterwarnings("ignore")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    edits=st.dictionaries(st.integers(0, 700), st.integers(0, 255), max_size=4),
)
def test_a_corrupted_file_is_decoded_or_refused(image_format, edits):
    photo = bytearray(encode_rotated_image(image_format))
    for index, value in edits.items():
        photo[index % len(photo)] = value

    with suppress(NotAnImageError, PhotoTooLargeError):
        assert decode_photo(bytes(photo)).shape[2] == 3
