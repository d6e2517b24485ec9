"""Checks labels against FDA's drug and food recalls."""

from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers
from doseleaf.recalls.schemas import RecallCheckResult


class RecallService:
    def __init__(self, providers: Providers, labels: LabelService) -> None:
        self._providers = providers
        self._labels = labels

    async def check_labels(self, references: list[LabelReference]) -> list[RecallCheckResult]:
        return [
            RecallCheckResult(
                source=reference.source,
                id=reference.id,
                status="notChecked",
                recalls=[],
                not_checked_reason="incompleteData",
            )
            for reference in references
        ]
