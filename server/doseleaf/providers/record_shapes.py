"""The types of the record fields that searches read. Any optional field can be absent or null.

A page omits a record of another shape but keeps its total, which marks the page as incomplete.
"""

from pydantic import BaseModel, Field, ValidationError

from doseleaf.providers.json_client import JsonObject, require_objects

Texts = list[str] | None


class _OpenFdaAnnotations(BaseModel):
    brand_name: Texts = None
    generic_name: Texts = None
    manufacturer_name: Texts = None
    substance_name: Texts = None
    product_type: Texts = None
    product_ndc: Texts = None
    package_ndc: Texts = None
    upc: Texts = None
    spl_set_id: Texts = None
    is_original_packager: list[bool] | None = None


class _NestedObject(BaseModel):
    """An ingredient, a package, a package size or a dosage form."""

    name: str | None = None
    strength: str | None = None
    package_ndc: str | None = None
    display: str | None = None
    form_name: str | None = Field(default=None, alias="langualCodeDescription")


class OpenFdaRecordShape(BaseModel):
    openfda: _OpenFdaAnnotations | None = None


class DrugLabelShape(OpenFdaRecordShape):
    set_id: str = Field(min_length=1)
    active_ingredient: Texts = None
    dosage_forms_and_strengths: Texts = None
    package_label_principal_display_panel: Texts = None
    spl_product_data_elements: Texts = None


class NdcRecordShape(OpenFdaRecordShape):
    product_ndc: str | None = None
    brand_name: str | None = None
    generic_name: str | None = None
    labeler_name: str | None = None
    dosage_form: str | None = None
    active_ingredients: list[_NestedObject] | None = None
    packaging: list[_NestedObject] | None = None


class DsldLabelShape(BaseModel):
    id: int | str
    upc_sku: str | None = Field(default=None, alias="upcSku")


class _DsldHitSource(BaseModel):
    brand_name: str | None = Field(default=None, alias="brandName")
    full_name: str | None = Field(default=None, alias="fullName")
    entry_date: str | None = Field(default=None, alias="entryDate")
    physical_state: _NestedObject | None = Field(default=None, alias="physicalState")
    net_contents: list[_NestedObject] | None = Field(default=None, alias="netContents")
    all_ingredients: list[_NestedObject] | None = Field(default=None, alias="allIngredients")


class DsldHitShape(BaseModel):
    id: int = Field(alias="_id")
    source: _DsldHitSource = Field(alias="_source")


def select_valid_records(value: object, shape: type[BaseModel]) -> list[JsonObject]:
    """Raises ValueError if `value` has records but no valid one, which must not mean no match."""
    records = require_objects(value)
    valid_records = [record for record in records if _has_shape(record, shape)]
    if records and not valid_records:
        raise ValueError(f"no record has the shape {shape.__name__}")
    return valid_records


def _has_shape(record: JsonObject, shape: type[BaseModel]) -> bool:
    try:
        shape.model_validate(record)
    except ValidationError:
        return False
    return True
