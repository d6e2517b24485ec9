"""The part of a label that identifies its product. Reading it skips the costly section parsing."""

from dataclasses import dataclass, fields

from doseleaf.labels.drugs.codes import list_drug_codes
from doseleaf.labels.drugs.fields import get_texts
from doseleaf.labels.drugs.strengths import list_active_ingredients
from doseleaf.labels.schemas import ActiveIngredient, LabelRecord, ProductKind
from doseleaf.labels.summaries import summarize_drug_label
from doseleaf.providers.json_client import JsonObject


@dataclass(frozen=True)
class LabelIdentity:
    """Each field has the meaning of the `LabelRecord` field with its name."""

    kind: ProductKind
    product_name: str
    generic_name: str | None
    maker: str | None
    purpose: str | None
    active_ingredients: list[ActiveIngredient]
    product_codes: list[str]


def get_label_identity(label: LabelRecord) -> LabelIdentity:
    return LabelIdentity(**{item.name: getattr(label, item.name) for item in fields(LabelIdentity)})


def read_drug_identity(record: JsonObject) -> LabelIdentity:
    summary = summarize_drug_label(record)
    return LabelIdentity(
        kind="drug",
        product_name=summary.product_name,
        generic_name=summary.generic_name,
        maker=summary.maker,
        purpose=" ".join(get_texts(record, "purpose", "indications_and_usage")) or None,
        active_ingredients=list_active_ingredients(record),
        product_codes=list_drug_codes(record),
    )
