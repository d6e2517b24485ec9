import asyncio
from contextlib import suppress

import httpx
import pytest

from doseleaf.errors import ProviderUnavailableError
from tests.providers.fake_provider import FakeProvider, create_page_response

pytestmark = pytest.mark.anyio


async def test_a_repeated_request_is_cached():
    provider = FakeProvider()
    assert await provider.search() == await provider.search()
    assert len(provider.requests) == 1


async def test_identical_concurrent_requests_share_one_provider_request():
    provider = FakeProvider()
    await asyncio.gather(*(provider.search() for _ in range(20)))
    assert len(provider.requests) == 1


async def test_a_cancelled_caller_does_not_cancel_the_shared_request():
    provider = FakeProvider()
    provider.can_respond.clear()
    first_caller, second_caller = (asyncio.create_task(provider.search()) for _ in range(2))
    await provider.wait_for_requests(1)
    first_caller.cancel()
    provider.can_respond.set()
    assert (await second_caller).total == 1
    assert len(provider.requests) == 1


@pytest.mark.parametrize("failure", [httpx.Response(500), httpx.Response(200, json={})])
async def test_a_failure_is_not_cached(failure):
    provider = FakeProvider(failure, create_page_response({"set_id": "a"}))
    with suppress(ProviderUnavailableError):
        await provider.search()
    assert (await provider.search()).total == 1


async def test_an_expired_entry_is_fetched_again():
    provider = FakeProvider(provider_cache_ttl_seconds=1e-9)
    await provider.search()
    await provider.search()
    assert len(provider.requests) == 2


async def test_the_oldest_entry_is_evicted_at_the_byte_limit():
    response = create_page_response({"set_id": "a", "text": "x" * 60_000})
    provider = FakeProvider(response, provider_cache_bytes=100_000)
    for search in ("a", "b", "b", "a"):
        await provider.search(search)
    assert [request.url.params["search"] for request in provider.requests] == ["(a)", "(b)", "(a)"]


async def test_a_response_larger_than_the_cache_is_returned():
    assert (await FakeProvider(provider_cache_bytes=1).search()).total == 1


async def test_modifying_a_result_does_not_change_the_cache():
    provider = FakeProvider()
    (await provider.search()).records.clear()
    assert (await provider.search()).records == [{"set_id": "a"}]
