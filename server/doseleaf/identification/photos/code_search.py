"""Looks up the barcodes and NDCs in a photo, and checks them against its other text."""

import asyncio
from collections import Counter
from dataclasses import dataclass

from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.candidates import (
    convert_to_candidate,
    list_candidates,
    merge_candidates,
)
from doseleaf.identification.photos.evidence import Evidence
from doseleaf.identification.photos.package_words import VARIANT_WORDS
from doseleaf.identification.photos.printed_codes import (
    find_barcode_digits,
    find_ndcs,
    has_unreadable_ndc,
)
from doseleaf.identification.photos.scoring import compare_strength, score_candidate
from doseleaf.identification.schemas import Candidate, Identification
from doseleaf.labels.schemas import LabelRecord
from doseleaf.product_codes import extract_ndc_digits, list_gtin13_readings
from doseleaf.text_reading.reader import PhotoText

MAX_CODE_COUNT = 3
# An NDC has no check digit, and one wrong digit usually names a sibling of the same brand.
MIN_NDC_DIGIT_CONFIDENCE = 0.8


@dataclass(frozen=True)
class CodeFindings:
    match: Identification | None
    candidates: list[Candidate]
    has_several_products: bool


async def search_codes(
    barcodes: BarcodeService, text: PhotoText, evidence: Evidence
) -> CodeFindings:
    codes = [*text.barcodes, *find_barcode_digits(text.lines)]
    gtins = {readings[0]: code for code in codes if (readings := list_gtin13_readings(code))}
    embedded_ndcs = set(map(extract_ndc_digits, gtins))
    ndcs = [ndc for ndc in find_ndcs(text.lines) if ndc.code.replace("-", "") not in embedded_ndcs]
    barcode_results, ndc_results = await asyncio.gather(
        asyncio.gather(*map(barcodes.identify_barcode, list(gtins.values())[:MAX_CODE_COUNT])),
        asyncio.gather(*(barcodes.identify_ndc(ndc.code) for ndc in ndcs[:MAX_CODE_COUNT])),
    )

    matches = [
        *(result for result in barcode_results if result.label),
        *(
            result
            for ndc, result in zip(ndcs, ndc_results, strict=False)
            if ndc.digit_confidence >= MIN_NDC_DIGIT_CONFIDENCE
            and result.label
            and _is_name_printed(convert_to_candidate(result.label), evidence)
        ),
    ]
    ndc_rows = [row for result in ndc_results for row in list_candidates(result)]
    candidates = merge_candidates(
        *map(list_candidates, barcode_results),
        # An NDC that nothing else supports is a misreading, unless no name could be read at all.
        (
            row
            for row in ndc_rows
            if not evidence.keywords or score_candidate(row, evidence).is_plausible
        ),
    )
    has_several_products = len(gtins) > 1 or len(ndcs) > 1
    is_ambiguous = (
        has_several_products
        or has_unreadable_ndc(text.lines)
        or len({row.id for row in candidates}) > 1
        or any(match.label and _is_contradicted(match.label, evidence) for match in matches)
    )
    match = matches[0] if matches and not is_ambiguous else None
    return CodeFindings(match, candidates, has_several_products)


def _is_name_printed(candidate: Candidate, evidence: Evidence) -> bool:
    """Returns whether the photo shows this name, and neither another variant nor another maker."""
    scored = score_candidate(candidate, evidence)
    title_words = {word for line in evidence.title_lines for word in line.words}
    other_variants = (title_words & VARIANT_WORDS).difference(scored.printed_name_words)
    has_other_maker = evidence.maker_words and not (
        scored.printed_maker_words or {*evidence.maker_words} & {*scored.printed_name_words}
    )
    return scored.is_plausible and not (
        scored.missing_name_words or other_variants or has_other_maker
    )


def _is_contradicted(label: LabelRecord, evidence: Evidence) -> bool:
    """Returns whether large print shows another product or strength."""
    amounts = {amount for line in evidence.title_lines for amount in line.amounts}
    strength_count = max(Counter(amount.unit for amount in amounts).values(), default=0)
    return (
        strength_count > max(1, len(label.active_ingredients))
        or bool(evidence.list_other_names(_describe_label(label)))
        or compare_strength(convert_to_candidate(label), evidence) < 0
    )


def _describe_label(label: LabelRecord) -> str:
    texts = [label.product_name, label.generic_name, label.maker, label.purpose, *label.ingredients]
    return " ".join(filter(None, texts))
