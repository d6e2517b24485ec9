import re

from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.labels.text.tables import parse_table
from tests.labels.factories import parse_otc, parse_prescription, parse_supplement

seeded = settings(derandomize=True, deadline=None, max_examples=150)

FRAGMENTS = (
    "Do not use|Stop use and ask a doctor if|you have|Liver warning:|headache|diabetes|do not take"
    "|children under 12|•|■|(|)|,|.|:|5.1 Risk of|Bleeding|The|( 5.2 )|WARNING: HARM|2.5 mg|No. 40"
    "|Contains|free|Examplex|and"
)
label_texts = st.lists(
    st.sampled_from(FRAGMENTS.split("|")) | st.text(max_size=4), max_size=25
).map(" ".join)
table_cells = st.tuples(st.integers(-1, 4), st.integers(-1, 4))


def is_subsequence(expected_words, text):
    remaining_words = iter(re.findall(r"[A-Za-z0-9]+", text))
    return all(word in remaining_words for word in expected_words)


def list_kept_words(text):
    """A lone "o" is a bullet character."""
    return [word for word in re.findall(r"[A-Za-z0-9]+", text) if word != "o"]


@seeded
@given(label_texts)
def test_otc_directions_keep_every_word_in_order(text):
    label = parse_otc(dosage_and_administration=f"Directions Start {text}")
    assert is_subsequence(list_kept_words(text), label.directions)


@seeded
@given(label_texts)
def test_otc_warnings_add_no_word(text):
    warnings = parse_otc(warnings=text).warnings or ""
    assert is_subsequence(re.findall(r"[A-Za-z0-9]+", warnings), text)


@seeded
@given(label_texts)
def test_prescription_warnings_keep_every_word_in_order(text):
    label = parse_prescription(boxed_warning=f"Start {text}", warnings=f"5 WARNINGS Start {text}")
    assert is_subsequence(list_kept_words(text) * 2, label.warnings)


@seeded
@given(label_texts, label_texts)
def test_an_inactive_ingredient_survives_any_surrounding_text(before, after):
    label = parse_otc(inactive_ingredient=f"{before}, lactose, {after}")
    assert "lactose" in " ".join(label.ingredients + label.ingredient_statements)


@seeded
@given(label_texts, label_texts)
def test_a_contains_statement_survives_any_surrounding_text(before, after):
    label = parse_supplement(statements=[("Storage", f"{before}. Contains milk. {after}")])
    assert any("Contains milk." in statement for statement in label.ingredient_statements)


@seeded
@given(st.lists(st.lists(table_cells, max_size=4), max_size=5))
def test_any_spans_give_a_rectangular_table_with_every_cell(rows):
    markup = "".join(
        "<tr>"
        + "".join(
            f"<td rowspan='{row_span}' colspan='{column_span}'>r{row_index}c{cell_index}</td>"
            for cell_index, (row_span, column_span) in enumerate(row)
        )
        + "</tr>"
        for row_index, row in enumerate(rows)
    )
    blocks = parse_table(f"<table>{markup}</table>").blocks
    assert set(re.findall(r"r\dc\d", repr(blocks))) == set(re.findall(r"r\dc\d", markup))
    assert all(len(set(map(len, block.rows))) == 1 for block in blocks if block.type == "table")
