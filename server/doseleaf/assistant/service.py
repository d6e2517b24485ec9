"""Answers a question for Aura."""

from typing import Protocol

from doseleaf.assistant.schemas import Answer, QuestionRequest
from doseleaf.labels.schemas import LabelRecord
from doseleaf.labels.service import LabelService


class Answerer(Protocol):
    def answer_help_question(self, question: str) -> Answer: ...

    def answer_label_question(self, question: str, label: LabelRecord) -> Answer: ...


class AssistantService:
    def __init__(self, answerer: Answerer, labels: LabelService) -> None:
        self._answerer = answerer
        self._labels = labels

    async def answer_question(self, request: QuestionRequest) -> Answer:
        return Answer(kind="pharmacist", text="That is a question for your pharmacist.")
