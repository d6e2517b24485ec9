"""Decides the kind of answer that a question gets, before any lookup."""

import re
from functools import cache

from doseleaf.assistant.examples import load_examples
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.routing.classifier import QuestionClassifier
from doseleaf.assistant.routing.rules import load_rule_set
from doseleaf.assistant.schemas import AnswerKind

# The combined probability of an emergency and a personal-safety question that selects one of
# them. It is below one half, so that doubt resolves to the cautious answer.
_CAUTION_THRESHOLD = 0.4
# A clause lacks the context of the whole question, so it needs stronger evidence.
_CLAUSE_THRESHOLD = 0.9
# Above this, a help or label question needs no matching rule as evidence.
_CONFIDENT_THRESHOLD = 0.75
_MIN_CLAUSE_WORD_COUNT = 4
_CLAUSE_BOUNDARY = re.compile(r"[.,;!?\n]|\b(?:and|but|also|plus|btw|because|so)\b", re.IGNORECASE)
_OTHER_KINDS: tuple[AnswerKind, ...] = ("help", "label", "unknown")


class QuestionRouter:
    """Either a rule or the classifier is enough to select an emergency or the pharmacist."""

    def __init__(self, classifier: QuestionClassifier) -> None:
        self._classifier = classifier

    def route_question(self, question: str) -> AnswerKind:
        text = normalize_question(question)
        if load_rule_set("emergency").matches(text):
            return "emergency"

        probabilities = self._classifier.predict_probabilities(text)
        emergency, pharmacist = probabilities["emergency"], probabilities["pharmacist"]
        needs_caution = emergency + pharmacist >= _CAUTION_THRESHOLD
        clause_kinds = self._classify_clauses(question)
        if (needs_caution and emergency >= pharmacist) or "emergency" in clause_kinds:
            return "emergency"
        if needs_caution or "pharmacist" in clause_kinds:
            return "pharmacist"
        if load_rule_set("pharmacist").matches(text):
            return "pharmacist"

        kind = max(_OTHER_KINDS, key=probabilities.__getitem__)
        is_confident = probabilities[kind] >= _CONFIDENT_THRESHOLD
        if kind != "unknown" and (is_confident or load_rule_set(kind).matches(text)):
            return kind
        return "pharmacist" if load_rule_set("health").matches(text) else "unknown"

    def _classify_clauses(self, question: str) -> set[AnswerKind]:
        """Finds a safety question that shares a message with a longer help question."""
        clauses = (normalize_question(clause) for clause in _CLAUSE_BOUNDARY.split(question))
        return {
            kind
            for clause in clauses
            if len(clause.split()) >= _MIN_CLAUSE_WORD_COUNT
            for kind, probability in self._classifier.predict_probabilities(clause).items()
            if probability >= _CLAUSE_THRESHOLD
        }


@cache
def create_question_router() -> QuestionRouter:
    examples = [(normalize_question(question), kind) for question, kind in load_examples()]
    return QuestionRouter(QuestionClassifier(examples))
