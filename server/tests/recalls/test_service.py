import asyncio
import re
from datetime import date

import httpx
import pytest

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.openfda_dataset import LAST_UPDATED
from dev.provider_stub.record_files import write_records
from dev.provider_stub.settings import ProviderStubSettings
from doseleaf.labels.identity import get_label_identity
from doseleaf.labels.schemas import LabelReference
from doseleaf.providers.clients import create_providers
from doseleaf.providers.openfda import MAX_LIMIT
from doseleaf.providers.settings import ProviderSettings
from doseleaf.recalls.service import RecallService
from tests.recalls.factories import create_label, create_recall, create_supplement

pytestmark = pytest.mark.anyio

NAMING_RECALL = create_recall("NDC 12345-678-90", recall_number="D-9999-2026")
FULL_PAGE = [create_recall("Soap", recall_number=f"D-{index:04}") for index in range(MAX_LIMIT)]


class FakeLabelService:
    def __init__(self, labels):
        self.labels = {label.id: label for label in labels}

    async def get_label(self, reference):
        """Serves supplements, none of which ever arrives."""
        await asyncio.Event().wait()

    async def get_drug_identities(self, set_ids):
        return {key: get_label_identity(self.labels[key]) for key in self.labels.keys() & set_ids}


class InterceptingTransport(httpx.ASGITransport):
    """Serves the stand-in unless `intercept` returns a response."""

    def __init__(self, stub, intercept):
        super().__init__(stub)
        self.intercept = intercept

    async def handle_async_request(self, request):
        return await self.intercept(request) or await super().handle_async_request(request)


def fail_requests(predicate):
    async def intercept(request):
        return httpx.Response(500) if predicate(request.url) else None

    return intercept


@pytest.fixture
def stub(tmp_path):
    return create_provider_stub(ProviderStubSettings(records_directory=tmp_path))


@pytest.fixture
def create_service(tmp_path, stub):
    def create_with_options(recalls=(), labels=None, intercept=None, **options):
        write_records(tmp_path, "drug-enforcement", recalls)
        transport = InterceptingTransport(stub, intercept or fail_requests(lambda url: False))
        providers = create_providers(ProviderSettings(), transport)
        return RecallService(providers, FakeLabelService(labels or [create_label()]), **options)

    return create_with_options


async def check_ids(service, label_ids):
    references = [LabelReference(source="drugLabel", id=label_id) for label_id in label_ids]
    return await service.check_labels(references)


async def check_label(service):
    return (await check_ids(service, ["label"]))[0]


async def test_none_found_has_the_data_date(create_service):
    result = await check_label(create_service([create_recall("Soap")]))

    assert (result.status, result.data_date) == ("noneFound", date.fromisoformat(LAST_UPDATED))


@pytest.mark.parametrize("status", ["Ongoing", "Completed", "Pending"])
async def test_recall_that_is_not_terminated_is_found(create_service, status):
    result = await check_label(create_service([{**NAMING_RECALL, "status": status}]))

    assert result.status == "found"


@pytest.mark.parametrize(
    "description",
    [
        "NDC 12345-678-01",
        "NDC 12345-0678-90",
        "NDC 12345067890",
        "UPC 3 12345 67890 6",
        "UPC 312345678906",
        "Acme Naproxen Sodium",
    ],
)
async def test_terminated_recall_is_listed_but_not_found(create_service, description):
    result = await check_label(create_service([create_recall(description, status="Terminated")]))

    assert result.status == "noneFound"
    assert [recall.is_terminated for recall in result.recalls] == [True]


@pytest.mark.parametrize(
    ("description", "gtin13"),
    [("UPC 0 36000 29145 2", "0036000291452"), ("EAN 4006381333931", "4006381333931")],
)
async def test_terminated_recall_is_listed_by_barcode(create_service, description, gtin13):
    recalls = [create_recall(description, status="Terminated")]

    result = await check_label(create_service(recalls, [create_label(product_codes=[gtin13])]))

    assert [recall.matched_by for recall in result.recalls] == ["code"]


@pytest.mark.parametrize("full_page_count", [1, 4])
async def test_recall_on_a_later_page_is_found(create_service, full_page_count):
    recalls = [
        create_recall("Soap", recall_number=f"D-{index:04}")
        for index in range(full_page_count * MAX_LIMIT)
    ]

    assert (await check_label(create_service([*recalls, NAMING_RECALL]))).status == "found"


async def test_missing_page_gives_not_checked(create_service):
    service = create_service(
        [*FULL_PAGE, NAMING_RECALL], intercept=fail_requests(lambda url: "skip" in url.params)
    )

    result = await check_label(service)

    assert (result.status, result.not_checked_reason) == ("notChecked", "incompleteData")


async def test_repeated_page_gives_not_checked(create_service):
    async def repeat_page(request):
        meta = {"last_updated": LAST_UPDATED, "results": {"total": 2}}
        return httpx.Response(200, json={"meta": meta, "results": FULL_PAGE[:1]})

    result = await check_label(create_service(intercept=repeat_page))

    assert result.not_checked_reason == "incompleteData"


@pytest.mark.parametrize(
    "predicate",
    [
        pytest.param(lambda url: "food" in url.path, id="food endpoint"),
        pytest.param(lambda url: "NOT" in url.params["search"], id="open recalls"),
        pytest.param(lambda url: "NOT" not in url.params["search"], id="terminated recalls"),
    ],
)
async def test_any_failed_search_gives_not_checked(create_service, predicate):
    result = await check_label(create_service(intercept=fail_requests(predicate)))

    assert (result.status, result.not_checked_reason) == ("notChecked", "providerUnavailable")


async def test_found_recall_is_reported_although_another_search_fails(create_service):
    intercept = fail_requests(lambda url: "food" in url.path)

    result = await check_label(create_service([NAMING_RECALL], intercept=intercept))

    assert result.status == "found"


async def test_failure_is_not_cached(create_service, stub):
    service = create_service([NAMING_RECALL])
    stub.settings.unreachable = "recalls"
    await check_label(service)
    stub.settings.unreachable = None

    assert (await check_label(service)).status == "found"


async def test_timeout_gives_not_checked(create_service):
    async def never_respond(request):
        await asyncio.Event().wait()

    result = await check_label(create_service(intercept=never_respond, timeout_seconds=0.01))

    assert (result.status, result.not_checked_reason) == ("notChecked", "providerUnavailable")


async def test_label_that_times_out_does_not_fail_the_others(create_service):
    service = create_service([NAMING_RECALL], timeout_seconds=1)

    references = [
        LabelReference(source="supplementLabel", id="1"),
        LabelReference(source="drugLabel", id="label"),
    ]

    results = await service.check_labels(references)

    assert [result.status for result in results] == ["notChecked", "found"]


async def test_results_follow_request_order_including_repeats(create_service):
    results = await check_ids(create_service(), ["label", "unknown", "label"])

    assert [result.not_checked_reason for result in results] == [None, "labelUnavailable", None]


async def test_label_without_code_or_firm_gives_not_checked(create_service):
    service = create_service(labels=[create_label(maker=None, product_codes=[])])

    assert (await check_label(service)).not_checked_reason == "noIdentifiers"


@pytest.mark.parametrize(
    ("description", "expected_status"),
    [
        ("Naproxen Sodium, ALL NDCs", "notChecked"),
        ("Naproxen Sodium, NDC 12345-999-01", "notChecked"),
        ("Naproxen Sodium, NDC 54321-999-01", "noneFound"),
        ("Soap, ALL NDCs", "noneFound"),
    ],
)
async def test_label_without_firm_cannot_rule_out_a_recall_of_its_name(
    create_service, description, expected_status
):
    service = create_service([create_recall(description)], [create_label(maker=None)])

    assert (await check_label(service)).status == expected_status


async def test_label_with_many_codes_stays_under_the_url_limit(create_service):
    codes = [f"12345-{product}-90" for product in range(600, 680)]
    recalls = [{**NAMING_RECALL, "status": "Terminated"}]

    result = await check_label(create_service(recalls, [create_label(product_codes=codes)]))

    assert (result.status, len(result.recalls)) == ("noneFound", 1)


async def test_twenty_labels_share_their_searches(create_service, stub):
    labels = [
        create_label(id=str(index), product_codes=[f"12345-{index:03}-90"]) for index in range(20)
    ]

    service = create_service(labels=labels)
    await check_ids(service, ["0"])
    stub.request_counts.clear()

    await check_ids(service, [label.id for label in labels])

    assert stub.request_counts == {"/drug/enforcement.json": 1}


async def test_initial_of_a_firm_is_not_searched_as_a_prefix(create_service):
    searches = []

    async def record_search(request):
        searches.append(request.url.params["search"])

    await check_label(create_service([], [create_label(maker="Q. Birch Inc.")], record_search))

    assert set(re.findall(r"recalling_firm:(\S+)", " ".join(searches))) == {"birch*"}


@pytest.mark.parametrize(("dataset", "product_type"), [("drug", "Drugs"), ("food", "Food")])
async def test_terminated_supplement_recall_is_listed_from_either_endpoint(
    create_service, tmp_path, dataset, product_type
):
    service = create_service(labels=[create_supplement()])
    recall = create_recall("UPC 036000291452", status="Terminated", product_type=product_type)
    write_records(tmp_path, f"{dataset}-enforcement", [recall])

    assert len((await check_label(service)).recalls) == 1
