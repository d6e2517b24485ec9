"""Turns the providers' product, maker and form names into names for display."""

import re

_WORD = re.compile(r"[A-Za-z]+(?:['’][A-Za-z]+)?")
_LOWERCASE_WORDS = frozenset(
    "and as by for in of on or per the to with mg mcg g oz mmol".split()  # noqa: SIM905
)
_ABBREVIATIONS = {
    word.lower(): word
    for word in """
    AG AM BCG BHA BHT BV CD CF CR CVS DHA DM DR DS EC EDTA EPA EQ ER ES FD GNC HBr HCl HCT HEB HFA
    HP II III IR IU IV LA LLC LLP LP mL mEq NA NF ODT OTC PD PE PEG PF PM SA SPF SR US USA USP
    XL XR
    """.split()  # noqa: SIM905
}


def format_display_name(name: str) -> str:
    """Applies title case to a name in a single case, and to the uppercase words of other names."""
    name = " ".join(name.split())
    is_single_case = name.isupper() or name.islower()

    def format_word(match: re.Match[str]) -> str:
        word = match.group()
        lowercase_word = word.lower()
        if is_single_case or word.isupper():
            if lowercase_word in _ABBREVIATIONS:
                return _ABBREVIATIONS[lowercase_word]
            if lowercase_word in _LOWERCASE_WORDS and match.start() > 0:
                return lowercase_word
        if is_single_case or (word.isupper() and len(word) > 3):
            return word.capitalize()
        return word[0].upper() + word[1:] if match.start() == 0 and word.islower() else word

    return _WORD.sub(format_word, name)
