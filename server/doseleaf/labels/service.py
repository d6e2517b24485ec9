"""Fetches and parses official labels."""

from doseleaf.errors import ApiError
from doseleaf.labels.schemas import LabelRecord, LabelReference
from doseleaf.providers.clients import Providers


class LabelNotFoundError(ApiError):
    status_code = 404
    code = "labelNotFound"


class LabelService:
    def __init__(self, providers: Providers) -> None:
        self._providers = providers

    async def get_label(self, reference: LabelReference) -> LabelRecord:
        raise NotImplementedError
