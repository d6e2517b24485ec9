"""Removes the lines in which a package names another product, such as "Compare to Tylenol"."""

import re
from collections.abc import Callable, Sequence

from doseleaf.identification.photos.layout import is_next_line
from doseleaf.identification.photos.line_parsing import ParsedLine

MAX_CONTINUATION_LINE_COUNT = 3
MAX_CONTINUATION_HEIGHT_RATIO = 1.7

_COMPARISON = re.compile(
    r"compar(?:e|ab)|trademark|notmanufactured|notaffiliated|generic(?:for|equiv)|substitut"
    r"|equivalentto|sameas|sameactive|brandname|ingredients?(?:of|in(?!each))"
)


def remove_comparisons(
    lines: Sequence[ParsedLine], has_name: Callable[[ParsedLine], bool]
) -> list[ParsedLine]:
    """A comparison continues on the lines below it until one of them `has_name`."""
    removed = set()
    for current in filter(_is_comparison, lines):
        max_height = MAX_CONTINUATION_HEIGHT_RATIO * current.line.height
        removed.add(current)
        for _ in range(MAX_CONTINUATION_LINE_COUNT):
            below = [
                other
                for other in lines
                if is_next_line(current.line, other.line) and other.line.height <= max_height
            ]
            if has_name(current) or not below:
                break
            current = min(below, key=lambda other: other.line.center_y)
            removed.add(current)
    return [line for line in lines if line not in removed]


def _is_comparison(line: ParsedLine) -> bool:
    return bool(_COMPARISON.search(line.letters)) or line.has_phrase("compareto")
