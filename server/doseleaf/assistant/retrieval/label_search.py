"""Selects the passages that answer a label question, and the sentence that introduces them."""

import re
from dataclasses import dataclass

from doseleaf.assistant.retrieval.label_question import SectionRequest, Term, parse_label_question
from doseleaf.assistant.retrieval.passage_search import search_passages
from doseleaf.assistant.retrieval.passages import (
    Passage,
    list_ingredient_statement_passages,
    list_passages,
)
from doseleaf.assistant.words import stem_phrase
from doseleaf.labels.schemas import LabelRecord

# Limits in characters. A passage is never cut, so the first one can exceed them.
_SEARCH_LENGTH_LIMIT = 1500
_PRESCRIPTION_SECTION_LENGTH_LIMIT = 1800
_CONSUMER_SECTION_LENGTH_LIMIT = 5000
_OVERVIEW_SELECTOR = "^(purpose|makerclaim):"
_BOXED_SELECTOR = "^boxedwarning:"
_LABEL_SAYS = "The label says:"
_PART_OF_LABEL = "This is part of what the label says. Open the label to read all of it."


@dataclass(frozen=True)
class Selection:
    introduction: str
    passages: list[Passage]


def select_passages(question: str, label: LabelRecord) -> Selection:
    parsed = parse_label_question(question)
    request = parsed.section_request
    passages = list_passages(label)
    # "Side effects of metformin" names the product, not a subject within its label.
    name_stems = set(stem_phrase(f"{label.product_name} {label.generic_name or ''}").split())
    terms = [term for term in parsed.terms if term.stemmed_phrases.isdisjoint(name_stems)]
    if request is None and not terms:
        terms = parsed.terms if len(parsed.terms) == 1 else []

    if terms:
        return _search_label(label, passages, terms, request)
    if request:
        return _select_section(label, passages, request)
    if overview := _filter_passages(passages, _OVERVIEW_SELECTOR):
        return _quote_from_start(label, overview)
    return _quote_from_start(label, passages)


def _select_section(
    label: LabelRecord, passages: list[Passage], request: SectionRequest
) -> Selection:
    if requested := _filter_passages(passages, request.selector):
        return _quote_from_start(label, requested)
    statements = list_ingredient_statement_passages(label)
    if request.is_about_contents and label.has_inactive_ingredient_data and statements:
        return Selection(_PART_OF_LABEL, _limit_length(statements, _SEARCH_LENGTH_LIMIT))
    absence = f"The label has no {request.name}."
    if request.fallback_selector and (
        related := _filter_passages(passages, request.fallback_selector)
    ):
        fallback = _quote_from_start(label, related)
        return Selection(f"{absence} {fallback.introduction}", fallback.passages)
    return Selection(absence, [])


def _search_label(
    label: LabelRecord, passages: list[Passage], terms: list[Term], request: SectionRequest | None
) -> Selection:
    """Tries the requested section, then the whole label, then its ingredient statements."""
    requested = _filter_passages(passages, request.selector) if request else []
    scopes = [requested, passages, [*passages, *list_ingredient_statement_passages(label)]]
    results = [search_passages(scope, terms) for scope in scopes]
    result = min(results, key=lambda result: (len(result.missing_terms), not result.passages))

    if not result.passages:
        absence = _describe_absence(label, result.missing_terms)
        if request is None or not requested:
            return Selection(absence, [])
        section = _quote_from_start(label, requested)
        return Selection(f"{absence} {section.introduction}", section.passages)

    selected = _limit_length(result.passages, _SEARCH_LENGTH_LIMIT)
    introduction = _PART_OF_LABEL if len(selected) < len(result.passages) else _LABEL_SAYS
    if result.missing_terms:
        introduction = f"I did not find {_list_terms(result.missing_terms)}. The closest text is:"
    elif request and request.is_about_contents and selected[0].section.topic != "ingredients":
        introduction = "I did not find that in the ingredient list. Elsewhere the label says:"
    return Selection(introduction, selected)


def _describe_absence(label: LabelRecord, terms: list[Term]) -> str:
    # The record of a prescription label leaves out its pharmacology and study sections.
    scope = " in the sections I can read" if label.is_prescription else ""
    return (
        f"The label does not mention {_list_terms(terms)}{scope}. "
        "That does not rule it out, so ask your pharmacist."
    )


def _list_terms(terms: list[Term]) -> str:
    """Terms that are adjacent in the question form one phrase, such as "grapefruit juice"."""
    phrases: list[str] = []
    for previous, term in zip([None, *terms], terms, strict=False):
        if previous is not None and previous.end_index == term.start_index:
            phrases[-1] += f" {term.text}"
        else:
            phrases.append(term.text)
    return " or ".join(dict.fromkeys(f"“{phrase}”" for phrase in phrases))


def _filter_passages(passages: list[Passage], selector: str) -> list[Passage]:
    return [
        passage
        for passage in passages
        if re.search(selector, f"{passage.section.topic}: {passage.section.heading}".lower())
    ]


def _quote_from_start(label: LabelRecord, passages: list[Passage]) -> Selection:
    """A prescription section starts with its highlights. A boxed warning is never shortened."""
    length_limit = (
        _PRESCRIPTION_SECTION_LENGTH_LIMIT
        if label.is_prescription
        else _CONSUMER_SECTION_LENGTH_LIMIT
    )
    boxed_length = sum(len(passage.text) for passage in _filter_passages(passages, _BOXED_SELECTOR))
    selected = _limit_length(passages, max(length_limit, boxed_length))
    if all(passage.section.topic == "makerClaim" for passage in selected):
        return Selection("These are the maker’s own claims, as printed on the label:", selected)
    return Selection(_PART_OF_LABEL if len(selected) < len(passages) else _LABEL_SAYS, selected)


def _limit_length(passages: list[Passage], length_limit: int) -> list[Passage]:
    total_length = 0
    for index, passage in enumerate(passages):
        total_length += len(passage.text)
        if index > 0 and total_length > length_limit:
            return passages[:index]
    return passages
