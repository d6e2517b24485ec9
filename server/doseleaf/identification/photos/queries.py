"""Builds name queries from a photo's evidence. Only known words and amounts go into them."""

from collections.abc import Collection, Iterable

from doseleaf.identification.names.amounts import Amount
from doseleaf.identification.names.word_classes import FORM_BY_WORD, MODIFIER_WORDS
from doseleaf.identification.photos.evidence import Evidence
from doseleaf.identification.photos.package_words import PACKAGING_WORDS
from doseleaf.identification.photos.scoring import ScoredCandidate, list_strengths

MAX_KEYWORD_COUNT = 4
MAX_WORD_COUNT = 10
MAX_WORD_TEXT_LENGTH = 160
MIN_TITLE_LETTER_COUNT = 6
MIN_MILLIGRAMS = 0.2
_UNIT_NAMES = {"iu": " IU", "meq": " mEq", "mg": " mg", "%": "%"}


def build_title_query(evidence: Evidence) -> str | None:
    """Returns the keywords and the other large words, or None if they could name no product."""
    title_words = [
        word for line in evidence.title_lines for word in line.words if word not in PACKAGING_WORDS
    ]
    if not evidence.keywords:
        name_words = [word for word in title_words if word.isalpha() and word not in FORM_BY_WORD]
        if len("".join(name_words)) < MIN_TITLE_LETTER_COUNT:
            return None
    words = [*list(evidence.keywords)[:MAX_KEYWORD_COUNT], *title_words, *evidence.maker_words]
    return _format_query([*words, *_list_modifiers(evidence)], evidence)


def build_keyword_query(keyword: str, evidence: Evidence) -> str:
    return _format_query([keyword, *_list_modifiers(evidence)], evidence)


def build_candidate_query(best: ScoredCandidate, evidence: Evidence) -> str:
    """Returns the part of the best candidate's name that the photo shows, as a user would type."""
    words = [*best.printed_name_words, *best.printed_maker_words]
    if evidence.keywords.keys().isdisjoint(words):
        words = [*best.printed_generic_words, *words]
    return _format_query(words, evidence, list_strengths(best.candidate))


def _list_modifiers(evidence: Evidence) -> list[str]:
    """Returns the words that order a name search without excluding any product."""
    words = (word for line in evidence.name_lines for word in line.words)
    return [word for word in words if word in MODIFIER_WORDS or word in FORM_BY_WORD]


def _format_query(
    words: Iterable[str], evidence: Evidence, preferred_amounts: Collection[Amount] = ()
) -> str:
    """Ends in the most prominent amount, or the most prominent of `preferred_amounts`."""
    text = " ".join(list(dict.fromkeys(words))[:MAX_WORD_COUNT])[:MAX_WORD_TEXT_LENGTH]
    amounts = [amount for line in evidence.name_lines for amount in line.amounts]
    amounts.sort(key=lambda amount: amount not in preferred_amounts)
    return " ".join([text, *map(_format_amount, amounts[:1])])


def _format_amount(amount: Amount) -> str:
    if amount.unit == "mg" and amount.value < MIN_MILLIGRAMS:
        return f"{(amount.value * 1000).normalize():f} mcg"
    return f"{amount.value.normalize():f}{_UNIT_NAMES[amount.unit]}"
