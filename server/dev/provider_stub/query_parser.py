"""Parses the subset of Lucene's query syntax that openFDA's character filter admits."""

import re
from dataclasses import dataclass
from typing import Literal

from lark import Lark, Token, Transformer, UnexpectedInput, v_args

from dev.provider_stub.openfda_errors import QueryFailedError

Occurrence = Literal["must", "should", "mustNot"]


@dataclass(frozen=True)
class Term:
    text: str


@dataclass(frozen=True)
class Phrase:
    text: str


@dataclass(frozen=True)
class Range:
    lower: str | None
    upper: str | None
    includes_lower: bool
    includes_upper: bool


@dataclass
class Clause:
    occurrence: Occurrence
    field: str | None
    query: "Query"


@dataclass(frozen=True)
class Group:
    clauses: list[Clause]


Query = Term | Phrase | Range | Group

_GRAMMAR = r"""
    group: clause ([CONJUNCTION] clause)*
    clause: [MODIFIER] [FIELD] (term | phrase | interval | comparison | "(" group ")")
    term: TERM
    phrase: PHRASE
    interval: /[\[{]/ BOUND "TO" BOUND /[\]}]/
    comparison: COMPARATOR TERM

    CONJUNCTION.3: /(AND|OR|&&)(?=[ ("]|$)/
    MODIFIER.3: /NOT(?=[ ("]|$)|[+-]/
    COMPARATOR.2: /[<>]=?/
    FIELD.2: /[\w.@]+ *:/
    PHRASE: /"(\\.|[^"\\])*"/
    TERM: /(\\.|[^ ()\[\]{}:"\\\/+-])(\\.|[^ ()\[\]{}:"\\\/])*/
    BOUND: /[^ \]}]+/
    %ignore " "
"""


def _unescape_text(text: str) -> str:
    return re.sub(r"\\(.)", r"\1", text)


def _parse_bound(bound: str) -> str | None:
    return None if bound == "*" else bound.strip('"')


@v_args(inline=True)
class _QueryBuilder(Transformer[Token, Group]):
    """Lark calls the method that is named after each grammar rule."""

    def term(self, text: str) -> Term:
        return Term(_unescape_text(text))

    def phrase(self, text: str) -> Phrase:
        return Phrase(_unescape_text(text[1:-1]))

    def interval(self, opening: str, lower: str, upper: str, closing: str) -> Range:
        return Range(_parse_bound(lower), _parse_bound(upper), opening == "[", closing == "]")

    def comparison(self, comparator: str, bound: str) -> Range:
        is_inclusive = comparator.endswith("=")
        if comparator.startswith(">"):
            return Range(str(bound), None, is_inclusive, includes_upper=True)
        return Range(None, str(bound), includes_lower=True, includes_upper=is_inclusive)

    def clause(self, modifier: str | None, field: str | None, query: Query) -> Clause:
        occurrence: Occurrence = "should"
        if modifier:
            occurrence = "must" if modifier == "+" else "mustNot"
        return Clause(occurrence, field.rstrip(": ") if field else None, query)

    def group(self, *children: Clause | Token | None) -> Group:
        """Lucene has no operator precedence: AND makes its two neighbours mandatory."""
        clauses = [child for child in children if isinstance(child, Clause)]
        for index, conjunction in enumerate(children[1::2]):
            if conjunction in ("AND", "&&"):
                for clause in clauses[index : index + 2]:
                    if clause.occurrence == "should":
                        clause.occurrence = "must"
        return Group(clauses)


_PARSER = Lark(_GRAMMAR, start="group", parser="lalr", transformer=_QueryBuilder())


def parse_query(search: str) -> Group:
    try:
        group: object = _PARSER.parse(search)
    except UnexpectedInput as error:
        raise QueryFailedError(f"[parse_exception] Cannot parse column {error.column}") from error
    assert isinstance(group, Group)
    return group
