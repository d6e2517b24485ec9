"""Decides whether a recall names a label's product."""

from collections.abc import Iterable

from doseleaf.recalls.firm_names import FirmName, remove_generic_words
from doseleaf.recalls.product_identity import ProductIdentity
from doseleaf.recalls.recall_record import RecallRecord
from doseleaf.recalls.schemas import MatchKind, Recall
from doseleaf.recalls.words import contains_words

# One description can list many products, so the words of a name must be near each other.
_MAX_NAME_GAP = 12
# Allows for salts and connecting words between the ingredients of a generic name.
_MAX_GENERIC_NAME_GAP = 3


def find_recalls(product: ProductIdentity, records: Iterable[RecallRecord]) -> list[Recall]:
    return [
        record.describe_match(kind)
        for record in records
        if (kind := _match_recall(product, record))
    ]


def can_rule_out_recalls(product: ProductIdentity, records: Iterable[RecallRecord]) -> bool:
    """Whether the label says enough for the absence of a match to mean that none applies."""
    if product.name_words and product.firm_names:
        return True
    # A label that is no longer marketed has no firm, and only the NDCs in its package text.
    # Another NDC of the same labeler can therefore belong to it too.
    return bool(product.codes.keys) and not any(
        _mentions_product(product, record)
        and (
            not _mentions_other_code(product, record)
            or not product.codes.labeler_codes.isdisjoint(record.text_codes.labeler_codes)
        )
        for record in records
        if not record.is_terminated
    )


def _match_recall(product: ProductIdentity, record: RecallRecord) -> MatchKind | None:
    keys = product.codes.keys
    if not keys.isdisjoint(record.text_codes.keys):
        return "code"
    if not keys.isdisjoint(record.annotated_codes.keys):
        if not record.text_codes.has_ndc and not record.text_codes.has_upc:
            return "code"
        return "nameAndFirm" if _matches_name(product, record) else None
    if _mentions_other_code(product, record) or not _mentions_product(product, record):
        return None
    is_same_source = _matches_firm(product, record) or _matches_brand(product, record)
    return "nameAndFirm" if is_same_source else None


def _mentions_product(product: ProductIdentity, record: RecallRecord) -> bool:
    return _matches_name(product, record) or _starts_with_generic_name(product, record)


def _mentions_other_code(product: ProductIdentity, record: RecallRecord) -> bool:
    """Whether the recall's codes rule the product out.

    A UPC cannot rule out a drug, because openFDA lacks most UPCs of drug labels.
    """
    codes = record.text_codes
    if product.label.kind == "drug":
        return product.codes.has_ndc and codes.has_ndc
    is_drug_recall = codes.has_ndc and "supplement" not in record.joined_description
    return is_drug_recall or (product.codes.has_upc and codes.has_upc)


def _matches_name(product: ProductIdentity, record: RecallRecord) -> bool:
    words = product.name_words
    # The substring test rejects almost every record before the slower word comparison.
    if not words or words[0] not in record.joined_description:
        return False
    return contains_words(record.description_words, words, max_gap=_MAX_NAME_GAP)


def _starts_with_generic_name(product: ProductIdentity, record: RecallRecord) -> bool:
    """Later in a description, a generic name is the ingredient of a differently named product."""
    words = product.generic_name_words
    if not words or not record.joined_description.startswith(words[0]):
        return False
    return contains_words(record.description_words, words, max_gap=_MAX_GENERIC_NAME_GAP)


def _matches_firm(product: ProductIdentity, record: RecallRecord) -> bool:
    description = record.description_words
    texts = [description, remove_generic_words(description), *record.firm_names]
    return any(
        any(contains_words(text, name, max_gap=0) for text in texts)
        or any(_starts_with(name, recalling_name) for recalling_name in record.firm_names)
        for name in product.firm_names
    )


def _starts_with(name: FirmName, prefix: FirmName) -> bool:
    """A label can add a product line or a division to the firm's name."""
    return name[: len(prefix)] == prefix


def _matches_brand(product: ProductIdentity, record: RecallRecord) -> bool:
    """A retailer, or the brand's former owner, can recall a product without naming its maker."""
    if not product.has_brand or not _matches_name(product, record):
        return False
    mentions_ingredient = not product.ingredient_words.isdisjoint(record.description_words)
    return mentions_ingredient or not record.mentions_maker
