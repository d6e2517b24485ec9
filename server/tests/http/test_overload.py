import asyncio

import pytest

from tests.http.asgi_client import create_asgi_client

pytestmark = pytest.mark.anyio


@pytest.fixture
def limited_client(create_policy_app):
    return create_asgi_client(create_policy_app(max_concurrent_requests=1))


@pytest.fixture
async def pending_request(limited_client):
    started = asyncio.Event()

    async def stream_stalled_body():
        started.set()
        await asyncio.Event().wait()
        yield b""

    request = asyncio.create_task(limited_client.post("/echo", content=stream_stalled_body()))
    await started.wait()
    yield request
    request.cancel()


@pytest.mark.usefixtures("pending_request")
async def test_excess_request_gets_503_with_retry_after(limited_client):
    response = await limited_client.get("/client-key")
    assert (response.status_code, response.json()["code"]) == (503, "serverBusy")
    assert response.headers["Retry-After"] == "2"


@pytest.mark.usefixtures("pending_request")
async def test_health_is_answered_during_overload(limited_client):
    assert (await limited_client.get("/health")).json() == {"status": "ok"}


async def test_cancelled_request_frees_its_slot(limited_client, pending_request):
    pending_request.cancel()
    await asyncio.wait([pending_request])
    assert (await limited_client.get("/client-key")).status_code == 200
