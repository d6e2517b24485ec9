"""Builds candidates from provider records."""

from dataclasses import asdict

from doseleaf.identification.schemas import Candidate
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
    """Return None if the NDC Directory `record` links to no label."""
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


def _is_repackager(record: JsonObject) -> bool:
    openfda = record.get("openfda")
    return bool(openfda) and not any(record["openfda"].get("is_original_packager") or [])
