"""The records directory: one gzip-compressed JSON Lines file per dataset."""

import gzip
from collections.abc import Iterable
from pathlib import Path
from typing import Any, Literal

import orjson

Record = dict[str, Any]
DatasetName = Literal[
    "drug-labels", "drug-ndc", "drug-enforcement", "food-enforcement", "dsld-labels"
]


def read_records(directory: Path, dataset: DatasetName) -> list[Record]:
    """Returns an empty list if `directory` has no file for `dataset`."""
    path = directory / f"{dataset}.jsonl.gz"
    if not path.exists():
        return []
    with gzip.open(path) as lines:
        return [orjson.loads(line) for line in lines if line.strip()]


def write_records(directory: Path, dataset: DatasetName, records: Iterable[Record]) -> None:
    with gzip.open(directory / f"{dataset}.jsonl.gz", "wb", compresslevel=1) as file:
        file.writelines(orjson.dumps(record) + b"\n" for record in records)
