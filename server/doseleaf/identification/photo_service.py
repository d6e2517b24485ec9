"""Identifies a product from a photo of its package."""

import asyncio

from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.candidates import merge_candidates
from doseleaf.identification.name_service import NameService
from doseleaf.identification.photos.code_search import CodeFindings, search_codes
from doseleaf.identification.photos.evidence import EvidenceCollector
from doseleaf.identification.photos.name_search import PhotoNameSearch
from doseleaf.identification.schemas import Identification
from doseleaf.text_reading.reader import TextReader


class PhotoService:
    def __init__(
        self, text_reader: TextReader, names: NameService, barcodes: BarcodeService
    ) -> None:
        self._text_reader = text_reader
        self._names = names
        self._barcodes = barcodes

    async def identify_photo(self, photo: bytes) -> Identification:
        """Only a code that the rest of the photo agrees with gives a match."""
        collector = EvidenceCollector(await self._names.get_vocabulary())
        text = await self._text_reader.read_text(photo, collector.is_sufficient)
        if text.is_blurry:
            return Identification(status="unidentified", reason="blurry")
        if not text.lines and not text.barcodes:
            return Identification(status="unidentified", reason="noText")

        evidence = await asyncio.to_thread(collector.collect_evidence, text.lines)
        findings = await search_codes(self._barcodes, text, evidence)
        if findings.match:
            return findings.match
        name_result = await PhotoNameSearch(self._names, evidence).find_candidates()
        return _combine_results(findings, name_result)


def _combine_results(findings: CodeFindings, name_result: Identification) -> Identification:
    result = name_result
    if findings.candidates:
        rows = merge_candidates(findings.candidates, name_result.candidates)
        # The name query's further pages would not continue this list.
        update = {"status": "candidates", "reason": None, "candidates": rows, "total": len(rows)}
        result = result.model_copy(update=update)
    if findings.has_several_products:
        result = result.model_copy(update={"reason": "severalProducts"})
    return result
