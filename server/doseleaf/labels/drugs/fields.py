"""Reads the fields of an openFDA drug label, any of which can be missing."""

from doseleaf.labels.text.sentences import normalize_whitespace
from doseleaf.providers.json_client import JsonObject


def get_texts(record: JsonObject, *fields: str) -> list[str]:
    """Returns the distinct non-empty strings of `fields`; a kit has one per component."""
    texts = (normalize_whitespace(text) for field in fields for text in record.get(field) or [])
    return list(dict.fromkeys(text for text in texts if text))


def get_openfda_values(record: JsonObject, *fields: str) -> list[str]:
    return get_texts(record.get("openfda") or {}, *fields)


def is_prescription_label(record: JsonObject) -> bool:
    if product_types := get_openfda_values(record, "product_type"):
        return not any("OTC" in product_type for product_type in product_types)
    has_drug_facts = any(field in record for field in ("purpose", "active_ingredient"))
    return not has_drug_facts and any(
        field in record for field in ("contraindications", "adverse_reactions", "how_supplied")
    )
