"""An enforcement report, parsed once for comparison with many labels."""

import re
from dataclasses import dataclass
from datetime import date

from doseleaf.providers.json_client import JsonObject
from doseleaf.recalls.code_extraction import extract_recall_keys
from doseleaf.recalls.code_keys import CodeKeys, create_label_keys
from doseleaf.recalls.firm_names import FirmName, parse_firm_names
from doseleaf.recalls.schemas import MatchKind, Recall
from doseleaf.recalls.words import split_words

# FDA cuts `code_info` a little above this length, even inside a lot number.
_CUT_CODE_INFO_LENGTH = 32_000
_MAKER_STATEMENT = re.compile(
    r"\b(?:compounded|dist|distributed|made|manufactured|marketed|mfd|mfg)\W{0,3}(?:by|for)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class RecallRecord:
    details: Recall
    """`matched_by` is provisional; `describe_match` sets it."""
    text_codes: CodeKeys
    annotated_codes: CodeKeys
    """From the `openfda` block, which describes a whole label and not the recalled item."""
    description_words: list[str]
    joined_description: str
    firm_names: list[FirmName]
    names_maker: bool

    def describe_match(self, kind: MatchKind) -> Recall:
        return self.details.model_copy(update={"matched_by": kind})


def parse_recall_record(record: JsonObject) -> RecallRecord:
    details = Recall(
        recall_number=_get_text(record, "recall_number"),
        matched_by="code",
        is_terminated=_get_text(record, "status").lower() == "terminated",
        classification=_get_text(record, "classification"),
        reason=_get_text(record, "reason_for_recall"),
        recalling_firm=_get_text(record, "recalling_firm"),
        product_description=_get_text(record, "product_description"),
        code_info=_join_code_info(record),
        initiation_date=_parse_date(_get_text(record, "recall_initiation_date")),
    )
    annotations = record.get("openfda") or {}
    description_words = split_words(details.product_description)
    return RecallRecord(
        details=details,
        text_codes=extract_recall_keys(f"{details.product_description} | {details.code_info}"),
        annotated_codes=create_label_keys(
            code
            for field in ("product_ndc", "package_ndc", "upc")
            for code in annotations.get(field) or []
        ),
        description_words=description_words,
        joined_description="".join(description_words),
        firm_names=parse_firm_names(details.recalling_firm),
        names_maker=bool(_MAKER_STATEMENT.search(details.product_description)),
    )


def _get_text(record: JsonObject, field: str) -> str:
    return str(record.get(field) or "")


def _join_code_info(record: JsonObject) -> str:
    code_info = _get_text(record, "code_info")
    separator = "" if len(code_info) > _CUT_CODE_INFO_LENGTH else " "
    return (code_info + separator + _get_text(record, "more_code_info")).strip()


def _parse_date(text: str) -> date | None:
    try:
        return date.fromisoformat(text)
    except ValueError:
        return None
