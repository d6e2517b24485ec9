import re
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.providers.openfda_query import join_and, match_any_phrase, match_phrase, quote_phrase


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tylenol®", '"Tylenol"'),
        ("Advil™ PM", '"Advil PM"'),
        ("Bébé’s", '"Bebe\'s"'),
        ('a" OR b:"c\\', '"a OR b: c"'),
        ("0555-1054-86", '"0555-1054-86"'),
    ],
)
def test_quotes_a_phrase(text, expected):
    assert quote_phrase(text) == expected


def test_rejects_a_phrase_without_a_letter_or_digit():
    with pytest.raises(ValueError, match="letter or digit"):
        quote_phrase("®-!")


def test_groups_every_operator_in_parentheses():
    search = join_and([match_any_phrase("upc", ["1", "2", "1"]), match_phrase("name", "a")])
    assert search == '(upc:("1" OR "2") AND name:"a")'


@settings(derandomize=True)
@given(st.text())
def test_any_text_stays_inside_one_phrase_of_allowed_characters(text):
    with suppress(ValueError):
        assert re.fullmatch(r'"[A-Za-z0-9 &@%/\',._:()\[\]{}+><=-]+"', quote_phrase(text))
