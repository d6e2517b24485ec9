"""The blur gate."""

from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike

from doseleaf.text_reading.reader import TextLine

SIDE_LENGTH = 640
# Below the first value a photo is rejected unread. Below the second its text must prove legible.
MIN_SHARPNESS = 1.45
MIN_TRUSTED_SHARPNESS = 1.8
MIN_LEGIBLE_CONFIDENCE = 0.97
MIN_LEGIBLE_CHARACTER_COUNT = 7
# Four directions, because motion blur leaves the edges along the motion sharp.
DIFFERENCE_KERNELS = np.array(
    [
        [[0, 0, 0], [-1, 0, 1], [0, 0, 0]],
        [[0, -1, 0], [0, 0, 0], [0, 1, 0]],
        [[-1, 0, 0], [0, 0, 0], [0, 0, 1]],
        [[0, 0, -1], [0, 0, 0], [1, 0, 0]],
    ],
    dtype=np.float32,
)


def measure_sharpness(gray_image: MatLike) -> float:
    """Returns by what factor further blurring weakens the edges in their softest direction.

    A fully blurred photo gives 1 and a sharp one 2 to 3. As a ratio, it does not depend on
    exposure or on how much of the frame the product fills.
    """
    size = np.array(gray_image.shape[1::-1])
    scaled_size = np.ceil(size * SIDE_LENGTH / size.max()).astype(int).tolist()
    interpolation = cv2.INTER_AREA if size.max() > SIDE_LENGTH else cv2.INTER_CUBIC
    scaled = cv2.resize(gray_image, scaled_size, interpolation=interpolation).astype(np.float32)
    denoised = cv2.GaussianBlur(scaled, (0, 0), 1)
    blurred = cv2.GaussianBlur(scaled, (0, 0), 3)
    return min(
        _measure_edge_strength(denoised, kernel) / _measure_edge_strength(blurred, kernel)
        for kernel in DIFFERENCE_KERNELS
    )


def is_legible(lines: Sequence[TextLine]) -> bool:
    confident_lines = [line for line in lines if line.confidence >= MIN_LEGIBLE_CONFIDENCE]
    character_count = sum(
        character.isalnum() for line in confident_lines for character in line.text
    )
    return character_count >= MIN_LEGIBLE_CHARACTER_COUNT


def _measure_edge_strength(image: MatLike, kernel: MatLike) -> float:
    """Returns the 4-norm of the differences, which strong edges dominate. It is never 0."""
    differences = cv2.filter2D(image, -1, kernel)[::2, ::2]
    return float((np.square(np.square(differences)).sum() + 1) ** 0.25)
