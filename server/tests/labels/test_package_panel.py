import pytest

from tests.labels.factories import parse_otc

SEVERAL_NDCS = ["12345-001", "12345-002"]


def parse_package(panel, openfda=None, **sections):
    return parse_otc(
        {"substance_name": "DOLORIN", **(openfda or {})},
        **{"active_ingredient": "Dolorin", **sections},
        package_label_principal_display_panel=panel,
    )


@pytest.mark.parametrize(
    ("panel", "expected_form"),
    [
        ("Dolorin Tablets, 100 capsule-shaped caplets", "Tablet"),
        ("DOLORIN Extended-Release CAPSULES", "Capsule, extended release"),
        ("Dolorin tablets. Dolorin oral suspension", None),
        ("Image of carton", None),
    ],
)
def test_reads_the_only_form_of_the_packages(panel, expected_form):
    assert parse_package(panel).form == expected_form


@pytest.mark.parametrize(
    ("panel", "expected_strength"),
    [
        ("DOLORIN TABLETS 400 mg 10 TABLETS 400mg bag label", "400 mg"),
        ("Dolorin capsules 1,000 mcg", "1,000 mcg"),
        ("500 mg label Dolorin tablets 750 mg", None),
        ("Dolorin tablets 5/325 mg", None),
        ("Dolorin tablets 10,20 mg", None),
        ("Dolorin injection 20 mg", None),
    ],
)
def test_reads_the_only_strength_of_the_packages(panel, expected_strength):
    assert parse_package(panel).strength == expected_strength


def test_a_combination_takes_no_strength_from_its_packages():
    label = parse_package("Calmol tablets 5 mg", {"substance_name": ["DOLORIN", "PRALIN"]})

    assert label.strength is None


def test_a_strength_that_the_label_does_not_list_is_ignored():
    label = parse_package("Dolorin tablets 50 mg", dosage_forms_and_strengths="10 mg and 20 mg")

    assert label.strength is None


@pytest.mark.parametrize(
    ("drug_facts", "expected_strength"),
    [("Dolorin 2 mg", "2 mg"), ("Dolorin 2 mg Dolorin 4 mg", None), ("Dolorin", None)],
)
def test_several_products_have_a_strength_only_if_drug_facts_confirms_it(
    drug_facts, expected_strength
):
    label = parse_package(
        "Dolorin tablets 2 mg", {"product_ndc": SEVERAL_NDCS}, active_ingredient=drug_facts
    )

    assert label.strength == expected_strength
