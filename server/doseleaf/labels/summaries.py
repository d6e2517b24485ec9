"""The identifying facts of a drug label, an NDC Directory record or a DSLD record."""

import re
from dataclasses import dataclass

from doseleaf.labels.display_names import format_display_name
from doseleaf.labels.drugs.fields import get_openfda_values
from doseleaf.labels.drugs.package_panel import find_package_form, find_package_strength
from doseleaf.labels.drugs.product_data import read_listed_name
from doseleaf.labels.drugs.strengths import find_dosage_form, list_active_ingredients
from doseleaf.labels.schemas import ActiveIngredient
from doseleaf.providers.json_client import JsonObject

UNNAMED_PRODUCT = "Unnamed product"
MAX_COMBINED_STRENGTH_COUNT = 4


@dataclass(frozen=True)
class ProductSummary:
    product_name: str
    generic_name: str | None = None
    maker: str | None = None
    strength: str | None = None
    form: str | None = None


def summarize_drug_label(record: JsonObject) -> ProductSummary:
    brand_name, generic_name, maker = (
        _format_name(next(iter(get_openfda_values(record, field)), None))
        for field in ("brand_name", "generic_name", "manufacturer_name")
    )
    name = brand_name or generic_name or _format_name(read_listed_name(record))
    return ProductSummary(
        product_name=name or UNNAMED_PRODUCT,
        generic_name=generic_name,
        maker=maker,
        strength=_join_strengths(list_active_ingredients(record)) or find_package_strength(record),
        form=find_dosage_form(record) or find_package_form(record),
    )


def summarize_ndc_record(record: JsonObject) -> ProductSummary:
    generic_name = _format_name(record.get("generic_name"))
    return ProductSummary(
        product_name=_format_name(record.get("brand_name")) or generic_name or UNNAMED_PRODUCT,
        generic_name=generic_name,
        maker=_format_name(record.get("labeler_name")),
        strength=_join_strengths(list_ndc_ingredients(record)),
        form=(record.get("dosage_form") or "").capitalize() or None,
    )


def summarize_supplement(record: JsonObject) -> ProductSummary:
    """`record` is a DSLD label or the `_source` of a search hit."""
    brand_name = " ".join((record.get("brandName") or "").split())
    full_name = " ".join((record.get("fullName") or "").split())
    form = (record.get("physicalState") or {}).get("langualCodeDescription")
    return ProductSummary(
        product_name=full_name or brand_name or UNNAMED_PRODUCT,
        maker=brand_name or None,
        form=form.capitalize() if form and not form.startswith(("Unknown", "Other")) else None,
    )


def list_ndc_ingredients(record: JsonObject) -> list[ActiveIngredient]:
    return [
        ActiveIngredient(
            name=format_display_name(ingredient["name"]),
            strength=_format_ndc_strength(ingredient.get("strength") or ""),
        )
        for ingredient in record.get("active_ingredients") or []
        if ingredient.get("name")
    ]


def _join_strengths(ingredients: list[ActiveIngredient]) -> str | None:
    strengths = [ingredient.strength for ingredient in ingredients if ingredient.strength]
    is_complete = len(strengths) == len(ingredients) <= MAX_COMBINED_STRENGTH_COUNT
    return " / ".join(strengths) if strengths and is_complete else None


def _format_ndc_strength(strength: str) -> str | None:
    """Turns ".5 mg/1" into "0.5 mg", and "160 mg/5mL" into "160 mg/5 mL"."""
    strength = re.sub(r"(?<![0-9])\.(?=[0-9])", "0.", strength.removesuffix("/1"))
    strength = re.sub(r"(?<=[0-9])(?=[A-Za-z\[])", " ", strength)
    return re.sub(r"\bug\b", "mcg", strength).replace("[iU]", "IU").strip() or None


def _format_name(name: str | None) -> str | None:
    return format_display_name(name or "") or None
