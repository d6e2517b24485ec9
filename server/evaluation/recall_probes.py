"""Derives probe labels from recalls. It shares no code with the matcher that it measures."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import NAMESPACE_OID, uuid5

from dev.provider_stub.record_files import Record

_CODE_KEYWORD = re.compile(
    r"(?:NDC|UPC)[^\d|]{0,20}(?<![A-Z])\d{3}|UPC\D{0,20}\d[ -]\d|\d{4,5}-\d{3,4}-\d{1,2}\b"
)
_NDC_LENGTHS = ([4, 4, 2], [5, 3, 2], [5, 4, 1], [5, 4, 2])
_MAX_NAME_WORD_COUNT = 5


@dataclass(frozen=True)
class Probe:
    """A label that should, or should not, find the recall with `recall_number`."""

    recall_number: str
    is_supplement: bool
    name: str = "Evaluation Probe"
    maker: str = "Probe Maker"
    ndc: str | None = None
    upc: str | None = None

    @property
    def source(self) -> str:
        return "supplementLabel" if self.is_supplement else "drugLabel"

    def get_label_id(self, index: int) -> str:
        return str(index + 1 if self.is_supplement else uuid5(NAMESPACE_OID, str(index)))

    def create_label(self, index: int) -> Record:
        if self.is_supplement:
            names = {"fullName": self.name, "brandName": self.maker}
            return {"id": int(self.get_label_id(index)), "upcSku": self.upc or "", **names}
        openfda = {
            "brand_name": [self.name],
            "generic_name": [self.name],
            "manufacturer_name": [self.maker],
            "product_ndc": [self.ndc.rpartition("-")[0]] if self.ndc else [],
            "package_ndc": [self.ndc] if self.ndc else [],
            "upc": [self.upc.zfill(13)] if self.upc else [],
        }
        return {"set_id": self.get_label_id(index), "openfda": openfda}


def mentions_code(recall: Record) -> bool:
    return bool(_CODE_KEYWORD.search(_get_text(recall)))


def create_code_probes(recall: Record) -> list[Probe]:
    """Returns one probe per code, with a name and a maker that match nothing."""
    text, number = _get_text(recall), recall["recall_number"]
    probes = [Probe(number, is_supplement=False, ndc=ndc) for ndc in _iterate_ndcs(text)]
    probes += [Probe(number, _is_supplement(recall), upc=upc) for upc in _iterate_upcs(text)]
    return list(dict.fromkeys(probes))


def create_name_probe(recall: Record, maker: str) -> Probe:
    """The name is the description's first words, up to a strength or a punctuation mark."""
    words = recall["product_description"].split()[:_MAX_NAME_WORD_COUNT]
    name = re.split(r"(?<=\w\w)(?:[,;:]| \(| \d)", " ".join(words))[0]
    return Probe(recall["recall_number"], _is_supplement(recall), name.title(), maker.upper())


def find_distributor(recall: Record) -> str | None:
    pattern = r"(?:distributed by|manufactured for):? +([^,;:\d]{3,40}),"
    match = re.search(pattern, recall["product_description"], re.IGNORECASE)
    return match[1] if match else None


def _get_text(recall: Record) -> str:
    return f"{recall['product_description']} | {recall.get('code_info', '')}"


def _is_supplement(recall: Record) -> bool:
    return recall["product_type"] == "Food" or "supplement" in recall["product_description"].lower()


def _iterate_ndcs(text: str) -> Iterator[str]:
    spellings = re.findall(r"\b\d{4,5}-\d{3,4}-\d{1,2}\b", text)
    spellings += re.findall(r"NDC\D{0,12}(\d{10,11}|\d{4,5}[-. ]+\d{3,4}[-. ]+\d{1,2})\b", text)
    spellings += re.findall(r"NDC\D{0,12}(\d{8}-\d\d)\b", text)
    # A product NDC has no package segment, so the probe gets an arbitrary one.
    product_ndcs = re.findall(r"NDC\D{0,12}(\d{5}-\d{3,4})\b(?!- ?\d)", text)
    spellings += [f"{ndc}-01" for ndc in product_ndcs]
    for spelling in spellings:
        segments = re.findall(r"\d+", spelling)
        digits = "".join(segments)
        if len(digits) == 11:
            segments = _remove_padding([digits[:5], digits[5:9], digits[9:]])
        elif len(segments) < 3:
            labeler_length = 4 if digits.startswith("0") else 5
            segments = [digits[:labeler_length], digits[labeler_length:8], digits[8:]]
        if [len(segment) for segment in segments] in _NDC_LENGTHS:
            yield "-".join(segments)


def _remove_padding(segments: list[str]) -> list[str]:
    for index, segment in enumerate(segments):
        if segment.startswith("0"):
            return [*segments[:index], segment[1:], *segments[index + 1 :]]
    return segments


def _iterate_upcs(text: str) -> Iterator[str]:
    for spelling in re.findall(r"UPC\D{0,20}(\d[\d\s-]*)\b", text):
        digits = re.sub(r"\D", "", spelling)
        readings = [digits[:14], digits[:13], digits[:12]] if len(digits) <= 14 else [digits[:12]]
        if len(digits) == 10:
            readings = [_append_check_digit(f"0{digits}")]
        elif len(digits) == 11:
            readings = [f"0{digits}", _append_check_digit(digits)]
        valid_readings = [code for code in readings if _append_check_digit(code[:-1]) == code]
        if valid_readings and len(digits) >= 10:
            # A label lists the consumer unit, without the packaging indicator of a GTIN-14.
            yield _append_check_digit(valid_readings[0][:-1][-12:])


def _append_check_digit(payload: str) -> str:
    total = 3 * sum(map(int, payload[::-2])) + sum(map(int, payload[-2::-2]))
    return f"{payload}{-total % 10}"
