"""The model-labelled questions that the classifier is trained on."""

from typing import get_args

from doseleaf.assistant.data_files import read_lines
from doseleaf.assistant.help_articles import load_help_articles
from doseleaf.assistant.schemas import AnswerKind


def load_examples() -> list[tuple[str, AnswerKind]]:
    """The questions listed in the help articles count as help examples too."""
    examples: list[tuple[str, AnswerKind]] = [
        (question, "help") for article in load_help_articles() for question in article.questions
    ]
    for kind in get_args(AnswerKind):
        examples.extend((question, kind) for question in read_lines(f"examples/{kind}.txt"))
    return examples
