"""Reads one line of text with the PP-OCRv4 recognizer."""

import unicodedata
from typing import NamedTuple

import cv2
import numpy as np
from cv2.typing import MatLike

from doseleaf.text_reading.inference import ImageModel

INPUT_HEIGHT = 48
MIN_INPUT_WIDTH = 64
MAX_INPUT_WIDTH = 1600
PADDING_COLOR = (128, 128, 128)
BLANK_INDEX = 0


class Reading(NamedTuple):
    text: str
    confidence: float
    digit_confidence: float


class TextRecognizer:
    def __init__(self, model: ImageModel, character_list: str) -> None:
        self._model = model
        # NFKC turns the model's full-width letters and punctuation into ASCII.
        characters = ["", *character_list.splitlines(), " "]
        self._characters = [unicodedata.normalize("NFKC", character) for character in characters]

    def recognize_line(self, strip: MatLike, stretch: float) -> Reading:
        """Reads `strip` widened by the factor `stretch`, which helps with condensed type."""
        height, width = strip.shape[:2]
        input_width = min(max(round(width * INPUT_HEIGHT / height * stretch), 1), MAX_INPUT_WIDTH)
        interpolation = cv2.INTER_AREA if height > INPUT_HEIGHT else cv2.INTER_CUBIC
        resized = cv2.resize(strip, (input_width, INPUT_HEIGHT), interpolation=interpolation)
        padding = max(0, MIN_INPUT_WIDTH - input_width)
        padded = cv2.copyMakeBorder(
            resized, 0, 0, 0, padding, cv2.BORDER_CONSTANT, value=PADDING_COLOR
        )
        probabilities = self._model.run_inference(padded)

        # Greedy CTC decoding: take each step's best class, then drop repeats and blanks.
        indices = probabilities.argmax(axis=1)
        is_emitted = (indices != BLANK_INDEX) & (np.diff(indices, prepend=BLANK_INDEX) != 0)
        if not is_emitted.any():
            return Reading("", 0, 0)
        characters = [self._characters[index] for index in indices[is_emitted]]
        confidences = probabilities[is_emitted].max(axis=1)
        is_digit = [character.isdigit() for character in characters]
        return Reading(
            text="".join(characters).strip(),
            confidence=float(confidences.mean()),
            digit_confidence=float(confidences[is_digit].min(initial=1)),
        )
