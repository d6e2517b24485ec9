"""A transport that answers from a list of responses, for failures that the stand-in lacks."""

import asyncio

import httpx

from doseleaf.providers.clients import create_providers
from doseleaf.providers.settings import ProviderSettings


def create_page_response(*records):
    meta = {"last_updated": "2026-03-04", "results": {"total": len(records)}}
    return httpx.Response(200, json={"meta": meta, "results": list(records)})


class FakeProvider:
    """Sends `responses` in order and repeats the last one, while `can_respond` is set."""

    def __init__(self, *responses, **settings):
        self.requests = []
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self._responses = responses or [create_page_response({"set_id": "a"})]
        self.providers = create_providers(
            ProviderSettings(**settings), httpx.MockTransport(self._respond)
        )

    async def search(self, search="brand_name:a"):
        return await self.providers.openfda.search("drug/label", search, limit=1)

    async def wait_for_requests(self, request_count):
        async with asyncio.timeout(5):
            while len(self.requests) < request_count:  # noqa: ASYNC110
                await asyncio.sleep(0)

    async def _respond(self, request):
        response = self._responses[min(len(self.requests), len(self._responses) - 1)]
        self.requests.append(request)
        await self.can_respond.wait()
        if isinstance(response, Exception):
            raise response
        return response
