"""What a label says about its product, in the form in which recalls are compared with it."""

import re
from dataclasses import dataclass

from doseleaf.labels.identity import LabelIdentity
from doseleaf.labels.schemas import ProductKind
from doseleaf.recalls.code_keys import CodeKeys, create_label_keys
from doseleaf.recalls.firm_names import FirmName, parse_firm_names
from doseleaf.recalls.word_lists import DESCRIPTIVE_WORDS, OPTIONAL_NAME_WORDS, SALT_WORDS
from doseleaf.recalls.words import split_recall_words

_MIN_BRAND_LENGTH = 3
# Not part of a web address.
_LOWERCASE_WORD = re.compile(r"(?<= )[a-z]+\b(?!\.[a-z])")


@dataclass(frozen=True)
class ProductIdentity:
    label: LabelIdentity
    codes: CodeKeys
    name_words: list[str]
    generic_name_words: list[str]
    firm_names: list[FirmName]
    ingredient_words: frozenset[str]
    has_brand: bool
    """Whether the name has a coined word, such as Advil, which no other firm can use."""


def create_product_identity(label: LabelIdentity) -> ProductIdentity:
    firm_names = parse_firm_names(label.maker or "")
    name_words = _list_name_words(label, firm_names)
    ingredient_names = [label.generic_name or "", *(item.name for item in label.active_ingredients)]
    ingredient_words = frozenset(_list_required_words(" ".join(ingredient_names), label.kind))
    return ProductIdentity(
        label=label,
        codes=create_label_keys(label.product_codes),
        name_words=name_words,
        generic_name_words=_list_required_words(label.generic_name or "", label.kind),
        firm_names=firm_names,
        ingredient_words=ingredient_words,
        has_brand=_has_brand(label, name_words, ingredient_words),
    )


def _list_required_words(name: str, kind: ProductKind) -> list[str]:
    words = [
        word
        for word in dict.fromkeys(split_recall_words(name))
        if word not in OPTIONAL_NAME_WORDS and not word.isdigit()
    ]
    if kind == "supplement":
        return words
    # A recall can omit or abbreviate a drug's salt. In "calcium carbonate", calcium is no salt.
    return words[:1] + [word for word in words[1:] if word not in SALT_WORDS]


def _list_name_words(label: LabelIdentity, firm_names: list[FirmName]) -> list[str]:
    """Omits the firm's words, which a recall can give in `recalling_firm` alone."""
    words = _list_required_words(label.product_name, label.kind)
    firm_words = {word for name in firm_names for word in name}
    for candidate in ([word for word in words if word not in firm_words], words):
        if any(len(word) > 1 for word in candidate):
            return candidate
    # A single letter identifies nothing, so a name such as "C 500 mg" keeps its strength.
    return split_recall_words(label.product_name)


def _has_brand(
    label: LabelIdentity, name_words: list[str], ingredient_words: frozenset[str]
) -> bool:
    # A supplement's brand is its `maker`. A generic name would look coined without the complete
    # ingredients, which a label without a maker can lack.
    if label.kind == "supplement" or not label.maker or not ingredient_words:
        return False
    # A label capitalizes its brand, so a word that it prints in lower case is an ordinary one.
    lowercase_words = set(_LOWERCASE_WORD.findall(label.purpose or ""))
    ordinary_words = DESCRIPTIVE_WORDS.union(
        ingredient_words, split_recall_words(" ".join(lowercase_words))
    )
    return any(len(word) >= _MIN_BRAND_LENGTH and word not in ordinary_words for word in name_words)
