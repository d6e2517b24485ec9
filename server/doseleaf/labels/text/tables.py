"""Parses the table markup of a drug label's `*_table` fields."""

import re
from dataclasses import dataclass
from xml.etree import ElementTree
from xml.etree.ElementTree import Element

from doseleaf.labels.schemas import TableBlock, TextBlock
from doseleaf.labels.text.blocks import Block, split_blocks
from doseleaf.labels.text.sentences import list_words, normalize_whitespace

MAX_COLUMN_COUNT = 32

_FOOTNOTE_SYMBOLS = "*†‡§¶#"
_SUPERSCRIPT_DIGITS = str.maketrans("0123456789", "⁰¹²³⁴⁵⁶⁷⁸⁹")
# Markup text contains line breaks of its own, which are only whitespace.
_LINE_BREAK = "\x00"


@dataclass(frozen=True)
class ParsedTable:
    flattened_text: str
    """The text that the table contributes to its section, without whitespace."""
    blocks: list[Block]


@dataclass(frozen=True)
class _Row:
    cells: list[str]
    """One entry per column; a cell that spans rows or columns is repeated."""
    own_cells: list[str]
    element: Element
    is_full_width: bool


def parse_table(markup: str) -> ParsedTable | None:
    """Returns None for markup that is not one well-formed table, whose flattened text stays."""
    # Requiring the root tag first rules out a DOCTYPE and its entities.
    if not markup.startswith("<table"):
        return None
    try:
        table = ElementTree.fromstring(markup)
    except ElementTree.ParseError:
        return None
    flattened_text = normalize_whitespace("".join(table.itertext())).replace(" ", "")
    _mark_up_text(table)
    footnotes = _extract_footnotes(table)
    rows = _read_rows(table.findall("thead/tr") + table.findall("tbody/tr") + table.findall("tr"))
    if any(len(row.cells) > MAX_COLUMN_COUNT for row in rows):
        return None
    captions = [_read_text(caption) for caption in table.findall("caption")]
    footer_cells = [_read_text(cell) for cell in table.findall("tfoot/tr/*")]
    blocks = [*_split_lines(captions), *_build_body(rows), *_split_lines(footer_cells + footnotes)]
    return ParsedTable(flattened_text, blocks)


def _mark_up_text(table: Element) -> None:
    """Writes spaces, line breaks, bullets and superscripts into the elements' text."""
    for element in table.iter():
        text, tail = element.text or "", element.tail or ""
        # openFDA trims the text around an element, which would join two words or numbers.
        if element.tag == "item":
            _remove_bullet_caption(element)
            element.text = f"{_LINE_BREAK}• {text}"
        elif element.tag == "sup" and text.strip().isdigit():
            element.text = text.strip().translate(_SUPERSCRIPT_DIGITS)
        elif element.tag != "sub" and text[:1].isalnum():
            element.text = f" {text}"
        if element.tag in ("paragraph", "list", "br"):
            element.tail = _LINE_BREAK + tail
        elif not tail or tail[0].isalnum():
            element.tail = f" {tail}"


def _remove_bullet_caption(item: Element) -> None:
    """An item's caption is its marker. Only a number or a letter other than "o" is kept."""
    for caption in item.findall("caption"):
        if list_words("".join(caption.itertext())) in ([], ["o"]):
            caption.text = None


def _extract_footnotes(table: Element) -> list[str]:
    """Replaces each footnote and each reference to it with a symbol. Returns the footnotes."""
    footnotes = []
    symbols_by_id = {}
    for index, footnote in enumerate(list(table.iter("footnote"))):
        symbol = _FOOTNOTE_SYMBOLS[index] if index < len(_FOOTNOTE_SYMBOLS) else f"[{index + 1}]"
        footnotes.append(f"{symbol} {_read_text(footnote)}")
        symbols_by_id[footnote.get("ID")] = symbol
        del footnote[:]
        footnote.text = symbol
    for reference in table.iter("footnoteRef"):
        reference.text = symbols_by_id.get(reference.get("IDREF", ""))
    return footnotes


def _read_text(element: Element) -> str:
    lines = (normalize_whitespace(line) for line in "".join(element.itertext()).split(_LINE_BREAK))
    return "\n".join(line for line in lines if line.strip("• "))


def _read_rows(row_elements: list[Element]) -> list[_Row]:
    rows: list[_Row] = []
    # Maps a column index to its text and the index of the first row that it no longer covers.
    row_spans: dict[int, tuple[str, int]] = {}
    for row_index, row_element in enumerate(row_elements):
        columns = {column: text for column, (text, end) in row_spans.items() if row_index < end}
        is_full_width = len(row_element) == 1 and not columns
        own_cells = [_read_cell(cell) for cell in row_element]
        column = 0
        for cell, text in zip(row_element, own_cells, strict=True):
            for _ in range(min(_read_span(cell, "colspan"), MAX_COLUMN_COUNT)):
                while column in columns:
                    column += 1
                columns[column] = text
                row_spans[column] = (text, row_index + _read_span(cell, "rowspan"))
        cells = [columns.get(index, "") for index in range(max(columns, default=-1) + 1)]
        if any(own_cells):
            rows.append(_Row(cells, own_cells, row_element, is_full_width))
        if len(cells) > MAX_COLUMN_COUNT:
            break
    return rows


def _read_cell(cell: Element) -> str:
    text = _read_text(cell)
    return text if "\n" in text else text.removeprefix("• ")


def _read_span(cell: Element, attribute: str) -> int:
    value = cell.get(attribute, "")
    return int(value) if re.fullmatch("[1-9][0-9]{0,3}", value) else 1


def _is_header_row(row: _Row) -> bool:
    def is_header_cell(cell: Element) -> bool:
        bold_text = "".join(
            "".join(content.itertext())
            for content in cell.iterfind(".//content")
            if "bold" in content.get("styleCode", "").lower()
        )
        return cell.tag == "th" or list_words(bold_text)[:1] == list_words(_read_text(cell))[:1]

    return not row.is_full_width and all(is_header_cell(cell) for cell in row.element)


def _build_body(rows: list[_Row]) -> list[Block]:
    """Full-width rows above and below the grid are its title and notes."""
    grid_indexes = [index for index, row in enumerate(rows) if not row.is_full_width]
    start, end = (grid_indexes[0], grid_indexes[-1] + 1) if grid_indexes else (0, 0)
    if _is_page_layout(rows[start:end]):
        return [*_flatten_rows(rows)]
    return [*_flatten_rows(rows[:start]), _build_grid(rows[start:end]), *_flatten_rows(rows[end:])]


def _is_page_layout(rows: list[_Row]) -> bool:
    """Medication guides use a table only to frame text and to set lists in columns."""
    full_width_length = sum(len(row.own_cells[0]) for row in rows if row.is_full_width)
    grid_cells = [cell for row in rows if not row.is_full_width for cell in row.own_cells if cell]
    is_list = all(cell.startswith("•") for cell in grid_cells)
    return is_list or full_width_length > 2 * sum(len(cell) for cell in grid_cells)


def _build_grid(rows: list[_Row]) -> TableBlock:
    column_count = max(len(row.cells) for row in rows)
    cell_rows = [row.own_cells if row.is_full_width else row.cells for row in rows]
    first_body_index = next((index for index, row in enumerate(rows) if not _is_header_row(row)), 0)
    return TableBlock(
        type="table",
        rows=[cells + [""] * (column_count - len(cells)) for cells in cell_rows],
        header_row_count=first_body_index,
    )


def _flatten_rows(rows: list[_Row]) -> list[TextBlock]:
    return _split_lines([cell for row in rows for cell in row.own_cells])


def _split_lines(texts: list[str]) -> list[TextBlock]:
    return [block for text in texts for line in text.split("\n") for block in split_blocks(line)]
