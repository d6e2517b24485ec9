"""Expands a sample supplement into a DSLD label."""

from pydantic import BaseModel, ConfigDict

from dev.provider_stub.record_files import Record

_ENTRY_DATE = "2025-08-22"
_COMMON_STATEMENTS = {
    "FDA Statement of Identity": "Dietary Supplement",
    "Precautions re: Children": "Keep out of reach of children.",
    "Precautions re: Pregnant or Nursing or Prescription Medications": "If you are pregnant, "
    "nursing or taking any medication, consult your doctor before use.",
    "FDA Disclaimer Statement": "These statements have not been evaluated by the Food and Drug "
    "Administration. This product is not intended to diagnose, treat, cure or prevent any disease.",
}


class SampleIngredient(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str
    category: str = "other"
    quantity: int | None = None
    unit: str | None = None
    forms: list[str] = []
    alternate_names: list[str] = []
    nested: list["SampleIngredient"] = []


class SampleSupplement(BaseModel):
    model_config = ConfigDict(extra="forbid")

    id: int
    name: str
    brand: str
    upc: str
    form: str
    net_contents: str
    serving_unit: str
    ingredients: list[SampleIngredient]
    other_ingredients: list[str]
    statements: dict[str, str]


def create_supplement_label(supplement: SampleSupplement) -> Record:
    upc = supplement.upc
    other_ingredients = [SampleIngredient(name=name) for name in supplement.other_ingredients]
    return {
        "id": supplement.id,
        "fullName": supplement.name,
        "brandName": supplement.brand,
        "upcSku": f"{upc[0]} {upc[1:6]} {upc[6:11]} {upc[11]}",
        "offMarket": 0,
        "entryDate": _ENTRY_DATE,
        "events": [{"date": _ENTRY_DATE, "type": "Date entered into DSLD"}],
        "contacts": [{"text": "Distributed by", "contactDetails": {"name": supplement.brand}}],
        "labelRelationships": [],
        "netContents": [{"order": 1, "display": supplement.net_contents}],
        "physicalState": {"langualCodeDescription": supplement.form},
        "servingSizes": [
            {"order": 1, "minQuantity": 1, "maxQuantity": 1, "unit": supplement.serving_unit}
        ],
        "ingredientRows": _create_rows(supplement.ingredients),
        "otheringredients": {"text": None, "ingredients": _create_rows(other_ingredients)},
        "statements": [
            {"type": statement_type, "notes": notes}
            for statement_type, notes in (supplement.statements | _COMMON_STATEMENTS).items()
        ],
    }


def _create_rows(ingredients: list[SampleIngredient]) -> list[Record]:
    return [
        {
            "order": order,
            "name": ingredient.name,
            "category": ingredient.category,
            "ingredientGroup": ingredient.name,
            "notes": "",
            "quantity": _create_quantities(ingredient),
            "alternateNames": ingredient.alternate_names,
            "forms": [{"name": name, "ingredientGroup": name} for name in ingredient.forms],
            "nestedRows": _create_rows(ingredient.nested),
        }
        for order, ingredient in enumerate(ingredients, start=1)
    ]


def _create_quantities(ingredient: SampleIngredient) -> list[Record]:
    if ingredient.quantity is None:
        return []
    amount = {"operator": "=", "quantity": ingredient.quantity, "unit": ingredient.unit}
    return [{"servingSizeOrder": 1, "servingSizeQuantity": 1, **amount}]
