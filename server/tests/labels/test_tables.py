import pytest

from doseleaf.labels.text.tables import parse_table
from tests.labels.factories import list_blocks, parse_otc


def create_markup(*rows):
    return f"<table><tbody>{''.join(f'<tr>{row}</tr>' for row in rows)}</tbody></table>"


def parse_rows(*rows):
    return parse_table(create_markup(*rows)).blocks[0].rows


def test_a_table_replaces_its_flattened_copy():
    label = parse_otc(
        dosage_and_administration="Directions shake first 2-3 years 5 mL 4-5 years 7.5 mL Rinse.",
        dosage_and_administration_table=create_markup(
            "<td>2-3 years</td><td>5 mL</td>", "<td>4-5 years</td><td>7.5  mL</td>"
        ),
    )
    assert list_blocks(label, "directions") == [
        ("paragraph", "shake first"),
        ("table", [["2-3 years", "5 mL"], ["4-5 years", "7.5 mL"]]),
        ("paragraph", "Rinse."),
    ]


@pytest.mark.parametrize(
    "markup",
    [
        "<table><tr><td>adults",
        '<!DOCTYPE t [<!ENTITY a "adults">]><table><tr><td>&a;</td><td>1 mL</td></tr></table>',
        create_markup("<td colspan='9999'>adults</td><td colspan='9999'>1 mL</td>"),
    ],
)
def test_unusable_markup_leaves_the_flattened_text(markup):
    label = parse_otc(
        dosage_and_administration="adults 1 mL", dosage_and_administration_table=markup
    )
    assert list_blocks(label, "directions") == [("paragraph", "adults 1 mL")]


def test_a_row_span_is_repeated_in_each_row():
    rows = parse_rows("<td>a</td><td rowspan='2'>b</td><td>c</td>", "<td>d</td><td>e</td>")
    assert rows == [["a", "b", "c"], ["d", "b", "e"]]


def test_a_column_span_is_repeated_in_each_column():
    rows = parse_rows("<td>a</td><td>b</td><td>c</td>", "<td>d</td><td colspan='2'>e</td>")
    assert rows == [["a", "b", "c"], ["d", "e", "e"]]


def test_a_list_in_a_cell_keeps_its_items():
    cell = "<list><item><caption>•</caption>one</item><item>two</item></list>"
    assert parse_rows(f"<td>adults</td><td>{cell}</td>") == [["adults", "• one\n• two"]]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("10<sup>9</sup>/L", "10⁹/L"),
        ("<content>5</content>10 mL", "5 10 mL"),
        ("5<paragraph>10</paragraph>15", "5 10\n15"),
    ],
)
def test_adjacent_numbers_are_not_joined(cell, expected):
    assert parse_rows(f"<td>dose</td><td>{cell}</td>") == [["dose", expected]]


def test_a_footnote_follows_the_table():
    table, note = parse_table(
        create_markup(
            "<td>5 mL<footnote ID='f'>or as told</footnote></td>"
            "<td>9 mL<footnoteRef IDREF='f'/></td>"
        )
    ).blocks
    assert (table.rows, note.text) == ([["5 mL*", "9 mL*"]], "* or as told")


@pytest.mark.parametrize(
    ("first_row", "header_row_count"),
    [
        ("<th>Age</th><th>Dose</th>", 1),
        ("<td><content styleCode='bold'>Age</content></td><th>Dose</th>", 1),
        ("<td><content styleCode='bold'>adults</content></td><td>9 mL</td>", 0),
    ],
)
def test_counts_header_rows(first_row, header_row_count):
    [table] = parse_table(create_markup(first_row, "<td>6</td><td>5 mL</td>")).blocks
    assert table.header_row_count == header_row_count


def test_a_table_that_only_frames_text_becomes_text():
    blocks = parse_table(create_markup("<td>What is it?</td>", "<td>A medicine.</td>")).blocks
    assert [block.text for block in blocks] == ["What is it?", "A medicine."]
