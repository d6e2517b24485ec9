import pytest

from doseleaf.assistant.question_text import normalize_question


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("I CAN’T breathe!!", "i can not breathe"),
        ("cn u read the lable", "can you read the label"),
        ("is it safeto take", "is it safe to take"),
        ("my throte", "my throat"),
        ("helppppp", "help"),
        ("500mg", "500 mg"),
        ("ｓａｆé", "safe"),
    ],
)
def test_normalizes_typed_variants(question, expected):
    assert normalize_question(question) == expected


@pytest.mark.parametrize("word", ["strike", "cooking", "prison", "breeding", "station"])
def test_correct_word_is_not_read_as_a_typo_of_a_medical_word(word):
    assert normalize_question(word) == word


@pytest.mark.parametrize("word", ["below", "addition", "physical", "noose", "medium"])
def test_common_word_is_not_corrected_to_a_similar_word(word):
    assert normalize_question(word) == word
