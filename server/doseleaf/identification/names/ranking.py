"""Orders entries by how well they fit a query. The providers supply no usable ranking."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

from doseleaf.identification.names.entries import Entry
from doseleaf.identification.names.query import MIN_PREFIX_LENGTH, NameQuery, Term, TermRole
from doseleaf.identification.names.term_matching import (
    TYPO_SIMILARITIES,
    Similarity,
    WordSimilarities,
    match_terms,
)
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.word_classes import FORM_BY_WORD, SALT_WORDS

_ROLE_WEIGHTS = {
    TermRole.KEYWORD: 1.0,
    TermRole.NUMBER: 0.6,
    TermRole.MODIFIER: 0.5,
    TermRole.FORM: 0.3,
}
_NAME_COVERAGE_WEIGHT = 0.6
_GENERIC_COVERAGE_WEIGHT = 0.5
_AMOUNT_WEIGHT = 0.7
_CONFLICT_PENALTY = 0.2
_MIN_PARTIAL_RESULT_COUNT = 20


@dataclass(frozen=True, slots=True)
class WordMatch:
    word: str
    similarity: Similarity


@dataclass(frozen=True, slots=True)
class RankedEntry:
    entry: Entry
    score: float
    word_matches: Mapping[Term, WordMatch]
    matched_words: frozenset[str]
    """The entry's words that some term matched."""
    missing_keywords: list[str]
    name_coverage: float
    """The fraction of the product name that the query accounts for."""
    has_conflict: bool
    """The entry states a strength or form other than the query's."""

    @property
    def precedence(self) -> tuple[float, bool, bool]:
        """Sorts by fit, then marketed products first, then original makers first."""
        return -self.score, self.entry.is_off_market, self.entry.candidate.is_repackager

    @property
    def unconfirmed_keywords(self) -> list[str]:
        """The keywords that are missing, then those that only start a word of the entry."""
        return self.missing_keywords + [
            term.word
            for term, match in self.word_matches.items()
            if term.role is TermRole.KEYWORD and match.similarity is Similarity.PREFIX
        ]

    @property
    def corrections(self) -> dict[str, str]:
        return {
            term.word: match.word
            for term, match in self.word_matches.items()
            if match.similarity in TYPO_SIMILARITIES
        }


def rank_entries(
    query: NameQuery, entries: Collection[Entry], vocabulary: Vocabulary
) -> list[RankedEntry]:
    """Returns the entries that match every keyword or, if none does, the best partial matches."""
    similarities = match_terms(query, entries, vocabulary)
    scored = [_score_entry(entry, query, similarities) for entry in entries]
    ranked = sorted(filter(_is_relevant, scored), key=_get_sort_key)
    if complete := [ranked_entry for ranked_entry in ranked if not ranked_entry.missing_keywords]:
        return complete
    return [
        ranked_entry
        for index, ranked_entry in enumerate(ranked)
        if index < _MIN_PARTIAL_RESULT_COUNT
        or ranked_entry.missing_keywords == ranked[0].missing_keywords
    ]


def _score_entry(
    entry: Entry, query: NameQuery, similarities: Mapping[Term, WordSimilarities]
) -> RankedEntry:
    word_matches: dict[Term, WordMatch] = {}
    score = 0.0
    has_conflict = False
    for term, options in similarities.items():
        if words := options.keys() & entry.word_weights.keys():
            quality, word = max((options[word] * entry.word_weights[word], word) for word in words)
            word_matches[term] = WordMatch(word, options[word])
            score += _ROLE_WEIGHTS[term.role] * quality
        elif term.role is TermRole.FORM and FORM_BY_WORD[term.word] in entry.forms:
            word_matches[term] = WordMatch(term.word, Similarity.VARIANT)
            score += _ROLE_WEIGHTS[term.role] * Similarity.PREFIX
        elif term.role is TermRole.FORM and entry.forms:
            has_conflict = True
    for amount in query.amounts:
        if amount in entry.amounts:
            score += _AMOUNT_WEIGHT
        elif any(other.unit == amount.unit for other in entry.amounts):
            has_conflict = True

    matched_words = frozenset(
        word
        for match in word_matches.values()
        for word in entry.joined_words.get(match.word, (match.word,))
    )
    name_coverage = _compute_coverage(entry.name_words, matched_words)
    score += max(
        _NAME_COVERAGE_WEIGHT * name_coverage,
        _GENERIC_COVERAGE_WEIGHT * _compute_coverage(entry.generic_words, matched_words),
    )
    score -= _CONFLICT_PENALTY * has_conflict
    return RankedEntry(
        entry=entry,
        score=round(score, 3),
        word_matches=word_matches,
        matched_words=matched_words,
        missing_keywords=[
            term.word
            for term in query.terms
            if term.role is TermRole.KEYWORD and term not in word_matches
        ],
        name_coverage=name_coverage,
        has_conflict=has_conflict,
    )


def _compute_coverage(name_words: tuple[str, ...], matched_words: frozenset[str]) -> float:
    # People leave out the salt: "metformin" is all of "Metformin Hydrochloride".
    words = [
        word
        for index, word in enumerate(name_words)
        if word in matched_words or index == 0 or word not in SALT_WORDS
    ]
    return sum(word in matched_words for word in words) / max(len(words), 1)


def _is_relevant(ranked_entry: RankedEntry) -> bool:
    """A partial match needs more than a maker, a salt or a stray letter."""
    return not ranked_entry.missing_keywords or any(
        term.role is TermRole.KEYWORD
        and len(term.word) >= MIN_PREFIX_LENGTH
        and (
            match.word in ranked_entry.entry.name_words
            or match.word not in ranked_entry.entry.maker_words
        )
        and (match.word not in SALT_WORDS or ranked_entry.entry.name_words[:1] == (match.word,))
        for term, match in ranked_entry.word_matches.items()
    )


def _get_sort_key(ranked_entry: RankedEntry) -> tuple[object, ...]:
    entry, candidate = ranked_entry.entry, ranked_entry.entry.candidate
    return (
        *ranked_entry.precedence,
        (candidate.maker or "").casefold(),
        candidate.product_name.casefold(),
        sorted((amount.unit, amount.value) for amount in entry.amounts),
        candidate.form or "",
        # DSLD ids grow with time, so this puts the newest supplement label first.
        -int(candidate.id) if candidate.source == "supplementLabel" else 0,
        candidate.id,
    )
