"""The TextReader that runs PP-OCRv4 on onnxruntime."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike

from doseleaf.text_reading.barcode_decoding import decode_barcodes
from doseleaf.text_reading.detection import TextDetector
from doseleaf.text_reading.image_decoding import decode_photo
from doseleaf.text_reading.inference import ImageModel
from doseleaf.text_reading.model_files import (
    CHARACTER_FILE,
    DETECTOR_FILE,
    RECOGNIZER_FILE,
    read_model_file,
)
from doseleaf.text_reading.reader import PhotoText, StopCondition, TextLine, TextReader
from doseleaf.text_reading.reading_pass import ReadingPass
from doseleaf.text_reading.recognition import TextRecognizer
from doseleaf.text_reading.settings import TextReadingSettings
from doseleaf.text_reading.sharpness import (
    MIN_SHARPNESS,
    MIN_TRUSTED_SHARPNESS,
    is_legible,
    measure_sharpness,
)
from doseleaf.text_reading.text_box import TextBox
from doseleaf.text_reading.worker_pool import WorkerPool

OVERVIEW_PIXEL_COUNT = 640 * 480
DETAIL_PIXEL_COUNT = 960 * 720
DETAIL_STRETCH = 1.4
DETAIL_MARGIN_RATIO = 0.15


class OnnxTextReader:
    """Reads a quick overview of the photo, and a detailed second pass only if that falls short."""

    def __init__(
        self, detector: TextDetector, recognizer: TextRecognizer, pool: WorkerPool
    ) -> None:
        self._detector = detector
        self._recognizer = recognizer
        self._pool = pool

    async def read_text(self, photo: bytes, is_sufficient: StopCondition) -> PhotoText:
        return await self._pool.run_job(lambda: self._read_photo(photo, is_sufficient))

    def _read_photo(self, photo: bytes, is_sufficient: StopCondition) -> PhotoText:
        image = decode_photo(photo)
        gray_image = cv2.cvtColor(image, cv2.COLOR_BGR2GRAY)
        sharpness = measure_sharpness(gray_image)
        if sharpness < MIN_SHARPNESS:
            return PhotoText(is_blurry=True)

        def is_readable(lines: Sequence[TextLine]) -> bool:
            return sharpness >= MIN_TRUSTED_SHARPNESS or is_legible(lines)

        lines = self._read_lines(image, lambda lines: is_readable(lines) and is_sufficient(lines))
        if not is_readable(lines):
            return PhotoText(is_blurry=True)
        return PhotoText(lines, decode_barcodes(gray_image))

    def _read_lines(self, image: MatLike, is_sufficient: StopCondition) -> list[TextLine]:
        boxes = self._detector.detect_boxes(image, OVERVIEW_PIXEL_COUNT)
        overview = ReadingPass(self._recognizer, image, boxes, stretch=1)
        if overview.read_lines(is_sufficient):
            return overview.lines

        settled_boxes = overview.list_settled_boxes()
        detail_boxes = [
            box
            for box in self._detect_detail_boxes(image, boxes)
            if not any(settled.contains_center(box) for settled in settled_boxes)
        ]
        detail = ReadingPass(self._recognizer, image, detail_boxes, stretch=DETAIL_STRETCH)
        detail.read_lines(lambda lines: is_sufficient([*overview.lines, *lines]))
        return [*overview.lines, *detail.lines]

    def _detect_detail_boxes(self, image: MatLike, boxes: Sequence[TextBox]) -> list[TextBox]:
        """Detects at a higher resolution, in the part of `image` that surrounds `boxes`."""
        left = top = 0
        if boxes:
            centers = np.array([(box.center_x, box.center_y) for box in boxes])
            margin = DETAIL_MARGIN_RATIO * max(image.shape)
            radii = np.array([[box.width / 2 + margin] for box in boxes])
            left, top = (centers - radii).min(axis=0).clip(min=0).astype(int).tolist()
            right, bottom = np.ceil((centers + radii).max(axis=0)).astype(int).tolist()
            image = image[top:bottom, left:right]
        return [
            replace(box, center_x=box.center_x + left, center_y=box.center_y + top)
            for box in self._detector.detect_boxes(image, DETAIL_PIXEL_COUNT)
        ]


def create_text_reader(settings: TextReadingSettings) -> TextReader:
    def load_model(file_name: str) -> ImageModel:
        weights = read_model_file(settings.ocr_model_directory, file_name)
        return ImageModel(weights, settings.ocr_thread_count)

    character_list = read_model_file(settings.ocr_model_directory, CHARACTER_FILE).decode()
    return OnnxTextReader(
        TextDetector(load_model(DETECTOR_FILE)),
        TextRecognizer(load_model(RECOGNIZER_FILE), character_list),
        WorkerPool(worker_count=settings.ocr_worker_count, queue_length=settings.ocr_queue_length),
    )
