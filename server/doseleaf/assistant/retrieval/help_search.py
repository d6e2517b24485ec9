"""Finds the help article for a question."""

from functools import cache
from itertools import pairwise

from doseleaf.assistant.help_articles import HelpArticle, load_help_articles
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.retrieval.ranking import DocumentIndex
from doseleaf.assistant.words import extract_subject_stems, stem_words

_KEYWORD_REPEAT_COUNT = 3
_PHRASING_WEIGHT = 0.3


class HelpSearch:
    """Scores an article by its subject words, and less by the phrasing of its listed questions."""

    def __init__(self) -> None:
        self._articles = load_help_articles()
        self._subject_index = DocumentIndex(
            [
                extract_subject_stems(normalize_question(_join_fields(article)))
                for article in self._articles
            ]
        )
        self._phrasing_index = DocumentIndex(
            [
                [pair for question in article.questions for pair in _extract_word_pairs(question)]
                for article in self._articles
            ]
        )

    def find_article(self, question: str) -> HelpArticle | None:
        scores = [
            _PHRASING_WEIGHT * score
            for score in self._phrasing_index.score_documents(_extract_word_pairs(question))
        ]
        if stems := extract_subject_stems(normalize_question(question)):
            subject_scores = self._subject_index.score_documents(stems)
            scores = [sum(pair) for pair in zip(scores, subject_scores, strict=True)]
        best_score = max(scores)
        return self._articles[scores.index(best_score)] if best_score > 0 else None


@cache
def create_help_search() -> HelpSearch:
    return HelpSearch()


def _join_fields(article: HelpArticle) -> str:
    return " ".join([article.text, *article.questions, *[article.keywords] * _KEYWORD_REPEAT_COUNT])


def _extract_word_pairs(text: str) -> list[str]:
    stems = stem_words(normalize_question(text).split())
    return [" ".join(pair) for pair in pairwise(["^", *stems, "$"])]
