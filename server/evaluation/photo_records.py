"""Adds a minimal record for each photographed product that the corpus lacks."""

import shutil
import tempfile
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.provider_stub.record_files import Record, read_records, write_records
from doseleaf.identification.names.word_classes import FORM_BY_WORD, STOP_WORDS
from doseleaf.identification.names.words import split_name_words
from doseleaf.product_codes import get_product_ndc
from evaluation.photo_cases import PhotoCase, PhotoLabel, read_photo_labels

FIRST_ADDED_SUPPLEMENT_ID = 9_000_000


@contextmanager
def open_photo_corpus(corpus_directory: Path) -> Iterator[tuple[Path, list[PhotoCase]]]:
    """Yields a temporary records directory, and the photos with their expected label ids."""
    records_directory = corpus_directory / "records"
    drugs = read_records(records_directory, "drug-labels")
    supplements = read_records(records_directory, "dsld-labels")
    labels = read_photo_labels(corpus_directory)
    # A record with an NDC also serves a later photo of the same name without one.
    for label in sorted(labels, key=lambda label: not label.ndc):
        if label.product_name and not _find_label_ids(label, drugs, supplements):
            if label.kind == "supplement":
                supplements.append(_create_supplement_record(label, len(supplements)))
            else:
                drugs.append(_create_drug_record(label))
    cases = [
        PhotoCase(
            label,
            photo=(corpus_directory / "photos" / label.file).read_bytes(),
            expected_ids=_find_label_ids(label, drugs, supplements),
        )
        for label in labels
    ]
    with tempfile.TemporaryDirectory() as directory_name:
        output_directory = Path(directory_name)
        shutil.copy(records_directory / "drug-ndc.jsonl.gz", output_directory)
        write_records(output_directory, "drug-labels", drugs)
        write_records(output_directory, "dsld-labels", supplements)
        yield output_directory, cases


def _find_label_ids(
    label: PhotoLabel, drugs: list[Record], supplements: list[Record]
) -> frozenset[str]:
    """Matches by NDC where the photo shows one, else by the whole name."""
    if label.ndc:
        product_ndcs = set(map(get_product_ndc, label.ndc))
        return frozenset(
            record["set_id"]
            for record in drugs
            if product_ndcs.intersection(record["openfda"].get("product_ndc", []))
        )
    names = {
        **{item["set_id"]: " ".join(item["openfda"].get("brand_name", [])[:1]) for item in drugs},
        **{str(item["id"]): f"{item['brandName']} {item['fullName']}" for item in supplements},
    }
    expected_words = _normalize_name(label.product_name or "")
    return frozenset(
        label_id
        for label_id, name in names.items()
        if expected_words and _normalize_name(name) == expected_words
    )


def _normalize_name(name: str) -> set[str]:
    """Labels leave "tablets" out of a product's name, but not "liquid" or "ointment"."""
    return {
        word for word in split_name_words(name) if FORM_BY_WORD.get(word) != "tablet"
    } - STOP_WORDS


def _create_drug_record(label: PhotoLabel) -> Record:
    set_id = str(uuid.uuid5(uuid.NAMESPACE_URL, label.file))
    ingredients = " and ".join(label.active_ingredients)
    product_type = "HUMAN OTC DRUG" if label.kind == "otc" else "HUMAN PRESCRIPTION DRUG"
    openfda = {
        "spl_set_id": [set_id],
        "brand_name": [label.product_name],
        "generic_name": [ingredients] if ingredients else [],
        "manufacturer_name": [label.brand_name] if label.brand_name else [],
        "substance_name": label.active_ingredients,
        "product_type": [product_type],
        "product_ndc": list(map(get_product_ndc, label.ndc[:1])),
        "package_ndc": label.ndc[:1],
        "upc": [label.upc.zfill(13)] if label.upc else [],
        "is_original_packager": [True],
    }
    return {
        "id": set_id,
        "set_id": set_id,
        "effective_time": "20250101",
        "active_ingredient": [f"{ingredients} {label.strength or ''}"],
        "openfda": {field: values for field, values in openfda.items() if values},
    }


def _create_supplement_record(label: PhotoLabel, index: int) -> Record:
    brand_name = label.brand_name or ""
    return {
        "id": FIRST_ADDED_SUPPLEMENT_ID + index,
        "brandName": brand_name,
        "fullName": (label.product_name or "").removeprefix(brand_name).strip(),
        "entryDate": "2025-01-01",
        "offMarket": 0,
        "ingredientRows": [{"name": name} for name in label.active_ingredients],
    }
