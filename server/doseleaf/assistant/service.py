"""Routes a question, then fetches the label and calls the answerer only if the route needs them."""

import asyncio
from typing import Protocol

from doseleaf.assistant.fixed_answers import (
    NEEDS_LABEL_ANSWER,
    PHARMACIST_ANSWER,
    UNKNOWN_ANSWER,
    select_emergency_answer,
)
from doseleaf.assistant.routing.question_router import create_question_router
from doseleaf.assistant.schemas import Answer, QuestionRequest
from doseleaf.labels.schemas import LabelRecord
from doseleaf.labels.service import LabelService


class Answerer(Protocol):
    """Both methods run in a worker thread."""

    def answer_help_question(self, question: str) -> Answer: ...

    def answer_label_question(self, question: str, label: LabelRecord) -> Answer: ...


class AssistantService:
    def __init__(self, answerer: Answerer, labels: LabelService) -> None:
        self._answerer = answerer
        self._labels = labels
        self._router = create_question_router()

    async def answer_question(self, request: QuestionRequest) -> Answer:
        question = request.question
        match await asyncio.to_thread(self._router.route_question, question):
            case "emergency":
                return select_emergency_answer(question)
            case "pharmacist":
                return PHARMACIST_ANSWER
            case "unknown":
                return UNKNOWN_ANSWER
            case "help":
                return await asyncio.to_thread(self._answerer.answer_help_question, question)
            case "label":
                if request.label is None:
                    return NEEDS_LABEL_ANSWER
                label = await self._labels.get_label(request.label)
                return await asyncio.to_thread(
                    self._answerer.answer_label_question, question, label
                )
