"""Finds the drug labels that confirm a UPC or an NDC."""

import asyncio
from dataclasses import dataclass

from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.candidates import (
    build_drug_label_candidate,
    build_ndc_candidate,
)
from doseleaf.identification.schemas import Candidate, Identification
from doseleaf.labels.drugs.codes import list_printed_ndcs
from doseleaf.labels.drugs.fields import get_openfda_values
from doseleaf.labels.schemas import LabelRecord, LabelReference
from doseleaf.labels.service import LabelNotFoundError, LabelService
from doseleaf.labels.summaries import list_ndc_ingredients, summarize_ndc_record
from doseleaf.product_codes import get_product_ndc
from doseleaf.providers.json_client import JsonObject
from doseleaf.providers.openfda import OpenFdaClient, OpenFdaPage
from doseleaf.providers.openfda_query import join_and, join_or, match_any_phrase

# A label is up to 1 MB, and few codes belong to more than one.
MAX_LABEL_COUNT = 10
MAX_PRODUCT_COUNT = 20


@dataclass(frozen=True)
class DrugCodes:
    """The readings of one code. `ndcs` holds either package NDCs or product NDCs."""

    gtins: list[str]
    ndcs: list[str]

    @property
    def ndc_field(self) -> str:
        is_product_ndc = all(ndc == get_product_ndc(ndc) for ndc in self.ndcs)
        return "product_ndc" if is_product_ndc else "package_ndc"


@dataclass(frozen=True)
class _ProductSearch:
    products: list[JsonObject]
    error: ProviderUnavailableError | None = None


class DrugCodeLookup:
    def __init__(self, openfda: OpenFdaClient, labels: LabelService) -> None:
        self._openfda = openfda
        self._labels = labels

    async def identify_product(self, codes: DrugCodes) -> Identification | None:
        """Returns None if no drug label confirms `codes`."""
        page, product_search = await asyncio.gather(
            self._openfda.search("drug/label", _build_label_search(codes), limit=MAX_LABEL_COUNT),
            self._find_products(codes),
        )
        records = [record for record in page.records if _is_listed(record, codes)]
        # The NDC Directory adds only the strength to a label that lists the code itself.
        if product_search.error and not records:
            raise product_search.error
        products = product_search.products

        product_candidates = list(filter(None, map(build_ndc_candidate, products)))
        candidates_by_id = {candidate.id: candidate for candidate in product_candidates}
        set_ids = {*candidates_by_id, *(record["set_id"] for record in records)}
        if len(set_ids) == 1 and page.total == len(page.records):
            label = await self._get_label(set_ids.pop(), records, page)
            if label is not None:
                label = _apply_product(label, products)
                return Identification(status="match", label=label, confidence="high")
            candidates_by_id.clear()
        for record in records:
            candidates_by_id.setdefault(record["set_id"], build_drug_label_candidate(record))

        # A printed NDC can also be that of a repackager's source, so it is never a match.
        candidates = list(candidates_by_id.values()) or [
            build_drug_label_candidate(record)
            for record in page.records
            if _is_printed(record, codes)
        ]
        return _list_candidates(candidates) if candidates else None

    async def _find_products(self, codes: DrugCodes) -> _ProductSearch:
        if not codes.ndcs:
            return _ProductSearch([])
        field = "product_ndc" if codes.ndc_field == "product_ndc" else "packaging.package_ndc"
        try:
            page = await self._openfda.search(
                "drug/ndc", match_any_phrase(field, codes.ndcs), limit=MAX_PRODUCT_COUNT
            )
        except ProviderUnavailableError as error:
            return _ProductSearch([], error)
        ndcs = set(codes.ndcs)
        return _ProductSearch([product for product in page.records if _list_ndcs(product) & ndcs])

    async def _get_label(
        self, set_id: str, records: list[JsonObject], page: OpenFdaPage
    ) -> LabelRecord | None:
        if records:
            return await self._labels.parse_drug_record(records[0], page.fetched_at)
        try:
            return await self._labels.get_label(LabelReference(source="drugLabel", id=set_id))
        except LabelNotFoundError:
            return None


def _build_label_search(codes: DrugCodes) -> str:
    clauses = [match_any_phrase("openfda.upc.exact", codes.gtins)] if codes.gtins else []
    if codes.ndcs:
        printed_clause = match_any_phrase("package_label_principal_display_panel", codes.ndcs)
        clauses += [
            match_any_phrase(f"openfda.{codes.ndc_field}.exact", codes.ndcs),
            join_and([printed_clause, "NOT _exists_:openfda.package_ndc"]),
        ]
    return join_or(clauses)


def _is_listed(record: JsonObject, codes: DrugCodes) -> bool:
    listed_codes = get_openfda_values(record, "upc", codes.ndc_field)
    return not set(listed_codes).isdisjoint(codes.gtins + codes.ndcs)


def _is_printed(record: JsonObject, codes: DrugCodes) -> bool:
    return any(
        ndc in codes.ndcs or get_product_ndc(ndc) in codes.ndcs for ndc in list_printed_ndcs(record)
    )


def _list_ndcs(product: JsonObject) -> set[str | None]:
    packages = product.get("packaging") or []
    return {product.get("product_ndc"), *(package.get("package_ndc") for package in packages)}


def _apply_product(label: LabelRecord, products: list[JsonObject]) -> LabelRecord:
    """Name the product, strength and form if the NDC identifies one product of `label`."""
    summaries = {summarize_ndc_record(product) for product in products}
    if len(summaries) != 1:
        return label
    summary = summaries.pop()
    return label.model_copy(
        update={
            "product_name": summary.product_name,
            "strength": summary.strength,
            "form": summary.form,
            "active_ingredients": list_ndc_ingredients(products[0]) or label.active_ingredients,
        }
    )


def _list_candidates(candidates: list[Candidate]) -> Identification:
    candidates.sort(key=lambda candidate: candidate.is_repackager)
    return Identification(status="candidates", candidates=candidates, total=len(candidates))
