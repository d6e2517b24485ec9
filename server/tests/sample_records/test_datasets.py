import re
from pathlib import Path

import pytest

from dev import sample_records
from dev.sample_records.datasets import create_sample_records

README = (Path(sample_records.__file__).parent / "README.md").read_text(encoding="utf-8")
LISTED_PRODUCTS = re.findall(r"^\| (.+?) +\|[^|]+\| (\d{12}) ", README, re.MULTILINE)


def test_readme_lists_every_product():
    records = create_sample_records()

    assert len(LISTED_PRODUCTS) == len(records["drug-labels"]) + len(records["dsld-labels"])


@pytest.mark.parametrize(("name", "barcode"), LISTED_PRODUCTS)
def test_listed_barcode_identifies_its_product(client, name, barcode):
    identification = client.post("/v1/identifications/barcode", json={"code": barcode}).json()

    assert identification["status"] == "match"
    assert identification["label"]["productName"] == name
