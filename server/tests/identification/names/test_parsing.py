from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.identification.names.amounts import Amount, find_amounts, find_percentages
from doseleaf.identification.names.query import parse_product_code, parse_query
from doseleaf.identification.names.search_terms import list_openfda_patterns
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.words import split_name_words
from doseleaf.providers.openfda_query import sanitize_phrase

VOCABULARY = Vocabulary({"Calmol Extra Strength": 3, "Calmal": 1}, {"Elmwood Inc.": 2})


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Men’s B-12™", ["mens", "b", "12"]),
        ("Ibu\u00adprofén", ["ibuprofen"]),
        ("1,000 2.50 .5", ["1000", "2.5", "0.5"]),
    ],
)
def test_split_words(text, expected_words):
    assert split_name_words(text) == expected_words


@pytest.mark.parametrize(
    ("text", "expected_milligrams"),
    [
        ("25 µg", ["0.025"]),
        ("2,5 mg", ["2.5"]),
        ("1g", ["1000"]),
        ("49/51 mg", ["49", "51"]),
        ("160 mg/5 mL", ["160"]),
    ],
)
def test_masses_are_converted_to_milligrams(text, expected_milligrams):
    assert find_amounts(text) == [Amount(Decimal(value), "mg") for value in expected_milligrams]


@pytest.mark.parametrize("text", ["10 mg/g", "1 g/100 g", "50 mg/5 mL"])
def test_concentration_equals_its_percentage(text):
    assert find_percentages(text) == find_amounts("1%")


@pytest.mark.parametrize("text", ["5000", "b12", "omega 3 6 9"])
def test_name_with_digits_is_not_a_product_code(text):
    assert parse_product_code(text) is None


@settings(derandomize=True)
@given(st.text(max_size=200).map("x {}".format))
def test_any_text_gives_patterns_without_query_syntax(text):
    query = parse_query(text)
    for keyword in query.keywords:
        for pattern in list_openfda_patterns(keyword, query, VOCABULARY):
            assert sanitize_phrase(pattern.removesuffix("*")) == pattern.removesuffix("*")
            assert not set(pattern) & set(" :()[]{}")


def test_vocabulary_separates_maker_words_from_product_words():
    assert (VOCABULARY.is_maker_word("elmwood"), VOCABULARY.is_product_word("elmwood")) == (
        True,
        False,
    )


@pytest.mark.parametrize(
    ("word", "expected_word"), [("calmel", "calmol"), ("calmal", "calmal"), ("margaret", None)]
)
def test_correction_is_the_nearest_and_most_frequent_word(word, expected_word):
    assert VOCABULARY.correct_word(word) == expected_word


@pytest.mark.parametrize(
    ("text", "expected_words"), [("extrastrength", ["extra", "strength"]), ("extrasmith", None)]
)
def test_split_joined_words(text, expected_words):
    assert VOCABULARY.split_joined_words(text) == expected_words
