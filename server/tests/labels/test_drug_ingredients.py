import pytest

from tests.labels.factories import parse_otc, parse_prescription


def test_inactive_ingredients_are_split_outside_parentheses():
    label = parse_otc(
        {"substance_name": "IBUPROFEN"},
        inactive_ingredient="Inactive ingredients FD&C red No. 40, 1,2-hexanediol, "
        "flavor (milk, soy), and talc.",
    )
    expected = ["Ibuprofen", "FD&C red No. 40", "1,2-hexanediol", "flavor (milk, soy)", "talc"]
    assert label.ingredients == expected


def test_an_absence_claim_is_a_statement_and_not_an_ingredient():
    label = parse_otc(inactive_ingredient="talc, wax. Gluten-free.")
    assert (label.ingredients, label.ingredient_statements) == (["talc", "wax"], ["Gluten-free."])


def test_an_absence_claim_in_a_list_does_not_hide_the_other_names():
    label = parse_otc(inactive_ingredient="dye-free flavor, lactose, talc")
    assert label.ingredients == ["flavor", "lactose", "talc"]


def test_a_list_of_absent_substances_gives_no_ingredient():
    assert parse_otc(inactive_ingredient="talc. Gluten, dairy and soy free.").ingredients == [
        "talc"
    ]


def test_contact_text_after_the_list_is_not_an_ingredient():
    assert parse_otc(inactive_ingredient="talc, wax Questions? Call").ingredients == ["talc", "wax"]


def test_a_may_contain_list_stays_one_statement():
    text = "talc, *lactose. *May contain this ingredient."
    label = parse_otc(inactive_ingredient=text)
    assert (label.ingredients, label.ingredient_statements) == ([], [text])


def test_every_component_of_a_kit_is_read():
    assert parse_otc(inactive_ingredient=["talc", "gelatin"]).ingredients == ["talc", "gelatin"]


def test_the_product_data_is_a_statement():
    text = "Examplex LACTOSE MONOHYDRATE FD&C RED NO. 40 TALC"
    assert parse_prescription(spl_product_data_elements=text).ingredient_statements == [text]


@pytest.mark.parametrize("openfda", [{"brand_name": "No Drip Spray"}, {}])
def test_a_negation_in_the_product_name_does_not_precede_the_ingredients(openfda):
    label = parse_otc(openfda, spl_product_data_elements="No Drip Spray POVIDONE")
    [statement] = label.ingredient_statements
    assert statement.endswith("POVIDONE")
    assert "No" not in statement


def test_an_inverted_name_gets_its_usual_order_as_a_synonym():
    label = parse_prescription(spl_product_data_elements="Examplex STARCH, CORN TALC")
    assert label.ingredient_synonyms[0].synonyms == ["corn starch"]


def test_the_description_gives_its_ingredient_sentences_without_the_chemistry():
    label = parse_prescription(
        description="11 DESCRIPTION Examplex is an analog of ampicillin. It is soluble in alcohol. "
        "Inactive ingredients: lactose and talc. 10 mg: carmine."
    )
    assert label.ingredient_statements == [
        "Inactive ingredients: lactose and talc.",
        "10 mg: carmine.",
    ]


def test_an_omitted_formula_picture_ends_a_sentence():
    label = parse_prescription(
        description="It contains X of this formula: X is soluble in alcohol."
    )
    assert label.ingredient_statements == ["It contains X of this formula:"]


@pytest.mark.parametrize(
    ("field", "notice"),
    [
        ("precautions", "The 75 mg capsule contains FD&C Yellow No. 5 (tartrazine)."),
        ("how_supplied", "The needle cover is made with natural rubber latex."),
        ("contraindications", "Examplex contains peanut oil and must not be used if allergic."),
        ("spl_medguide", "Inactive ingredients: shellac."),
        ("package_label_principal_display_panel", "Contains milk."),
    ],
)
def test_a_notice_in_another_section_is_a_statement(field, notice):
    label = parse_prescription(**{field: f"Read this first. {notice} Keep dry."})
    assert label.ingredient_statements == [notice]


@pytest.mark.parametrize(
    "text",
    [
        "Take with food or milk.",
        "Avoid foods that contain soy.",
        "The stopper is not made with natural rubber latex.",
        "Use a latex condom.",
    ],
)
def test_other_mentions_of_an_allergen_are_not_statements(text):
    assert parse_prescription(warnings=text).ingredient_statements == []


@pytest.mark.parametrize(
    ("sections", "expected"),
    [
        ({"inactive_ingredient": "Inactive ingredients water"}, True),
        ({"inactive_ingredient": "Inactive ingredients: None"}, True),
        ({"description": "The inactive ingredient is xylitol."}, True),
        ({"description": "Each vial contains the drug and sucrose."}, True),
        ({"spl_product_data_elements": "Examplex ALCOHOL TALC"}, True),
        ({"spl_product_data_elements": "Examplex ALCOHOL ALCOHOL white round"}, False),
        ({"inactive_ingredient": "Inactive ingredients"}, False),
        ({"inactive_ingredient": "See carton"}, False),
        ({"description": "It is soluble in water."}, False),
        ({"description": "The drug is converted to an inactive metabolite."}, False),
    ],
)
def test_reports_whether_inactive_ingredients_are_listed(sections, expected):
    label = parse_otc({"substance_name": "ALCOHOL"}, **sections)
    assert label.has_inactive_ingredient_data is expected
