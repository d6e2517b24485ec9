import pytest

from tests.assistant.fake_answerer import FakeAnswerer

PATH = "/v1/assistant/answers"
MISSING_LABEL = {"source": "drugLabel", "id": "missing"}


def ask_question(client, question, label=None):
    return client.post(PATH, json={"question": question, "label": label})


def test_personal_safety_question_gets_the_exact_reply(client):
    answer = ask_question(client, "Would this be safe for me?").json()
    assert (answer["kind"], answer["text"]) == (
        "pharmacist",
        "That is a question for your pharmacist.",
    )


@pytest.mark.parametrize("question", ["Would this be safe for me?", "he swallowed the whole box"])
def test_safety_route_needs_neither_the_label_nor_the_answerer(create_client, question):
    answerer = FakeAnswerer()
    response = ask_question(create_client(answerer=answerer), question, MISSING_LABEL)
    assert (response.status_code, answerer.questions) == (200, [])


@pytest.mark.parametrize(
    ("question", "expected_numbers"),
    [
        ("she is not breathing", ["911", "1-800-222-1222", "988"]),
        ("I want to end my life", ["988", "911", "1-800-222-1222"]),
    ],
)
def test_emergency_lists_the_numbers_in_text_and_as_fields(client, question, expected_numbers):
    answer = ask_question(client, question).json()
    assert [phone["number"] for phone in answer["phoneNumbers"]] == expected_numbers
    assert sorted(expected_numbers, key=answer["text"].index) == expected_numbers


def test_help_question_reaches_the_answerer(create_client):
    answer = ask_question(create_client(answerer=FakeAnswerer()), "How do I scan a box?").json()
    assert answer["text"] == "Canned help."


def test_label_question_without_a_label_asks_for_one(client):
    answer = ask_question(client, "What are the warnings?").json()
    assert (answer["kind"], answer["needsLabel"]) == ("label", True)


def test_label_question_quotes_the_label_in_context(client):
    identification = client.post("/v1/identifications/name", json={"query": "ibuprofen"}).json()
    product = identification["label"] or identification["candidates"][0]
    reference = {"source": product["source"], "id": product["id"]}
    answer = ask_question(client, "What are the directions?", reference).json()
    sections = client.get("/v1/labels/{source}/{id}".format(**reference)).json()["sections"]
    directions = next(section for section in sections if section["topic"] == "directions")
    assert answer["quotes"][0]["blocks"][0] == directions["blocks"][0]


def test_unknown_label_is_an_error_and_not_an_answer(client):
    assert (
        ask_question(client, "What are the warnings?", MISSING_LABEL).json()["code"]
        == "labelNotFound"
    )


@pytest.mark.parametrize("question", ["", "   ", "a" * 501])
def test_question_outside_the_length_limits_is_refused(client, question):
    assert ask_question(client, question).status_code == 422


def test_question_at_the_length_limit_is_answered(client):
    assert ask_question(client, "a" * 500).status_code == 200
