import pytest

from doseleaf.labels.display_names import format_display_name
from tests.labels.factories import parse_otc


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("METFORMIN HCL ER", "Metformin HCl ER"),
        ("sacubitril and valsartan", "Sacubitril and Valsartan"),
        ("CHILDREN'S ALLERGY 5 MG", "Children's Allergy 5 mg"),
        ("Infants EXAMPLEX", "Infants Examplex"),
        ("SleepWell PM", "SleepWell PM"),
    ],
)
def test_formats_a_display_name(name, expected):
    assert format_display_name(name) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Active ingredients (in each caplet) Menthol 5 mg Camphor USP 2.5mg", "5 mg / 2.5 mg"),
        ("(in each 5 mL) Camphor 160 mg Menthol 1 mg", "160 mg/5 mL / 1 mg/5 mL"),
        ("10% Menthol 15% Camphor", None),
        ("Menthol 2 mg or 4 mg Camphor 1 mg", None),
    ],
)
def test_reads_the_strength_in_printed_order(text, expected):
    label = parse_otc({"substance_name": ["CAMPHOR", "MENTHOL"]}, active_ingredient=text)
    assert label.strength == expected


def test_a_label_of_several_products_has_no_strength():
    openfda = {"substance_name": "NICOTINE", "product_ndc": ["12345-001", "12345-002"]}
    assert parse_otc(openfda, active_ingredient="Nicotine 2 mg").strength is None


def test_a_label_without_openfda_takes_its_name_from_the_product_data():
    label = parse_otc({}, spl_product_data_elements="Dark Tanning Oil OCTINOXATE PEANUT OIL")
    assert label.product_name == "Dark Tanning Oil"


def test_a_label_without_openfda_takes_its_codes_from_the_package():
    label = parse_otc({}, package_label_principal_display_panel="Carton NDC 0378-0472-77 Rx only")
    assert label.product_codes == ["0378-0472-77"]


def test_a_placeholder_upc_is_not_a_product_code():
    assert parse_otc({"upc": "0300000000001"}).product_codes == ["12345-678"]


@pytest.mark.parametrize(
    ("product_data", "expected_names"),
    [
        ("Dolorin Sodium dolorin sodium TALC DOLORIN SODIUM DOLORIN", ["Dolorin Sodium"]),
        ("CALMOL dolorin DOLORIN DOLORIN TALC", ["Dolorin"]),
        ("CALMOL dolorin and pralin DOLORIN DOLORIN PRALIN PRALIN", ["Dolorin", "Pralin"]),
        ("Calmol DS dolorin DOCUSATE SODIUM DOLORIN DOCUSATE SODIUM", []),
    ],
)
def test_a_label_without_openfda_takes_active_ingredients_from_its_generic_name(
    product_data, expected_names
):
    label = parse_otc({}, spl_product_data_elements=product_data)
    assert [item.name for item in label.active_ingredients] == expected_names


@pytest.mark.parametrize(
    ("drug_facts", "expected_names"),
    [
        ("Dolorin USP 500 mg Pain reliever Pralin HCl 25 mg", ["Dolorin", "Pralin Hydrochloride"]),
        ("Misspelled HCl 25 mg", []),
    ],
)
def test_a_label_without_openfda_takes_active_ingredients_from_drug_facts(
    drug_facts, expected_names
):
    product_data = "Pain Reliever Dolorin, Pralin HCl DOLORIN DOLORIN PRALIN HYDROCHLORIDE PRALIN"
    label = parse_otc({}, spl_product_data_elements=product_data, active_ingredient=drug_facts)
    assert [item.name for item in label.active_ingredients] == expected_names
