"""Answers with a help article or with label text. It generates nothing."""

from doseleaf.assistant.fixed_answers import UNKNOWN_ANSWER
from doseleaf.assistant.retrieval.help_search import create_help_search
from doseleaf.assistant.retrieval.label_answer import build_label_answer
from doseleaf.assistant.retrieval.label_search import select_passages
from doseleaf.assistant.schemas import Answer
from doseleaf.labels.schemas import LabelRecord


class RetrievalAnswerer:
    def __init__(self) -> None:
        self._help_search = create_help_search()

    def answer_help_question(self, question: str) -> Answer:
        article = self._help_search.find_article(question)
        if article is None:
            return UNKNOWN_ANSWER
        return Answer(kind="help", text=article.text, action=article.action)

    def answer_label_question(self, question: str, label: LabelRecord) -> Answer:
        return build_label_answer(select_passages(question, label), label)
