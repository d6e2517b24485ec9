import pytest

from dev.main import create_stubbed_providers
from dev.provider_stub.settings import ProviderStubSettings
from dev.sample_records.datasets import create_sample_records
from doseleaf.recalls.schemas import MAX_LABELS_PER_CHECK

RECORDS = create_sample_records()
REFERENCES = {
    **{
        label["openfda"]["brand_name"][0]: {"source": "drugLabel", "id": label["set_id"]}
        for label in RECORDS["drug-labels"]
    },
    **{
        label["fullName"]: {"source": "supplementLabel", "id": str(label["id"])}
        for label in RECORDS["dsld-labels"]
    },
}


def check_products(client, names):
    body = {"labels": [REFERENCES[name] for name in names]}
    return client.post("/v1/recall-checks", json=body).json()["results"]


def test_only_the_recalled_sample_products_are_found(client):
    results = check_products(client, REFERENCES)

    findings = {
        name: (result["status"], result["recalls"][0]["matchedBy"])
        for name, result in zip(REFERENCES, results, strict=True)
        if result["status"] != "noneFound"
    }
    assert findings == {
        "Sample Antacid": ("found", "code"),
        "Metformin": ("found", "nameAndFirm"),
        "Turmeric Complex": ("found", "code"),
    }


def test_open_recall_precedes_the_terminated_one(client):
    (result,) = check_products(client, ["Sample Antacid"])

    assert [(recall["isTerminated"], recall["codeInfo"]) for recall in result["recalls"]] == [
        (False, "Lot #: A2291, Exp 03/2028; A2292, Exp 04/2028"),
        (True, "Lot #: Z1100, Exp 06/2027"),
    ]


@pytest.mark.parametrize("unreachable", ["recalls", "all"])
def test_unreachable_provider_gives_not_checked(create_client, unreachable):
    providers = create_stubbed_providers(ProviderStubSettings(unreachable=unreachable))

    (result,) = check_products(create_client(providers=providers), ["Sample Antacid"])

    assert (result["status"], result["notCheckedReason"]) == ("notChecked", "providerUnavailable")


@pytest.mark.parametrize("source", ["drugLabel", "supplementLabel"])
def test_malformed_label_id_gives_not_checked(client, source):
    body = {"labels": [{"source": source, "id": '" OR *®'}]}

    (result,) = client.post("/v1/recall-checks", json=body).json()["results"]

    assert result["notCheckedReason"] == "labelUnavailable"


@pytest.mark.parametrize("label_count", [0, MAX_LABELS_PER_CHECK + 1])
def test_label_count_outside_the_limits_is_rejected(client, label_count):
    body = {"labels": [REFERENCES["Fish Oil"]] * label_count}

    assert client.post("/v1/recall-checks", json=body).status_code == 422
