"""Requests and results of the recall check."""

from datetime import date
from typing import Literal

from pydantic import Field

from doseleaf.labels.schemas import LabelReference, LabelSource
from doseleaf.schemas import ApiModel

MAX_LABELS_PER_CHECK = 50

MatchKind = Literal["code", "nameAndFirm"]
NotCheckedReason = Literal[
    "providerUnavailable", "labelUnavailable", "incompleteData", "noIdentifiers"
]


class RecallCheckRequest(ApiModel):
    labels: list[LabelReference] = Field(min_length=1, max_length=MAX_LABELS_PER_CHECK)


class Recall(ApiModel):
    recall_number: str
    matched_by: MatchKind
    is_terminated: bool
    classification: str
    reason: str
    recalling_firm: str
    product_description: str
    code_info: str = Field(description="FDA's free text that names the affected lots.")
    initiation_date: date | None


class RecallCheckResult(ApiModel):
    source: LabelSource
    id: str
    status: Literal["found", "noneFound", "notChecked"]
    recalls: list[Recall] = Field(description="Open recalls first, then terminated ones.")
    not_checked_reason: NotCheckedReason | None = None
    data_date: date | None = Field(default=None, description="When FDA last updated its data.")


class RecallCheckResponse(ApiModel):
    results: list[RecallCheckResult]
