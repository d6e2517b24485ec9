"""Normalizes a question with the vocabulary of Aura's data files."""

from functools import cache

from doseleaf.assistant.data_files import read_lines, read_toml
from doseleaf.assistant.examples import load_examples
from doseleaf.assistant.help_articles import load_help_articles
from doseleaf.assistant.patterns import CONCEPTS
from doseleaf.assistant.spelling import SpellingNormalizer
from doseleaf.assistant.words import STOP_WORDS


def normalize_question(question: str) -> str:
    return _create_normalizer().normalize_text(question)


@cache
def _create_normalizer() -> SpellingNormalizer:
    texts = [
        *STOP_WORDS,
        *(question for question, _ in load_examples()),
        *(article.text for article in load_help_articles()),
        *(phrase for phrases in CONCEPTS.values() for phrase in phrases if "*" not in phrase),
    ]
    replacements = {
        variant: standard_form
        for standard_form, variants in read_toml("replacements.toml").items()
        for variant in variants.split()
    }
    common_words = " ".join(read_lines("common_words.txt")).split()
    return SpellingNormalizer(texts, other_words=common_words, replacements=replacements)
