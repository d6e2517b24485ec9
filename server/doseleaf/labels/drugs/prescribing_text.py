"""Structures the text of a prescription label."""

import re

from doseleaf.labels.schemas import TextBlock
from doseleaf.labels.text.blocks import split_blocks
from doseleaf.labels.text.sentences import split_at

MAX_TITLE_WORD_COUNT = 24

_SUBSECTION_NUMBER = re.compile(r"(?<!\S)(\d{1,2})\.\d{1,2} (?=[A-Z][A-Za-z])")
_NUMBER_CONTEXT = re.compile(r"(?:[(,<>≤≥=]|\b(?:and|or|to|of|see|table|figure|section)) $", re.I)
_TITLE_CONNECTOR = re.compile(
    r"(?:and|or|of|in|with|for|to|the|on|a|an|by|from|after|during|due|at|as|that|&|-|–)|.*,"
)
_SENTENCE_OPENER = re.compile(
    r"The|A|An|In|If|For|There|This|These|Because|When|Although|As|Do|It|Based|Prior|See|No"
)
_BOXED_WARNING_TITLE = re.compile(r"(?<!\S)WARNINGS? ?:(?: (?:[^a-z\s•]+|and)(?!\S))+")


def parse_prescribing_text(
    text: str, section_number: str | None, product_words: frozenset[str]
) -> list[TextBlock]:
    """Split `text` at subsection titles such as "5.1 Risk of Bleeding".

    `product_words` are the lowercase first words of the product's names.
    """
    starts = [
        match.start()
        for match in _SUBSECTION_NUMBER.finditer(text)
        if match[1] == section_number
        and not _NUMBER_CONTEXT.search(text, max(0, match.start() - 10), match.start())
    ]
    blocks = []
    for part in split_at(text, starts):
        number = _SUBSECTION_NUMBER.match(part)
        is_subsection = number is not None and number[1] == section_number
        blocks += _parse_titled_text(
            part, _find_title_length(part, product_words) if is_subsection else 0
        )
    return blocks


def parse_boxed_warning(text: str) -> list[TextBlock]:
    """Split `text` at its uppercase titles; the summary of the warning repeats the title."""
    blocks = []
    for part in split_at(text, [match.start() for match in _BOXED_WARNING_TITLE.finditer(text)]):
        title_match = _BOXED_WARNING_TITLE.match(part)
        title = title_match.group() if title_match else ""
        if re.match(r" (?:[a-z]|$)", part[len(title) :]):
            # The last uppercase word is the subject of the first sentence.
            title = title.rpartition(" ")[0]
        blocks += _parse_titled_text(part, len(title))
    return blocks


def _parse_titled_text(text: str, title_length: int) -> list[TextBlock]:
    subheadings = [TextBlock(type="subheading", text=text[:title_length])] if title_length else []
    return subheadings + split_blocks(text[title_length:].strip())


def _find_title_length(text: str, product_words: frozenset[str]) -> int:
    """Return 0 if unknown. No punctuation separates a title from its first sentence."""
    words = text.split(" ", MAX_TITLE_WORD_COUNT)
    title_word_count = 0
    for index, word in enumerate(words[2:MAX_TITLE_WORD_COUNT], start=2):
        if _TITLE_CONNECTOR.fullmatch(word) and not word.endswith(","):
            continue
        if word[0].islower() or word[0].isdigit():
            break
        if word[0] == "(" or _TITLE_CONNECTOR.fullmatch(words[index - 1]):
            continue
        title_word_count = index
        is_repeat = word in words[1:index]
        starts_sentence = _SENTENCE_OPENER.fullmatch(word) or word.lower() in product_words
        if is_repeat or starts_sentence or not word[0].isalpha():
            break
    else:
        if len(words) <= MAX_TITLE_WORD_COUNT:
            return len(text)
    return len(" ".join(words[:title_word_count]))
