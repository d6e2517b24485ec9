import asyncio

import pytest

from doseleaf.errors import ProviderUnavailableError
from doseleaf.labels.identity import read_drug_identity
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


async def test_identities_of_several_labels_take_one_request():
    provider = FakeProvider(create_page_response(create_drug_record(1), create_drug_record(2)))
    set_ids = [create_set_id(1), create_set_id(2).upper(), create_set_id(3), '" OR *']
    identities = await LabelService(provider.providers).get_drug_identities(set_ids)
    assert (list(identities), len(provider.requests)) == (set_ids[:2], 1)


async def test_a_cached_label_gives_the_same_identity_without_a_request():
    record = create_drug_record(1, {"substance_name": "EXAMPLINE"}, purpose="Pain reliever")
    provider = FakeProvider(create_page_response(record))
    service = LabelService(provider.providers)
    await service.get_label(create_reference(1))
    identities = await service.get_drug_identities([create_set_id(1)])
    assert (list(identities.values()), len(provider.requests)) == ([read_drug_identity(record)], 1)
