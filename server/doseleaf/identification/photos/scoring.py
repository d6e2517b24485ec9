"""Scores a candidate by how much of it the photo shows. Nothing here reaches a provider."""

from dataclasses import dataclass

from doseleaf.identification.names.amounts import (
    Amount,
    find_strengths,
    remove_amounts,
)
from doseleaf.identification.names.word_classes import (
    CORPORATE_WORDS,
    FORM_BY_WORD,
    SALT_WORDS,
    STOP_WORDS,
)
from doseleaf.identification.names.words import split_name_words
from doseleaf.identification.photos.evidence import Evidence
from doseleaf.identification.photos.package_words import COMMON_WORDS, VARIANT_WORDS
from doseleaf.identification.schemas import Candidate

COMMON_WORD_WEIGHT = 0.4
PRINTED_WORD_SCORE = 0.4
MISSING_WORD_PENALTY = 0.4
OTHER_INGREDIENT_PENALTY = 1.5
GENERIC_NAME_WEIGHT = 0.6
MAKER_WEIGHT = 1.0
STRENGTH_WEIGHT = 0.5
FORM_WEIGHT = 0.2
MIN_NAME_COVERAGE = 0.5
MIN_COMMON_NAME_COVERAGE = 0.75


@dataclass(frozen=True)
class ScoredCandidate:
    candidate: Candidate
    score: float
    is_plausible: bool
    """The photo shows the candidate's brand, its generic name or most of its name."""
    is_name_complete: bool
    printed_name_words: list[str]
    printed_generic_words: list[str]
    printed_maker_words: list[str]
    missing_name_words: list[str]
    """The distinctive words of the candidate's name that the photo does not show."""


def score_candidate(candidate: Candidate, evidence: Evidence) -> ScoredCandidate:
    name = _measure_words(remove_amounts(candidate.product_name), evidence)
    generic_name = _measure_words(candidate.generic_name or "", evidence)
    maker = _measure_words(candidate.maker or "", evidence)
    maker = {word: maker[word] for word in maker if word not in CORPORATE_WORDS | name.keys()}
    maker_coverage = _compute_coverage(maker)

    name_score = sum(
        _get_weight(word)
        * (PRINTED_WORD_SCORE + prominence if prominence else -MISSING_WORD_PENALTY)
        for word, prominence in name.items()
    )
    # An unprinted ingredient in the name itself means another combination of drugs.
    has_other_ingredient = any(
        not name[word] and _get_weight(word) == 1 for word in name.keys() & generic_name.keys()
    )
    score = (
        name_score
        - OTHER_INGREDIENT_PENALTY * has_other_ingredient
        + GENERIC_NAME_WEIGHT * _compute_coverage(generic_name)
        + MAKER_WEIGHT * maker_coverage**2
        + STRENGTH_WEIGHT * compare_strength(candidate, evidence)
        + FORM_WEIGHT * _compare_form(candidate, evidence)
    )
    has_brand = any(word in evidence.keywords for word in list(name)[:1])
    coverage = max(_compute_coverage(name), _compute_coverage(generic_name))
    has_keyword = not evidence.keywords.keys().isdisjoint(name | generic_name)
    min_coverage = MIN_NAME_COVERAGE if has_keyword else MIN_COMMON_NAME_COVERAGE
    return ScoredCandidate(
        candidate=candidate,
        score=round(score, 2),
        is_plausible=has_brand or coverage >= min_coverage,
        is_name_complete=all(name.values()),
        printed_name_words=_list_printed_words(name),
        printed_generic_words=_list_printed_words(generic_name),
        printed_maker_words=_list_printed_words(maker) if maker_coverage > 0.5 else [],
        missing_name_words=[word for word in name if not name[word] and _get_weight(word) == 1],
    )


def list_strengths(candidate: Candidate) -> list[Amount]:
    return find_strengths(f"{candidate.product_name} ; {candidate.strength or ''}")


def compare_strength(candidate: Candidate, evidence: Evidence) -> int:
    """Returns 1 if the photo shows the candidate's strength, -1 if only others, else 0."""
    strengths = list_strengths(candidate)
    units = {strength.unit for strength in strengths}
    printed = {amount for line in evidence.lines for amount in line.amounts if amount.unit in units}
    if not printed:
        return 0
    return -1 if printed.isdisjoint(strengths) else 1


def _compare_form(candidate: Candidate, evidence: Evidence) -> int:
    forms = {FORM_BY_WORD.get(word) for word in split_name_words(candidate.form or "")} - {None}
    printed = {FORM_BY_WORD.get(word) for line in evidence.lines for word in line.words} - {None}
    if not forms or not printed:
        return 0
    return -1 if printed.isdisjoint(forms) else 1


def _measure_words(text: str, evidence: Evidence) -> dict[str, float]:
    words = (word for word in split_name_words(text) if word not in STOP_WORDS)
    return {word: evidence.get_prominence(word) for word in words}


def _compute_coverage(prominences: dict[str, float]) -> float:
    total = sum(map(_get_weight, prominences))
    printed = sum(_get_weight(word) for word, prominence in prominences.items() if prominence)
    return printed / total if total else 0


def _get_weight(word: str) -> float:
    is_common = word in COMMON_WORDS or word in SALT_WORDS or not word.isalpha()
    return COMMON_WORD_WEIGHT if is_common and word not in VARIANT_WORDS else 1


def _list_printed_words(prominences: dict[str, float]) -> list[str]:
    return [word for word, prominence in prominences.items() if prominence]
