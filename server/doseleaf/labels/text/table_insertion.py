"""Replaces the flattened copy of each table in a section's text with the parsed table."""

from bisect import bisect_right
from itertools import accumulate

from doseleaf.labels.text.tables import ParsedTable


def insert_tables(text: str, tables: list[ParsedTable]) -> list[str | ParsedTable]:
    """Returns `text` and the `tables` that occur in it, in reading order.

    The flattened copy has other spacing than the markup, so spaces are not compared.
    """
    if not tables:
        return [text]
    words = text.split(" ")
    word_ends = list(accumulate(len(word) for word in words))
    compact_text = "".join(words)

    def convert_index(compact_index: int) -> int:
        return compact_index + bisect_right(word_ends, compact_index)

    spans: list[tuple[int, int, ParsedTable]] = []
    next_search_starts: dict[str, int] = {}
    for table in tables:
        copy = table.flattened_text
        start = compact_text.find(copy, next_search_starts.get(copy, 0))
        if copy and start >= 0:
            next_search_starts[copy] = start + len(copy)
            spans.append((convert_index(start), convert_index(start + len(copy)), table))

    parts: list[str | ParsedTable] = []
    position = 0
    for start, end, table in sorted(spans, key=lambda span: (span[0], -span[1])):
        if start >= position:
            parts += [text[position:start].strip(), table]
            position = end
    return [part for part in [*parts, text[position:].strip()] if part]
