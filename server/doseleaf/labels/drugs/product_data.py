"""Reads names from the product data, their only source in a label with an empty `openfda`.

The product data is one string without delimiters: the product's name, its generic name, and the
ingredients, of which each active one is followed by its active moiety.
"""

import re

from doseleaf.labels.drugs.fields import get_texts
from doseleaf.labels.text.sentences import list_words
from doseleaf.providers.json_client import JsonObject

MAX_LISTED_NAME_WORD_COUNT = 6
MAX_INGREDIENT_WORD_COUNT = 4
# A substance and its salt. A longer phrase can run on into the inactive ingredients.
MAX_GENERIC_NAME_WORD_COUNT = 2

_AMOUNT = re.compile(r"(?<![\w.,])[\d.,]{1,12} ?(?:(?:mg|mcg|g|units|IU)\b|%)", re.IGNORECASE)
_FULL_WORDS = {"hcl": "hydrochloride", "hci": "hydrochloride", "hbr": "hydrobromide"}
_NAME_FRAGMENT = re.compile(r".{,3}|acid|hydrobromide|hydrochloride|sulfate")


def read_listed_name(record: JsonObject) -> str:
    """The name ends where a word repeats or the letter case changes."""
    words = _get_product_data(record).split()
    name_words = words[:1]
    for word in words[1:MAX_LISTED_NAME_WORD_COUNT]:
        is_repeat = word.lower() in (name_word.lower() for name_word in name_words)
        changes_case = len(word) > 3 and word[0].isalpha() and word.isupper() != words[0].isupper()
        if is_repeat or changes_case or word.endswith(","):
            break
        name_words.append(word)
    return " ".join(name_words)


def read_active_names(record: JsonObject) -> list[str]:
    """Returns the active ingredients that the product data confirms, which can be none."""
    data_words = _list_full_words(_get_product_data(record))
    if active_text := " ".join(get_texts(record, "active_ingredient")):
        names = [_find_final_name(part, data_words) for part in _AMOUNT.split(active_text)[:-1]]
    else:
        names = _list_generic_names(_skip_product_name(record, data_words))
    return [name for name in dict.fromkeys(names) if not _NAME_FRAGMENT.fullmatch(name)]


def _skip_product_name(record: JsonObject, data_words: list[str]) -> list[str]:
    """The name's end is certain only if it is one word, or if the generic name repeats it."""
    name = _list_full_words(read_listed_name(record))
    rest = data_words[len(name) :]
    return rest if len(name) == 1 or rest[: len(name)] == name else []


def _find_final_name(text: str, data_words: list[str]) -> str:
    """`text` precedes an amount in Drug Facts, so it ends in an ingredient's name."""
    words = _list_full_words(re.sub(r"\([^()]*\)", " ", text))
    endings = (words[-count:] for count in range(MAX_INGREDIENT_WORD_COUNT, 0, -1))
    return next((" ".join(name) for name in endings if _count_phrase(name, data_words) > 1), "")


def _list_generic_names(words: list[str]) -> list[str]:
    """`words` starts with the generic name, each part of which recurs as an ingredient."""
    for count in range(MAX_GENERIC_NAME_WORD_COUNT, 0, -1):
        name, rest = words[:count], words[count:]
        if len(set(name)) == count and "and" not in name and _count_phrase(name, rest):
            further_names = _list_generic_names(rest[1:]) if rest[0] == "and" else []
            return [" ".join(name), *further_names]
    return []


def _get_product_data(record: JsonObject) -> str:
    return " ".join(get_texts(record, "spl_product_data_elements"))


def _list_full_words(text: str) -> list[str]:
    return [_FULL_WORDS.get(word, word) for word in list_words(text) if word != "usp"]


def _count_phrase(phrase: list[str], words: list[str]) -> int:
    return sum(words[start : start + len(phrase)] == phrase for start in range(len(words)))
