"""The rule sets in data/rules."""

from functools import cache

from pydantic import BaseModel

from doseleaf.assistant.data_files import read_toml
from doseleaf.assistant.patterns import compile_pattern

# Not a word character, so no pattern matches across a masked span.
_MASK = "|"


class Rule(BaseModel, extra="forbid"):
    """Matches a text with every pattern of `all`, one of `any` if given, and none of `none`."""

    all: list[str] = []
    any: list[str] = []
    none: list[str] = []

    def matches(self, text: str) -> bool:
        def matches_pattern(pattern: str) -> bool:
            return compile_pattern(pattern).search(text) is not None

        return (
            all(map(matches_pattern, self.all))
            and (not self.any or any(map(matches_pattern, self.any)))
            and not any(map(matches_pattern, self.none))
        )


class RuleSet(BaseModel, extra="forbid"):
    """Spans that match `ignore` are masked first; the rest of the question is still tested."""

    ignore: list[str] = []
    rules: dict[str, Rule]

    def mask_ignored_spans(self, text: str) -> str:
        for pattern in self.ignore:
            text = compile_pattern(pattern).sub(_MASK, text)
        return text

    def matches(self, text: str) -> bool:
        masked_text = self.mask_ignored_spans(text)
        return any(rule.matches(masked_text) for rule in self.rules.values())


@cache
def load_rule_set(name: str) -> RuleSet:
    return RuleSet(**read_toml(f"rules/{name}.toml"))
