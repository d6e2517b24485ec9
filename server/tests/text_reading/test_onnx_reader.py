import asyncio
import os

import cv2
import numpy as np
import pytest
from PIL import Image, ImageFilter

from doseleaf.text_reading.onnx_reader import create_text_reader
from doseleaf.text_reading.settings import TextReadingSettings
from tests.text_reading.drawn_photos import draw_label, draw_upc, encode_image

pytestmark = pytest.mark.skipif(
    "OCR_MODEL_DIRECTORY" not in os.environ, reason="OCR_MODEL_DIRECTORY is not set"
)

LABEL_LINES = [("IBUPROFEN", 110), ("Pain Reliever", 50), ("200 mg tablets", 44)]
SMALL_PRINT = [(f"Keep this carton for important information {index}", 20) for index in range(9)]


@pytest.fixture(scope="module")
def reader():
    return create_text_reader(TextReadingSettings())


def read_image(reader, image, *, is_sufficient=bool):
    return asyncio.run(reader.read_text(encode_image(image, quality=90), is_sufficient))


def list_texts(photo_text):
    return [line.text.replace(" ", "") for line in photo_text.lines]


@pytest.mark.parametrize("degrees", [0, 25, -40, 90, 180, 270])
def test_reads_a_label_at_any_angle(reader, degrees):
    image = draw_label(*LABEL_LINES).rotate(degrees, Image.BICUBIC, expand=True, fillcolor="gray")

    assert set(list_texts(read_image(reader, image))) == {
        "IBUPROFEN",
        "PainReliever",
        "200mgtablets",
    }


def test_gives_upright_positions_for_an_upside_down_label(reader):
    lines = read_image(reader, draw_label(*LABEL_LINES).rotate(180)).lines

    assert min(lines, key=lambda line: line.center_y).text == "IBUPROFEN"


def test_reads_a_curved_line(reader):
    pixels = np.asarray(draw_label(("", 100), ("Diphenhydramine Hydrochloride", 46)))
    y, x = np.mgrid[:700, :900].astype(np.float32)
    curved = cv2.remap(
        pixels, x, y + ((x - 450) / 45) ** 2, cv2.INTER_LINEAR, None, cv2.BORDER_REPLICATE
    )

    assert list_texts(read_image(reader, Image.fromarray(curved))) == [
        "DiphenhydramineHydrochloride"
    ]


def test_leaves_small_print_unread_once_the_lines_suffice(reader):
    image = draw_label(*LABEL_LINES, *SMALL_PRINT, size=(900, 900))

    assert len(read_image(reader, image).lines) < len(LABEL_LINES) + len(SMALL_PRINT) / 2


def test_reads_small_print_while_the_lines_do_not_suffice(reader):
    image = draw_label(*LABEL_LINES, *SMALL_PRINT, size=(900, 900))

    texts = list_texts(read_image(reader, image, is_sufficient=lambda lines: False))

    assert "Keepthiscartonforimportantinformation8" in texts


def test_reads_a_small_ndc_even_when_the_name_suffices(reader):
    image = draw_label(("NDC 99001-103-50", 16), *LABEL_LINES, *SMALL_PRINT, size=(900, 1000))

    assert "NDC99001-103-50" in list_texts(read_image(reader, image))


def test_decodes_a_barcode(reader):
    image = draw_upc(draw_label(*LABEL_LINES), "099001103506")

    assert [code[-12:] for code in read_image(reader, image).barcodes] == ["099001103506"]


def test_returns_no_lines_for_a_blurry_photo(reader):
    text = read_image(reader, draw_label(*LABEL_LINES).filter(ImageFilter.GaussianBlur(7)))

    assert (text.is_blurry, text.lines) == (True, ())


@pytest.mark.parametrize("size", [(1, 1), (3000, 2), (3, 3000), (300, 300)])
def test_finds_no_text_in_noise_of_any_shape(reader, size):
    noise = np.random.default_rng(0).integers(0, 256, size[::-1], np.uint8)

    assert not read_image(reader, Image.fromarray(noise)).lines


def test_a_drawn_label_reaches_its_record_through_the_api(reader, create_client):
    photo = encode_image(draw_label(("NDC 99001-103-50", 30), *LABEL_LINES))
    client = create_client(text_reader=reader)

    result = client.post("/v1/identifications/photo", files={"photo": ("a.jpg", photo)}).json()

    assert (result["status"], result["label"]["maker"]) == ("match", "Sample Labs")


def test_the_api_names_a_file_that_is_not_an_image(reader, create_client):
    client = create_client(text_reader=reader)

    response = client.post("/v1/identifications/photo", files={"photo": ("a.jpg", b"text")})

    assert (response.status_code, response.json()["code"]) == (422, "notAnImage")
