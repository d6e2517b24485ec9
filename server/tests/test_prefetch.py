import asyncio

import httpx
import pytest

from dev.main import StubbedProviderSettings, create_stubbed_providers
from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.settings import ProviderStubSettings
from doseleaf.providers.clients import create_providers

PREFETCHED_PATHS = {
    "/drug/label.json",
    "/dsld/v9/search-filter",
    "/drug/enforcement.json",
    "/food/enforcement.json",
}


async def wait_for_paths(stub, paths):
    async with asyncio.timeout(5):
        while not paths <= stub.request_counts.keys():  # noqa: ASYNC110
            await asyncio.sleep(0)


def test_startup_requests_the_vocabulary_and_the_open_recalls(create_client):
    stub = create_provider_stub(ProviderStubSettings())
    providers = create_providers(StubbedProviderSettings(), httpx.ASGITransport(stub))

    client = create_client(providers=providers, should_prefetch=True)
    client.portal.call(wait_for_paths, stub, PREFETCHED_PATHS)

    assert stub.request_counts.keys() == PREFETCHED_PATHS


@pytest.mark.parametrize("stub_options", [{"unreachable": "all"}, {"latency_ms": 60_000}])
def test_startup_does_not_depend_on_the_providers(create_client, stub_options):
    providers = create_stubbed_providers(ProviderStubSettings(**stub_options))

    client = create_client(providers=providers, should_prefetch=True)

    assert client.get("/health").status_code == 200
