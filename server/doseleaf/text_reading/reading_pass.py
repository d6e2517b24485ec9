"""Recognizes detected lines, largest first, until the caller has enough."""

from collections.abc import Sequence

from cv2.typing import MatLike

from doseleaf.text_reading.code_lines import (
    has_code_shape,
    improve_code_reading,
    is_code,
    starts_like_code,
)
from doseleaf.text_reading.orientation import find_reading_angle
from doseleaf.text_reading.reader import StopCondition, TextLine
from doseleaf.text_reading.recognition import Reading, TextRecognizer
from doseleaf.text_reading.text_box import TextBox, exclude_overlapping_boxes, rotate_point

MIN_CONFIDENCE = 0.5
MIN_ACCEPTED_CONFIDENCE = 0.9
# Recognition time is proportional to a line's aspect ratio, so budgets are sums of aspect ratios.
MIN_DISPLAY_BUDGET = 32
MAX_DISPLAY_BUDGET = 80
STEP_BUDGET = 25
PASS_BUDGET = 250
DISPLAY_HEIGHT_RATIO = 0.5
CODE_PROBE_COUNT = 4


class ReadingPass:
    def __init__(
        self, recognizer: TextRecognizer, image: MatLike, boxes: Sequence[TextBox], stretch: float
    ) -> None:
        self._recognizer = recognizer
        self._image = image
        self._stretch = stretch
        self._readings: dict[TextBox, Reading] = {}
        largest_first = sorted(boxes, key=lambda box: -box.height)
        self.angle = find_reading_angle(largest_first, self._recognize_box)
        self._unread_boxes = [box.align_direction(self.angle) for box in largest_first]
        self._spent_budget = 0.0
        self.lines: list[TextLine] = []

    def read_lines(self, is_sufficient: StopCondition) -> bool:
        """Adds to `lines` and returns whether `is_sufficient` was met."""
        self._read_display_lines()
        # Small print is read from the top, where labels state the NDC and the active ingredient.
        self._unread_boxes.sort(key=lambda box: self._locate_center(box)[1])
        while not is_sufficient(self.lines):
            if not self._unread_boxes or self._spent_budget >= PASS_BUDGET:
                return False
            self._read_boxes(self._spent_budget + STEP_BUDGET)
        self.read_codes(self._unread_boxes)
        return True

    def read_codes(self, boxes: Sequence[TextBox]) -> None:
        """Adds to `lines` the codes among the topmost of `boxes`."""
        aligned_boxes = [box.align_direction(self.angle) for box in boxes if has_code_shape(box)]
        aligned_boxes.sort(key=lambda box: self._locate_center(box)[1])
        for box in aligned_boxes[:CODE_PROBE_COUNT]:
            if starts_like_code(self._recognizer, box.crop_image(self._image)):
                self._read_line(box)

    def exclude_recognized_boxes(self, boxes: Sequence[TextBox]) -> list[TextBox]:
        """Returns the `boxes` whose text this pass has not already read with confidence."""
        recognized_boxes = [
            box
            for box, reading in self._readings.items()
            if reading.confidence >= MIN_ACCEPTED_CONFIDENCE
        ]
        return exclude_overlapping_boxes(boxes, recognized_boxes)

    def _read_display_lines(self) -> None:
        self._read_boxes(MIN_DISPLAY_BUDGET)
        max_height = max((line.height for line in self.lines), default=0)
        self._read_boxes(MAX_DISPLAY_BUDGET, min_height=DISPLAY_HEIGHT_RATIO * max_height)

    def _read_boxes(self, budget: float, min_height: float = 0) -> None:
        boxes = self._unread_boxes
        while boxes and boxes[0].height >= min_height and self._spent_budget < budget:
            self._read_line(boxes.pop(0))

    def _locate_center(self, box: TextBox) -> tuple[float, float]:
        return rotate_point(box.center_x, box.center_y, self.angle)

    def _read_line(self, box: TextBox) -> None:
        self._spent_budget += box.aspect_ratio
        reading = self._recognize_box(box)
        # Text across the main direction, as on a carton's side, can run either way.
        if reading.confidence < MIN_ACCEPTED_CONFIDENCE and not box.is_parallel_to(self.angle):
            reversed_reading = self._recognize_box(box.reverse_direction())
            reading = max(reading, reversed_reading, key=lambda option: option.confidence)
        if is_code(reading.text):
            reading = improve_code_reading(self._recognizer, box.crop_image(self._image), reading)
        if reading.confidence >= MIN_CONFIDENCE:
            center_x, center_y = self._locate_center(box)
            self.lines.append(
                TextLine(
                    **reading._asdict(),
                    height=box.height,
                    width=box.width,
                    center_x=center_x,
                    center_y=center_y,
                )
            )

    def _recognize_box(self, box: TextBox) -> Reading:
        if box not in self._readings:
            strip = box.crop_image(self._image)
            self._readings[box] = self._recognizer.recognize_line(strip, self._stretch)
        return self._readings[box]
