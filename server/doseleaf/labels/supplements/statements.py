"""Reads the printed statements of a DSLD label."""

import re

from doseleaf.labels.text.sentences import normalize_whitespace, split_sentences
from doseleaf.providers.json_client import JsonObject

ALLERGY_TYPE = "Precautions re: Allergies"

_PRESENCE_CUE = re.compile(
    r"""(?<!not\ )(?<!n['’]t\ )(?<!it\ )(?<!never\ )\bcontains?\b
        (?!:?\ (?:no|none|zero|absolutely\ no)\b)
    |(?<!not\ )\b(?:derived|made|sourced|extracted|obtained)\ (?:from|with)\b(?!\ no\b)
    |\bfacility\b|\bequipment\b|\btraces?\ (?:of|amounts)\b|\ballerg(?:ic|y|ies)\ to\b
    |\b(?:ingredients?|allergens?|allergen\ \w+|source)\ ?:""",
    re.IGNORECASE | re.VERBOSE,
)


def get_statements(record: JsonObject, *type_prefixes: str) -> list[str]:
    """Return the text of the statements whose type starts with one of `type_prefixes`."""
    return [
        statement["notes"]
        for statement in record.get("statements") or []
        if statement.get("notes") and (statement.get("type") or "").startswith(type_prefixes)
    ]


def split_lines(statement: str) -> list[str]:
    """Split at line breaks, except those that only wrap a sentence."""
    lines: list[list[str]] = []
    for line in filter(None, map(normalize_whitespace, statement.splitlines())):
        if lines and (line[0].islower() or lines[-1][-1].endswith((",", " and", " or"))):
            lines[-1].append(line)
        else:
            lines.append([line])
    return [" ".join(parts) for parts in lines]


def list_ingredient_statements(record: JsonObject) -> list[str]:
    """Return the allergy precautions, and the sentences of any type that declare a presence."""
    allergy_sentences = _list_sentences(get_statements(record, ALLERGY_TYPE))
    all_sentences = _list_sentences(get_statements(record, ""))
    return allergy_sentences + list(filter(_PRESENCE_CUE.search, all_sentences))


def _list_sentences(statements: list[str]) -> list[str]:
    return [
        sentence
        for statement in statements
        for passage in _join_introduced_lists(split_lines(statement))
        for sentence in split_sentences(passage)
    ]


def _join_introduced_lists(lines: list[str]) -> list[str]:
    """Keep a line such as "Contains:" or "Free of:" with the lines that it introduces."""
    passages: list[list[str]] = []
    is_list_open = False
    for line in lines:
        if is_list_open and ":" not in line and not _PRESENCE_CUE.search(line):
            passages[-1].append(line)
            is_list_open = not line.endswith(".")
        else:
            passages.append([line])
            is_list_open = bool(re.search(r"(?::|\bcontains?)$", line, re.IGNORECASE))
    return [" ".join(passage) for passage in passages]
