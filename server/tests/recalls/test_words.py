from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.recalls.words import contains_words, join_characters, split_recall_words

seeded = settings(derandomize=True, deadline=None, database=None)
words = st.lists(st.text("abcs", min_size=1, max_size=5), min_size=1, max_size=5, unique=True)


@seeded
@given(st.lists(st.sampled_from(["B-12", "Kid's", "L.L.C.", "Ácme®", "drops", "200mg", "a)"])))
def test_substring_test_never_rejects_a_word_of_the_text(parts):
    text = " ".join(parts)

    assert all(word in join_characters(text) for word in split_recall_words(text))


@seeded
@given(words, words, words)
def test_name_is_found_in_any_context_and_order(before, name, after):
    assert contains_words([*before, *reversed(name), *after], name, max_gap=0)
