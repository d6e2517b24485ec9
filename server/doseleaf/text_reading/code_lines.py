"""Recognizes the lines that hold an NDC or barcode digits, where every character counts."""

import re

from cv2.typing import MatLike

from doseleaf.text_reading.recognition import Reading, TextRecognizer
from doseleaf.text_reading.text_box import TextBox

# A code has a fixed length, so its line has a typical shape.
MIN_ASPECT_RATIO = 4
MAX_ASPECT_RATIO = 10
PREFIX_ASPECT_RATIO = 2
MIN_DIGIT_COUNT = 8
MIN_ACCEPTED_DIGIT_CONFIDENCE = 0.9
SECOND_READING_STRETCH = 1.5

_CODE_PREFIX = re.compile(r"N[DO0]C|N?[0-9]{4}")


def has_code_shape(box: TextBox) -> bool:
    return MIN_ASPECT_RATIO <= box.aspect_ratio <= MAX_ASPECT_RATIO


def starts_like_code(recognizer: TextRecognizer, strip: MatLike) -> bool:
    """Reads only the first characters of `strip`, at a third of the cost of reading it all."""
    prefix = recognizer.recognize_line(strip[:, : PREFIX_ASPECT_RATIO * len(strip)], stretch=1)
    return bool(_CODE_PREFIX.match(prefix.text))


def is_code(text: str) -> bool:
    return sum(map(str.isdigit, text)) >= max(MIN_DIGIT_COUNT, len(text) / 2)


def improve_code_reading(recognizer: TextRecognizer, strip: MatLike, reading: Reading) -> Reading:
    """Reads `strip` again if a digit is uncertain, and returns the more confident reading."""
    if reading.digit_confidence >= MIN_ACCEPTED_DIGIT_CONFIDENCE:
        return reading
    second_reading = recognizer.recognize_line(strip, SECOND_READING_STRETCH)
    is_better = second_reading.digit_confidence > reading.digit_confidence
    return second_reading if is_better and is_code(second_reading.text) else reading
