import pytest

from dev.provider_stub.record_files import write_records
from tests.labels.factories import create_drug_record, create_set_id, create_supplement_record


@pytest.fixture
def client(create_client, tmp_path):
    write_records(tmp_path, "drug-labels", [create_drug_record(1)])
    write_records(tmp_path, "dsld-labels", [create_supplement_record(7)])
    return create_client(records_directory=tmp_path)


def test_returns_a_drug_label_with_its_source(client):
    label = client.get(f"/v1/labels/drugLabel/{create_set_id(1).upper()}").json()
    assert label["effectiveDate"] == "2025-01-02"
    assert label["officialUrl"].endswith(f"drugInfo.cfm?setid={create_set_id(1)}")


def test_returns_a_supplement_label_with_its_source(client):
    label = client.get("/v1/labels/supplementLabel/7").json()
    assert label["effectiveDate"] == "2024-05-06"
    assert label["officialUrl"] == "https://dsld.od.nih.gov/label/7"


@pytest.mark.parametrize("path", [f"drugLabel/{create_set_id(2)}", "supplementLabel/8"])
def test_an_unknown_id_is_not_found(client, path):
    response = client.get(f"/v1/labels/{path}")
    assert (response.status_code, response.json()["code"]) == (404, "labelNotFound")


@pytest.mark.parametrize("path", ["foodLabel/7", f"drugLabel/{'a' * 65}"])
def test_an_invalid_path_parameter_is_rejected(client, path):
    assert client.get(f"/v1/labels/{path}").status_code == 422
