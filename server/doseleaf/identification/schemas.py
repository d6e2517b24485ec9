"""Requests and results of identification by barcode, name and photo."""

from typing import Literal

from pydantic import Field

from doseleaf.labels.schemas import LabelRecord, LabelSource, ProductKind
from doseleaf.schemas import ApiModel

MAX_QUERY_LENGTH = 200

UnidentifiedReason = Literal[
    "unknownBarcode", "noNameMatch", "blurry", "noText", "noProductName", "severalProducts"
]


class BarcodeRequest(ApiModel):
    code: str = Field(max_length=64, description="GTIN-8 to GTIN-14 digits.")


class CandidateFilters(ApiModel):
    kind: ProductKind | None = None
    strength: str | None = Field(default=None, max_length=MAX_QUERY_LENGTH)
    form: str | None = Field(default=None, max_length=MAX_QUERY_LENGTH)
    maker: str | None = Field(default=None, max_length=MAX_QUERY_LENGTH)


class NameRequest(ApiModel):
    query: str = Field(min_length=1, max_length=MAX_QUERY_LENGTH)
    filters: CandidateFilters | None = None
    offset: int = Field(default=0, ge=0, le=10_000)


class Candidate(ApiModel):
    source: LabelSource
    id: str
    product_name: str
    kind: ProductKind
    generic_name: str | None = None
    maker: str | None = None
    strength: str | None = None
    form: str | None = None
    is_repackager: bool = False
    package_detail: str | None = Field(
        default=None, description="An NDC or package size, set when other rows read the same."
    )


class FilterOption(ApiModel):
    value: str
    count: int


class AvailableFilters(ApiModel):
    kind: list[FilterOption]
    strength: list[FilterOption]
    form: list[FilterOption]
    maker: list[FilterOption]


class Identification(ApiModel):
    status: Literal["match", "candidates", "unidentified"]
    label: LabelRecord | None = None
    candidates: list[Candidate] = Field(default_factory=list)
    confidence: Literal["high"] | None = None
    reason: UnidentifiedReason | None = None
    total: int | None = Field(default=None, description="Candidate count over all pages.")
    available_filters: AvailableFilters | None = None
    query: str | None = Field(
        default=None,
        description="The name that was searched, after spelling correction or photo reading.",
    )
    unmatched_words: list[str] = Field(
        default_factory=list, description="Words of the name that the first candidate lacks."
    )
    unavailable_sources: list[LabelSource] = Field(
        default_factory=list,
        description="Sources that failed, so that `candidates` may lack their products.",
    )
    is_truncated: bool = Field(
        default=False,
        description="The providers hold more results than were read; a longer query narrows them.",
    )
