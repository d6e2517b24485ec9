"""Aura's request and response bodies."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from doseleaf.labels.schemas import LabelReference, TableBlock, TextBlock
from doseleaf.schemas import ApiModel

AnswerKind = Literal["help", "label", "pharmacist", "emergency", "unknown"]
AppScreen = Literal[
    "today",
    "cabinet",
    "scan",
    "search",
    "history",
    "addItem",
    "safetyCheck",
    "healthProfile",
    "profiles",
    "settings",
    "reminderSettings",
    "textSize",
    "export",
    "privacy",
    "about",
    "healthWeek",
    "paywall",
    "tour",
]


class QuestionRequest(ApiModel):
    question: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]
    label: LabelReference | None = Field(default=None, description="The label in context.")


class LabelQuote(ApiModel):
    heading: str = Field(description="The section's heading on the label.")
    blocks: list[TextBlock | TableBlock]


class AnswerAction(ApiModel):
    label: str
    screen: AppScreen


class PhoneNumber(ApiModel):
    label: str
    number: str


class Answer(ApiModel):
    kind: AnswerKind
    text: str = Field(description="The complete answer as plain text, including any quotes.")
    source_ref: str | None = Field(default=None, description="Source, sections and date.")
    introduction: str | None = Field(
        default=None,
        description="Set for a label answer. A chat shows it and `quotes` instead of `text`.",
    )
    quotes: list[LabelQuote] = Field(default_factory=list)
    action: AnswerAction | None = None
    phone_numbers: list[PhoneNumber] = Field(default_factory=list)
    needs_label: bool = Field(
        default=False, description="The question is about a label, and the request names none."
    )
