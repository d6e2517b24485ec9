"""Corrects the classifier, which ignores the words that it was not trained on."""

from collections.abc import Sequence

from doseleaf.assistant.help_articles import load_help_articles
from doseleaf.assistant.patterns import CONCEPTS, compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.routing.classifier import QuestionClassifier
from doseleaf.assistant.routing.rules import load_rule_set
from doseleaf.assistant.schemas import AnswerKind
from doseleaf.assistant.words import extract_subject_stems

Probabilities = dict[AnswerKind, float]

# Each word outside the kind's vocabulary divides the odds of that kind by this factor.
_HELP_PENALTY = 8
_LABEL_PENALTY = 3
_DRUG_NAME = "<drug_name>|<high_risk_drug>"


class KindEstimator:
    """Help and label questions have small vocabularies. Safety questions can use any word."""

    def __init__(self, examples: Sequence[tuple[str, AnswerKind]]) -> None:
        self._classifier = QuestionClassifier(examples)
        self._help_stems = _collect_stems(
            *(text for text, kind in examples if kind == "help"),
            *(f"{article.text} {article.keywords}" for article in load_help_articles()),
        )
        self._label_stems = _collect_stems(
            *(text for text, kind in examples if kind == "label"), *CONCEPTS["label_subject"]
        )

    def estimate_probabilities(self, text: str) -> Probabilities:
        odds = self._classifier.predict_probabilities(text)
        subject = compile_pattern(rf"{_DRUG_NAME}|\d+").sub("", text)
        stems = set(extract_subject_stems(subject))
        odds["help"] /= _HELP_PENALTY ** len(stems - self._help_stems)
        # A request to read the label can name any subject.
        if not compile_pattern("<label_reading>").search(text):
            odds["label"] /= _LABEL_PENALTY ** len(stems - self._label_stems)
        if load_rule_set("health").matches(text):
            odds["unknown"] = 0.0
        total = sum(odds.values())
        return {kind: value / total for kind, value in odds.items()}


def _collect_stems(*texts: str) -> frozenset[str]:
    return frozenset(extract_subject_stems(normalize_question(" ".join(texts))))
