import asyncio
import itertools

import pytest

from doseleaf.http.input_guard import MAX_JSON_BYTES, MAX_JSON_DEPTH
from tests.http.asgi_client import create_asgi_client

pytestmark = pytest.mark.anyio

JSON_HEADERS = {"Content-Type": "application/json"}
PHOTO_PATH = "/v1/identifications/photo"


@pytest.fixture
def post_body(create_policy_app):
    def post_content(content, **settings):
        client = create_asgi_client(create_policy_app(**settings))
        return client.post("/echo", content=content, headers=JSON_HEADERS)

    return post_content


async def stream_chunks(chunks):
    for chunk in chunks:
        yield chunk


def create_nested_json(depth):
    return '{"a":' * depth + "1" + "}" * depth


async def test_chunked_body_reaches_the_route_whole(post_body):
    response = await post_body(stream_chunks([b'{"a":', b'"\\ud83d\\udc8a"}']))
    assert response.json() == {"a": "💊"}


@pytest.mark.parametrize(("size", "status"), [(MAX_JSON_BYTES, 200), (MAX_JSON_BYTES + 1, 413)])
async def test_json_size_is_limited(post_body, size, status):
    assert (await post_body("{}".ljust(size))).status_code == status


async def test_endless_chunked_json_is_refused(post_body):
    response = await post_body(stream_chunks(itertools.repeat(b" " * 4096)))
    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")


async def test_stalled_body_times_out(post_body):
    async def stream_stalled_body():
        yield b"{"
        await asyncio.Event().wait()

    response = await post_body(stream_stalled_body(), body_timeout_seconds=0.01)
    assert (response.status_code, response.json()["code"]) == (408, "requestTimeout")


@pytest.mark.parametrize(
    ("depth", "status"), [(MAX_JSON_DEPTH, 200), (MAX_JSON_DEPTH + 1, 422), (40_000, 422)]
)
async def test_json_depth_is_limited(post_body, depth, status):
    assert (await post_body(create_nested_json(depth))).status_code == status


@pytest.mark.parametrize(
    "content",
    [
        b'{"a":["x\\u0000"]}',
        b'{"a":"\\ud800"}',
        b'{"a":"\xff"}',
        b'{"a":NaN}',
        b'{"a":' + b"9" * 5000 + b"}",
        b'{"a":',
    ],
    ids=["nul", "lone surrogate", "invalid utf-8", "nan", "huge number", "truncated"],
)
async def test_unusable_json_is_refused(post_body, content):
    response = await post_body(content)
    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


async def test_nul_in_a_path_is_refused(create_policy_app):
    response = await create_asgi_client(create_policy_app()).get("/v1/labels/drugLabel/a%00")
    assert response.status_code == 422


async def test_photo_can_exceed_the_json_limit(client):
    photo = b"x" * (10 * 1024 * 1024)
    response = await create_asgi_client(client.app).post(PHOTO_PATH, files={"photo": photo})
    assert response.status_code == 200


async def test_endless_chunked_photo_is_refused(client):
    part_header = b'--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n'
    response = await create_asgi_client(client.app).post(
        PHOTO_PATH,
        content=stream_chunks(itertools.chain([part_header], itertools.repeat(b"x" * 65_536))),
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )
    assert (response.status_code, response.json()["code"]) == (413, "photoTooLarge")


@pytest.mark.parametrize(("text_length", "encoding"), [(10, None), (5000, "gzip")])
async def test_only_large_responses_are_compressed(post_body, text_length, encoding):
    response = await post_body(f'{{"a":"{"x" * text_length}"}}')
    assert response.headers.get("Content-Encoding") == encoding
