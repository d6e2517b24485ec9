"""Turns the results of code and name lookups into one list of candidates."""

from collections.abc import Iterable

from doseleaf.identification.schemas import Candidate, Identification
from doseleaf.labels.schemas import LabelRecord


def convert_to_candidate(label: LabelRecord) -> Candidate:
    return Candidate(**label.model_dump(include=set(Candidate.model_fields)))


def list_candidates(result: Identification) -> list[Candidate]:
    """Returns the candidates of `result`, or its matched label as the only one."""
    return [convert_to_candidate(result.label)] if result.label else result.candidates


def merge_candidates(*groups: Iterable[Candidate]) -> list[Candidate]:
    """Returns the first row for each label and strength."""
    rows: dict[tuple[str | None, ...], Candidate] = {}
    for group in groups:
        for row in group:
            rows.setdefault((row.source, row.id, row.product_name, row.strength, row.form), row)
    return list(rows.values())
