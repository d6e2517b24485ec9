"""Finds the DSLD labels that confirm a barcode."""

import asyncio
from itertools import accumulate, pairwise

from doseleaf.identification.barcode_candidates import build_dsld_candidate
from doseleaf.identification.schemas import Identification
from doseleaf.labels.schemas import LabelReference
from doseleaf.labels.service import LabelService
from doseleaf.labels.supplements.parser import list_supplement_codes
from doseleaf.providers.dsld import DsldClient, DsldHit, DsldPage

# A hit has no UPC, so confirming it costs one request.
MAX_HIT_COUNT = 12

# DSLD stores a barcode with the spaces of its print. The usual grouping comes first.
_GROUPINGS = {
    8: [(1, 6, 1), (4, 4)],
    12: [
        (1, 5, 5, 1),
        (1, 4, 4, 2, 1),
        (1, 5, 3, 2, 1),
        (1, 5, 4, 1, 1),
        (1, 5, 6),
        (6, 5, 1),
        (1, 10, 1),
        (6, 6),
    ],
    13: [(1, 6, 6), (1, 6, 5, 1), (2, 5, 5, 1), (7, 6)],
}


class SupplementCodeLookup:
    def __init__(self, dsld: DsldClient, labels: LabelService) -> None:
        self._dsld = dsld
        self._labels = labels

    async def search_usual_spelling(self, code: str, gtins: list[str]) -> DsldPage:
        return await self._search_phrases(_list_spellings(code, gtins)[:1])

    async def identify(self, code: str, gtins: list[str]) -> Identification | None:
        """Return None if no label confirms one of `gtins`, the readings of the scanned `code`."""
        pages = [await self.search_usual_spelling(code, gtins)]
        hits = await self._confirm_hits(pages, gtins)
        if not hits:
            # DSLD documents single phrases only, so the bare digits get a request of their own.
            _, bare_digits, *rare_spellings = _list_spellings(code, gtins)
            pages = list(
                await asyncio.gather(
                    self._search_phrases([bare_digits]), self._search_phrases(rare_spellings)
                )
            )
            hits = await self._confirm_hits(pages, gtins)
        if not hits:
            return None
        if len(hits) == 1 and all(page.total == len(page.hits) for page in pages):
            reference = LabelReference(source="supplementLabel", id=hits[0].id)
            label = await self._labels.get_label(reference)
            return Identification(status="match", label=label, confidence="high")
        hits.sort(key=_get_recency, reverse=True)
        candidates = [build_dsld_candidate(hit) for hit in hits]
        return Identification(status="candidates", candidates=candidates, total=len(candidates))

    async def _search_phrases(self, phrases: list[str]) -> DsldPage:
        query = " ".join(f'"{phrase}"' for phrase in phrases)
        return await self._dsld.search(query, size=MAX_HIT_COUNT)

    async def _confirm_hits(self, pages: list[DsldPage], gtins: list[str]) -> list[DsldHit]:
        hits = list({hit.id: hit for page in pages for hit in page.hits}.values())
        labels = await asyncio.gather(*(self._dsld.get_label(hit.id) for hit in hits))
        return [
            hit
            for hit, label in zip(hits, labels, strict=True)
            if label is not None and set(list_supplement_codes(label.record)) & set(gtins)
        ]


def _list_spellings(code: str, gtins: list[str]) -> list[str]:
    """Return the usual grouping, then the bare digits, then the rare spellings."""
    printed_codes = [code] if len(code) == 8 else []
    for gtin in gtins:
        if gtin.startswith("00000"):
            printed_codes.append(gtin[5:])
        printed_codes += [gtin[1:], gtin] if gtin.startswith("0") else [gtin]
    spellings = []
    for digits in printed_codes:
        usual, *rare = (_group_digits(digits, sizes) for sizes in _GROUPINGS[len(digits)])
        spellings += [usual, digits, *rare]
    return list(dict.fromkeys(spellings))


def _group_digits(digits: str, group_sizes: tuple[int, ...]) -> str:
    return " ".join(digits[start:end] for start, end in pairwise([0, *accumulate(group_sizes)]))


def _get_recency(hit: DsldHit) -> tuple[bool, str]:
    return not hit.source.get("offMarket"), hit.source.get("entryDate") or ""
