"""Candidates together with the words and amounts that they are ranked by."""

import re
from collections.abc import Hashable, Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from doseleaf.identification.candidates import (
    build_drug_label_candidate,
    build_dsld_candidate,
    build_ndc_candidate,
)
from doseleaf.identification.names.amounts import (
    Amount,
    find_strengths,
    remove_amounts,
)
from doseleaf.identification.names.word_classes import (
    FORM_BY_WORD,
    RELEASE_WORD_BY_ABBREVIATION,
    STOP_WORDS,
)
from doseleaf.identification.names.words import split_name_words
from doseleaf.identification.schemas import Candidate
from doseleaf.labels.drugs.fields import get_openfda_values
from doseleaf.providers.dsld import DsldHit
from doseleaf.providers.json_client import JsonObject

_NAME_WEIGHT = 1.0
_OTHER_FIELD_WEIGHT = 0.9
_STRENGTH_SECTIONS = (
    "active_ingredient",
    "dosage_forms_and_strengths",
    "package_label_principal_display_panel",
)
_MAX_SECTION_LENGTH = 1500
# The product name comes first in `spl_product_data_elements`, and inactive ingredients follow.
_UNNAMED_LABEL_WORD_COUNT = 8
_MAX_DETAIL_NDC_COUNT = 3
_NUMBER = re.compile(r"[0-9.]+")


@dataclass(frozen=True, slots=True)
class Entry:
    candidate: Candidate
    name_words: tuple[str, ...]
    generic_words: tuple[str, ...]
    maker_words: tuple[str, ...]
    word_weights: Mapping[str, float]
    """Every word that a term can match, with the weight of the field that holds it."""
    joined_words: Mapping[str, tuple[str, ...]]
    """Maps "peptobismol" to pepto and bismol."""
    amounts: frozenset[Amount]
    forms: frozenset[str]
    is_off_market: bool
    package_detail: str | None
    identity: Hashable
    """Entries with an equal identity are one row of the list."""


@dataclass(frozen=True)
class EntrySet:
    entries: list[Entry]
    is_complete: bool
    """False if the provider has further records that match the same search."""


def create_ndc_entry(record: JsonObject) -> Entry | None:
    """Returns None if the NDC Directory `record` links to no label."""
    candidate = build_ndc_candidate(record)
    if candidate is None:
        return None
    ingredients = record.get("active_ingredients") or []
    return _create_entry(
        candidate,
        other_names=[ingredient.get("name") or "" for ingredient in ingredients],
        package_detail=_format_ndcs([record.get("product_ndc")]),
    )


def create_label_entry(record: JsonObject) -> Entry:
    elements = " ".join(record.get("spl_product_data_elements") or []).split()
    other_names = get_openfda_values(record, "brand_name", "substance_name")
    return _create_entry(
        build_drug_label_candidate(record),
        other_names=other_names or elements[:_UNNAMED_LABEL_WORD_COUNT],
        strength_text=" ".join(
            " ".join(record.get(section) or [])[:_MAX_SECTION_LENGTH]
            for section in _STRENGTH_SECTIONS
        ),
        is_off_market=not record.get("openfda"),
        package_detail=_format_ndcs(get_openfda_values(record, "product_ndc")),
    )


def create_supplement_entry(hit: DsldHit) -> Entry:
    candidate = build_dsld_candidate(hit)
    contents = ", ".join(hit.package_sizes)
    ingredients = tuple(
        ingredient.get("name") for ingredient in hit.source.get("allIngredients") or []
    )
    entry_year = hit.entry_date[:4]
    entry = _create_entry(
        candidate,
        is_off_market=hit.is_off_market,
        package_detail=", ".join(filter(None, [contents, entry_year and f"{entry_year} label"])),
    )
    # DSLD gives a package a new id each time that it enters the label again.
    identity = (candidate.maker, candidate.product_name, candidate.form, contents, ingredients)
    return replace(entry, identity=identity)


def _create_entry(
    candidate: Candidate,
    *,
    other_names: Iterable[str] = (),
    strength_text: str = "",
    is_off_market: bool = False,
    package_detail: str | None,
) -> Entry:
    """`strength_text` supplies the strength and form where `candidate` has none."""
    name_words = _split_name(remove_amounts(candidate.product_name))
    maker_words = _split_name(candidate.maker or "")
    strength = f"{candidate.product_name} ; {candidate.strength or strength_text}"
    form_words = split_name_words(f"{candidate.form or strength_text} {candidate.product_name}")
    joined_words = _join_words(maker_words) | _join_words(name_words)
    other_words = [
        *split_name_words(
            " ".join([candidate.generic_name or "", *other_names, candidate.form or ""])
        ),
        *filter(_NUMBER.fullmatch, split_name_words(strength)),
        *set(RELEASE_WORD_BY_ABBREVIATION.values()).intersection(split_name_words(strength_text)),
        *maker_words,
        *joined_words,
    ]
    return Entry(
        candidate=candidate,
        name_words=name_words,
        generic_words=_split_name(candidate.generic_name or ""),
        maker_words=maker_words,
        word_weights=dict.fromkeys(other_words, _OTHER_FIELD_WEIGHT)
        | dict.fromkeys(name_words, _NAME_WEIGHT),
        joined_words=joined_words,
        amounts=frozenset(find_strengths(strength)),
        forms=frozenset(FORM_BY_WORD[word] for word in form_words if word in FORM_BY_WORD),
        is_off_market=is_off_market,
        package_detail=package_detail or None,
        identity=(candidate.id, candidate.product_name, candidate.strength, candidate.form),
    )


def _format_ndcs(product_ndcs: Sequence[str | None]) -> str | None:
    return ", ".join(f"NDC {ndc}" for ndc in product_ndcs[:_MAX_DETAIL_NDC_COUNT] if ndc) or None


def _split_name(name: str) -> tuple[str, ...]:
    return tuple(dict.fromkeys(word for word in split_name_words(name) if word not in STOP_WORDS))


def _join_words(words: tuple[str, ...]) -> dict[str, tuple[str, ...]]:
    groups = [*pairwise(words), words] if len(words) > 1 else []
    return {"".join(group): group for group in groups if "".join(group).isalpha()}
