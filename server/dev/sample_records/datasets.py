"""The sample records that the provider stand-in serves by default."""

from dev.provider_stub.record_files import DatasetName, Record


def create_sample_records() -> dict[DatasetName, list[Record]]:
    return {
        "drug-labels": [],
        "drug-ndc": [],
        "drug-enforcement": [],
        "food-enforcement": [],
        "dsld-labels": [],
    }
