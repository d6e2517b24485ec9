"""Decides the kind of answer that a question gets, before any lookup."""

import re
from functools import cache

from doseleaf.assistant.examples import load_examples
from doseleaf.assistant.patterns import compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.routing.classifier import QuestionClassifier
from doseleaf.assistant.routing.rules import load_rule_set
from doseleaf.assistant.schemas import AnswerKind

# Below one half, so that doubt resolves to the cautious answer.
_CAUTION_THRESHOLD = 0.4
# A clause lacks the context of the whole question, so it needs a cue and a higher probability.
_CLAUSE_THRESHOLD = 0.85
# Above this, a help or label question needs no matching rule as evidence.
_CONFIDENT_THRESHOLD = 0.75
_MIN_CLAUSE_WORD_COUNT = 3
_CLAUSE_BOUNDARY = re.compile(r"[.,;!?\n]|\b(?:and|but|also|plus|btw|because|so)\b", re.IGNORECASE)
_EMERGENCY_CUE = (
    "<despair>|<severity>|<vital_sign>|<container_access>|<excess>|<mistake>"
    "|<poison_substance>|<large_number>|<high_risk_drug>|(<child>|<pet>) ... <past_intake>"
)
_PHARMACIST_CUE = "<advice>|<verdict>|<symptom>|<condition>|<combination>|<food_or_drink>"
_OTHER_KINDS: tuple[AnswerKind, ...] = ("help", "label", "unknown")


class QuestionRouter:
    """Either a rule or the classifier is enough to select an emergency or the pharmacist."""

    def __init__(self, classifier: QuestionClassifier) -> None:
        self._classifier = classifier

    def route_question(self, question: str) -> AnswerKind:
        text = normalize_question(question)
        probabilities = self._classifier.predict_probabilities(text)
        clauses = _split_clauses(question)

        if (
            load_rule_set("emergency").matches(text)
            or probabilities["emergency"] >= _CAUTION_THRESHOLD
            or self._has_clause(clauses, "emergency", _EMERGENCY_CUE)
        ):
            return "emergency"
        if (
            load_rule_set("pharmacist").matches(text)
            or probabilities["pharmacist"] + probabilities["emergency"] >= _CAUTION_THRESHOLD
            or self._has_clause(clauses, "pharmacist", _PHARMACIST_CUE)
        ):
            return "pharmacist"

        kind = max(_OTHER_KINDS, key=probabilities.__getitem__)
        is_confident = probabilities[kind] >= _CONFIDENT_THRESHOLD
        if kind != "unknown" and (is_confident or load_rule_set(kind).matches(text)):
            return kind
        return "pharmacist" if load_rule_set("health").matches(text) else "unknown"

    def _has_clause(self, clauses: list[str], kind: AnswerKind, cue_pattern: str) -> bool:
        """Finds a safety question that shares a message with a longer help question."""
        return any(
            self._classifier.predict_probabilities(clause)[kind] >= _CLAUSE_THRESHOLD
            for clause in clauses
            if compile_pattern(cue_pattern).search(clause)
        )


def _split_clauses(question: str) -> list[str]:
    clauses = (normalize_question(clause) for clause in _CLAUSE_BOUNDARY.split(question))
    return [clause for clause in clauses if len(clause.split()) >= _MIN_CLAUSE_WORD_COUNT]


@cache
def create_question_router() -> QuestionRouter:
    examples = [(normalize_question(question), kind) for question, kind in load_examples()]
    return QuestionRouter(QuestionClassifier(examples))
