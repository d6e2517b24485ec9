import pytest
from fastapi.testclient import TestClient

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.record_files import write_records
from dev.provider_stub.settings import ProviderStubSettings


def create_label(set_id, effective_time, brand_name, package_ndc):
    return {
        "set_id": set_id,
        "effective_time": effective_time,
        "openfda": {"brand_name": [brand_name], "package_ndc": [package_ndc]},
    }


def create_recall(recall_number, product_description):
    return {
        "recall_number": recall_number,
        "product_description": product_description,
        "product_type": "Drugs",
    }


def create_supplement(label_id, full_name, upc, off_market):
    return {
        "id": label_id,
        "fullName": full_name,
        "brandName": "Acme",
        "upcSku": upc,
        "offMarket": off_market,
        "statements": [{"type": "Precautions re: Allergies", "notes": "Contains: fish"}],
    }


RECORDS = {
    "drug-labels": [
        create_label("c", "20220101", "Children's Pain Relief", "11111-222-33"),
        create_label("a", "20200101", "Extra Pain Relief", "11111-444-55"),
        create_label("b", "20240101", "PAIN AWAY", "66666-777-88"),
        {"set_id": "d", "effective_time": "20100101", "openfda": {}, "purpose_table": ["pain"]},
    ],
    "drug-ndc": [{"product_id": "1", "product_ndc": "11111-222"}],
    "drug-enforcement": [
        create_recall("D-0001-2024", "Aspirin, UPC 0 12345 67890 5"),
        create_recall("D-0002-2024", "Naproxen"),
    ],
    "dsld-labels": [
        create_supplement(1, "Vitamin C", "0 12345 67890 5", off_market=1),
        create_supplement(2, "Vitamin D3", "", off_market=0),
    ],
}


@pytest.fixture
def create_stub_client(tmp_path):
    for dataset, records in RECORDS.items():
        write_records(tmp_path, dataset, records)

    def create_with_options(**settings):
        stub_settings = ProviderStubSettings(records_directory=tmp_path, **settings)
        return TestClient(create_provider_stub(stub_settings))

    return create_with_options


@pytest.fixture
def stub_client(create_stub_client):
    return create_stub_client()
