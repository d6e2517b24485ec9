"""Generates typed queries from provider records, without using the server's own name handling."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from random import Random
from string import ascii_lowercase

from dev.provider_stub.record_files import Record, read_records

_STRENGTH = re.compile(r"(?<![\d.,])\d[\d,]*(?:\.\d+)? ?(?:mg|mcg|IU|%)")
_FORM = re.compile(r"\b(?:tablet|caplet|capsule|softgel|cream|ointment|powder|injection)", re.I)
_LEGAL_SUFFIX = re.compile(r"\b(?:inc|llc|ltd|limited|corp|corporation|co|lp)\b.*", re.I)
_ACCENTED_LETTERS = {"a": "á", "e": "é", "i": "ï", "o": "ô", "u": "ü"}


@dataclass(frozen=True)
class Product:
    id: str
    name: str
    generic_name: str = ""
    maker: str = ""
    strength: str = ""
    form: str = ""
    code: str = ""


@dataclass(frozen=True)
class InputForm:
    create_query: Callable[[Product, Random], str | None]
    """Returns None for a product that the form does not apply to."""
    stated_fields: tuple[str, ...] = ("name",)
    """The query cannot tell apart two products that agree in these fields."""


def read_products(records_directory: Path) -> list[Product]:
    return [
        *map(_parse_drug, read_records(records_directory, "drug-labels")),
        *map(_parse_supplement, read_records(records_directory, "dsld-labels")),
    ]


def _parse_drug(record: Record) -> Product:
    openfda = {field: values[0] for field, values in record["openfda"].items() if values}
    facts = " ".join(
        record.get("active_ingredient") or record.get("dosage_forms_and_strengths", [])
    )
    # A label with an empty `openfda` states its name only at the start of this field.
    first_words = " ".join(record.get("spl_product_data_elements", [])).split()[:2]
    return Product(
        id=record["set_id"],
        name=openfda.get("brand_name", " ".join(first_words)),
        generic_name=openfda.get("generic_name", ""),
        maker=openfda.get("manufacturer_name", ""),
        strength=_find_first(_STRENGTH, facts),
        form=_find_first(_FORM, facts),
        code=openfda.get("package_ndc", ""),
    )


def _parse_supplement(record: Record) -> Product:
    upc = (record.get("upcSku") or "").strip()
    return Product(
        id=str(record["id"]),
        name=record["fullName"],
        maker=record["brandName"],
        form=_find_first(_FORM, str(record.get("netContents"))),
        code=upc if re.fullmatch(r"\d \d{5} \d{5} \d", upc) else "",
    )


def _find_first(pattern: re.Pattern[str], text: str) -> str:
    match = pattern.search(text)
    return match.group() if match else ""


def _add_decoration(product: Product, random: Random) -> str:
    first_word, separator, rest = product.name.replace("'", "’").partition(" ")
    name = f"{first_word}{random.choice('®™')}{separator}{rest}"
    return random.choice(['"{}"', "“{}”", "  {} ", "{}"]).format(name)


def _add_accent(product: Product, random: Random) -> str | None:
    name = product.name.lower()
    indexes = [index for index, letter in enumerate(name) if letter in _ACCENTED_LETTERS]
    if not indexes:
        return None
    index = random.choice(indexes)
    return name[:index] + _ACCENTED_LETTERS[name[index]] + name[index + 1 :]


def _cut_last_word(product: Product, random: Random) -> str | None:
    match = re.search(r"[A-Za-z]{6,}$", product.name)
    return match and product.name[: match.start() + random.randrange(4, len(match.group()))]


def _add_typo(product: Product, random: Random) -> str | None:
    name = product.name.lower()
    words = list(re.finditer(r"[a-z]{5,}", name))
    if not words:
        return None
    word = random.choice(words)
    index = random.randrange(word.start(), word.end() - 1)
    start, letter = name[:index], random.choice(ascii_lowercase)
    edits = [
        start + name[index + 1 :],
        start + letter + name[index:],
        start + letter + name[index + 1 :],
        start + name[index + 1] + name[index] + name[index + 2 :],
    ]
    return random.choice([edit for edit in edits if edit != name])


def _add_strength_or_form(product: Product, random: Random) -> str | None:
    strength = random.choice([product.strength, product.strength.replace(" ", "")])
    additions = [text for text in (strength, product.form, f"{strength} {product.form}") if text]
    return f"{product.name} {random.choice(additions)}" if additions[0].strip() else None


def _add_maker(product: Product, random: Random) -> str | None:
    maker = _LEGAL_SUFFIX.sub("", product.maker).strip(" ,")
    return random.choice([f"{maker} {product.name}", f"{product.name} {maker}"]) if maker else None


def _add_package_text(product: Product, random: Random) -> str:
    text = random.choice(["value size", "new look", "100 count", "family pack", "see panel"])
    return f"{product.name} {product.generic_name[:60]} {product.strength} {text}"


INPUT_FORMS = {
    "any case": InputForm(
        lambda product, random: random.choice([str.lower, str.upper, str.title])(product.name)
    ),
    "trademark sign and quotes": InputForm(_add_decoration),
    "accent": InputForm(_add_accent),
    "no punctuation": InputForm(
        lambda product, _: (
            re.sub("['&,+!-]", "", product.name) if re.search("['&,+!-]", product.name) else None
        )
    ),
    "unfinished word": InputForm(_cut_last_word),
    "one typo": InputForm(_add_typo),
    "added strength or form": InputForm(_add_strength_or_form),
    "generic name": InputForm(lambda product, _: product.generic_name or None, ("generic_name",)),
    "maker plus product": InputForm(_add_maker, ("name", "maker")),
    "added package text": InputForm(_add_package_text),
    "typed NDC or UPC": InputForm(lambda product, _: product.code or None, ("code",)),
}
