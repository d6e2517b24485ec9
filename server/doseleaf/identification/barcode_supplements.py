"""Finds the DSLD labels that confirm a barcode."""

import asyncio
from itertools import accumulate, pairwise

from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.candidates import build_dsld_candidate
from doseleaf.identification.schemas import Candidate, Identification
from doseleaf.labels.dates import parse_date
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
    13: [(1, 6, 6), (1, 6, 5, 1), (1, 5, 6, 1), (2, 5, 5, 1), (7, 6)],
}


class SupplementCodeLookup:
    def __init__(self, dsld: DsldClient, labels: LabelService) -> None:
        self._dsld = dsld
        self._labels = labels

    async def search_usual_spelling(self, code: str, gtins: list[str]) -> DsldPage:
        return await self._search_phrases(_list_spellings(code, gtins)[:1])

    async def identify_product(self, code: str, gtins: list[str]) -> Identification | None:
        """Returns None if no label confirms one of `gtins`, the readings of the scanned `code`."""
        usual_page = await self.search_usual_spelling(code, gtins)
        # Another label can store the same code in another spelling, so a hit ends no search.
        usual_hits, other_hits = await asyncio.gather(
            self._confirm_hits(usual_page.hits, gtins),
            self._search_other_spellings(code, gtins, has_usual_hits=bool(usual_page.hits)),
        )
        confirmed_hits = usual_hits + await self._confirm_hits(other_hits, gtins)
        hits = list({hit.id: hit for hit in confirmed_hits}.values())
        if not hits:
            return None
        if len(hits) == 1 and usual_page.total == len(usual_page.hits):
            reference = LabelReference(source="supplementLabel", id=hits[0].id)
            label = await self._labels.get_label(reference)
            return Identification(status="match", label=label, confidence="high")
        hits.sort(key=_get_recency, reverse=True)
        candidates = [_build_candidate(hit) for hit in hits]
        return Identification(status="candidates", candidates=candidates, total=len(candidates))

    async def _search_other_spellings(
        self, code: str, gtins: list[str], *, has_usual_hits: bool
    ) -> list[DsldHit]:
        # DSLD documents only single phrases. The bare digits, the next most common spelling,
        # therefore get their own request when the result depends on them.
        _, *spellings = _list_spellings(code, gtins)
        if has_usual_hits:
            return await self._search_rare_spellings(spellings)
        digits_page, rare_hits = await asyncio.gather(
            self._search_phrases(spellings[:1]), self._search_rare_spellings(spellings[1:])
        )
        return digits_page.hits + rare_hits

    async def _search_rare_spellings(self, spellings: list[str]) -> list[DsldHit]:
        """DSLD may reject a query of several phrases, which must not fail every lookup."""
        try:
            return (await self._search_phrases(spellings)).hits
        except ProviderUnavailableError:
            return []

    async def _search_phrases(self, phrases: list[str]) -> DsldPage:
        query = " ".join(f'"{phrase}"' for phrase in phrases)
        return await self._dsld.search(query, size=MAX_HIT_COUNT)

    async def _confirm_hits(self, hits: list[DsldHit], gtins: list[str]) -> list[DsldHit]:
        labels = await asyncio.gather(*(self._dsld.get_label(hit.id) for hit in hits))
        return [
            hit
            for hit, label in zip(hits, labels, strict=True)
            if label is not None and set(list_supplement_codes(label.record)) & set(gtins)
        ]


def _list_spellings(code: str, gtins: list[str]) -> list[str]:
    """Returns the usual grouping, then the bare digits, then the rare spellings."""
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


def _build_candidate(hit: DsldHit) -> Candidate:
    """Labels that share a barcode are usually revisions with one name, so each gets its date."""
    entry_date = parse_date(hit.entry_date)
    details = [
        *hit.package_sizes[:1],
        f"listed {entry_date:%B %Y}" if entry_date else None,
        "no longer sold" if hit.is_off_market else None,
    ]
    package_detail = ", ".join(filter(None, details)) or None
    return build_dsld_candidate(hit).model_copy(update={"package_detail": package_detail})


def _get_recency(hit: DsldHit) -> tuple[bool, str]:
    return not hit.is_off_market, hit.entry_date
