import pytest

from tests.labels.factories import list_blocks, parse_supplement

ABSENCE_TYPE = "Formulation re: Does NOT Contain"


def create_entry(name, *forms, **fields):
    return {"name": name, "forms": [{"name": form} for form in forms], **fields}


def create_quantity(quantity, unit, serving_order=1):
    return {"quantity": quantity, "unit": unit, "operator": "=", "servingSizeOrder": serving_order}


def test_nested_rows_and_forms_are_ingredients():
    nested_row = create_entry("Protein Blend", nestedRows=[create_entry("Whey", "Milk")])
    label = parse_supplement(ingredientRows=[create_entry("Matrix", nestedRows=[nested_row])])
    assert label.ingredients == ["Matrix", "Protein Blend", "Whey", "Milk"]


def test_a_nutrition_line_gives_only_its_forms():
    rows = [create_entry("Calories"), create_entry("Total Fat"), create_entry("Protein", "Egg")]
    assert parse_supplement(ingredientRows=rows).ingredients == ["Egg"]


def test_a_list_heading_gives_only_its_forms():
    entries = [create_entry("Contains Less Than 2% of", "Soy Lecithin")]
    assert parse_supplement(other_ingredients=entries).ingredients == ["Soy Lecithin"]


def test_a_may_contain_heading_is_a_statement():
    label = parse_supplement(other_ingredients=[create_entry("May contain", "Silica", "Rice")])
    assert (label.ingredients, label.ingredient_statements) == ([], ["May contain (Silica, Rice)"])


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Gluten-free Oats", "Oats"),
        ("Lecithin (soy free)", "Lecithin"),
        ("Glutamine free form", "Glutamine free form"),
        ("FD&C Blue No. 1", "FD&C Blue No. 1"),
    ],
)
def test_an_ingredient_name_holds_no_absence_claim(name, expected):
    assert parse_supplement(other_ingredients=[create_entry(name)]).ingredients == [expected]


def test_alternate_names_and_the_group_are_synonyms():
    row = create_entry("Glycine max", alternateNames=["Soya"], ingredientGroup="Soy")
    assert parse_supplement(ingredientRows=[row]).ingredient_synonyms[0].synonyms == ["Soya", "Soy"]


def test_a_note_is_a_statement_only_if_it_adds_a_word():
    rows = [
        create_entry("Whey", notes="Whey Note: Milk"),
        create_entry("Zinc", "Zinc Oxide", notes="Zinc (Form: as Zinc Oxide) "),
    ]
    assert parse_supplement(ingredientRows=rows).ingredient_statements == ["Whey Note: Milk"]


@pytest.mark.parametrize(
    ("statement_type", "notes", "expected"),
    [
        ("Precautions re: Allergies", "Milk, soy. Gluten free.", ["Milk, soy.", "Gluten free."]),
        ("Precautions re: All Other", "Keep dry. Contains: Fish.", ["Contains: Fish."]),
        ("General Statements", "Contains:\r\nMilk\r\nSoy", ["Contains: Milk Soy"]),
        (
            "Precautions",
            "Avoid if allergic or sensitive to soy.",
            ["Avoid if allergic or sensitive to soy."],
        ),
        ("General Statements", "Contains milk,\r\nEgg", ["Contains milk, Egg"]),
        ("Formula re: Contains", "Fish oil from Norway", ["Fish oil from Norway"]),
        ("Suggested/Recommended/Usage/Directions", "Mix with milk.", []),
        (ABSENCE_TYPE, "Contains no soy. No milk, or oils derived from corn.", []),
        (ABSENCE_TYPE, "Does not contain:\r\nSoy\r\nMilk", []),
        (ABSENCE_TYPE, "No egg. Made in a nut facility.", ["Made in a nut facility."]),
        (ABSENCE_TYPE, "No egg. It contains soy.", ["It contains soy."]),
    ],
)
def test_selects_the_ingredient_statements(statement_type, notes, expected):
    assert parse_supplement(statements=[(statement_type, notes)]).ingredient_statements == expected


@pytest.mark.parametrize(("entries", "expected"), [(None, False), ([create_entry("Rice")], True)])
def test_reports_whether_other_ingredients_are_listed(entries, expected):
    assert parse_supplement(other_ingredients=entries).has_inactive_ingredient_data is expected


def test_marketing_is_the_makers_claim_and_not_a_purpose():
    label = parse_supplement(statements=[("Formulation re: Other", "Supports sleep")])
    assert label.purpose is None
    assert list_blocks(label, "makerClaim") == [("paragraph", "Supports sleep")]


def test_a_precaution_filed_under_several_types_is_quoted_once():
    types = ("Precautions re: Children", "Precautions re: All Other")
    label = parse_supplement(statements=[(kind, "For adults only.") for kind in types])
    assert label.warnings == "For adults only."


def test_each_serving_size_has_its_own_facts_table():
    quantities = [create_quantity(1000, "mg"), create_quantity(2.5, "Gram(s)", serving_order=2)]
    label = parse_supplement(
        servingSizes=[{"order": order, "minQuantity": order, "unit": "Scoop"} for order in (1, 2)],
        ingredientRows=[create_entry("Inulin", quantity=quantities)],
    )
    header = ["Ingredient", "Amount per serving"]
    assert list_blocks(label, "ingredients") == [
        ("paragraph", "Serving size: 1 Scoop"),
        ("table", [header, ["Inulin", "1,000 mg"]]),
        ("paragraph", "Serving size: 2 Scoop"),
        ("table", [header, ["Inulin", "2.5 g"]]),
    ]


@pytest.mark.parametrize(
    ("upc_sku", "expected"),
    [("0 36000 29145 2", ["0036000291452"]), ("X0017B7BTF", []), ("0 36000 29145 3", [])],
)
def test_only_a_valid_barcode_is_a_product_code(upc_sku, expected):
    assert parse_supplement(upcSku=upc_sku).product_codes == expected
