import pytest

from doseleaf.recalls.matching import find_recalls
from doseleaf.recalls.product_identity import create_product_identity
from doseleaf.recalls.recall_record import RecallRecord
from tests.recalls.factories import create_label, create_recall, create_supplement

BRANDED_LABEL = create_label(product_name="Zorvex Extra Strength")


def get_match_kind(label, description, **recall_fields):
    record = RecallRecord(create_recall(description, **recall_fields))
    recalls = find_recalls(create_product_identity(label), [record])
    return recalls[0].matched_by if recalls else None


@pytest.mark.parametrize("field", ["code_info", "more_code_info"])
def test_code_outside_the_description_matches(field):
    assert get_match_kind(create_label(), "Tablets", **{field: "NDC 12345-678-90"}) == "code"


@pytest.mark.parametrize(
    ("maker", "recalling_firm"),
    [
        ("Acme Pharmaceuticals, Inc.", "ACME PHARMA USA L.L.C."),
        ("Acme Pharmacy", "Lowell Investments, Inc. D/B/A Acme Pharmacy"),
        ("Big Group Inc., Acme Consumer Division", "Acme Healthcare"),
        ("Acme Pro Performance", "Acme Inc."),
        ("Dr. Ácme's Laboratories", "Dr Acmes Labs"),
        ("Ac-Me Stores", "Acme"),
        ("Global Health Products", "Global Health Products, Inc."),
    ],
)
def test_name_and_firm_match_a_recall_without_a_code(maker, recalling_firm):
    label = create_label(maker=maker)

    kind = get_match_kind(label, "Naproxen Sodium Tablets", recalling_firm=recalling_firm)

    assert kind == "nameAndFirm"


def test_firm_can_be_the_distributor_in_the_description():
    assert get_match_kind(create_label(), "Naproxen Sodium, Dist. by Acme") == "nameAndFirm"


@pytest.mark.parametrize(
    ("product_name", "description"),
    [
        ("Metformin Hydrochloride", "METFORMIN HCl Tablets"),
        ("Fast-Max Cold and Flu", "FASTMAX CAPLETS COLD FLU"),
        ("Losartan Potassium", "Losartan 50 mg"),
        ("All Day Relief", "Naproxen Tablets"),
        ("Fastmax Cold", "Fast Max Cold"),
        ("Children's Pain Relief", "Pain Relief for children"),
        ("Acme Eye Drops 15 mL", "Eye drop"),
        ("Vitamin B-12", "Vitamin B12"),
    ],
)
def test_name_matches_across_spellings(product_name, description):
    label = create_label(product_name=product_name)

    assert get_match_kind(label, description, recalling_firm="Acme") == "nameAndFirm"


@pytest.mark.parametrize(
    ("product_name", "description"),
    [
        ("Naproxen Sodium", "Ibuprofen Tablets"),
        ("Ibuprofen PM", "Ibuprofen Tablets"),
        ("Vitamin A", "Vitamin C Tablets, a) 30 count, b) 60 count"),
        ("A 8,000 IU", "Eye drops in a bottle"),
        ("All Day Relief", "Sinus and Cold (naproxen sodium, pseudoephedrine)"),
        ("Iron", "Spironolactone Tablets"),
        ("Sleep Aid", "Sleep Mask SKU 1, " + "Hand Soap SKU 2, " * 4 + "First Aid Kit SKU 3"),
    ],
)
def test_another_product_of_the_same_firm_does_not_match(product_name, description):
    label = create_label(product_name=product_name)

    assert get_match_kind(label, description, recalling_firm="Acme") is None


@pytest.mark.parametrize("product_name", ["Naproxen Sodium", "All Day Pain Relief"])
def test_same_name_from_another_firm_does_not_match(product_name):
    label = create_label(product_name=product_name)

    kind = get_match_kind(
        label, "All Day Pain Relief (naproxen sodium)", recalling_firm="Apex Pharmaceuticals, Inc."
    )

    assert kind is None


def test_firms_that_share_only_a_first_word_do_not_match():
    kind = get_match_kind(create_supplement(), "Vitamin B12", recalling_firm="Nature's Grove")

    assert kind is None


@pytest.mark.parametrize(
    "description",
    ["ZORVEX EXTRA STRENGTH 24 CT", "Zorvex (naproxen) Extra Strength, Distributed by Former Inc."],
)
def test_brand_matches_without_the_firm(description):
    assert get_match_kind(BRANDED_LABEL, description) == "nameAndFirm"


def test_brand_matches_although_the_ingredient_list_repeats_it():
    label = create_label(product_name="Zorvex", ingredients=["Zorvex Tablets: talc"])

    assert get_match_kind(label, "ZORVEX 24 CT") == "nameAndFirm"


def test_brand_does_not_match_another_firms_generic():
    assert get_match_kind(BRANDED_LABEL, "Naproxen Sodium Tablets") is None


def test_supplement_does_not_match_a_drug_of_the_same_store_brand():
    label = create_supplement(product_name="Zinc")

    assert get_match_kind(label, "Nature's Acre Zinc Oxide Ointment, NDC 12345-111-11") is None


def test_brand_does_not_match_an_unrelated_product_of_another_maker():
    assert get_match_kind(BRANDED_LABEL, "Zorvex Extra Strength soap, Made by Apex") is None


def test_another_ndc_rules_out_a_name_match():
    assert get_match_kind(create_label(), "Acme Naproxen Sodium, NDC 12345-111-11") is None


def test_upc_does_not_rule_out_a_drug_label_that_lacks_it():
    kind = get_match_kind(create_label(), "Acme Naproxen Sodium, UPC 0 36000 29145 2")

    assert kind == "nameAndFirm"


@pytest.mark.parametrize(
    ("product_codes", "expected_kind"), [(["0036000291452"], None), ([], "nameAndFirm")]
)
def test_another_upc_rules_out_only_a_supplement_that_has_one(product_codes, expected_kind):
    label = create_supplement(product_codes=product_codes)

    assert get_match_kind(label, "Natures Acre Vitamin B12, UPC 648575010132") == expected_kind


@pytest.mark.parametrize(
    ("description", "expected_kind"),
    [
        ("Tablets", "code"),
        ("Naproxen Sodium, NDC 12345-111-11", "nameAndFirm"),
        ("Sterile Diluent, NDC 12345-111-11", None),
    ],
)
def test_openfda_block_needs_the_name_if_the_text_has_another_code(description, expected_kind):
    openfda = {"product_ndc": ["12345-111", "12345-678"]}

    assert get_match_kind(create_label(), description, openfda=openfda) == expected_kind
