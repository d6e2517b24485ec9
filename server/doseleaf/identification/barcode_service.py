"""Identifies a product by a barcode or an NDC."""

from doseleaf.identification.schemas import Identification
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers


class BarcodeService:
    def __init__(self, providers: Providers, labels: LabelService) -> None:
        self._providers = providers
        self._labels = labels

    async def identify_barcode(self, code: str) -> Identification:
        raise NotImplementedError

    async def identify_ndc(self, ndc: str) -> Identification:
        raise NotImplementedError
