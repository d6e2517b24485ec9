"""Structures the text of an over-the-counter label's Drug Facts panel."""

import re

from doseleaf.labels.drugs.list_items import split_unmarked_items
from doseleaf.labels.schemas import TextBlock
from doseleaf.labels.text.blocks import BULLET_MARKER, create_bullet, split_blocks, split_paragraphs
from doseleaf.labels.text.sentences import split_at

_WARNING_TITLE = re.compile(
    r"""(?-i:(?=[A-Z]))(?:Reye['’]?s\ syndrome|allergy\ alert|attention|flammable
    |(?:liver|stomach\ bleeding|heart\ attack\ and\ stroke|sore\ throat|overdose|caffeine|alcohol)
    \ warning)(?:\ ?:|(?=\ (?-i:[A-Z•])))""",
    re.IGNORECASE | re.VERBOSE,
)
_LIST_INTRODUCTION = re.compile(
    r"""(?-i:(?=[A-Z]))(?:do\ not\ use|when\ using\ this\ product(?!,\ if)
    |(?:ask\ a\ doctor(?:\ or\ pharmacist)?\ before\ use|stop\ use\ and\ ask\ a\ doctor)(?:\ if)?)
    \b(?:\ ?:)?""",
    re.IGNORECASE | re.VERBOSE,
)
_INTRODUCTION_SUBJECT = re.compile(r" (?:you|your child|the user) (?:have|has|are|is)\b(?: ?:)?")
_CLOSING_SENTENCE = re.compile(
    r"If pregnant or breast|Keep out of (?:the )?reach|These (?:could|may) be signs"
    r"|If a skin reaction occurs|If an allergic reaction occurs|For external use only"
)
_SUBSECTION_START = re.compile(
    rf"(?<!\S)(?:(?ix:{_WARNING_TITLE.pattern}|{_LIST_INTRODUCTION.pattern})"
    rf"|{_CLOSING_SENTENCE.pattern})"
)
_CROSS_REFERENCE = re.compile(r"(?:\b(?:see|under|and|or)|[•▪■●]) $", re.IGNORECASE)
# An item such as "relieves pain due to: headache" also introduces the items after it.
_SUBLIST_INTRODUCTION = re.compile(
    r"(?:due to|includes?|including|minor|if you|takes?|for|of|with|signs of stomach bleeding"
    r"|allergies|cold|symptoms|taking|temporarily|relieves) ?: "
)
_FURTHER_USE = re.compile("temporarily |helps ", re.IGNORECASE)


def parse_drug_facts_warnings(text: str) -> list[TextBlock]:
    return [block for part in _split_subsections(text) for block in _parse_subsection(part)]


def _split_subsections(text: str) -> list[str]:
    boundaries = []
    seen_starts = set()
    for match in _SUBSECTION_START.finditer(text):
        start_text = match.group().lower().rstrip(" :")
        # A repeated "Do not use" after a period is a sentence within the current item.
        is_repeat = start_text in seen_starts and text.endswith(". ", 0, match.start())
        is_reference = _CROSS_REFERENCE.search(text, max(0, match.start() - 8), match.start())
        if not is_repeat and not is_reference:
            boundaries.append(match.start())
        seen_starts.add(start_text)
    parts = split_at(text, boundaries)
    # Some labels print a subsection's introduction as its title and again in its text.
    return [
        part
        for part, next_part in zip(parts, [*parts[1:], ""], strict=False)
        if not next_part.lower().startswith(part.lower())
    ]


def _parse_subsection(text: str) -> list[TextBlock]:
    if title := _WARNING_TITLE.match(text):
        subheading = TextBlock(type="subheading", text=title.group())
        return [subheading, *parse_drug_facts_passage(text[title.end() :].strip())]
    if introduction := _LIST_INTRODUCTION.match(text):
        end = _find_introduction_end(text, introduction.end())
        blocks = parse_drug_facts_passage(text[end:].strip())
        if any(block.type == "bullet" for block in blocks):
            return [TextBlock(type="subheading", text=text[:end]), *blocks]
        return split_paragraphs(text)
    return parse_drug_facts_passage(text)


def _find_introduction_end(text: str, index: int) -> int:
    """The subject "you have" belongs to the introduction unless a later item has its own."""
    subject = _INTRODUCTION_SUBJECT.match(text, index)
    if subject is None:
        return index
    rest = text[subject.end() :].strip()
    is_marked = subject.group().endswith(":") or BULLET_MARKER.match(rest)
    has_own_subject = any(item.startswith("you") for item in split_unmarked_items(rest)[1:])
    return subject.end() if is_marked or not has_own_subject else index


def parse_drug_facts_passage(text: str) -> list[TextBlock]:
    if BULLET_MARKER.search(text):
        return split_blocks(text)
    items = split_unmarked_items(text)
    if len(items) < 2:
        return split_paragraphs(text)
    blocks: list[TextBlock] = []
    is_in_sublist = False
    for item in items:
        if introduction := _SUBLIST_INTRODUCTION.search(item):
            is_in_sublist = True
            blocks += split_paragraphs(item[: introduction.end()])
            blocks += create_bullet(item[introduction.end() :])
        elif is_in_sublist and _FURTHER_USE.match(item):
            blocks += split_paragraphs(item)
        else:
            blocks += create_bullet(item)
    return blocks
