"""An enforcement report, parsed for comparison with many labels."""

import re
from functools import cached_property

from doseleaf.labels.dates import parse_date
from doseleaf.labels.drugs.fields import get_openfda_values
from doseleaf.product_codes import get_product_ndc
from doseleaf.providers.json_client import JsonObject
from doseleaf.recalls.code_extraction import extract_recall_keys
from doseleaf.recalls.code_keys import CodeKeys, create_label_keys
from doseleaf.recalls.firm_names import FirmName, parse_firm_names
from doseleaf.recalls.schemas import MatchKind, Recall
from doseleaf.recalls.words import join_characters, split_recall_words

# FDA cuts `code_info` a little above this length, even inside a lot number.
_CUT_CODE_INFO_LENGTH = 32_000
_MAKER_STATEMENT = re.compile(
    r"\b(?:compounded|dist|distributed|made|manufactured|marketed|mfd|mfg)\W{0,3}(?:by|for)\b",
    re.IGNORECASE,
)


class RecallRecord:
    """The properties are lazy, because few records get past the code and substring tests."""

    def __init__(self, record: JsonObject) -> None:
        self._record = record
        self._description = self._get_text("product_description")
        self._code_info = self._join_code_info()
        self.is_terminated = self._get_text("status").lower() == "terminated"
        self.joined_description = join_characters(self._description)
        self.text_codes = extract_recall_keys(f"{self._description} | {self._code_info}")
        self.annotated_codes = _read_annotated_codes(record)

    @cached_property
    def description_words(self) -> list[str]:
        return split_recall_words(self._description)

    @cached_property
    def firm_names(self) -> list[FirmName]:
        return parse_firm_names(self._get_text("recalling_firm"))

    @cached_property
    def mentions_maker(self) -> bool:
        return bool(_MAKER_STATEMENT.search(self._description))

    def describe_match(self, kind: MatchKind) -> Recall:
        return Recall(
            recall_number=self._get_text("recall_number"),
            matched_by=kind,
            is_terminated=self.is_terminated,
            classification=self._get_text("classification"),
            reason=self._get_text("reason_for_recall"),
            recalling_firm=self._get_text("recalling_firm"),
            product_description=self._description,
            code_info=self._code_info,
            initiation_date=parse_date(self._get_text("recall_initiation_date")),
        )

    def _get_text(self, field: str) -> str:
        return str(self._record.get(field) or "")

    def _join_code_info(self) -> str:
        code_info = self._get_text("code_info")
        separator = "" if len(code_info) > _CUT_CODE_INFO_LENGTH else " "
        return (code_info + separator + self._get_text("more_code_info")).strip()


def _read_annotated_codes(record: JsonObject) -> CodeKeys:
    """The `openfda` block describes a whole label, and not only the recalled item."""
    ndcs = get_openfda_values(record, "product_ndc", "package_ndc")
    return create_label_keys({*map(get_product_ndc, ndcs), *get_openfda_values(record, "upc")})
