"""openFDA's endpoints and the parts of their Elasticsearch mappings that affect a search."""

from dataclasses import dataclass
from typing import Literal

from dev.provider_stub.record_files import DatasetName

FieldType = Literal["text", "keyword", "date", "unindexed"]
EXACT_SUFFIX = ".exact"


@dataclass(frozen=True)
class OpenFdaEndpoint:
    dataset: DatasetName
    id_field: str
    keyword_fields: frozenset[str]
    exact_fields: frozenset[str]
    """Text fields that have an `.exact` subfield, in addition to all of `openfda.*`."""
    search_filter: str | None = None

    def get_field_type(self, field: str) -> FieldType:
        if field.endswith(EXACT_SUFFIX):
            parent = field.removesuffix(EXACT_SUFFIX)
            has_subfield = parent.startswith("openfda.") or parent in self.exact_fields
            return "keyword" if has_subfield else "unindexed"
        if field.endswith("_table"):
            return "unindexed"
        if field.endswith("_date") or field == "effective_time":
            return "date"
        return "keyword" if field in self.keyword_fields else "text"


_ENFORCEMENT_EXACT_FIELDS = frozenset(
    {"classification", "product_type", "recall_number", "recalling_firm", "state", "status"}
)

ENDPOINTS = {
    "/drug/label.json": OpenFdaEndpoint(
        dataset="drug-labels",
        id_field="set_id",
        keyword_fields=frozenset({"id", "set_id"}),
        exact_fields=frozenset(),
    ),
    "/drug/ndc.json": OpenFdaEndpoint(
        dataset="drug-ndc",
        id_field="product_id",
        keyword_fields=frozenset(
            {
                "active_ingredients.strength",
                "application_number",
                "dea_schedule",
                "finished",
                "marketing_category",
                "packaging.package_ndc",
                "product_id",
                "product_ndc",
                "spl_id",
            }
        ),
        exact_fields=frozenset(
            {
                "active_ingredients.name",
                "brand_name",
                "brand_name_base",
                "brand_name_suffix",
                "dosage_form",
                "generic_name",
                "labeler_name",
                "packaging.description",
                "pharm_class",
                "product_type",
                "route",
            }
        ),
    ),
    "/drug/enforcement.json": OpenFdaEndpoint(
        dataset="drug-enforcement",
        id_field="recall_number",
        keyword_fields=frozenset({"event_id"}),
        exact_fields=_ENFORCEMENT_EXACT_FIELDS,
        search_filter="product_type:drugs",
    ),
    "/food/enforcement.json": OpenFdaEndpoint(
        dataset="food-enforcement",
        id_field="recall_number",
        keyword_fields=frozenset({"event_id"}),
        exact_fields=_ENFORCEMENT_EXACT_FIELDS,
        search_filter="product_type:food",
    ),
}
