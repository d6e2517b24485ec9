"""Builds candidates from provider records and lookup results, and merges lists of them."""

from collections.abc import Iterable
from dataclasses import asdict

from doseleaf.identification.schemas import Candidate, Identification
from doseleaf.labels.schemas import LabelRecord
from doseleaf.labels.summaries import (
    summarize_drug_label,
    summarize_ndc_record,
    summarize_supplement,
)
from doseleaf.providers.dsld import DsldHit
from doseleaf.providers.json_client import JsonObject


def build_drug_label_candidate(record: JsonObject) -> Candidate:
    return Candidate(
        source="drugLabel",
        id=record["set_id"],
        kind="drug",
        is_repackager=_is_repackager(record),
        **asdict(summarize_drug_label(record)),
    )


def build_ndc_candidate(record: JsonObject) -> Candidate | None:
    """Returns None if the NDC Directory `record` links to no label."""
    set_ids = (record.get("openfda") or {}).get("spl_set_id")
    if not set_ids:
        return None
    return Candidate(
        source="drugLabel",
        id=set_ids[0],
        kind="drug",
        is_repackager=_is_repackager(record),
        **asdict(summarize_ndc_record(record)),
    )


def build_dsld_candidate(hit: DsldHit) -> Candidate:
    return Candidate(
        source="supplementLabel",
        id=hit.id,
        kind="supplement",
        **asdict(summarize_supplement(hit.source)),
    )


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


def _is_repackager(record: JsonObject) -> bool:
    openfda = record.get("openfda")
    return bool(openfda) and not any(record["openfda"].get("is_original_packager") or [])
