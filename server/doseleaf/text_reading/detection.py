"""Finds lines of text with the PP-OCRv4 detector."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from doseleaf.text_reading.inference import ImageModel
from doseleaf.text_reading.text_box import TextBox

INPUT_SIZE_MULTIPLE = 32
MAX_INPUT_LENGTH = 1600
MIN_PIXEL_PROBABILITY = 0.3
MIN_REGION_PROBABILITY = 0.5
MIN_REGION_PIXEL_COUNT = 12
MIN_CURVED_ASPECT_RATIO = 4
MAX_STRAIGHTENED_HEIGHT_RATIO = 0.85
# The detector marks a shrunken core of each line. The margin is this times area / perimeter.
EXPANSION_RATIO = 1.6


class TextDetector:
    def __init__(self, model: ImageModel) -> None:
        self._model = model

    def detect_boxes(self, image: MatLike, pixel_count: int) -> list[TextBox]:
        """Returns the lines of `image`, scaled to about `pixel_count` pixels for detection."""
        height, width = image.shape[:2]
        scale = min(
            math.sqrt(pixel_count / (width * height)), MAX_INPUT_LENGTH / max(width, height)
        )
        input_size = (_round_input_length(width * scale), _round_input_length(height * scale))
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_LINEAR
        resized = cv2.resize(image, input_size, interpolation=interpolation)
        probabilities = self._model.run_inference(resized)[0]
        pixel_size = np.array([width, height]) / input_size
        return [
            _fit_box((points + 0.5) * pixel_size - 0.5, float(pixel_size.mean()))
            for points in _find_regions(probabilities)
        ]


def _round_input_length(length: float) -> int:
    return max(1, round(length / INPUT_SIZE_MULTIPLE)) * INPUT_SIZE_MULTIPLE


def _find_regions(probabilities: NDArray[np.float32]) -> list[NDArray[np.intp]]:
    """Returns the (x, y) pixels of each connected region that is probably text."""
    mask = (probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8)
    _, region_ids, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    regions = []
    for region_id, (left, top, width, height, area) in enumerate(statistics[1:], start=1):
        if area < MIN_REGION_PIXEL_COUNT:
            continue
        rows, columns = np.nonzero(region_ids[top : top + height, left : left + width] == region_id)
        if probabilities[rows + top, columns + left].mean() >= MIN_REGION_PROBABILITY:
            regions.append(np.column_stack([columns + left, rows + top]))
    return regions


def _fit_box(points: NDArray[np.float64], pixel_size: float) -> TextBox:
    """Fits a rectangle to `points`, or a curved band where that is clearly thinner."""
    center, (width, height), degrees = cv2.minAreaRect(points.astype(np.float32))
    angle = math.radians(degrees if width >= height else degrees + 90)
    width, height = max(width, height), min(width, height)
    normal = np.array([-math.sin(angle), math.cos(angle)])
    bend = offset = 0.0
    if width >= MIN_CURVED_ASPECT_RATIO * height:
        position = (points - center) @ (math.cos(angle), math.sin(angle)) / (width / 2)
        across = (points - center) @ normal
        curvature = float(np.polyfit(position, across, 2)[0])
        straightened = across - curvature * position**2
        if np.ptp(straightened) < MAX_STRAIGHTENED_HEIGHT_RATIO * height:
            bend, height = curvature, float(np.ptp(straightened))
            offset = float(straightened.max() + straightened.min()) / 2
    width, height = width + pixel_size, height + pixel_size
    margin = EXPANSION_RATIO * width * height / (2 * (width + height))
    center_x, center_y = map(float, center + offset * normal)
    return TextBox(center_x, center_y, width + 2 * margin, height + 2 * margin, angle, bend)
