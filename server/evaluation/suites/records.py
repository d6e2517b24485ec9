"""Fetches every label of the corpus and checks that its allergens and words reach the API."""

import re
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

from dev.provider_stub.record_files import Record, read_records
from dev.provider_stub.record_index import iterate_leaves
from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client

ALLERGEN_PATTERNS = {
    allergen: re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE)
    for allergen, pattern in {
        "milk": "milk",
        "lactose": "lactose",
        "egg": "eggs?",
        "soy": "soy|soya|soybeans?",
        "wheat": "wheat",
        "peanut": "peanuts?",
        "tree nuts": "tree nuts?",
        "fish": "fish",
        "shellfish": "shellfish",
        "sesame": "sesame",
        "corn": "corn",
        "gelatin": "gelatin",
        "latex": "latex",
        "Red 40": r"red (?:no\.? ?|# ?)?40",
        "Yellow 5": r"yellow (?:no\.? ?|# ?)?5|tartrazine",
    }.items()
}

_DRUG_INGREDIENT_FIELDS = (
    "active_ingredient",
    "inactive_ingredient",
    "spl_product_data_elements",
    "description",
)
_QUOTED_FIELDS = {
    "directions": ("dosage_and_administration",),
    "warnings": (
        "boxed_warning",
        "contraindications",
        "warnings",
        "warnings_and_cautions",
        "precautions",
        "do_not_use",
        "ask_doctor",
        "ask_doctor_or_pharmacist",
        "when_using",
        "stop_use",
        "pregnancy_or_breast_feeding",
        "keep_out_of_reach_of_children",
    ),
}
_HEADING_WORDS = re.compile(
    r"warnings?|precautions|contraindications|dosage|administration|directions?|section"
    r"|and|for|use|drug|facts|boxed"
)
_DECLARATION = re.compile(r"(?<!not )\bcontains?\b(?!:? no\b)[^.\n]*", re.IGNORECASE)


def run_suite(corpus_directory: Path) -> SuiteReport:
    records_directory = corpus_directory / "records"
    totals: Counter[str] = Counter()
    failure_counts: Counter[str] = Counter()
    misses = []
    with open_client(records_directory) as client:
        for path, record in _iterate_records(records_directory):
            response = client.get(f"/v1/labels/{path}")
            checks = [("records parsed", "" if response.is_success else response.text)]
            if response.is_success:
                checks += _check_allergens(record, response.json())
                checks += _check_quotes(record, response.json())
            for name, failure in checks:
                totals[name] += 1
                if failure:
                    failure_counts[name] += 1
                    misses.append(f"{path}: {name}: {failure}")
    figures = [
        Figure(name, format_ratio(total - failure_counts[name], total))
        for name, total in totals.items()
    ]
    return SuiteReport(figures, misses)


def _iterate_records(directory: Path) -> Iterator[tuple[str, Record]]:
    for record in read_records(directory, "drug-labels"):
        yield f"drugLabel/{record['set_id']}", record
    for record in read_records(directory, "dsld-labels"):
        yield f"supplementLabel/{record['id']}", record


def _check_allergens(record: Record, label: Record) -> Iterator[tuple[str, str]]:
    """Yields a figure's name and a failure text, empty on success, for each listed allergen."""
    listed_text = "\n".join(_list_ingredient_texts(record))
    api_fields = ("ingredients", "ingredientSynonyms", "ingredientStatements")
    api_text = "\n".join(_list_strings({field: label[field] for field in api_fields}))
    for allergen, pattern in ALLERGEN_PATTERNS.items():
        if pattern.search(listed_text):
            yield "listed allergens in the API", "" if pattern.search(api_text) else allergen


def _check_quotes(record: Record, label: Record) -> Iterator[tuple[str, str]]:
    for topic, fields in _QUOTED_FIELDS.items():
        source_text = " ".join(text for field in fields for text in record.get(field, []))
        if source_text.strip():
            quote = re.sub(r"\s", "", (label[topic] or "").lower())
            words = set(re.findall(r"[a-z]{3,}", source_text.lower()))
            lost = [w for w in words if w not in quote and not _HEADING_WORDS.fullmatch(w)]
            yield f"drug {topic} quoted with every word", ", ".join(sorted(lost))


def _list_ingredient_texts(record: Record) -> list[str]:
    if "set_id" in record:
        fields = {field: record.get(field, []) for field in _DRUG_INGREDIENT_FIELDS}
        return _list_strings({**fields, "names": record["openfda"].get("substance_name", [])})
    rows = {key: record.get(key) for key in ("ingredientRows", "otheringredients")}
    texts = [
        value
        for path, value in iterate_leaves(rows)
        if isinstance(value, str) and "dailyValue" not in path and "ingredientGroup" not in path
    ]
    for statement in record.get("statements") or []:
        is_allergy_statement = statement["type"] == "Precautions re: Allergies"
        notes = statement["notes"] or ""
        texts += [notes] if is_allergy_statement else _DECLARATION.findall(notes)
    return texts


def _list_strings(fields: Record) -> list[str]:
    return [value for _, value in iterate_leaves(fields) if isinstance(value, str)]
