"""Formats selected passages as an answer with its source."""

from doseleaf.assistant.retrieval.label_search import Selection
from doseleaf.assistant.retrieval.passages import Passage, format_blocks
from doseleaf.assistant.schemas import Answer, LabelQuote
from doseleaf.labels.schemas import LabelRecord

_SOURCE_NAMES = {"drugLabel": "FDA label", "supplementLabel": "NIH label"}


def build_label_answer(selection: Selection, label: LabelRecord) -> Answer:
    quotes = _build_quotes(selection.passages)
    source_ref = _format_source(label, quotes)
    paragraphs = [
        selection.introduction,
        *(f"{quote.heading}\n{format_blocks(quote.blocks)}" for quote in quotes),
        f"Source: {label.product_name} · {source_ref}",
    ]
    return Answer(
        kind="label",
        text="\n\n".join(paragraphs),
        source_ref=source_ref,
        introduction=selection.introduction,
        quotes=quotes,
    )


def _build_quotes(passages: list[Passage]) -> list[LabelQuote]:
    """Joins passages only where they are adjacent, so that no text falls under another lead-in."""
    quotes: list[LabelQuote] = []
    for previous, passage in zip([None, *passages], passages, strict=False):
        indexes = passage.block_indexes
        if previous is not None and previous.section is passage.section:
            new_indexes = [index for index in indexes if index not in previous.block_indexes]
            if new_indexes[0] == previous.block_indexes[-1] + 1:
                quotes[-1].blocks += [passage.section.blocks[index] for index in new_indexes]
                continue
        blocks = [passage.section.blocks[index] for index in indexes]
        quotes.append(LabelQuote(heading=passage.section.heading, blocks=blocks))
    return quotes


def _format_source(label: LabelRecord, quotes: list[LabelQuote]) -> str:
    """Returns text such as "FDA label · Directions · Mar 1, 2024"."""
    headings = ", ".join(dict.fromkeys(quote.heading for quote in quotes))
    date = label.effective_date
    date_text = f"{date:%b} {date.day}, {date.year}" if date else "No date given"
    return " · ".join(filter(None, [_SOURCE_NAMES[label.source], headings, date_text]))
