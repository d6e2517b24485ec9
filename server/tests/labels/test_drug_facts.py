import pytest

from doseleaf.labels.drugs.list_items import split_unmarked_items
from tests.labels.factories import list_blocks, parse_otc


def test_the_heading_is_separated_from_the_text():
    [section] = parse_otc(indications_and_usage="USES: USES: relieves itching").sections
    assert (section.heading, section.blocks[0].text) == ("Uses", "relieves itching")


def test_a_sentence_that_starts_with_a_heading_word_stays_whole():
    assert parse_otc(indications_and_usage="Use only on dry skin").purpose == "Use only on dry skin"


def test_a_section_with_only_a_heading_is_missing():
    assert parse_otc(warnings=["Warnings", ""]).warnings is None


@pytest.mark.parametrize("marker", ["•", "■", "▪", "·", "o"])
def test_bullet_characters_become_bullets(marker):
    label = parse_otc(indications_and_usage=f"Uses relieves: {marker} itch {marker} redness")
    assert list_blocks(label, "purpose") == [
        ("paragraph", "relieves:"),
        ("bullet", "itch"),
        ("bullet", "redness"),
    ]


@pytest.mark.parametrize("text", ["store at 25 o C", "the salt C17NO•HCl", "go to bed"])
def test_a_character_with_another_use_is_no_bullet(text):
    assert list_blocks(parse_otc(purpose=text), "purpose") == [("paragraph", text)]


def test_lost_bullets_are_restored_under_their_introduction():
    label = parse_otc(ask_doctor="Ask a doctor before use if you have glaucoma diabetes")
    assert list_blocks(label, "warnings") == [
        ("subheading", "Ask a doctor before use if you have"),
        ("bullet", "glaucoma"),
        ("bullet", "diabetes"),
    ]


def test_items_with_their_own_subject_shorten_the_introduction():
    label = parse_otc(ask_doctor="Ask a doctor before use if you have asthma you are taking iron")
    assert list_blocks(label, "warnings") == [
        ("subheading", "Ask a doctor before use if"),
        ("bullet", "you have asthma"),
        ("bullet", "you are taking iron"),
    ]


def test_a_single_item_stays_one_sentence_with_its_introduction():
    label = parse_otc(do_not_use="Do not use on broken skin")
    assert list_blocks(label, "warnings") == [("paragraph", "Do not use on broken skin")]


def test_a_closing_sentence_is_not_part_of_the_last_item():
    label = parse_otc(stop_use="Stop use and ask a doctor if • a • b These could be signs of flu.")
    assert list_blocks(label, "warnings")[-2:] == [
        ("bullet", "b"),
        ("paragraph", "These could be signs of flu."),
    ]


def test_a_further_use_is_not_an_item_of_the_sublist_before_it():
    text = "Uses relieves pain due to: headache backache temporarily reduces fever"
    assert list_blocks(parse_otc(indications_and_usage=text), "purpose") == [
        ("paragraph", "relieves pain due to:"),
        ("bullet", "headache"),
        ("bullet", "backache"),
        ("paragraph", "temporarily reduces fever"),
    ]


def test_each_age_group_keeps_its_dose():
    text = "adults and children 12 years and over take 2 tablets children under 12 years do not use"
    assert split_unmarked_items(text) == [
        "adults and children 12 years and over take 2 tablets",
        "children under 12 years do not use",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "do not apply over large areas of the body",
        "not for use in children under 6 years",
        "adults & children 12 years and over",
        "children under 2 years: do not use",
        "symptoms do not improve in a week",
        "severe headache with stomach pain, nausea or rash",
        "taking more than directed may cause drowsiness",
        "you develop heartburn",
        "take 1 tablet (unless told otherwise do not repeat)",
    ],
)
def test_a_single_item_is_not_split(text):
    assert split_unmarked_items(text) == [text]


def test_a_subsection_that_repeats_the_warnings_is_quoted_once():
    label = parse_otc(
        warnings="Warnings Liver warning: Avoid alcohol. Keep out of reach of children.",
        keep_out_of_reach_of_children="KEEP OUT OF REACH OF CHILDREN .",
    )
    assert label.warnings == "Liver warning:\nAvoid alcohol.\nKeep out of reach of children."


def test_a_subsection_that_the_warnings_lack_is_quoted():
    label = parse_otc(warnings="For external use only", when_using="When using this product rest")
    assert label.warnings == "For external use only\nWhen using this product rest"


def test_each_component_of_a_kit_keeps_its_directions():
    label = parse_otc(dosage_and_administration=["Directions Take by day", "Directions At night"])
    assert label.directions == "Take by day\nAt night"


def list_other_sections(label):
    return [
        (section.heading, [block.text for block in section.blocks])
        for section in label.sections
        if section.topic == "other"
    ]


def test_quotes_unclassified_text_without_the_panel_title():
    label = parse_otc(
        spl_unclassified_section=["Drug Facts", "Other information Each tablet has sodium 20 mg."]
    )

    assert list_other_sections(label) == [("Other information", ["Each tablet has sodium 20 mg."])]


def test_unclassified_text_continues_a_section_with_the_same_heading():
    label = parse_otc(
        storage_and_handling="Other information Avoid heat.",
        spl_unclassified_section="Made in Ohio.",
    )

    assert list_other_sections(label) == [("Other information", ["Avoid heat.", "Made in Ohio."])]
