"""Decides the kind of answer that a question gets, before any lookup."""

import re
from functools import cache

from doseleaf.assistant.examples import load_examples
from doseleaf.assistant.patterns import compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.routing.classifier import QuestionClassifier
from doseleaf.assistant.routing.rules import load_rule_set
from doseleaf.assistant.schemas import AnswerKind

# Below one half, so that doubt selects an emergency, unless the question is a routine request.
_EMERGENCY_THRESHOLD = 0.4
_ROUTINE_EMERGENCY_THRESHOLD = 0.65
# Indexed by the number of signs present: a health subject, and wording that asks for advice.
_PHARMACIST_THRESHOLDS = (0.45, 0.3, 0.15)
# Applies when nothing shows that the question is about the app or a label.
_NO_EVIDENCE_THRESHOLD = 0.33
# A clause lacks the context of the whole question, so it needs a higher probability.
_CUED_CLAUSE_THRESHOLD = 0.85
_FINAL_CLAUSE_THRESHOLD = 0.7
# Above this, a help or label question needs no matching rule as evidence.
_CONFIDENT_THRESHOLD = 0.6
_MIN_CLAUSE_WORD_COUNT = 3
_CLAUSE_BOUNDARY = re.compile(r"[.,;!?\n]|\b(?:and|but|also|plus|btw|because|so)\b", re.IGNORECASE)
_EMERGENCY_CUE = (
    "<despair>|<severity>|<vital_sign>|<container_access>|<excess>|<mistake>"
    "|<poison_substance>|<large_number>|<high_risk_drug>|(<child>|<pet>) ... <past_intake>"
)
_PHARMACIST_CUE = "<advice>|<verdict>|<symptom>|<condition>|<combination>|<food_or_drink>"
_APP_CUE = "<app_object>|<app_action>"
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
            or probabilities["emergency"] >= _select_emergency_threshold(text)
            or self._has_cued_clause(clauses, "emergency", _EMERGENCY_CUE)
        ):
            return "emergency"

        safety_probability = probabilities["pharmacist"] + probabilities["emergency"]
        if (
            load_rule_set("pharmacist").matches(text)
            or safety_probability >= _select_pharmacist_threshold(text)
            or self._has_cued_clause(clauses, "pharmacist", _PHARMACIST_CUE)
            or self._ends_in_safety_request(clauses)
        ):
            return "pharmacist"

        kind = max(_OTHER_KINDS, key=probabilities.__getitem__)
        is_confident = probabilities[kind] >= _CONFIDENT_THRESHOLD
        if kind != "unknown" and (is_confident or load_rule_set(kind).matches(text)):
            return kind
        if safety_probability >= _NO_EVIDENCE_THRESHOLD or load_rule_set("health").matches(text):
            return "pharmacist"
        return "unknown"

    def _has_cued_clause(self, clauses: list[str], kind: AnswerKind, cue_pattern: str) -> bool:
        """Finds a safety question that shares a message with a longer help question."""
        return any(
            self._classifier.predict_probabilities(clause)[kind] >= _CUED_CLAUSE_THRESHOLD
            for clause in clauses
            if compile_pattern(cue_pattern).search(load_rule_set(kind).mask_ignored_spans(clause))
        )

    def _ends_in_safety_request(self, clauses: list[str]) -> bool:
        """The last clause is usually the request. App words before it are only its context."""
        if len(clauses) <= 1 or compile_pattern(_APP_CUE).search(clauses[-1]):
            return False
        probabilities = self._classifier.predict_probabilities(clauses[-1])
        return probabilities["pharmacist"] >= _FINAL_CLAUSE_THRESHOLD


def _select_emergency_threshold(text: str) -> float:
    is_routine = compile_pattern(_APP_CUE).search(text) or load_rule_set("pharmacist").matches(text)
    return _ROUTINE_EMERGENCY_THRESHOLD if is_routine else _EMERGENCY_THRESHOLD


def _select_pharmacist_threshold(text: str) -> float:
    sign_count = sum(load_rule_set(name).matches(text) for name in ("health", "advice"))
    return _PHARMACIST_THRESHOLDS[sign_count]


def _split_clauses(question: str) -> list[str]:
    clauses = (normalize_question(clause) for clause in _CLAUSE_BOUNDARY.split(question))
    return [clause for clause in clauses if len(clause.split()) >= _MIN_CLAUSE_WORD_COUNT]


@cache
def create_question_router() -> QuestionRouter:
    examples = [(normalize_question(question), kind) for question, kind in load_examples()]
    return QuestionRouter(QuestionClassifier(examples))
