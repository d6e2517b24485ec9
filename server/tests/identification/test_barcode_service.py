import asyncio

import httpx
import pytest

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.record_files import write_records
from dev.provider_stub.settings import ProviderStubSettings
from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelService
from doseleaf.product_codes import convert_ndc_to_upc
from doseleaf.providers.clients import create_providers
from doseleaf.providers.settings import ProviderSettings
from tests.labels.factories import create_drug_record, create_set_id, create_supplement_record
from tests.providers.fake_provider import FakeProvider

pytestmark = pytest.mark.anyio

UPC = "042100005264"
NDC = "54321-678-90"
NDC_UPC = convert_ndc_to_upc(NDC)


def create_product(package_ndc, strength, label_number=1):
    return {
        "product_id": package_ndc,
        "product_ndc": package_ndc.rpartition("-")[0],
        "brand_name": "Examplex",
        "dosage_form": "TABLET",
        "active_ingredients": [{"name": "EXAMPLINE", "strength": strength}],
        "packaging": [{"package_ndc": package_ndc}],
        "openfda": {"spl_set_id": [create_set_id(label_number)]},
    }


@pytest.fixture
def requested_paths():
    return []


@pytest.fixture
def create_services(tmp_path, requested_paths):
    def create_with_options(drugs=(), products=(), supplements=(), failing_path=None):
        write_records(tmp_path, "drug-labels", drugs)
        write_records(tmp_path, "drug-ndc", products)
        write_records(tmp_path, "dsld-labels", supplements)
        stub = httpx.ASGITransport(
            create_provider_stub(ProviderStubSettings(records_directory=tmp_path))
        )

        async def forward_request(request):
            requested_paths.append(request.url.path)
            if failing_path and failing_path in str(request.url):
                return httpx.Response(503)
            return await stub.handle_async_request(request)

        providers = create_providers(ProviderSettings(), httpx.MockTransport(forward_request))
        labels = LabelService(providers)
        return BarcodeService(providers, labels), labels

    return create_with_options


@pytest.fixture
def identify_barcode(create_services):
    return lambda code, **records: create_services(**records)[0].identify_barcode(code)


@pytest.mark.parametrize(
    "code", [UPC, f"0{UPC}", f"00{UPC}", "50042100005269", "04252614", "0 42100-00526 4"]
)
async def test_every_form_of_a_upc_matches(identify_barcode, code):
    result = await identify_barcode(code, drugs=[create_drug_record(1, {"upc": f"0{UPC}"})])
    assert (result.status, result.label.id) == ("match", create_set_id(1))


@pytest.mark.parametrize("ndc", ["5432-1678-90", "54321-678-90", "54321-6789-0"])
async def test_every_ndc_layout_matches(identify_barcode, ndc):
    result = await identify_barcode(NDC_UPC, drugs=[create_drug_record(1, {"package_ndc": ndc})])
    assert result.status == "match"


@pytest.mark.parametrize("ndc", [NDC, "54321-0678-90", "5432167890", "54321067890", "54321-678"])
async def test_every_form_of_a_typed_ndc_matches(create_services, ndc):
    drugs = [create_drug_record(1, {"package_ndc": NDC, "product_ndc": "54321-678"})]
    barcodes, _ = create_services(drugs)
    assert (await barcodes.identify_ndc(ndc)).status == "match"


async def test_the_ndc_settles_the_strength(identify_barcode):
    result = await identify_barcode(
        NDC_UPC,
        drugs=[create_drug_record(1, {"package_ndc": [NDC, "54321-679-90"]})],
        products=[create_product("54321-679-90", "5 mg/1"), create_product(NDC, ".5 mg/1")],
    )
    assert (result.label.strength, result.label.form) == ("0.5 mg", "Tablet")


async def test_a_upc_without_an_ndc_settles_no_strength(identify_barcode):
    result = await identify_barcode(
        UPC,
        drugs=[create_drug_record(1, {"upc": f"0{UPC}", "package_ndc": NDC})],
        products=[create_product(NDC, "5 mg/1")],
    )
    assert result.label.strength is None


async def test_a_scanned_strength_does_not_enter_the_cached_label(create_services):
    barcodes, labels = create_services(
        [create_drug_record(1, {"package_ndc": NDC})], [create_product(NDC, "5 mg/1")]
    )
    await barcodes.identify_barcode(NDC_UPC)
    label = await labels.get_label(LabelReference(source="drugLabel", id=create_set_id(1)))
    assert label.strength is None


async def test_a_code_that_only_the_ndc_directory_lists_matches(identify_barcode):
    result = await identify_barcode(
        NDC_UPC, drugs=[create_drug_record(1)], products=[create_product(NDC, "5 mg/1")]
    )
    assert result.label.id == create_set_id(1)


async def test_a_code_of_two_labels_gives_candidates_with_the_maker_first(identify_barcode):
    drugs = [
        create_drug_record(1, {"upc": f"0{NDC_UPC}"}),
        create_drug_record(2, {"package_ndc": NDC, "is_original_packager": [True]}),
    ]
    result = await identify_barcode(NDC_UPC, drugs=drugs)
    assert [item.id for item in result.candidates] == [create_set_id(2), create_set_id(1)]


async def test_an_ndc_that_is_only_printed_on_the_package_gives_a_candidate(identify_barcode):
    drugs = [create_drug_record(1, {}, package_label_principal_display_panel=f"NDC {NDC}")]
    assert (await identify_barcode(NDC_UPC, drugs=drugs)).status == "candidates"


async def test_a_placeholder_upc_never_matches(identify_barcode):
    drugs = [create_drug_record(1, {"upc": "0300000000001"})]
    assert (await identify_barcode("300000000001", drugs=drugs)).reason == "unknownBarcode"


async def test_a_drug_barcode_needs_no_dsld_request_and_no_label_request(
    identify_barcode, requested_paths
):
    await identify_barcode(NDC_UPC, drugs=[create_drug_record(1, {"package_ndc": NDC})])
    assert sorted(requested_paths) == ["/drug/label.json", "/drug/ndc.json"]


@pytest.mark.parametrize("code", [NDC_UPC, UPC])
async def test_the_first_two_requests_are_concurrent(code):
    provider = FakeProvider(httpx.Response(503))
    provider.can_respond.clear()
    service = BarcodeService(provider.providers, LabelService(provider.providers))
    lookup = asyncio.create_task(service.identify_barcode(code))
    await provider.wait_for_requests(2)
    assert not lookup.done()
    lookup.cancel()
    await provider.providers.aclose()


@pytest.mark.parametrize(
    "upc_sku", ["0 42100 00526 4", UPC, "0 4210-0005-26 4", "0 042100 005264", "0 425261 4"]
)
async def test_each_dsld_spelling_matches(identify_barcode, upc_sku):
    supplements = [create_supplement_record(7, upcSku=upc_sku)]
    assert (await identify_barcode("04252614", supplements=supplements)).label.id == "7"


async def test_a_code_stored_in_two_spellings_gives_both_labels(identify_barcode):
    supplements = [
        create_supplement_record(1, upcSku="0 42100 00526 4"),
        create_supplement_record(2, upcSku="0 42100 005264"),
    ]
    result = await identify_barcode(UPC, supplements=supplements)
    assert {candidate.id for candidate in result.candidates} == {"1", "2"}


async def test_a_dsld_hit_with_another_upc_is_no_match(identify_barcode):
    supplements = [create_supplement_record(7, [("Storage", "Replaces 0 42100 00526 4")])]
    assert (await identify_barcode(UPC, supplements=supplements)).status == "unidentified"


@pytest.mark.parametrize("flag_type", [int, str])
async def test_a_shared_supplement_code_lists_the_current_label_first(identify_barcode, flag_type):
    supplements = [
        create_supplement_record(1, upcSku="0 42100 00526 4", offMarket=flag_type(1)),
        create_supplement_record(
            2, upcSku="0 42100 00526 4", entryDate="2020-01-01", offMarket=flag_type(0)
        ),
    ]
    result = await identify_barcode(UPC, supplements=supplements)
    assert [(item.id, item.package_detail) for item in result.candidates] == [
        ("2", "listed January 2020"),
        ("1", "listed May 2024, no longer sold"),
    ]


@pytest.mark.parametrize("failing_path", ["drug/label", "drug/ndc", "search-filter"])
async def test_a_provider_failure_is_not_unidentified(identify_barcode, failing_path):
    with pytest.raises(ProviderUnavailableError):
        await identify_barcode(NDC_UPC, failing_path=failing_path)


@pytest.mark.parametrize(("code", "failing_path"), [(NDC_UPC, "drug/ndc"), (UPC, "dsld")])
async def test_a_confirmed_label_survives_a_failure_elsewhere(identify_barcode, code, failing_path):
    drugs = [create_drug_record(1, {"upc": f"0{code}"})]
    assert (await identify_barcode(code, drugs=drugs, failing_path=failing_path)).status == "match"


@pytest.mark.parametrize("failing_path", ["drug/label", "%22+%22"], ids=["openFDA", "phrases"])
async def test_a_confirmed_supplement_survives_a_failure_elsewhere(identify_barcode, failing_path):
    supplements = [create_supplement_record(1, upcSku="0 42100 00526 4")]
    result = await identify_barcode(UPC, supplements=supplements, failing_path=failing_path)
    assert result.status == "match"
