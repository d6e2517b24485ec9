import httpx
import pytest

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.settings import ProviderStubSettings
from dev.synthetic_drugs import create_drug, create_maker_name, write_drugs
from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.names import vocabulary_source
from doseleaf.identification.names.vocabulary_source import VocabularySource
from doseleaf.providers.clients import create_providers
from doseleaf.providers.quota import current_client_key
from doseleaf.providers.settings import ProviderSettings
from tests.providers.fake_provider import FakeProvider

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(("api_key", "is_known"), [(None, False), ("key", True)])
async def test_api_key_adds_the_rare_product_names(tmp_path, api_key, is_known):
    drugs = [create_drug(index, create_maker_name(index), "Elmwood Inc.") for index in range(1000)]
    drugs.append(create_drug(1000, "Zyxorafen", "Elmwood Inc."))
    write_drugs(tmp_path, drugs, has_ndc_records=False)
    stub = create_provider_stub(ProviderStubSettings(records_directory=tmp_path))
    settings = ProviderSettings(openfda_api_key=api_key)
    providers = create_providers(settings, httpx.ASGITransport(stub))

    vocabulary = await VocabularySource(providers).get_vocabulary()

    assert ("zyxorafen" in vocabulary) == is_known


async def test_retry_of_a_failed_provider_is_not_waited_for(monkeypatch):
    monkeypatch.setattr(vocabulary_source, "_VOCABULARY_TTL_SECONDS", 0)
    # Only openFDA's client can use this body.
    provider = FakeProvider(httpx.Response(404, json={"error": {"code": "NOT_FOUND"}}))
    source = VocabularySource(provider.providers)
    first_vocabulary = await source.get_vocabulary()
    request_count = len(provider.requests)
    provider.can_respond.clear()

    assert await source.get_vocabulary() is first_vocabulary
    await provider.wait_for_requests(request_count + 1)
    await provider.providers.aclose()


async def test_retries_of_a_failed_first_load_count_against_the_client():
    provider = FakeProvider(httpx.Response(500), openfda_requests_per_minute=40)
    source = VocabularySource(provider.providers)
    current_client_key.set("client")

    for _ in range(10):
        with pytest.raises(ProviderUnavailableError):
            await source.get_vocabulary()

    assert sum(request.url.host == "api.fda.gov" for request in provider.requests) == 16
