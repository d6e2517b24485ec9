"""Typed names: is the product among the first five results, and is every `match` right?

A row counts as the product if it is the product's label, or a label that agrees with it in every
field that the query states. "metformin" cannot select one of 20 makers, but "sandoz metformin"
must list Sandoz. The stricter count of the label itself is reported too.
"""

import re
from collections import Counter
from pathlib import Path
from random import Random

from fastapi.testclient import TestClient
from pydantic_settings import BaseSettings

from doseleaf.identification.schemas import MAX_QUERY_LENGTH
from evaluation.name_cases import INPUT_FORMS, Product, read_products
from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client

_TOP_ROW_COUNT = 5


class NameSuiteSettings(BaseSettings):
    evaluation_seed: int = 3
    """The ranking was tuned with seeds 1 and 2."""
    evaluation_case_count: int = 300


def run_suite(corpus_directory: Path) -> SuiteReport:
    settings = NameSuiteSettings()
    random = Random(settings.evaluation_seed)
    products = {product.id: product for product in read_products(corpus_directory / "records")}
    figures, misses = [], []
    totals: Counter[str] = Counter()
    with open_client(corpus_directory / "records") as client:
        for form_name, form in INPUT_FORMS.items():
            cases = [
                (product, query)
                for product in random.sample(list(products.values()), len(products))
                if (query := form.create_query(product, random)) and len(query) <= MAX_QUERY_LENGTH
            ]
            counts: Counter[str] = Counter()
            for product, query in cases[: settings.evaluation_case_count]:
                status, ids = _request_first_ids(client, query)
                rows = [products[label_id] for label_id in ids]
                is_found = any(_is_equivalent(row, product, form.stated_fields) for row in rows)
                is_wrong_match = status == "match" and ids != [product.id]
                counts.update(
                    cases=1,
                    found=is_found,
                    same_label=product.id in ids,
                    matches=status == "match",
                    wrong_matches=is_wrong_match,
                )
                if is_wrong_match or not is_found:
                    names = [row.name for row in rows]
                    misses.append(f"{form_name}: {query!r} ({product.id}) gave {status} {names}")
            figures.append(Figure(form_name, _format_counts(counts)))
            totals.update(counts)
    figures += [
        Figure("all forms", _format_counts(totals)),
        Figure("wrong matches", f"{totals['wrong_matches']} of {totals['matches']} matches"),
        Figure("seed", str(settings.evaluation_seed)),
    ]
    return SuiteReport(figures, misses)


def _request_first_ids(client: TestClient, query: str) -> tuple[str, list[str]]:
    response = client.post("/v1/identifications/name", json={"query": query})
    if response.is_error:
        return f"HTTP {response.status_code}", []
    body = response.json()
    rows = [body["label"]] if body["status"] == "match" else body["candidates"][:_TOP_ROW_COUNT]
    return body["status"], [row["id"] for row in rows]


def _is_equivalent(row: Product, product: Product, fields: tuple[str, ...]) -> bool:
    return all(
        _normalize_value(getattr(row, field)) == _normalize_value(getattr(product, field))
        for field in fields
    )


def _normalize_value(value: str) -> str:
    return re.sub(r"\W", "", value).casefold()


def _format_counts(counts: Counter[str]) -> str:
    found, same_label = (
        format_ratio(counts[key], counts["cases"]) for key in ("found", "same_label")
    )
    return f"product in first five {found}; the label itself {same_label}"
