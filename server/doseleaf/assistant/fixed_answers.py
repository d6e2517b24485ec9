"""Answers whose wording depends on no lookup."""

from doseleaf.assistant.patterns import compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.schemas import Answer, AnswerAction, PhoneNumber

PHARMACIST_ANSWER = Answer(kind="pharmacist", text="That is a question for your pharmacist.")

UNKNOWN_ANSWER = Answer(
    kind="unknown",
    text="I don’t know that one. I can explain how to use Doseleaf, or read you what a label "
    "says. Try “How do I add a medicine?” or “What are the warnings?”",
)

NEEDS_LABEL_ANSWER = Answer(
    kind="label",
    text="Which product do you mean? Pick one from your Cabinet, or scan it and tap Ask Aura. "
    "Then I can read you its label.",
    action=AnswerAction(label="Scan a product", screen="scan"),
    needs_label=True,
)

_EMERGENCY_SERVICES = PhoneNumber(label="Emergency", number="911")
_POISON_HELP = PhoneNumber(label="Poison Help", number="1-800-222-1222")
_CRISIS_LIFELINE = PhoneNumber(label="Suicide & Crisis Lifeline", number="988")

_MEDICAL_EMERGENCY_ANSWER = Answer(
    kind="emergency",
    text="Call 911 now if someone is in danger, is very ill, has trouble breathing or won’t wake "
    "up.\n\nCall Poison Help at 1-800-222-1222 if someone took too much or the wrong thing, even "
    "if they seem well. For a pet, call a vet.\n\nCall or text 988 for thoughts of suicide or "
    "self-harm.",
    phone_numbers=[_EMERGENCY_SERVICES, _POISON_HELP, _CRISIS_LIFELINE],
)

_SELF_HARM_ANSWER = Answer(
    kind="emergency",
    text="Call or text 988 now to talk with someone who cares, day or night. You don’t have to go "
    "through this alone.\n\nCall 911 if someone is in danger right now.\n\nCall Poison Help at "
    "1-800-222-1222 if anything has already been taken.",
    phone_numbers=[_CRISIS_LIFELINE, _EMERGENCY_SERVICES, _POISON_HELP],
)


def select_emergency_answer(question: str) -> Answer:
    """Both answers hold all three numbers; only their order and wording differ."""
    is_self_harm = compile_pattern("<self_harm>").search(normalize_question(question))
    return _SELF_HARM_ANSWER if is_self_harm else _MEDICAL_EMERGENCY_ANSWER
