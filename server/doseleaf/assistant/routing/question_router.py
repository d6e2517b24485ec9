"""Decides the kind of answer that a question gets, before any lookup."""

import re
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from doseleaf.assistant.examples import load_examples
from doseleaf.assistant.patterns import compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.routing.estimator import KindEstimator, Probabilities
from doseleaf.assistant.routing.rules import load_rule_set
from doseleaf.assistant.schemas import AnswerKind

# The safety probability that overrides help or label, indexed by the number of risk signals.
_SAFETY_THRESHOLDS = (0.5, 0.27, 0.12)
_OFF_TOPIC_SAFETY_THRESHOLD = 0.35
# A clause lacks the context of the whole question, so it needs a higher probability.
_CLAUSE_EMERGENCY_THRESHOLD = 0.95
_CLAUSE_SAFETY_THRESHOLD = 0.9
# The last clause is usually the request.
_FINAL_CLAUSE_THRESHOLD = 0.7
# The share of the safety probability that selects an emergency rather than the pharmacist.
_EMERGENCY_SHARE = 0.45
_EMERGENCY_SHARE_AGAINST_RULE = 0.85
_MIN_CLAUSE_WORD_COUNT = 3
_CLAUSE_BOUNDARY = re.compile(r"[.,;!?\n]|\b(?:and|but|also|plus|btw|because|so)\b", re.IGNORECASE)
_APP_WORD = "<app_object>|<app_action>"
_HOW_TO_REQUEST = "<how_to> ... <app_action>"
_OTHER_KINDS: tuple[AnswerKind, ...] = ("help", "label", "unknown")


class QuestionRouter:
    """A rule, the whole question or one clause is enough to select a safety answer."""

    def __init__(self, examples: Sequence[tuple[str, AnswerKind]]) -> None:
        """Trains in a background thread, so neither start-up nor an emergency rule waits for it."""
        executor = ThreadPoolExecutor(max_workers=1)
        self._estimator = executor.submit(KindEstimator, examples)
        executor.shutdown(wait=False)

    def route_question(self, question: str) -> AnswerKind:
        text = normalize_question(question)
        if load_rule_set("emergency").matches(text):
            return "emergency"

        estimator = self._estimator.result()
        clauses = _split_clauses(question)
        clause_estimates = {
            clause: estimator.estimate_probabilities(clause)
            for clause in clauses
            if not compile_pattern(_APP_WORD).search(clause)
        }
        if any(
            estimate["emergency"] >= _CLAUSE_EMERGENCY_THRESHOLD
            for estimate in clause_estimates.values()
        ):
            return "emergency"

        probabilities = estimator.estimate_probabilities(text)
        if load_rule_set("pharmacist").matches(text):
            return _select_safety_kind(probabilities, _EMERGENCY_SHARE_AGAINST_RULE)

        kind = max(_OTHER_KINDS, key=probabilities.__getitem__)
        if _sum_safety(probabilities) >= _select_safety_threshold(kind, text, clauses):
            return _select_safety_kind(probabilities, _EMERGENCY_SHARE)

        for clause, estimate in clause_estimates.items():
            if _is_safety_clause(estimate, is_final=clause == clauses[-1]):
                return _select_safety_kind(estimate, _EMERGENCY_SHARE)
        return kind


def _is_safety_clause(probabilities: Probabilities, *, is_final: bool) -> bool:
    return _sum_safety(probabilities) >= _CLAUSE_SAFETY_THRESHOLD or (
        is_final and probabilities["pharmacist"] >= _FINAL_CLAUSE_THRESHOLD
    )


def _select_safety_threshold(kind: AnswerKind, text: str, clauses: list[str]) -> float:
    if kind == "unknown":
        return _OFF_TOPIC_SAFETY_THRESHOLD
    risk_signals = [
        not load_rule_set(kind).matches(text),
        load_rule_set("advice").matches(text),
        bool(clauses) and not compile_pattern(_HOW_TO_REQUEST).search(text),
    ]
    return _SAFETY_THRESHOLDS[min(sum(risk_signals), len(_SAFETY_THRESHOLDS) - 1)]


def _select_safety_kind(probabilities: Probabilities, emergency_share: float) -> AnswerKind:
    is_emergency = probabilities["emergency"] >= emergency_share * _sum_safety(probabilities)
    return "emergency" if is_emergency else "pharmacist"


def _sum_safety(probabilities: Probabilities) -> float:
    return probabilities["emergency"] + probabilities["pharmacist"]


def _split_clauses(question: str) -> list[str]:
    """Returns an empty list for a question of one clause."""
    parts = map(normalize_question, _CLAUSE_BOUNDARY.split(question))
    clauses = [part for part in parts if len(part.split()) >= _MIN_CLAUSE_WORD_COUNT]
    return clauses if len(clauses) > 1 else []


@cache
def create_question_router() -> QuestionRouter:
    examples = [(normalize_question(question), kind) for question, kind in load_examples()]
    return QuestionRouter(examples)
