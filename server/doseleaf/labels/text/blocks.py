"""Turns running text into paragraphs and bullets, and blocks back into plain text."""

import re

from doseleaf.labels.schemas import LabelSection, SectionTopic, TableBlock, TextBlock
from doseleaf.labels.text.sentences import list_words, split_sentences

Block = TextBlock | TableBlock

TARGET_PARAGRAPH_LENGTH = 360

# The leading character class lets the regex engine skip ahead; the lookbehinds then decide.
BULLET_MARKER = re.compile(
    r"""[•·∙∘⸰・o▪○■●◾❏□◦‣►\uf0a7\uf0b7](?:
    (?<![•·∙∘⸰・o])                            # a character that has no other use
    |(?<!\S.)(?=\ )(?!(?<=o)\ [CF]\b)           # a separate word, but no degree sign as in "25 o C"
    |(?<=•)(?!(?<=[A-Z0-9]•)[A-Z0-9])           # not inside a formula such as "NO•HCl"
    )""",
    re.VERBOSE,
)
# openFDA puts spaces where the markup had a link: "( 2.2 , 7 )".
_SPACE_AROUND_LINK = re.compile(r"(?<=[(\[]) | (?=[)\]]|, )")
# A hyphen marks items only in a list that starts with one: "due to: -flu -headache".
_HYPHEN_LIST_START = re.compile(r": -[A-Za-z]")
_HYPHEN_MARKER = re.compile(r" -(?=[A-Za-z])")
_DISCLAIMER_START = re.compile(r" (?=\*{0,2}(?:These statements|This statement|Claims based) )")


def split_paragraphs(text: str) -> list[TextBlock]:
    """Groups whole sentences into paragraphs of about TARGET_PARAGRAPH_LENGTH characters."""
    paragraphs: list[str] = []
    for sentence in split_sentences(_SPACE_AROUND_LINK.sub("", text)):
        if paragraphs and len(paragraphs[-1]) + len(sentence) <= TARGET_PARAGRAPH_LENGTH:
            paragraphs[-1] += f" {sentence}"
        else:
            paragraphs.append(sentence)
    return [TextBlock(type="paragraph", text=paragraph) for paragraph in paragraphs]


def create_bullet(text: str) -> list[TextBlock]:
    """Nothing marks the end of a list, so the rest of a long item becomes paragraphs."""
    blocks = [block for part in _DISCLAIMER_START.split(text) for block in split_paragraphs(part)]
    if blocks:
        blocks[0].type = "bullet"
    return blocks


def split_blocks(text: str) -> list[TextBlock]:
    """Splits `text` at its bullet characters, and long passages into paragraphs."""
    introduction, *items = BULLET_MARKER.split(text)
    return split_paragraphs(introduction) + [
        block
        for item in items
        for subitem in _split_hyphen_list(item)
        for block in create_bullet(subitem)
    ]


def _split_hyphen_list(text: str) -> list[str]:
    return _HYPHEN_MARKER.split(text) if _HYPHEN_LIST_START.search(text) else [text]


def remove_contained_texts(texts: list[str]) -> list[str]:
    """Drops each text whose words occur, in sequence, in a text that is kept."""
    if len(texts) < 2:
        return texts
    texts_by_key: dict[str, str] = {}
    for text in texts:
        texts_by_key.setdefault(f" {' '.join(list_words(text))} ", text)
    return [
        text
        for key, text in texts_by_key.items()
        if key.strip() and not any(len(key) < len(other) and key in other for other in texts_by_key)
    ]


def format_topic_text(sections: list[LabelSection], *topics: SectionTopic) -> str | None:
    """Returns the plain text of the `sections` with one of `topics`, one block per line."""
    lines = (
        format_block(block)
        for section in sections
        if section.topic in topics
        for block in section.blocks
    )
    return "\n".join(lines) or None


def format_block(block: Block) -> str:
    if isinstance(block, TableBlock):
        return "\n".join(" | ".join(cell.replace("\n", " ") for cell in row) for row in block.rows)
    return f"• {block.text}" if block.type == "bullet" else block.text
