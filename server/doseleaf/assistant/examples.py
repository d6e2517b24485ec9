"""The model-labelled questions that the classifier is trained on."""

from doseleaf.assistant.data_files import read_lines
from doseleaf.assistant.help_articles import load_help_articles
from doseleaf.assistant.schemas import AnswerKind

_KINDS_WITH_EXAMPLE_FILE: tuple[AnswerKind, ...] = ("emergency", "pharmacist", "label", "unknown")


def load_examples() -> list[tuple[str, AnswerKind]]:
    """Help examples are the questions listed in the help articles."""
    examples: list[tuple[str, AnswerKind]] = [
        (question, "help") for article in load_help_articles() for question in article.questions
    ]
    for kind in _KINDS_WITH_EXAMPLE_FILE:
        examples.extend((question, kind) for question in read_lines(f"examples/{kind}.txt"))
    return examples
