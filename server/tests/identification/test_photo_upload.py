import tempfile
from dataclasses import replace

import pytest

from doseleaf.identification.photo_upload import MAX_PHOTO_BYTES, PhotoUploads
from tests.text_reading.fake_reader import FakeTextReader

PATH = "/v1/identifications/photo"


def post_photo(client, content):
    return client.post(PATH, files={"photo": ("label.jpg", content)})


def limit_upload_memory(client, byte_count):
    state = client.app.state
    state.services = replace(state.services, photo_uploads=PhotoUploads(byte_count))


def test_the_largest_photo_reaches_the_reader_without_a_temporary_file(create_client, monkeypatch):
    reader = FakeTextReader()
    client = create_client(text_reader=reader)
    monkeypatch.delattr(tempfile, "TemporaryFile")

    post_photo(client, bytes(MAX_PHOTO_BYTES))

    assert [len(photo) for photo in reader.photos] == [MAX_PHOTO_BYTES]


@pytest.mark.parametrize("size", [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])
def test_refuses_a_larger_photo(client, size):
    response = post_photo(client, bytes(size))

    assert (response.status_code, response.json()["code"]) == (413, "photoTooLarge")


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"photo": "text"}},
        {"files": {"picture": ("label.jpg", b"content")}},
        {"files": {"photo": (None, "not a file")}},
        {"files": [("photo", ("a.jpg", b"a")), ("photo", ("b.jpg", b"b"))]},
        {"content": b"text", "headers": {"content-type": "multipart/form-data"}},
        {"content": b"text", "headers": {"content-type": "multipart/form-data; boundary=x"}},
    ],
)
def test_refuses_a_body_without_exactly_one_photo_file(client, request_options):
    response = client.post(PATH, **request_options)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


def test_refuses_an_upload_beyond_the_memory_limit_with_a_retry_time(client):
    limit_upload_memory(client, 1000)

    response = post_photo(client, bytes(2000))

    assert (response.status_code, response.headers["retry-after"]) == (503, "2")


def test_finished_and_refused_uploads_release_their_memory(client):
    limit_upload_memory(client, 1000)

    statuses = [post_photo(client, bytes(size)).status_code for size in (600, 2000, 600)]

    assert statuses == [200, 503, 200]


def test_openapi_describes_the_photo_field(client):
    body = client.app.openapi()["paths"][PATH]["post"]["requestBody"]

    assert body["content"]["multipart/form-data"]["schema"]["required"] == ["photo"]
