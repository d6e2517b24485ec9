"""Identifies a product from a typed name."""

import asyncio

from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.names.certainty import find_certain_candidate
from doseleaf.identification.names.collector import EntryCollector
from doseleaf.identification.names.directory import ProductDirectory
from doseleaf.identification.names.listing import create_page
from doseleaf.identification.names.query import NameQuery, parse_product_code, parse_query
from doseleaf.identification.names.ranking import RankedEntry, rank_entries
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.vocabulary_source import VocabularySource
from doseleaf.identification.schemas import Identification, NameRequest
from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelService
from doseleaf.product_codes import list_ndc_readings
from doseleaf.providers.clients import Providers


class NameService:
    def __init__(
        self, providers: Providers, labels: LabelService, barcodes: BarcodeService
    ) -> None:
        self._labels = labels
        self._barcodes = barcodes
        self._directory = ProductDirectory(providers)
        self._vocabulary_source = VocabularySource(providers)

    def prefetch_vocabulary(self) -> None:
        self._vocabulary_source.prefetch_vocabulary()

    async def get_vocabulary(self) -> Vocabulary:
        """Raises ProviderUnavailableError if both providers fail."""
        return await self._vocabulary_source.get_vocabulary()

    async def identify_name(self, request: NameRequest) -> Identification:
        """Raises ProviderUnavailableError if a provider fails and the other has no candidate."""
        if code := parse_product_code(request.query):
            return await self._identify_code(code)
        query = parse_query(request.query)
        collector, ranked = await self._search_providers(query)
        if not ranked and collector.errors:
            raise next(iter(collector.errors.values()))
        if not ranked:
            return Identification(status="unidentified", reason="noNameMatch", query=request.query)

        page = await asyncio.to_thread(create_page, ranked, query, request)
        page.unavailable_sources = sorted(collector.errors)
        page.is_truncated = collector.is_truncated
        is_list_complete = not collector.errors and not collector.is_truncated
        is_filtered = request.filters is not None and any(request.filters.model_dump().values())
        is_first_view = not is_filtered and request.offset == 0
        if (
            is_list_complete
            and is_first_view
            and (candidate := find_certain_candidate(query, ranked))
        ):
            reference = LabelReference(source=candidate.source, id=candidate.id)
            label = await self._labels.get_label(reference)
            return Identification(status="match", confidence="high", label=label, query=page.query)
        return page

    async def _identify_code(self, code: str) -> Identification:
        digits = code.replace("-", "")
        for ndc in (code, digits):
            if list_ndc_readings(ndc):
                return await self._barcodes.identify_ndc(ndc)
        return await self._barcodes.identify_barcode(digits)

    async def _search_providers(self, query: NameQuery) -> tuple[EntryCollector, list[RankedEntry]]:
        vocabulary = await self.get_vocabulary()
        collector = EntryCollector(self._directory, vocabulary, query)
        await collector.collect_first_keyword()
        ranked = await asyncio.to_thread(rank_entries, query, collector.entries, vocabulary)
        if not ranked or ranked[0].missing_keywords:
            keywords = ranked[0].unconfirmed_keywords if ranked else query.keywords
            await collector.collect_further_keywords(keywords)
            ranked = await asyncio.to_thread(rank_entries, query, collector.entries, vocabulary)
        return collector, ranked
