"""Checks labels against FDA's drug and food recalls."""

import asyncio
from collections import ChainMap
from collections.abc import Awaitable, Iterable
from datetime import date

from doseleaf.labels.schemas import LabelReference, LabelSource
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers
from doseleaf.recalls.matching import can_rule_out_recalls, find_recalls
from doseleaf.recalls.open_recalls import OpenRecalls
from doseleaf.recalls.product_identity import ProductIdentity
from doseleaf.recalls.product_loading import LoadedProducts, start_product_loads
from doseleaf.recalls.recall_pages import RecallSet
from doseleaf.recalls.schemas import NotCheckedReason, Recall, RecallCheckResult
from doseleaf.recalls.terminated_recalls import fetch_terminated_sets

# Leaves time for matching within the check's limit of 8 seconds.
FETCH_TIMEOUT_SECONDS = 7.5


class RecallService:
    def __init__(
        self,
        providers: Providers,
        labels: LabelService,
        *,
        timeout_seconds: float = FETCH_TIMEOUT_SECONDS,
    ) -> None:
        self._openfda = providers.openfda
        self._labels = labels
        self._open_recalls = OpenRecalls(providers.openfda)
        self._timeout_seconds = timeout_seconds

    def prefetch_open_recalls(self) -> None:
        self._open_recalls.prefetch_sets(self._compute_deadline())

    async def check_labels(self, references: list[LabelReference]) -> list[RecallCheckResult]:
        """Returns one result per reference, in order. A failure is a `notChecked` result."""
        deadline = self._compute_deadline()
        open_sets = asyncio.create_task(self._open_recalls.get_sets(deadline))
        loads = start_product_loads(self._labels, references, deadline=deadline)
        # Late labels form a second batch, so that they do not use up the others' time.
        batches = await asyncio.wait(loads, timeout=self._timeout_seconds / 2)
        batch_results = await asyncio.gather(
            *(self._check_batch(batch, open_sets, deadline) for batch in batches)
        )
        results = {(item.source, item.id): item for batch in batch_results for item in batch}
        return [results[reference.source, reference.id] for reference in references]

    def _compute_deadline(self) -> float:
        return asyncio.get_running_loop().time() + self._timeout_seconds

    async def _check_batch(
        self,
        loads: Iterable[Awaitable[LoadedProducts]],
        open_sets: Awaitable[list[RecallSet]],
        deadline: float,
    ) -> list[RecallCheckResult]:
        products = ChainMap(*await asyncio.gather(*loads))
        identities = [item for item in products.values() if isinstance(item, ProductIdentity)]
        terminated_sets = await fetch_terminated_sets(self._openfda, identities, deadline=deadline)
        recall_sets = [*await open_sets, *terminated_sets]
        return await asyncio.to_thread(
            lambda: [_create_result(*key, item, recall_sets) for key, item in products.items()]
        )


def _create_result(
    source: LabelSource,
    label_id: str,
    product: ProductIdentity | NotCheckedReason,
    recall_sets: list[RecallSet],
) -> RecallCheckResult:
    result = RecallCheckResult(source=source, id=label_id, status="notChecked", recalls=[])
    if not isinstance(product, ProductIdentity):
        result.not_checked_reason = product
        return result
    records = [record for recall_set in recall_sets for record in recall_set.records]
    result.recalls = _sort_recalls(find_recalls(product, records))
    result.data_date = min(filter(None, (item.data_date for item in recall_sets)), default=None)
    if any(not recall.is_terminated for recall in result.recalls):
        result.status = "found"
    elif failed_sets := [item for item in recall_sets if item.failure]:
        result.not_checked_reason = failed_sets[0].failure
    elif not can_rule_out_recalls(product, records):
        result.not_checked_reason = "noIdentifiers"
    else:
        result.status = "noneFound"
    return result


def _sort_recalls(recalls: list[Recall]) -> list[Recall]:
    """Open before terminated, code before name, new before old. Two searches can overlap."""
    unique_recalls = {(item.recall_number, item.product_description): item for item in recalls}
    return sorted(
        unique_recalls.values(),
        key=lambda recall: (
            not recall.is_terminated,
            recall.matched_by == "code",
            recall.initiation_date or date.min,
        ),
        reverse=True,
    )
