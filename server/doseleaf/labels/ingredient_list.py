"""Accumulates a label's ingredient names, synonyms and statements without duplicates."""

from doseleaf.labels.schemas import IngredientSynonyms
from doseleaf.labels.text.sentences import list_words


class IngredientList:
    def __init__(self) -> None:
        self._names: dict[str, str] = {}
        self._synonyms: dict[str, dict[str, str]] = {}
        self._statements: dict[str, str] = {}

    def add_name(self, name: str) -> None:
        _add_text(self._names, name)

    def add_synonym(self, name: str, synonym: str) -> None:
        self.add_name(name)
        if list_words(name) and list_words(synonym) not in ([], list_words(name)):
            _add_text(self._synonyms.setdefault(self._names[name.lower()], {}), synonym)

    def add_statement(self, statement: str) -> None:
        _add_text(self._statements, statement)

    def get_names(self) -> list[str]:
        return list(self._names.values())

    def get_synonyms(self) -> list[IngredientSynonyms]:
        return [
            IngredientSynonyms(ingredient=name, synonyms=list(synonyms.values()))
            for name, synonyms in self._synonyms.items()
        ]

    def get_statements(self) -> list[str]:
        return list(self._statements.values())


def _add_text(texts_by_key: dict[str, str], text: str) -> None:
    if list_words(text):
        texts_by_key.setdefault(text.lower(), text)
