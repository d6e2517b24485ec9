"""Finds the direction in which most of a photo's text reads."""

import cmath
import math
from collections.abc import Callable, Sequence

from doseleaf.text_reading.recognition import Reading
from doseleaf.text_reading.text_box import TextBox

SAMPLE_COUNT = 3
MIN_SAMPLE_ASPECT_RATIO = 2.5
MIN_UPRIGHT_MEAN_CONFIDENCE = 0.9


def find_reading_angle(boxes: Sequence[TextBox], recognize: Callable[[TextBox], Reading]) -> float:
    """Returns the angle in radians. `boxes` is sorted by height, largest first."""
    # Doubling the angles makes opposite directions equal, so the sum gives the dominant axis.
    total = sum(cmath.rect(box.width, 2 * box.angle) for box in boxes if box.is_elongated)
    angle = cmath.phase(total) / 2
    samples = [
        box
        for box in boxes
        if box.aspect_ratio >= MIN_SAMPLE_ASPECT_RATIO and box.is_parallel_to(angle)
    ][:SAMPLE_COUNT]

    def sum_confidence(direction: float) -> float:
        return sum(recognize(box.align_direction(direction)).confidence for box in samples)

    forward_confidence = sum_confidence(angle)
    if forward_confidence >= MIN_UPRIGHT_MEAN_CONFIDENCE * len(samples):
        return angle
    return angle + math.pi if sum_confidence(angle + math.pi) > forward_confidence else angle
