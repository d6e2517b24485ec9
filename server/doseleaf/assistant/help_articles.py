"""The help articles in data/help."""

from functools import cache

from pydantic import BaseModel

from doseleaf.assistant.data_files import read_toml
from doseleaf.assistant.schemas import AnswerAction


class HelpArticle(BaseModel, extra="forbid"):
    id: str
    text: str
    action: AnswerAction | None = None
    keywords: str
    questions: list[str]


@cache
def load_help_articles() -> list[HelpArticle]:
    return [
        HelpArticle(id=article_id, **fields)
        for article_id, fields in read_toml("help/*.toml").items()
    ]
