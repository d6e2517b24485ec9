"""Builds the quoted sections of a supplement label."""

from doseleaf.labels.schemas import LabelSection, SectionTopic, TableBlock, TextBlock
from doseleaf.labels.supplements.ingredients import get_other_ingredients_text
from doseleaf.labels.supplements.rows import (
    format_amount,
    format_entry,
    format_number,
    format_unit,
    get_other_ingredients,
    iterate_rows,
)
from doseleaf.labels.supplements.statements import get_statements, split_lines
from doseleaf.labels.text.blocks import Block, remove_contained_texts, split_blocks
from doseleaf.providers.json_client import JsonObject


def build_supplement_sections(record: JsonObject) -> list[LabelSection]:
    claims = _quote_statements(record, "General Statements", "Formula")
    disclaimer = _quote_statements(record, "FDA Disclaimer") if claims else []
    sections: list[tuple[SectionTopic, str, list[Block]]] = [
        ("directions", "Suggested use", _quote_statements(record, "Suggested")),
        ("warnings", "Precautions", _quote_statements(record, "Precautions")),
        ("ingredients", "Supplement Facts", _build_facts_tables(record)),
        ("ingredients", "Other ingredients", _list_other_ingredients(record)),
        ("makerClaim", "Maker’s statements", claims + disclaimer),
        ("other", "Storage", _quote_statements(record, "Storage")),
    ]
    return [
        LabelSection(topic=topic, heading=heading, blocks=blocks)
        for topic, heading, blocks in sections
        if blocks
    ]


def _quote_statements(record: JsonObject, *type_prefixes: str) -> list[Block]:
    """DSLD files one printed statement under each type that applies to it."""
    statements = remove_contained_texts(get_statements(record, *type_prefixes))
    return [
        block for text in statements for line in split_lines(text) for block in split_blocks(line)
    ]


def _list_other_ingredients(record: JsonObject) -> list[Block]:
    names = ", ".join(format_entry(entry) for entry in get_other_ingredients(record))
    return [*split_blocks(names or get_other_ingredients_text(record))]


def _build_facts_tables(record: JsonObject) -> list[Block]:
    """Returns one table per serving size, since a label can have several."""
    rows = list(iterate_rows(record.get("ingredientRows")))
    blocks: list[Block] = []
    for serving in (record.get("servingSizes") or [{}]) if rows else []:
        if serving_size := _format_serving_size(serving):
            blocks.append(TextBlock(type="paragraph", text=f"Serving size: {serving_size}"))
        body = [[format_entry(row), _format_amounts(row, serving)] for row in rows]
        header = ["Ingredient", "Amount per serving"]
        blocks.append(TableBlock(type="table", rows=[header, *body], header_row_count=1))
    return blocks


def _format_serving_size(serving: JsonObject) -> str:
    quantities = (serving.get("minQuantity"), serving.get("maxQuantity"))
    numbers = dict.fromkeys(format_number(quantity) for quantity in quantities if quantity)
    return f"{' to '.join(numbers)} {format_unit(serving)}".strip() if numbers else ""


def _format_amounts(row: JsonObject, serving: JsonObject) -> str:
    """A serving range such as "1 to 2 scoops" has an amount for each end."""
    amounts = (
        format_amount(quantity)
        for quantity in row.get("quantity") or []
        if quantity.get("servingSizeOrder", 1) == serving.get("order", 1)
    )
    return " / ".join(dict.fromkeys(filter(None, amounts)))
