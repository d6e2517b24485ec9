import logging
from datetime import date

import httpx
import pytest

from doseleaf.errors import ProviderUnavailableError
from tests.providers.fake_provider import FakeProvider, create_page_response

pytestmark = pytest.mark.anyio

UNUSABLE_RESPONSES = {
    "html": httpx.Response(200, text="<html>Gateway</html>"),
    "truncated": httpx.Response(200, text='{"meta": {"results": {"total": 1}}, "results": [{'),
    "html 404": httpx.Response(404, text="<html>Not found</html>"),
    "bad key": httpx.Response(403, json={"error": {"code": "API_KEY_INVALID"}}),
    "server error": httpx.Response(500, json={"error": {"code": "SERVER_ERROR"}}),
    "redirect": httpx.Response(302, headers={"Location": "/moved"}),
    "connection error": httpx.ConnectError("refused"),
}
with_unusable_response = pytest.mark.parametrize(
    "response", UNUSABLE_RESPONSES.values(), ids=UNUSABLE_RESPONSES
)


async def test_search_returns_the_records_and_their_metadata():
    page = await FakeProvider(create_page_response({"set_id": "a"})).search()
    assert (page.records, page.total, page.last_updated) == ([{"set_id": "a"}], 1, date(2026, 3, 4))


async def test_search_is_wrapped_in_parentheses():
    provider = FakeProvider()
    await provider.search("a OR b")
    assert provider.requests[0].url.params["search"] == "(a OR b)"


async def test_not_found_is_an_empty_page():
    page = await FakeProvider(httpx.Response(404, json={"error": {"code": "NOT_FOUND"}})).search()
    assert (page.records, page.total) == ([], 0)


async def test_a_404_with_another_error_code_is_a_failure():
    with pytest.raises(ProviderUnavailableError):
        await FakeProvider(httpx.Response(404, json={"error": {"code": "NO_ROUTE"}})).search()


@with_unusable_response
async def test_an_unusable_openfda_response_is_a_failure(response):
    with pytest.raises(ProviderUnavailableError):
        await FakeProvider(response).search()


@with_unusable_response
async def test_an_unusable_dsld_response_is_a_failure(response):
    with pytest.raises(ProviderUnavailableError):
        await FakeProvider(response).providers.dsld.get_label(1)


@pytest.mark.parametrize("response", [httpx.Response(404, json={}), httpx.Response(200, json={})])
async def test_an_unknown_dsld_label_is_none(response):
    assert await FakeProvider(response).providers.dsld.get_label(1) is None


async def test_a_dsld_error_with_status_200_is_a_failure():
    provider = FakeProvider(httpx.Response(200, json={"errorMessage": "Task timed out"}))
    with pytest.raises(ProviderUnavailableError):
        await provider.providers.dsld.get_label(1)


async def test_a_429_passes_on_retry_after():
    with pytest.raises(ProviderUnavailableError) as error:
        await FakeProvider(httpx.Response(429, headers={"Retry-After": "30"})).search()
    assert error.value.retry_after_seconds == 30


async def test_a_provider_that_never_responds_times_out():
    provider = FakeProvider(provider_timeout_seconds=0.01)
    provider.can_respond.clear()
    with pytest.raises(ProviderUnavailableError, match="timed out"):
        await provider.search()


async def test_an_oversized_response_is_a_failure():
    with pytest.raises(ProviderUnavailableError):
        await FakeProvider(provider_max_response_bytes=10).search()


async def test_each_provider_receives_its_own_api_key():
    provider = FakeProvider(
        create_page_response(),
        httpx.Response(200, json={"id": 1}),
        openfda_api_key="fda-key",
        dsld_api_key="nih-key",
    )
    await provider.search()
    await provider.providers.dsld.get_label(1)
    keys = [request.url.params["api_key"] for request in provider.requests]
    assert keys == ["fda-key", "nih-key"]


async def test_the_query_is_not_logged(caplog):
    caplog.set_level(logging.INFO)
    await FakeProvider().search("brand_name:warfarin")
    assert "warfarin" not in caplog.text
