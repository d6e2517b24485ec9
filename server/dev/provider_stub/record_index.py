"""Inverted indexes over JSON records, built per field on first use."""

import fnmatch
import re
import sys
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Mapping
from functools import cached_property

from dev.provider_stub.record_files import Record

# Approximates Elasticsearch's standard analyzer: "children's" and "1,000.5" are one token each,
# and a hyphen separates tokens.
_TOKEN = re.compile(r"\w+(?:(?:(?<=[^\W\d])['’.:](?=[^\W\d])|(?<=\d)[.,';](?=\d))\w+)*")


class Postings(dict[str, set[int]]):
    """Record indexes by term."""

    @cached_property
    def _sorted_terms(self) -> list[str]:
        return sorted(self)

    def list_matching_terms(self, wildcard_pattern: str) -> list[str]:
        prefix = wildcard_pattern.partition("*")[0]
        start = bisect_left(self._sorted_terms, prefix)
        end = bisect_left(self._sorted_terms, prefix + chr(sys.maxunicode))
        return fnmatch.filter(self._sorted_terms[start:end], wildcard_pattern)


def tokenize_text(text: str) -> list[str]:
    return _TOKEN.findall(text.lower())


def iterate_leaves(value: object, field: str = "") -> Iterator[tuple[str, str]]:
    """Yields the dotted field name and the text of every scalar inside `value`."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from iterate_leaves(child, f"{field}.{key}" if field else key)
    elif isinstance(value, list):
        for child in value:
            yield from iterate_leaves(child, field)
    elif isinstance(value, bool):
        yield field, str(value).lower()
    elif value is not None:
        yield field, str(value)


class FieldIndex:
    """One field's values. Searches return indexes into the record list."""

    def __init__(self, values_by_record: Mapping[int, list[str]]) -> None:
        self.values_by_record = values_by_record

    @cached_property
    def value_postings(self) -> Postings:
        postings: dict[str, set[int]] = defaultdict(set)
        for record_index, values in self.values_by_record.items():
            for value in values:
                postings[value].add(record_index)
        return Postings(postings)

    @cached_property
    def token_postings(self) -> Postings:
        postings: dict[str, set[int]] = defaultdict(set)
        for record_index, text in self._tokenized_texts.items():
            for token in set(text.split()):
                postings[token].add(record_index)
        return Postings(postings)

    def find_phrase(self, tokens: list[str]) -> set[int]:
        """Finds records where `tokens` are adjacent within one value."""
        postings = sorted((self.token_postings.get(token, set()) for token in tokens), key=len)
        if not postings:
            return set()
        phrase = f" {' '.join(tokens)} "
        return {
            record_index
            for record_index in set.intersection(*postings)
            if len(tokens) == 1 or phrase in self._tokenized_texts[record_index]
        }

    @cached_property
    def _tokenized_texts(self) -> dict[int, str]:
        return {
            record_index: "\n".join(f" {' '.join(tokenize_text(value))} " for value in values)
            for record_index, values in self.values_by_record.items()
        }


class RecordIndex:
    def __init__(self, records: list[Record]) -> None:
        self.records = records
        values: dict[str, dict[int, list[str]]] = defaultdict(lambda: defaultdict(list))
        for record_index, record in enumerate(records):
            for field, value in iterate_leaves(record):
                values[field][record_index].append(value)
        self.fields = {field: FieldIndex(dict(values[field])) for field in values}

    def get_field(self, field: str) -> FieldIndex:
        """Returns an empty index for a field that no record has."""
        return self.fields.get(field) or FieldIndex({})
