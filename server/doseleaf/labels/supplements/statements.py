"""Reads the printed statements of a DSLD label."""

import re

from doseleaf.labels.text.sentences import NEGATION, normalize_whitespace, split_sentences
from doseleaf.providers.json_client import JsonObject

# A longer "Formula re: Contains" sentence is usually marketing about a nutrient in general.
MAX_FORMULA_SENTENCE_WORD_COUNT = 8

_PRESENCE_CUE = re.compile(
    r"""(?<!not\ )(?<!n['’]t\ )(?<!never\ )\bcontains?\b(?!:?\ (?:no|none|zero|absolutely\ no)\b)
    |\bfacility\b|\bequipment\b|\btraces?\ (?:of|amounts)\b
    |\ballerg(?:ic|y|ies)\ (?:or\ \w+\ )?to\b""",
    re.IGNORECASE | re.VERBOSE,
)
# Declares a presence only if no negation precedes it: "no ingredients derived from corn".
_SOURCE_CUE = re.compile(
    r"\b(?:derived|made|sourced|extracted|obtained) (?:from|with)\b(?! no\b)"
    r"|\b(?:ingredients?|allergens?|allergen \w+|source) ?:",
    re.IGNORECASE,
)
_EXCLUSION = re.compile(rf"{NEGATION.pattern}|\bexclud", re.IGNORECASE)


def get_statements(record: JsonObject, *type_prefixes: str) -> list[str]:
    """Returns the text of the statements whose type starts with one of `type_prefixes`."""
    return [
        statement["notes"]
        for statement in record.get("statements") or []
        if statement.get("notes") and (statement.get("type") or "").startswith(type_prefixes)
    ]


def split_lines(statement: str) -> list[str]:
    """Splits at line breaks, except those that only wrap a sentence."""
    lines: list[list[str]] = []
    for line in filter(None, map(normalize_whitespace, statement.splitlines())):
        if lines and (line[0].islower() or lines[-1][-1].endswith((",", " and", " or"))):
            lines[-1].append(line)
        else:
            lines.append([line])
    return [" ".join(parts) for parts in lines]


def list_ingredient_statements(record: JsonObject) -> list[str]:
    """Returns the allergy precautions, and the sentences of any type that declare a presence."""
    formula_sentences = _list_sentences(get_statements(record, "Formula re: Contains"))
    return [
        *_list_sentences(get_statements(record, "Precautions re: Allergies")),
        *filter(_declares_presence, _list_sentences(get_statements(record, ""))),
        *(
            sentence
            for sentence in formula_sentences
            if len(sentence.split()) <= MAX_FORMULA_SENTENCE_WORD_COUNT
            and not _EXCLUSION.search(sentence)
        ),
    ]


def _declares_presence(sentence: str) -> bool:
    source_cue = _SOURCE_CUE.search(sentence)
    return bool(_PRESENCE_CUE.search(sentence)) or (
        source_cue is not None and not _EXCLUSION.search(sentence, 0, source_cue.start())
    )


def _list_sentences(statements: list[str]) -> list[str]:
    return [
        sentence
        for statement in statements
        for passage in _join_introduced_lists(split_lines(statement))
        for sentence in split_sentences(passage)
    ]


def _join_introduced_lists(lines: list[str]) -> list[str]:
    """Keeps a line such as "Contains:" or "Free of:" with the lines that it introduces."""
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
