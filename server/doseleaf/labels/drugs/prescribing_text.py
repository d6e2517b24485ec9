"""Structures the text of a prescription label."""

import re
from itertools import takewhile

from doseleaf.labels.schemas import TextBlock
from doseleaf.labels.text.blocks import split_blocks
from doseleaf.labels.text.sentences import split_at

MAX_TITLE_WORD_COUNT = 24

_SUBSECTION_NUMBER = re.compile(r"(\d(?<!\S\d)\d?)\.\d{1,2} (?=[A-Z][A-Za-z])")
_NUMBER_CONTEXT = re.compile(r"(?:[(,<>≤≥=]|\b(?:and|or|to|of|see|table|figure|section)) $", re.I)
_TITLE_CONNECTOR = re.compile(
    r"and|or|of|in|with|for|to|the|on|a|an|by|from|after|before|during|due|at|as|that|&|-|–"
)
_SENTENCE_OPENER = re.compile(
    r"The|A|An|In|If|For|There|This|These|Because|When|Although|As|Do|It|See|No|Administer|Advise"
    r"|Assess|Avoid|Consider|Discontinue|Disperse|Give|Initiate|Instruct|Monitor|Take|Withhold"
)
_FORM_WORD = re.compile(r"tablets?|capsules?|injection|extended-release|delayed-release")
_SUMMARY_REFERENCE = re.compile(r"\( ?(\d{1,2})(?:[\d., ]{0,30})\) (?=[A-Z])")
_BOXED_WARNING_TITLE = re.compile(r"(?<!\S)WARNINGS? ?:(?: (?:[^a-z\s•]+|and)(?!\S))+")


def parse_prescribing_text(
    text: str, section_number: str | None, product_words: frozenset[str]
) -> list[TextBlock]:
    """Splits `text` at subsection titles such as "5.1 Risk of Bleeding".

    `product_words` are the lowercase words of the product's names.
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
        if number is not None and number[1] == section_number:
            blocks += _parse_titled_text(part, _find_title_length(part, product_words))
        else:
            points = _split_summary_points(part, section_number)
            blocks += [block for point in points for block in split_blocks(point)]
    return blocks


def parse_boxed_warning(text: str) -> list[TextBlock]:
    """Splits `text` at its uppercase titles; the summary of the warning repeats the title."""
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


def _split_summary_points(text: str, section_number: str | None) -> list[str]:
    """Each point of a section's summary ends in a reference such as "( 5.1 )"."""
    references = _SUMMARY_REFERENCE.finditer(text)
    return split_at(text, [match.end() for match in references if match[1] == section_number])


def _find_title_length(text: str, product_words: frozenset[str]) -> int:
    """Returns 0 if unknown. No punctuation separates a title from its first sentence."""
    words = text.split(" ", MAX_TITLE_WORD_COUNT)
    title_case_words = list(takewhile(_is_title_word, words[:MAX_TITLE_WORD_COUNT]))
    if len(title_case_words) == len(words) <= MAX_TITLE_WORD_COUNT:
        return len(text)
    title_word_count = _find_sentence_start(title_case_words, product_words)
    return len(" ".join(words[:title_word_count])) if title_word_count > 1 else 0


def _is_title_word(word: str) -> bool:
    return bool(_TITLE_CONNECTOR.fullmatch(word)) or not (word[0].islower() or word.endswith("."))


def _find_sentence_start(words: list[str], product_words: frozenset[str]) -> int:
    """Returns the index at which a sentence starts in `words`, a title and what follows it."""
    for index, word in enumerate(words[2:], start=2):
        follows_connector = _TITLE_CONNECTOR.fullmatch(words[index - 1])
        if word[0] in "•—" or (_SENTENCE_OPENER.fullmatch(word) and not follows_connector):
            return index
    if len(words) == MAX_TITLE_WORD_COUNT:
        return 0
    # Otherwise the sentence starts at the last capitalized word, or at the name that it ends.
    start = max((index for index, word in enumerate(words) if word[0].isupper()), default=0)
    while start > 2:
        previous_word, word = words[start - 1].lower(), words[start].lower()
        if previous_word in ("of", "or", "and"):
            start -= 2
        elif len(word) == 1 or _FORM_WORD.fullmatch(word) or {previous_word, word} <= product_words:
            start -= 1
        else:
            break
    is_unclear = _TITLE_CONNECTOR.fullmatch(words[start - 1]) or words[start - 1].endswith(",")
    return 0 if is_unclear else start
