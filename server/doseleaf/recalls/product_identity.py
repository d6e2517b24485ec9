"""What a label says about its product, in the form in which recalls are compared with it."""

import re
from dataclasses import dataclass

from doseleaf.labels.schemas import LabelRecord
from doseleaf.recalls.code_keys import CodeKeys, create_label_keys
from doseleaf.recalls.firm_names import FirmName, parse_firm_names
from doseleaf.recalls.word_lists import DESCRIPTIVE_WORDS, OPTIONAL_NAME_WORDS
from doseleaf.recalls.words import split_words

_MIN_BRAND_LENGTH = 3


@dataclass(frozen=True)
class ProductIdentity:
    label: LabelRecord
    codes: CodeKeys
    name_words: list[str]
    firm_names: list[FirmName]
    ingredient_words: frozenset[str]
    has_brand: bool
    """Whether the name has a coined word, such as Advil, which no other firm can use."""

    @property
    def has_identifiers(self) -> bool:
        return bool(self.codes.keys or (self.name_words and self.firm_names))


def create_product_identity(label: LabelRecord) -> ProductIdentity:
    firm_names = parse_firm_names(label.maker or "")
    name_words = _list_name_words(label.product_name, firm_names)
    ingredient_names = [label.generic_name or "", *(item.name for item in label.active_ingredients)]
    ingredient_words = frozenset(_list_required_words(" ".join(ingredient_names)))
    return ProductIdentity(
        label=label,
        codes=create_label_keys(label.product_codes),
        name_words=name_words,
        firm_names=firm_names,
        ingredient_words=ingredient_words,
        has_brand=_has_brand(label, name_words, ingredient_words),
    )


def _list_required_words(name: str) -> list[str]:
    words = dict.fromkeys(split_words(name))
    return [word for word in words if word not in OPTIONAL_NAME_WORDS and not word.isdigit()]


def _list_name_words(product_name: str, firm_names: list[FirmName]) -> list[str]:
    """Omits the firm's words, which a recall can give in `recalling_firm` alone."""
    words = _list_required_words(product_name)
    firm_words = {word for name in firm_names for word in name}
    return [word for word in words if word not in firm_words] or words or split_words(product_name)


def _has_brand(label: LabelRecord, name_words: list[str], ingredient_words: frozenset[str]) -> bool:
    # A supplement's brand is its `maker`. Without ingredients, a generic name would look coined.
    if label.kind == "supplement" or not ingredient_words:
        return False
    # A label capitalizes its brand, so a word that it prints in lower case is an ordinary one.
    lowercase_words = re.findall(r"\b[a-z]+\b", f"{label.purpose} {label.directions}")
    ordinary_words = DESCRIPTIVE_WORDS.union(
        ingredient_words, split_words(" ".join([*lowercase_words, *label.ingredients]))
    )
    return any(len(word) >= _MIN_BRAND_LENGTH and word not in ordinary_words for word in name_words)
