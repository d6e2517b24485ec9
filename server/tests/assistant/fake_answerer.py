from doseleaf.assistant.schemas import Answer


class FakeAnswerer:
    """Returns canned answers and records the questions that reach it."""

    def __init__(self):
        self.questions = []

    def answer_help_question(self, question):
        self.questions.append(question)
        return Answer(kind="help", text="Canned help.")

    def answer_label_question(self, question, label):
        self.questions.append(question)
        return Answer(kind="label", text=f"Canned quote from {label.product_name}.")
