import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.assistant.retrieval_answerer import RetrievalAnswerer
from tests.assistant.sample_labels import (
    DOSING_TABLE,
    DRUG_FACTS,
    FILLER,
    create_label,
    create_section,
)


def ask_question(question, **label_fields):
    return RetrievalAnswerer().answer_label_question(question, create_label(**label_fields))


def list_quoted_texts(answer):
    return [block.text for quote in answer.quotes for block in quote.blocks]


@pytest.mark.parametrize(
    ("question", "expected_headings"),
    [
        ("What is it for?", ["Uses"]),
        ("what is loratadine", ["Uses"]),
        ("How often can it be taken?", ["Directions"]),
        ("read me the dosage section", ["Directions"]),
        ("warnigns", ["Warnings"]),
        ("warnings for loratadine", ["Warnings"]),
        ("what's the active ingredient", ["Active ingredient"]),
        ("inactive ingredients", ["Inactive ingredients"]),
        ("what is in it", ["Active ingredient", "Inactive ingredients"]),
        ("does it go in the fridge", ["Other information"]),
        ("who makes it", ["Product"]),
    ],
)
def test_quotes_the_requested_section(question, expected_headings):
    assert [quote.heading for quote in ask_question(question).quotes] == expected_headings


def test_source_names_provider_section_and_date():
    assert ask_question("What is it for?").source_ref == "FDA label · Uses · Mar 1, 2024"


def test_source_says_when_the_label_has_no_date():
    assert ask_question("What is it for?", effective_date=None).source_ref.endswith("No date given")


def test_text_holds_the_quote_and_its_source():
    assert ask_question("What is it for?").text == (
        "The label says:\n\nUses\ntemporarily relieves:\n• runny nose\n• sneezing\n\n"
        "Source: Sample Hay Fever Relief · FDA label · Uses · Mar 1, 2024"
    )


def test_bullet_is_quoted_with_its_lead_in_and_list():
    assert list_quoted_texts(ask_question("does it mention glaucoma")) == [
        "Do not use",
        "with any other antihistamine",
        "if you have glaucoma",
    ]


def test_lead_in_is_not_attached_to_a_paragraph_after_its_list():
    assert list_quoted_texts(ask_question("what does it say about pregnancy")) == [
        "If pregnant or breast-feeding, ask a health professional before use."
    ]


def test_dose_is_quoted_with_its_table_and_daily_limit():
    blocks = ask_question("what is the dose for adults").quotes[0].blocks
    assert (blocks[0], blocks[-1].text) == (DOSING_TABLE, "Do not exceed 1 a day.")


def test_everyday_word_finds_the_medical_term():
    assert "renal disease" in ask_question("does it mention kidneys").text


@pytest.mark.parametrize("ingredient", ["lactose", "lactos", "crospovidome", "red 40"])
def test_ingredient_is_found_as_people_type_it(ingredient):
    answer = ask_question(f"does it contain {ingredient}")
    assert [quote.heading for quote in answer.quotes] == ["Inactive ingredients"]


def test_absent_subject_is_reported_as_not_mentioned():
    assert ask_question("does it contain gluten").introduction.startswith(
        "The label does not mention “gluten”. That does not rule it out"
    )


def test_warning_about_a_substance_is_not_presented_as_an_ingredient():
    assert "Elsewhere the label says" in ask_question("does it contain alcohol").introduction


def test_ingredient_named_only_in_a_statement_is_found():
    answer = ask_question("does it contain soy", ingredient_statements=["Contains: Soybeans."])
    assert list_quoted_texts(answer) == ["Contains: Soybeans."]


def test_missing_section_is_named():
    answer = ask_question("what are the directions", sections=DRUG_FACTS[:1])
    assert (answer.introduction, answer.quotes) == ("The label has no directions.", [])


def test_boxed_warning_comes_first_and_whole():
    boxed = create_section("boxedWarning", "Boxed warning", *[FILLER] * 5)
    answer = ask_question(
        "what are the warnings", sections=[boxed, *DRUG_FACTS], is_prescription=True
    )
    assert answer.quotes[0].blocks == boxed.blocks


def test_shortened_section_says_that_it_is_partial():
    section = create_section("other", "Adverse reactions", *[FILLER] * 10)
    answer = ask_question("side effects", sections=[section], is_prescription=True)
    assert answer.introduction.startswith("This is part of what the label says.")


def test_summary_under_a_heading_outranks_later_study_data():
    summary = f"May cause fetal harm. {FILLER * 3}"
    section = create_section(
        "other", "Populations", "# Pregnancy", summary, "Pregnant rabbits showed no effects."
    )
    answer = ask_question("does it mention pregnancy", sections=[section], is_prescription=True)
    assert list_quoted_texts(answer) == ["Pregnancy", summary]


def test_supplement_purpose_is_marked_as_the_makers_claim():
    claims = create_section("makerClaim", "Maker’s statements", "Supports bone health.")
    answer = ask_question("what is it for", sections=[claims], source="supplementLabel")
    assert "maker’s own claims" in answer.introduction


@settings(derandomize=True, max_examples=60, deadline=None)
@given(st.lists(st.sampled_from(["dose", "glaucoma", "not", "12", "warnings", "in it", "é", "?"])))
def test_every_quoted_block_is_an_unaltered_block_of_the_label(words):
    label_blocks = [block for section in DRUG_FACTS for block in section.blocks]
    for quote in ask_question(" ".join(words)).quotes:
        assert all(block in label_blocks for block in quote.blocks)


def ask_section(question, *blocks, topic="warnings"):
    return ask_question(question, sections=[create_section(topic, "Warnings", *blocks)])


@pytest.mark.parametrize(
    ("subject", "sentence"),
    [
        ("itching", "Pruritus was reported."),
        ("throwing up", "Vomiting was reported."),
        ("thyroid", "Hypothyroidism was reported."),
    ],
)
def test_subject_is_found_as_a_medical_term_or_compound(subject, sentence):
    assert list_quoted_texts(ask_section(f"does it mention {subject}", sentence)) == [sentence]


def test_absent_phrase_is_named_as_one_subject():
    assert "“grapefruit juice”" in ask_question("does it mention grapefruit juice").introduction


def test_polite_words_are_not_subjects():
    assert (
        ask_question("I was wondering about the warnings, dear").introduction == "The label says:"
    )


def test_lead_in_completed_by_a_paragraph_is_not_attached_to_a_later_one():
    blocks = [FILLER, "# Stop use if", "pain gets worse.", "Keep out of reach of children."]
    assert list_quoted_texts(ask_section("does it mention children", *blocks)) == blocks[-1:]


def test_subject_in_a_long_boxed_warning_is_quoted_without_the_rest():
    blocks = [*[FILLER] * 4, "Renal impairment raises the risk."]
    answer = ask_section("does it mention kidneys", *blocks, topic="boxedWarning")
    assert list_quoted_texts(answer) == blocks[-1:]
