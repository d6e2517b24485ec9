"""Evaluates a parsed query with the semantics of Elasticsearch's `query_string`."""

import re
from collections.abc import Iterable

from dev.provider_stub.openfda_endpoints import EXACT_SUFFIX, OpenFdaEndpoint
from dev.provider_stub.openfda_errors import QueryFailedError
from dev.provider_stub.query_parser import Group, Occurrence, Phrase, Query, Range, Term
from dev.provider_stub.record_index import FieldIndex, Postings, RecordIndex, tokenize_text

Matches = set[int] | None
"""Record indexes. None is a clause without tokens, which Elasticsearch drops from its group."""


def _unite_sets(sets: Iterable[set[int]]) -> set[int]:
    return set().union(*sets)


def _find_wildcard(postings: Postings, pattern: str) -> set[int]:
    return _unite_sets(postings[key] for key in postings.list_matching_terms(pattern))


def _normalize_date(text: str) -> str:
    if not re.fullmatch(r"\d{8}|\d{4}-\d\d-\d\d", text):
        raise QueryFailedError("[parse_exception] failed to parse date field")
    return text.replace("-", "")


def _is_in_range(value: str, bounds: Range) -> bool:
    if value == bounds.lower and not bounds.includes_lower:
        return False
    if value == bounds.upper and not bounds.includes_upper:
        return False
    return (bounds.lower or value) <= value <= (bounds.upper or value)


class QueryEvaluator:
    def __init__(self, endpoint: OpenFdaEndpoint, index: RecordIndex) -> None:
        self._endpoint = endpoint
        self._index = index

    def get_field_index(self, field: str) -> FieldIndex:
        if self._endpoint.get_field_type(field) == "unindexed":
            return FieldIndex({})
        return self._index.get_field(field.removesuffix(EXACT_SUFFIX))

    def evaluate_query(self, query: Query, field: str | None = None) -> Matches:
        if isinstance(query, Group):
            return self._evaluate_group(query, field)
        if field is None:
            return self._evaluate_in_all_fields(query)
        if isinstance(query, Range):
            return self._evaluate_range(query, field)
        if field == "_exists_":
            return self._find_existing(query.text)
        if field == "_missing_":
            return self._get_all_indexes() - self._find_existing(query.text)
        return self._evaluate_text(query, field)

    def _get_all_indexes(self) -> set[int]:
        return set(range(len(self._index.records)))

    def _evaluate_group(self, group: Group, field: str | None) -> Matches:
        matches: dict[Occurrence, list[set[int]]] = {"must": [], "should": [], "mustNot": []}
        for clause in group.clauses:
            clause_matches = self.evaluate_query(clause.query, clause.field or field)
            if clause_matches is not None:
                matches[clause.occurrence].append(clause_matches)
        if matches["must"]:
            included = set.intersection(*matches["must"])
        elif matches["should"]:
            included = _unite_sets(matches["should"])
        elif matches["mustNot"]:
            included = self._get_all_indexes()
        else:
            return None
        return included - _unite_sets(matches["mustNot"])

    def _evaluate_in_all_fields(self, query: Query) -> Matches:
        results = [
            self.evaluate_query(query, field)
            for field in self._index.fields
            if self._endpoint.get_field_type(field) in ("text", "keyword")
        ]
        return _unite_sets(result for result in results if result)

    def _evaluate_text(self, query: Term | Phrase, field: str) -> Matches:
        field_index = self.get_field_index(field)
        field_type = self._endpoint.get_field_type(field)
        if isinstance(query, Term) and "*" in query.text:
            # A wildcard term is not tokenized, so "extra-str*" matches nothing in a text field.
            if field_type == "text":
                return _find_wildcard(field_index.token_postings, query.text.lower())
            return _find_wildcard(field_index.value_postings, query.text)
        if field_type == "date":
            return field_index.value_postings.get(_normalize_date(query.text), set())
        if field_type != "text":
            return field_index.value_postings.get(query.text, set())
        tokens = tokenize_text(query.text)
        if not tokens:
            return None
        if isinstance(query, Phrase):
            return field_index.find_phrase(tokens)
        return _unite_sets(field_index.find_phrase([token]) for token in tokens)

    def _evaluate_range(self, bounds: Range, field: str) -> set[int]:
        field_index = self.get_field_index(field)
        field_type = self._endpoint.get_field_type(field)
        if field_type == "date":
            bounds = Range(
                lower=bounds.lower and _normalize_date(bounds.lower),
                upper=bounds.upper and _normalize_date(bounds.upper),
                includes_lower=bounds.includes_lower,
                includes_upper=bounds.includes_upper,
            )
        is_text = field_type == "text"
        postings = field_index.token_postings if is_text else field_index.value_postings
        return _unite_sets(postings[key] for key in postings if _is_in_range(key, bounds))

    def _find_existing(self, field: str) -> set[int]:
        """An object exists if one of its fields does, so `openfda: {}` does not exist."""
        subfields = [name for name in self._index.fields if name.startswith(f"{field}.")]
        return _unite_sets(
            set(self.get_field_index(name).values_by_record) for name in [field, *subfields]
        )
