"""Answers search and count requests for one openFDA endpoint."""

from dev.provider_stub.openfda_endpoints import OpenFdaEndpoint
from dev.provider_stub.openfda_errors import BadRequestError, NotFoundError, QueryFailedError
from dev.provider_stub.openfda_parameters import OpenFdaParameters
from dev.provider_stub.query_evaluator import QueryEvaluator
from dev.provider_stub.query_parser import parse_query
from dev.provider_stub.record_files import Record
from dev.provider_stub.record_index import RecordIndex

LAST_UPDATED = "2026-12-30"
_META = {
    "disclaimer": "Served by a development stand-in, not by openFDA.",
    "terms": "https://open.fda.gov/terms/",
    "license": "https://open.fda.gov/license/",
    "last_updated": LAST_UPDATED,
}


class OpenFdaDataset:
    def __init__(self, endpoint: OpenFdaEndpoint, records: list[Record]) -> None:
        self._endpoint = endpoint
        # openFDA has no relevance ranking: it orders hits by document id.
        self._records = sorted(records, key=lambda record: record.get(endpoint.id_field, ""))
        self._evaluator = QueryEvaluator(endpoint, RecordIndex(self._records))

    def answer_request(self, parameters: OpenFdaParameters) -> Record:
        matches = self._find_matches(parameters.search)
        if parameters.count:
            return {"meta": _META, "results": self._count_terms(matches, parameters)}
        ordered = self._sort_matches(matches, parameters.sort)
        if parameters.skip >= len(ordered):
            raise NotFoundError("No matches found!")
        page = ordered[parameters.skip : parameters.skip + parameters.limit]
        paging = {"skip": parameters.skip, "limit": parameters.limit, "total": len(ordered)}
        return {
            "meta": {**_META, "results": paging},
            "results": [self._records[record_index] for record_index in page],
        }

    def _find_matches(self, search: str) -> set[int]:
        # The filter is appended without parentheses, exactly as openFDA appends it.
        query = " AND ".join(part for part in (search, self._endpoint.search_filter) if part)
        if not query:
            return set(range(len(self._records)))
        return self._evaluator.evaluate_query(parse_query(query)) or set()

    def _sort_matches(self, matches: set[int], sort: str) -> list[int]:
        if not sort:
            return sorted(matches)
        field, _, direction = sort.partition(":")
        if self._endpoint.get_field_type(field) not in ("keyword", "date"):
            raise BadRequestError(f"Sorting allowed by non-analyzed fields only: {field}")
        values = self._evaluator.get_field_index(field).values_by_record
        is_descending = direction == "desc"
        select_value = max if is_descending else min
        ordered = sorted(
            sorted(matches & values.keys()),
            key=lambda record_index: select_value(values[record_index]),
            reverse=is_descending,
        )
        return ordered + sorted(matches - values.keys())

    def _count_terms(self, matches: set[int], parameters: OpenFdaParameters) -> list[Record]:
        field_type = self._endpoint.get_field_type(parameters.count)
        if field_type == "text":
            raise QueryFailedError("[illegal_argument_exception] Cannot aggregate a text field")
        postings = self._evaluator.get_field_index(parameters.count).value_postings
        counts = [(term, len(postings[term] & matches)) for term in sorted(postings)]
        counts = [(term, count) for term, count in counts if count]
        if not counts:
            raise NotFoundError("Nothing to count" if matches else "No matches found!")
        if field_type == "date":
            return [{"time": term, "count": count} for term, count in counts]
        counts.sort(key=lambda entry: entry[1], reverse=True)
        return [{"term": term, "count": count} for term, count in counts[: parameters.limit]]
