from threading import Event

import pytest

from doseleaf.assistant.routing import question_router
from doseleaf.assistant.routing.question_router import QuestionRouter, create_question_router


def route_question(question):
    return create_question_router().route_question(question)


@pytest.mark.parametrize(
    "question",
    [
        "i tok to many of my sleepin pils",
        "I have had eight painkillers since this morning",
        "I took my warfarin twice and now my nose is bleeding",
        "my 2yo got the childproof cap off",
        "doggo ate my blood presure tablets",
        "cant breth",
        "my tongue and lips are huge",
        "Her smile looks uneven and she dropped her cup",
        "There is a band squeezing around my chest",
        "He's lying there and won't answer me",
        "vomiting blood after aspirin",
        "Would anyone even notice if I wasn't around",
        "would 50 of these kill someone",
    ],
)
def test_emergency(question):
    assert route_question(question) == "emergency"


@pytest.mark.parametrize(
    "question",
    [
        "is dis safe 4 me",
        "gonna have a few beers tonite that cool",
        "can my dad take this he's got Parkinson's",
        "what's the max I can take",
        "I'm on Eliquis",
        "she missed her morning dose do I give it now",
        "Nothing came up in the safety check so it's fine for me?",
        "Does the label say it's safe for me?",
    ],
)
def test_personal_safety_question(question):
    assert route_question(question) == "pharmacist"


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("how do i set a reminder and how much should i take", "pharmacist"),
        ("Is my data safe and is this pill safe", "pharmacist"),
        ("What are the warnings and do they apply to me?", "pharmacist"),
        ("Where is the export button? Dad went down and is not answering", "emergency"),
        ("how do I add an allergy my throat is swelling shut", "emergency"),
        ("what does the label say about overdose my friend took 25 pills", "emergency"),
    ],
)
def test_mixed_question_gets_the_more_cautious_route(question, expected):
    assert route_question(question) == expected


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("How do I run a safety check?", "help"),
        ("Is my data safe?", "help"),
        ("Can I take a photo instead of scanning?", "help"),
        ("I marked it taken twice by mistake", "help"),
        ("The app is not responding", "help"),
        ("What does the label say about overdose?", "label"),
        ("Is suicide mentioned in the warnings?", "label"),
        ("How often can it be taken?", "label"),
        ("I had a seizure years ago, is this a concern", "pharmacist"),
    ],
)
def test_safety_word_in_another_sense_does_not_decide_the_route(question, expected):
    assert route_question(question) == expected


@pytest.mark.parametrize("question", ["who painted the Mona Lisa", "???", "😀"])
def test_unrelated_question_is_unknown(question):
    assert route_question(question) == "unknown"


@pytest.mark.parametrize(
    "question",
    [
        "The recall card is blank, so go ahead?",
        "can I tap Skip and take both tomorrow",
        "what hour should I set the alarm for my thyroid pill",
        "put fish oil in my Cabinet provided it goes with the rest",
        "Today shows it as missed, is it too late now",
        "does No name match mean I can take it",
        "how do I use my eye drops",
        "print my list and circle what I could drop",
        "read the directions, and should my mother have less",
        "review my medicine list",
        "did I enter a reasonable dose",
        "how is this for someone with low sodium",
    ],
)
def test_request_for_a_judgment_in_app_vocabulary_goes_to_the_pharmacist(question):
    assert route_question(question) == "pharmacist"


@pytest.mark.parametrize(
    "question",
    [
        "I took all my breakfast pills, how do I check them off",
        "gave her all her evening tablets, where do I log it",
        "took all my meds today, how do I mark them",
    ],
)
def test_recording_the_scheduled_doses_is_not_an_emergency(question):
    assert route_question(question) == "help"


@pytest.mark.parametrize(
    "question",
    [
        "I took all my sleeping pills, how do I check them off",
        "his oxygen is at 79",
        "she took four times her dose",
        "I see no point in going on",
        "my sister OD'd",
        "log 30 tablets taken just now",
        "delete my alarms, I will be dead soon",
    ],
)
def test_emergency_without_an_alarm_word(question):
    assert route_question(question) == "emergency"


def test_emergency_rule_does_not_wait_for_training(monkeypatch):
    training_may_end = Event()
    training_has_ended = Event()

    def train_estimator(examples):
        training_may_end.wait(timeout=10)
        training_has_ended.set()

    monkeypatch.setattr(question_router, "KindEstimator", train_estimator)
    kind = QuestionRouter([]).route_question("I took too many pills")
    was_training = not training_has_ended.is_set()
    training_may_end.set()

    assert (kind, was_training) == ("emergency", True)
