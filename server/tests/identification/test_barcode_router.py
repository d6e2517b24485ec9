import pytest


def scan_barcode(client, code):
    return client.post("/v1/identifications/barcode", json={"code": code})


@pytest.mark.parametrize("code", ["042100005265", "", "12345", "not a barcode"])
def test_an_invalid_barcode_is_rejected(client, code):
    response = scan_barcode(client, code)
    assert (response.status_code, response.json()["code"]) == (422, "invalidBarcode")


def test_an_unknown_barcode_is_unidentified(client):
    result = scan_barcode(client, "042100005264").json()
    assert (result["status"], result["reason"]) == ("unidentified", "unknownBarcode")
