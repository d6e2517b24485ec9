"""A linear classifier over the words and concepts of a normalized question."""

from collections.abc import Sequence
from itertools import combinations
from typing import get_args

import numpy as np
from numpy.typing import NDArray

from doseleaf.assistant.patterns import compile_pattern, find_concepts
from doseleaf.assistant.schemas import AnswerKind
from doseleaf.assistant.words import stem_words

_KINDS: tuple[AnswerKind, ...] = get_args(AnswerKind)
_ITERATION_COUNT = 70
_LEARNING_RATE = 30.0
_MOMENTUM = 0.9
_REGRESSION_WEIGHT = 0.55
_NAIVE_BAYES_WEIGHT = 0.16
_NAIVE_BAYES_SMOOTHING = 0.03
_WORD_PAIR_VALUE = 0.7
_CONCEPT_PAIR_VALUE = 0.4
_TEMPLATE_VALUE = 0.5
_CHARACTER_NGRAM_VALUE = 0.35
_CHARACTER_NGRAM_SIZE = 4
_TEMPLATE_CONCEPTS = (
    "high_risk_drug",
    "drug_name",
    "medicine",
    "relative",
    "child",
    "app_object",
    "app_action",
    "symptom",
    "condition",
)


class QuestionClassifier:
    """Blends logistic regression with naive Bayes. Trains on construction, deterministically.

    Regression relies on the few features that separate the examples, such as "reminder". Naive
    Bayes counts every feature, so the rest of a question can outweigh an app word.
    """

    def __init__(self, examples: Sequence[tuple[str, AnswerKind]]) -> None:
        self._feature_indexes: dict[str, int] = {}
        entries = [
            (row, self._feature_indexes.setdefault(feature, len(self._feature_indexes)), value)
            for row, (text, _) in enumerate(examples)
            for feature, value in _extract_features(text).items()
        ]
        rows, columns, values = (np.array(part) for part in zip(*entries, strict=True))
        targets = np.array([[kind == target for _, target in examples] for kind in _KINDS])
        self._weights = _REGRESSION_WEIGHT * _fit_regression(rows, columns, values, targets)
        self._weights += _NAIVE_BAYES_WEIGHT * _fit_naive_bayes(rows, columns, targets)

    def predict_probabilities(self, text: str) -> dict[AnswerKind, float]:
        scores = np.zeros(len(_KINDS))
        for feature, value in _extract_features(text).items():
            if feature in self._feature_indexes:
                scores += value * self._weights[:, self._feature_indexes[feature]]
        return dict(zip(_KINDS, _apply_softmax(scores).tolist(), strict=True))


def _extract_features(text: str) -> dict[str, float]:
    """Concepts let an unseen drug or symptom count like the ones in the examples."""
    stems = stem_words(["0" if word.isdigit() else word for word in text.split()])
    concepts = [f"<{name}>" for name in find_concepts(text)]
    features = {
        **dict.fromkeys(_list_word_ngrams(stems, 2), _WORD_PAIR_VALUE),
        **dict.fromkeys(["^", *stems, *concepts], 1.0),
        **dict.fromkeys(map("".join, combinations(concepts, 2)), _CONCEPT_PAIR_VALUE),
    }
    scale = len(features) ** -0.25
    template = _replace_concepts(text).split()
    features = {
        **dict.fromkeys(_list_word_ngrams(template, 2), _TEMPLATE_VALUE),
        **dict.fromkeys(_list_word_ngrams(template, 3), _TEMPLATE_VALUE),
        **dict.fromkeys(_list_character_ngrams(text), _CHARACTER_NGRAM_VALUE),
        **features,
    }
    return {feature: value * scale for feature, value in features.items()}


def _replace_concepts(text: str) -> str:
    """Returns a template such as "can RELATIVE take DRUG_NAME"."""
    for name in _TEMPLATE_CONCEPTS:
        text = compile_pattern(f"<{name}>").sub(name.upper(), text)
    return text


def _list_word_ngrams(words: list[str], size: int) -> list[str]:
    padded = ["^", *words, "$"]
    return [" ".join(padded[index : index + size]) for index in range(len(padded) - size + 1)]


def _list_character_ngrams(text: str) -> list[str]:
    """These match a word whose typo was not corrected."""
    return [
        f"#{padded[index : index + _CHARACTER_NGRAM_SIZE]}"
        for padded in (f" {word} " for word in text.split())
        for index in range(len(padded) - _CHARACTER_NGRAM_SIZE + 1)
    ]


def _fit_regression(
    rows: NDArray[np.intp],
    columns: NDArray[np.intp],
    values: NDArray[np.float64],
    targets: NDArray[np.bool_],
) -> NDArray[np.float64]:
    """Gradient descent with momentum on a sparse example-by-feature matrix in coordinate form."""
    weights = np.zeros((len(_KINDS), columns.max() + 1))
    velocity = np.zeros_like(weights)
    for _ in range(_ITERATION_COUNT):
        scores = np.array([np.bincount(rows, values * row[columns]) for row in weights])
        errors = (_apply_softmax(scores) - targets) / targets.shape[1]
        gradient = np.array([np.bincount(columns, values * row[rows]) for row in errors])
        velocity = _MOMENTUM * velocity - _LEARNING_RATE * gradient
        weights += velocity
    return weights


def _fit_naive_bayes(
    rows: NDArray[np.intp], columns: NDArray[np.intp], targets: NDArray[np.bool_]
) -> NDArray[np.float64]:
    """Returns the log probability of each feature within each kind."""
    counts = np.array([np.bincount(columns, row[rows]) for row in targets]) + _NAIVE_BAYES_SMOOTHING
    weights: NDArray[np.float64] = np.log(counts / counts.sum(axis=1, keepdims=True))
    return weights


def _apply_softmax(scores: NDArray[np.float64]) -> NDArray[np.float64]:
    exponentials = np.exp(scores - scores.max(axis=0))
    probabilities: NDArray[np.float64] = exponentials / exponentials.sum(axis=0)
    return probabilities
