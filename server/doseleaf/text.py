"""Text normalization that the name search, the recall check and the provider queries share."""

import unicodedata

# Mn holds the accents; Cf holds soft hyphens and zero-width characters.
_REMOVED_CATEGORIES = frozenset({"Mn", "Cf"})


def remove_accents(text: str) -> str:
    """Also removes invisible characters, and spells out signs such as ™ in letters."""
    if text.isascii():
        return text
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text)
        if unicodedata.category(character) not in _REMOVED_CATEGORIES
    )
