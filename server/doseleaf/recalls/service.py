"""Checks labels against FDA's drug and food recalls."""

import asyncio
from collections.abc import Awaitable, Iterable
from datetime import date

from doseleaf.errors import ApiError, ProviderUnavailableError
from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers
from doseleaf.recalls.matching import can_rule_out_recalls, find_recalls
from doseleaf.recalls.open_recalls import OpenRecalls
from doseleaf.recalls.product_identity import ProductIdentity, create_product_identity
from doseleaf.recalls.recall_pages import RecallSet
from doseleaf.recalls.schemas import NotCheckedReason, Recall, RecallCheckResult
from doseleaf.recalls.terminated_recalls import fetch_terminated_sets

# Leaves time for matching within the check's limit of 8 seconds.
FETCH_TIMEOUT_SECONDS = 7.5

_LoadedLabel = tuple[LabelReference, ProductIdentity | NotCheckedReason]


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

    async def check_labels(self, references: list[LabelReference]) -> list[RecallCheckResult]:
        """Returns one result per reference, in order. A failure is a `notChecked` result."""
        deadline = asyncio.get_running_loop().time() + self._timeout_seconds
        open_sets = asyncio.create_task(self._open_recalls.get_sets(deadline))
        label_tasks = [asyncio.create_task(self._load_label(item, deadline)) for item in references]
        # Late labels form a second batch, so that they do not use up the others' time.
        batches = await asyncio.wait(label_tasks, timeout=self._timeout_seconds / 2)
        batch_results = await asyncio.gather(
            *(self._check_batch(batch, open_sets, deadline) for batch in batches)
        )
        results = {(item.source, item.id): item for batch in batch_results for item in batch}
        return [results[reference.source, reference.id] for reference in references]

    async def _load_label(self, reference: LabelReference, deadline: float) -> _LoadedLabel:
        try:
            async with asyncio.timeout_at(deadline):
                label = await self._labels.get_label(reference)
        except (ProviderUnavailableError, TimeoutError):
            return reference, "providerUnavailable"
        except ApiError:
            return reference, "labelUnavailable"
        return reference, create_product_identity(label)

    async def _check_batch(
        self,
        label_tasks: Iterable[Awaitable[_LoadedLabel]],
        open_sets: Awaitable[list[RecallSet]],
        deadline: float,
    ) -> list[RecallCheckResult]:
        loaded_labels = await asyncio.gather(*label_tasks)
        products = [item for _, item in loaded_labels if isinstance(item, ProductIdentity)]
        terminated_sets = await fetch_terminated_sets(self._openfda, products, deadline=deadline)
        recall_sets = [*await open_sets, *terminated_sets]
        return [_create_result(reference, item, recall_sets) for reference, item in loaded_labels]


def _create_result(
    reference: LabelReference,
    product: ProductIdentity | NotCheckedReason,
    recall_sets: list[RecallSet],
) -> RecallCheckResult:
    result = RecallCheckResult(
        source=reference.source, id=reference.id, status="notChecked", recalls=[]
    )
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
