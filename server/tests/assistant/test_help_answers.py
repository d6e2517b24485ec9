import re
from typing import get_args

import pytest

from doseleaf.assistant.help_articles import load_help_articles
from doseleaf.assistant.retrieval.help_search import create_help_search
from doseleaf.assistant.retrieval_answerer import RetrievalAnswerer
from doseleaf.assistant.schemas import AppScreen


@pytest.mark.parametrize(
    ("question", "expected_article_id"),
    [
        ("how do i ad a medecine", "add_item"),
        ("Add a reminder", "set_reminder"),
        ("the reminder never went off", "reminder_problems"),
        ("turn of the alarms", "reminders_off"),
        ("where can I record my allergies", "record_allergy"),
        ("How do I run a safety check?", "safety_check"),
        ("Is my data safe?", "privacy"),
        ("add a profile for grandma", "add_person"),
        ("print list for doc", "export"),
        ("the font is tiny", "text_size"),
        ("my steps aren't showing", "health_week"),
    ],
)
def test_finds_the_article(question, expected_article_id):
    assert create_help_search().find_article(question).id == expected_article_id


def test_answer_has_a_button_to_the_screen_described():
    assert RetrievalAnswerer().answer_help_question("bigger letters").action.screen == "textSize"


def test_question_that_matches_no_article_is_unknown():
    assert RetrievalAnswerer().answer_help_question("xylophone").kind == "unknown"


def test_every_screen_is_opened_by_an_article():
    screens = {article.action.screen for article in load_help_articles() if article.action}
    assert screens == set(get_args(AppScreen))


def test_no_article_says_safe():
    assert [a.id for a in load_help_articles() if re.search(r"(?i)\bsafe\b", a.text)] == []
