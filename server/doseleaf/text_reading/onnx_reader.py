"""The TextReader that runs PP-OCRv4 on onnxruntime."""

from collections.abc import Sequence

import cv2
from cv2.typing import MatLike

from doseleaf.text_reading.barcode_decoding import decode_barcodes
from doseleaf.text_reading.code_lines import is_code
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
from doseleaf.text_reading.text_box import TextBox, exclude_overlapping_boxes
from doseleaf.text_reading.text_region import (
    convert_to_photo_box,
    find_header_region,
    find_text_region,
)
from doseleaf.text_reading.worker_pool import WorkerPool

OVERVIEW_PIXEL_COUNT = 640 * 480
HEADER_PIXEL_COUNT = 640 * 128
DETAIL_PIXEL_COUNT = 960 * 720
# Widening a line gives the recognizer more steps per character, which condensed type needs.
DETAIL_STRETCH = 1.4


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
            if overview.lines and not any(is_code(line.text) for line in overview.lines):
                title = max(overview.lines, key=lambda line: line.height * line.width)
                header = find_header_region(title, overview.angle)
                header_boxes = self._detect_in_region(image, header, HEADER_PIXEL_COUNT)
                overview.read_codes(exclude_overlapping_boxes(header_boxes, boxes))
            return overview.lines

        region = find_text_region(boxes, overview.angle, image.shape[1], image.shape[0])
        detail_boxes = self._detect_in_region(image, region, DETAIL_PIXEL_COUNT)
        detail = ReadingPass(
            self._recognizer, image, overview.exclude_recognized_boxes(detail_boxes), DETAIL_STRETCH
        )
        detail.read_lines(lambda lines: is_sufficient([*overview.lines, *lines]))
        return [*overview.lines, *detail.lines]

    def _detect_in_region(self, image: MatLike, region: TextBox, pixel_count: int) -> list[TextBox]:
        boxes = self._detector.detect_boxes(region.crop_image(image), pixel_count)
        return [convert_to_photo_box(box, region) for box in boxes]


def create_text_reader(settings: TextReadingSettings) -> TextReader:
    pool = WorkerPool(
        worker_count=settings.ocr_worker_count, queue_length=settings.ocr_queue_length
    )
    # By default OpenCV starts one thread per core.
    cv2.setNumThreads(settings.ocr_thread_count)

    def load_model(file_name: str) -> ImageModel:
        weights = read_model_file(settings.ocr_model_directory, file_name)
        return pool.run_setup(lambda: ImageModel(weights, settings.ocr_thread_count))

    character_list = read_model_file(settings.ocr_model_directory, CHARACTER_FILE).decode()
    return OnnxTextReader(
        TextDetector(load_model(DETECTOR_FILE)),
        TextRecognizer(load_model(RECOGNIZER_FILE), character_list),
        pool,
    )
