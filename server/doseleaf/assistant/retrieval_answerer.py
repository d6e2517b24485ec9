from doseleaf.assistant.schemas import Answer
from doseleaf.labels.schemas import LabelRecord


class RetrievalAnswerer:
    def answer_help_question(self, question: str) -> Answer:
        raise NotImplementedError

    def answer_label_question(self, question: str, label: LabelRecord) -> Answer:
        raise NotImplementedError
