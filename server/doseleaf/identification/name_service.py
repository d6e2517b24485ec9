"""Identifies a product from a typed name."""

from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.schemas import Identification, NameRequest
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers


class NameService:
    def __init__(
        self, providers: Providers, labels: LabelService, barcodes: BarcodeService
    ) -> None:
        self._providers = providers
        self._labels = labels
        self._barcodes = barcodes

    async def identify_name(self, request: NameRequest) -> Identification:
        raise NotImplementedError

    async def get_vocabulary(self) -> Vocabulary:
        raise NotImplementedError
