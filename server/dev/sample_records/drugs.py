"""Expands a sample drug into an openFDA label and its NDC Directory records."""

from html import escape
from uuid import NAMESPACE_OID, uuid5

from pydantic import BaseModel, ConfigDict

from dev.provider_stub.record_files import Record
from doseleaf.product_codes import get_product_ndc

_COMMON_OTC_SECTIONS = {
    "keep_out_of_reach_of_children": "Keep out of reach of children. In case of overdose, get "
    "medical help or contact a Poison Control Center right away (1-800-222-1222).",
    "storage_and_handling": "Other information store at 20-25°C (68-77°F)",
}


class SampleProduct(BaseModel):
    ndc: str
    strengths: dict[str, str]


class SampleDrug(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str
    maker: str
    form: str
    products: list[SampleProduct]
    is_prescription: bool
    is_repackager: bool = False
    upc: str | None = None
    inactive_ingredients: str | None = None
    sections: dict[str, str]
    tables: dict[str, list[list[str]]] = {}

    @property
    def set_id(self) -> str:
        return str(uuid5(NAMESPACE_OID, self.products[0].ndc))

    @property
    def revision_id(self) -> str:
        return str(uuid5(NAMESPACE_OID, self.set_id))

    @property
    def substance_names(self) -> list[str]:
        return [name.upper() for name in self.products[0].strengths]

    @property
    def generic_name(self) -> str:
        return ", ".join(self.substance_names)

    @property
    def product_type(self) -> str:
        return "HUMAN PRESCRIPTION DRUG" if self.is_prescription else "HUMAN OTC DRUG"


def create_drug_label(drug: SampleDrug) -> Record:
    label = {field: [text] for field, text in _create_sections(drug).items()}
    for field, rows in drug.tables.items():
        # openFDA flattens a table into the section text and repeats it as markup.
        label[field][0] += " " + " ".join(cell for row in rows for cell in row)
        label[f"{field}_table"] = [_create_table_markup(rows)]
    return {
        **label,
        "set_id": drug.set_id,
        "id": drug.revision_id,
        "effective_time": "20260316",
        "version": "3",
        "openfda": {
            **_create_shared_annotations(drug),
            "brand_name": [drug.name],
            "generic_name": [drug.generic_name],
            "substance_name": drug.substance_names,
            "product_type": [drug.product_type],
            "route": ["ORAL"],
            "spl_id": [drug.revision_id],
            "product_ndc": [get_product_ndc(product.ndc) for product in drug.products],
            "package_ndc": [product.ndc for product in drug.products],
        },
    }


def create_ndc_record(drug: SampleDrug, product: SampleProduct) -> Record:
    product_ndc = get_product_ndc(product.ndc)
    return {
        "product_id": f"{product_ndc}_{drug.revision_id}",
        "product_ndc": product_ndc,
        "spl_id": drug.revision_id,
        "brand_name": drug.name,
        "brand_name_base": drug.name,
        "generic_name": drug.generic_name.title(),
        "labeler_name": drug.maker,
        "dosage_form": drug.form,
        "product_type": drug.product_type,
        "route": ["ORAL"],
        "finished": True,
        "marketing_start_date": "20200106",
        "active_ingredients": [
            {"name": name.upper(), "strength": strength if "/" in strength else f"{strength}/1"}
            for name, strength in product.strengths.items()
        ],
        "packaging": [
            {"package_ndc": product.ndc, "description": f"1 BOTTLE in 1 CARTON ({product.ndc})"}
        ],
        "openfda": _create_shared_annotations(drug),
    }


def _create_shared_annotations(drug: SampleDrug) -> Record:
    annotations: Record = {"manufacturer_name": [drug.maker], "spl_set_id": [drug.set_id]}
    if not drug.is_repackager:
        annotations["is_original_packager"] = [True]
    if drug.upc:
        annotations["upc"] = [drug.upc.zfill(13)]
    return annotations


def _create_sections(drug: SampleDrug) -> dict[str, str]:
    panels = " ".join(
        f"NDC {product.ndc} {drug.name} {_format_strengths(product)} {drug.maker}"
        for product in drug.products
    )
    sections = {"package_label_principal_display_panel": f"PRINCIPAL DISPLAY PANEL {panels}"}
    if drug.inactive_ingredients:
        names = drug.inactive_ingredients.upper().replace(",", "")
        sections["spl_product_data_elements"] = f"{drug.name} {drug.generic_name} {names}"
    if not drug.is_prescription:
        sections |= _COMMON_OTC_SECTIONS
        sections["active_ingredient"] = _format_active_ingredients(drug)
        if drug.inactive_ingredients:
            sections["inactive_ingredient"] = f"Inactive ingredients {drug.inactive_ingredients}"
    return sections | drug.sections


def _format_strengths(product: SampleProduct) -> str:
    return ", ".join(f"{name} {strength}" for name, strength in product.strengths.items())


def _format_active_ingredients(drug: SampleDrug) -> str:
    heading = "Active ingredients" if len(drug.substance_names) > 1 else "Active ingredient"
    strengths, _, volume = _format_strengths(drug.products[0]).partition("/")
    unit = volume.replace("mL", " mL") or drug.form.split(",")[0].lower()
    return f"{heading} (in each {unit}) {strengths}"


def _create_table_markup(rows: list[list[str]]) -> str:
    def create_row(cells: list[str], tag: str) -> str:
        return "<tr>" + "".join(f"<{tag}>{escape(cell)}</{tag}>" for cell in cells) + "</tr>"

    body = "".join(create_row(row, "td") for row in rows[1:])
    return f"<table><thead>{create_row(rows[0], 'th')}</thead><tbody>{body}</tbody></table>"
