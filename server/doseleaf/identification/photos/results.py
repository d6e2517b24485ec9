"""Turns the results of code and name lookups into one list of candidates."""

from collections.abc import Iterable

from doseleaf.identification.schemas import Candidate, Identification


def list_candidates(result: Identification) -> list[Candidate]:
    """Returns the candidates of `result`, or its matched label as the only one."""
    if result.label is None:
        return result.candidates
    return [Candidate(**result.label.model_dump(include=set(Candidate.model_fields)))]


def merge_candidates(*groups: Iterable[Candidate]) -> list[Candidate]:
    """Returns the first row for each label and strength."""
    rows: dict[tuple[str | None, ...], Candidate] = {}
    for group in groups:
        for row in group:
            rows.setdefault((row.source, row.id, row.product_name, row.strength, row.form), row)
    return list(rows.values())
