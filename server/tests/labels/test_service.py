import asyncio

import pytest

from doseleaf.errors import ProviderUnavailableError
from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelNotFoundError, LabelService
from tests.labels.factories import create_drug_record, create_set_id
from tests.providers.fake_provider import FakeProvider, create_page_response

pytestmark = pytest.mark.anyio


def create_reference(number):
    return LabelReference(source="drugLabel", id=create_set_id(number))


async def test_concurrent_lookups_are_all_sent_before_any_response():
    numbers = range(20)
    provider = FakeProvider(*(create_page_response(create_drug_record(n)) for n in numbers))
    provider.can_respond.clear()
    service = LabelService(provider.providers)
    lookups = asyncio.gather(*(service.get_label(create_reference(n)) for n in numbers))
    await provider.wait_for_requests(20)
    provider.can_respond.set()
    assert [label.id for label in await lookups] == [create_set_id(n) for n in numbers]


async def test_a_record_with_another_id_is_not_returned():
    provider = FakeProvider(create_page_response(create_drug_record(2)))
    with pytest.raises(LabelNotFoundError):
        await LabelService(provider.providers).get_label(create_reference(1))


async def test_a_malformed_record_is_a_provider_failure():
    provider = FakeProvider(create_page_response(create_drug_record(1, warnings=[7])))
    with pytest.raises(ProviderUnavailableError):
        await LabelService(provider.providers).get_label(create_reference(1))


@pytest.mark.parametrize(
    ("source", "label_id"),
    [("drugLabel", '" OR *'), ("supplementLabel", "../1"), ("supplementLabel", "1\n")],
)
async def test_an_invalid_id_is_not_sent_to_a_provider(source, label_id):
    provider = FakeProvider()
    with pytest.raises(LabelNotFoundError):
        await LabelService(provider.providers).get_label(LabelReference(source=source, id=label_id))
    assert provider.requests == []
