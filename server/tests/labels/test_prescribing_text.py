import pytest

from doseleaf.labels.text.blocks import TARGET_PARAGRAPH_LENGTH
from tests.labels.factories import list_blocks, parse_prescription


def test_the_boxed_warning_comes_first():
    label = parse_prescription(indications_and_usage="For pain.", boxed_warning="May harm.")
    assert [section.topic for section in label.sections] == ["boxedWarning", "purpose"]


def test_the_boxed_warning_title_leaves_the_product_name_in_its_sentence():
    label = parse_prescription(boxed_warning="WARNING: BLEEDING RISK EXAMPLEX can cause bleeding.")
    assert list_blocks(label, "boxedWarning") == [
        ("subheading", "WARNING: BLEEDING RISK"),
        ("paragraph", "EXAMPLEX can cause bleeding."),
    ]


@pytest.mark.parametrize(
    ("title", "sentence"),
    [
        ("5.1 Risk of Bleeding", "The risk rises with age."),
        ("5.2 Liver Injury", "Examplex Tablets can harm the liver."),
        ("5.3 Interruption for Surgery", "Withhold Examplex for two days."),
        ("5.4 Renal Impairment", "Initiation of Examplex is not recommended."),
        ("5.5 Vitamin B 12 Deficiency", "In trials, levels fell."),
    ],
)
def test_a_numbered_title_becomes_a_subheading(title, sentence):
    label = parse_prescription(warnings=f"5 WARNINGS AND PRECAUTIONS {title} {sentence}")
    assert list_blocks(label, "warnings") == [("subheading", title), ("paragraph", sentence)]


def test_a_dose_is_not_taken_for_a_subsection_number():
    text = "Give up to 2.5 Units per hour."
    label = parse_prescription(dosage_and_administration=f"2 DOSAGE AND ADMINISTRATION {text}")
    assert list_blocks(label, "directions") == [("paragraph", text)]


def test_summary_points_end_at_their_references():
    label = parse_prescription(warnings="5 WARNINGS Check blood ( 5.1 ) Avoid sun ( 5.2 , 7 )")
    assert label.warnings == "Check blood (5.1)\nAvoid sun (5.2, 7)"


def test_a_long_section_is_split_between_sentences():
    text = " ".join(["Ask Dr. Smith about Red No. 40 first."] * 60)
    paragraphs = [text for _, text in list_blocks(parse_prescription(warnings=text), "warnings")]
    assert all(paragraph.endswith("first.") for paragraph in paragraphs)
    assert max(map(len, paragraphs)) <= TARGET_PARAGRAPH_LENGTH + 1


@pytest.mark.parametrize(
    "field", ["overdosage", "drug_interactions", "adverse_reactions", "storage_and_handling"]
)
def test_a_further_section_has_the_topic_other(field):
    assert list_blocks(parse_prescription(**{field: "Text."}), "other") == [("paragraph", "Text.")]
