"""The sample records that the provider stand-in serves by default."""

import tomllib
from functools import cache
from pathlib import Path

from dev.provider_stub.record_files import DatasetName, Record
from dev.sample_records.drugs import SampleDrug, create_drug_label, create_ndc_record
from dev.sample_records.supplements import SampleSupplement, create_supplement_label

_DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def create_sample_records() -> dict[DatasetName, list[Record]]:
    drugs = [
        *_read_drugs("otc_drugs.toml", is_prescription=False),
        *_read_drugs("prescription_drugs.toml", is_prescription=True),
    ]
    supplements = [SampleSupplement(**entry) for entry in _read_file("supplements.toml")["labels"]]
    recalls = [{**entry, "openfda": {}} for entry in _read_file("recalls.toml")["recalls"]]
    return {
        "drug-labels": [create_drug_label(drug) for drug in drugs],
        "drug-ndc": [
            create_ndc_record(drug, product) for drug in drugs for product in drug.products
        ],
        "drug-enforcement": [recall for recall in recalls if recall["product_type"] == "Drugs"],
        "food-enforcement": [recall for recall in recalls if recall["product_type"] == "Food"],
        "dsld-labels": [create_supplement_label(supplement) for supplement in supplements],
    }


def _read_file(file_name: str) -> Record:
    return tomllib.loads((_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def _read_drugs(file_name: str, *, is_prescription: bool) -> list[SampleDrug]:
    document = _read_file(file_name)
    drugs = []
    for entry in document["labels"]:
        template = document["templates"][entry.pop("template")] if "template" in entry else {}
        sections = template | entry.pop("sections", {})
        drugs.append(SampleDrug(**entry, sections=sections, is_prescription=is_prescription))
    return drugs
