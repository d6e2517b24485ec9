"""Splits a label into passages: the smallest parts that can be quoted without losing meaning."""

from dataclasses import dataclass
from functools import cached_property

from doseleaf.assistant.words import stem_phrase
from doseleaf.labels.schemas import LabelRecord, LabelSection, TableBlock, TextBlock
from doseleaf.labels.text.blocks import Block, format_block

_MAX_UNSPLIT_SECTION_LENGTH = 500
_MAX_UNSPLIT_BOXED_WARNING_LENGTH = 1500


@dataclass(frozen=True, eq=False)
class Passage:
    section: LabelSection
    block_indexes: list[int]

    @cached_property
    def text(self) -> str:
        return format_blocks([self.section.blocks[index] for index in self.block_indexes])

    @cached_property
    def stemmed_text(self) -> str:
        """Padded with spaces, so that a search for a padded phrase matches whole words."""
        return f" {stem_phrase(f'{self.section.heading} {self.text}')} "

    @cached_property
    def stemmed_headings(self) -> str:
        blocks = (self.section.blocks[index] for index in self.block_indexes)
        subheadings = format_blocks([block for block in blocks if block.type == "subheading"])
        return f" {stem_phrase(f'{self.section.heading} {subheadings}')} "


def format_blocks(blocks: list[Block]) -> str:
    return "\n".join(format_block(block) for block in blocks)


def list_passages(label: LabelRecord) -> list[Passage]:
    return [
        Passage(section, block_indexes)
        for section in [*label.sections, _build_product_section(label)]
        for block_indexes in (
            [list(range(len(section.blocks)))]
            if _is_indivisible(section, label)
            else _group_blocks(section.blocks)
        )
    ]


def list_ingredient_statement_passages(label: LabelRecord) -> list[Passage]:
    """These can name an ingredient that no section names."""
    blocks: list[Block] = [
        TextBlock(type="paragraph", text=text) for text in label.ingredient_statements
    ]
    section = LabelSection(topic="ingredients", heading="Ingredient listing", blocks=blocks)
    return [Passage(section, [index]) for index in range(len(blocks))]


def _is_indivisible(section: LabelSection, label: LabelRecord) -> bool:
    """Consumer directions state an age limit or a daily maximum apart from the dose."""
    if section.topic == "directions" and not label.is_prescription:
        return True
    is_boxed = section.topic == "boxedWarning"
    max_length = _MAX_UNSPLIT_BOXED_WARNING_LENGTH if is_boxed else _MAX_UNSPLIT_SECTION_LENGTH
    return len(format_blocks(section.blocks)) <= max_length


def _group_blocks(blocks: list[Block]) -> list[list[int]]:
    """Keeps a list or a table with its lead-in, and a paragraph with the subheading above it."""
    groups: list[list[int]] = []
    heading_indexes: list[int] = []
    for index, block in enumerate(blocks):
        previous = blocks[index - 1] if index else None
        if previous is not None and _is_continuation(previous, block):
            groups[-1].append(index)
        else:
            groups.append([index] if block.type == "subheading" else [*heading_indexes, index])
        if block.type == "subheading":
            heading_indexes = [index]
        elif heading_indexes == [index - 1] and _is_lead_in(blocks[index - 1], block):
            # A lead-in such as "Do not use" applies to what completes it and to nothing after it.
            heading_indexes = []
    return groups


def _is_lead_in(subheading: Block, next_block: Block) -> bool:
    return (
        next_block.type == "bullet"
        or format_block(subheading).lower().endswith((":", " if", " have", " are"))
        or format_block(next_block)[:1].islower()
    )


def _is_continuation(previous: Block, block: Block) -> bool:
    if block.type == "subheading":
        return previous.type == "subheading"
    return (
        block.type != "paragraph"
        or block.text[:1].islower()
        or block.text.startswith("These ")
        or previous.type == "subheading"
        or (previous.type != "table" and previous.text.endswith(":"))
    )


def _build_product_section(label: LabelRecord) -> LabelSection:
    fields = {
        "Name": label.product_name,
        "Generic name": label.generic_name,
        "Maker": label.maker,
        "Form": label.form,
    }
    rows = [[name, value] for name, value in fields.items() if value]
    table = TableBlock(type="table", rows=rows, header_row_count=0)
    return LabelSection(topic="other", heading="Product", blocks=[table])
