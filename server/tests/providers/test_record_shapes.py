import httpx
import pytest

from doseleaf.errors import ProviderUnavailableError
from tests.providers.fake_provider import FakeProvider, create_page_response

pytestmark = pytest.mark.anyio

with_malformed_label = pytest.mark.parametrize(
    "record",
    [
        {},
        {"set_id": None},
        {"set_id": "b", "openfda": "none"},
        {"set_id": "b", "openfda": {"brand_name": "Calmol"}},
        {"set_id": "b", "active_ingredient": [None]},
    ],
)


@with_malformed_label
async def test_a_malformed_record_is_omitted_but_counted(record):
    page = await FakeProvider(create_page_response({"set_id": "a"}, record)).search()

    assert (page.records, page.total) == ([{"set_id": "a"}], 2)


@with_malformed_label
async def test_a_page_of_only_malformed_records_is_a_failure(record):
    with pytest.raises(ProviderUnavailableError):
        await FakeProvider(create_page_response(record)).search()


async def test_a_null_field_is_valid():
    record = {"set_id": "a", "active_ingredient": None, "openfda": {"brand_name": None}}

    assert (await FakeProvider(create_page_response(record)).search()).records == [record]


async def test_a_malformed_dsld_hit_is_omitted():
    hits = [{"_id": "1", "_source": {}}, {"_id": "2", "_source": {"allIngredients": [None]}}]
    provider = FakeProvider(httpx.Response(200, json={"hits": hits, "stats": {"count": 2}}))

    page = await provider.providers.dsld.search("zinc", size=2)

    assert [hit.id for hit in page.hits] == ["1"]
