"""Reads drug entries from openFDA with a bounded transfer.

NDC Directory records are small and carry strength and form, so they supply the list. Whole labels
are read only for the products that the NDC Directory lacks.
"""

import asyncio
from collections.abc import Sequence

from doseleaf.identification.names.entries import (
    Entry,
    EntrySet,
    create_label_entry,
    create_ndc_entry,
)
from doseleaf.providers.json_client import JsonObject
from doseleaf.providers.openfda import MAX_LIMIT, OpenFdaClient, OpenFdaEndpoint
from doseleaf.providers.openfda_query import join_and, join_or, match_any_phrase, match_phrase

PatternGroups = tuple[tuple[str, ...], ...]
"""A record must match one pattern of every group. A pattern is openFDA query syntax."""

_MAX_PAGE_COUNT = 4
# A prescription label has a median size of 114 KB, an OTC label of 4 KB.
_MAX_LABEL_COUNT = 50
_MAX_UNNAMED_LABEL_COUNT = 12
_FEW_LABELS_COUNT = 20

_NDC_FIELDS = ("brand_name", "generic_name", "labeler_name")
_LABEL_FIELDS = ("openfda.brand_name", "openfda.generic_name", "openfda.manufacturer_name")
OTC_LABEL_SEARCH = match_phrase("openfda.product_type.exact", "HUMAN OTC DRUG")


async def fetch_drug_entries(openfda: OpenFdaClient, groups: PatternGroups) -> EntrySet:
    label_search = _build_search(_LABEL_FIELDS, groups)
    (ndc_records, is_ndc_complete), set_id_counts = await asyncio.gather(
        _fetch_pages(openfda, "drug/ndc", _build_search(_NDC_FIELDS, groups)),
        openfda.count(
            "drug/label", "openfda.spl_set_id.exact", search=label_search, limit=MAX_LIMIT
        ),
    )
    set_ids = {item.term for item in set_id_counts}
    has_all_set_ids = len(set_ids) < MAX_LIMIT
    entries = await asyncio.to_thread(_create_ndc_entries, ndc_records)
    if has_all_set_ids:
        # A row whose label openFDA does not serve could not be opened.
        entries = [entry for entry in entries if entry.candidate.id in set_ids]
    if not is_ndc_complete:
        return EntrySet(entries, is_complete=False)

    listed_ids = {entry.candidate.id for entry in entries}
    unlisted_ids = sorted(set_ids - listed_ids)
    label_requests = [_fetch_labels(openfda, unlisted_ids, label_search)]
    if len(set_ids) < _FEW_LABELS_COUNT:
        label_requests.append(fetch_unnamed_label_entries(openfda, groups))
    label_entries = {
        entry.candidate.id: entry
        for entry_set in await asyncio.gather(*label_requests)
        for entry in entry_set.entries
        if entry.candidate.id not in listed_ids
    }
    return EntrySet(
        [*entries, *label_entries.values()], is_complete=label_entries.keys() >= set(unlisted_ids)
    )


async def fetch_unnamed_label_entries(openfda: OpenFdaClient, groups: PatternGroups) -> EntrySet:
    """Searches the labels with an empty `openfda`, which are mostly of discontinued products."""
    search = join_and(
        [_build_search(("spl_product_data_elements",), groups), "_missing_:openfda.spl_set_id"]
    )
    page = await openfda.search(
        "drug/label", search, limit=_MAX_UNNAMED_LABEL_COUNT, sort="effective_time:desc"
    )
    entries = await asyncio.to_thread(_create_label_entries, page.records)
    return EntrySet(entries, is_complete=len(entries) >= page.total)


async def _fetch_labels(openfda: OpenFdaClient, set_ids: list[str], label_search: str) -> EntrySet:
    """Reads the labels with `set_ids`; if they are too many, some of them and all OTC labels."""
    if not set_ids:
        return EntrySet([], is_complete=True)
    id_search = match_any_phrase("set_id", set_ids[:_MAX_LABEL_COUNT])
    requests = [_fetch_pages(openfda, "drug/label", id_search)]
    if len(set_ids) > _MAX_LABEL_COUNT:
        otc_search = join_and([label_search, OTC_LABEL_SEARCH])
        requests.append(_fetch_pages(openfda, "drug/label", otc_search))
    records = [record for page, _ in await asyncio.gather(*requests) for record in page]
    return EntrySet(await asyncio.to_thread(_create_label_entries, records), is_complete=True)


async def _fetch_pages(
    openfda: OpenFdaClient, endpoint: OpenFdaEndpoint, search: str
) -> tuple[list[JsonObject], bool]:
    """Returns all records and True, or the first page and False if there are too many pages."""
    first_page = await openfda.search(endpoint, search, limit=MAX_LIMIT)
    if first_page.total > MAX_LIMIT * _MAX_PAGE_COUNT:
        return first_page.records, False
    further_pages = await asyncio.gather(
        *(
            openfda.search(endpoint, search, limit=MAX_LIMIT, skip=skip)
            for skip in range(MAX_LIMIT, first_page.total, MAX_LIMIT)
        )
    )
    records = [record for page in (first_page, *further_pages) for record in page.records]
    return records, len(records) >= first_page.total


def _build_search(fields: Sequence[str], groups: PatternGroups) -> str:
    return join_and(
        join_or(f"{field}:{join_or(patterns)}" for field in fields) for patterns in groups
    )


def _create_ndc_entries(records: list[JsonObject]) -> list[Entry]:
    return [entry for record in records if (entry := create_ndc_entry(record))]


def _create_label_entries(records: list[JsonObject]) -> list[Entry]:
    return [create_label_entry(record) for record in records]
