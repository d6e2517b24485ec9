"""Identifies a product by a barcode or an NDC."""

import asyncio
import re
from contextlib import suppress

from doseleaf.errors import InvalidRequestError, ProviderUnavailableError
from doseleaf.identification.barcode_drugs import DrugCodeLookup, DrugCodes
from doseleaf.identification.barcode_supplements import SupplementCodeLookup
from doseleaf.identification.schemas import Identification
from doseleaf.labels.service import LabelService
from doseleaf.product_codes import (
    extract_ndc_digits,
    is_placeholder_gtin,
    list_gtin13_readings,
    list_ndc_layouts,
    list_ndc_readings,
)
from doseleaf.providers.clients import Providers


class InvalidBarcodeError(InvalidRequestError):
    code = "invalidBarcode"


class BarcodeService:
    def __init__(self, providers: Providers, labels: LabelService) -> None:
        self._drugs = DrugCodeLookup(providers.openfda, labels)
        self._supplements = SupplementCodeLookup(providers.dsld, labels)

    async def identify_barcode(self, code: str) -> Identification:
        """`code` is a UPC-E, EAN-8, UPC-A, EAN-13 or GTIN-14; spaces and hyphens are ignored."""
        digits = re.sub(r"[\s-]", "", code)
        readings = list_gtin13_readings(digits)
        if not readings:
            raise InvalidBarcodeError(
                "code must have 8, 12, 13 or 14 digits and end in the correct check digit."
            )
        gtins = [gtin for gtin in readings if not is_placeholder_gtin(gtin)]
        identification = await self._identify_gtins(digits, gtins) if gtins else None
        return identification or _create_unknown_result()

    async def identify_ndc(self, ndc: str) -> Identification:
        """`ndc` is a product or package NDC in a form that `list_ndc_readings` accepts."""
        ndcs = list_ndc_readings(ndc.strip())
        identification = await self._drugs.identify_product(DrugCodes([], ndcs)) if ndcs else None
        return identification or _create_unknown_result()

    async def _identify_gtins(self, digits: str, gtins: list[str]) -> Identification | None:
        ndc_digits = filter(None, map(extract_ndc_digits, gtins))
        codes = DrugCodes(gtins, [ndc for item in ndc_digits for ndc in list_ndc_layouts(item)])
        if codes.ndcs:
            # The drug prefix makes a supplement unlikely, so DSLD is asked only after a miss.
            return await self._search_providers(digits, codes)

        prefetch = asyncio.create_task(self._prefetch_supplements(digits, gtins))
        try:
            return await self._search_providers(digits, codes)
        finally:
            prefetch.cancel()

    async def _search_providers(self, digits: str, codes: DrugCodes) -> Identification | None:
        try:
            drug_result = await self._drugs.identify_product(codes)
        except ProviderUnavailableError:
            # A supplement label that confirms the code needs nothing from openFDA.
            if supplement_result := await self._supplements.identify_product(digits, codes.gtins):
                return supplement_result
            raise
        return drug_result or await self._supplements.identify_product(digits, codes.gtins)

    async def _prefetch_supplements(self, digits: str, gtins: list[str]) -> None:
        """Starts the first DSLD request early. The lookup that needs it reports a failure."""
        with suppress(ProviderUnavailableError):
            await self._supplements.search_usual_spelling(digits, gtins)


def _create_unknown_result() -> Identification:
    return Identification(status="unidentified", reason="unknownBarcode")
