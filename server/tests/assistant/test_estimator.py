from typing import get_args

import pytest

from doseleaf.assistant.routing.classifier import QuestionClassifier
from doseleaf.assistant.routing.estimator import KindEstimator
from doseleaf.assistant.schemas import AnswerKind

EXAMPLES = [("set a reminder", "help"), ("show the ingredients", "label")]


@pytest.fixture
def estimator(monkeypatch):
    """The classifier gives every kind the same probability, so only the corrections differ."""
    monkeypatch.setattr(
        QuestionClassifier,
        "predict_probabilities",
        lambda self, text: dict.fromkeys(get_args(AnswerKind), 0.2),
    )
    return KindEstimator(EXAMPLES)


@pytest.mark.parametrize(
    ("text", "kind"),
    [("set a sensible reminder", "help"), ("show the ingredients that scare me", "label")],
)
def test_word_outside_the_vocabulary_lowers_the_probability(estimator, text, kind):
    probabilities = estimator.estimate_probabilities(text)
    assert probabilities[kind] < probabilities["pharmacist"]


@pytest.mark.parametrize(
    ("text", "kind"),
    [("set a reminder for lisinopril at 8", "help"), ("does the label mention scuba", "label")],
)
def test_drug_name_number_or_searched_subject_keeps_the_probability(estimator, text, kind):
    probabilities = estimator.estimate_probabilities(text)
    assert probabilities[kind] == probabilities["pharmacist"]


def test_health_subject_is_never_off_topic(estimator):
    assert estimator.estimate_probabilities("who won the game with a rash")["unknown"] == 0
