"""Recognizes detected lines, largest first, until the caller has enough."""

from collections.abc import Sequence

from cv2.typing import MatLike

from doseleaf.text_reading.orientation import find_reading_angle
from doseleaf.text_reading.reader import StopCondition, TextLine
from doseleaf.text_reading.recognition import Reading, TextRecognizer
from doseleaf.text_reading.text_box import TextBox, rotate_point

MIN_CONFIDENCE = 0.5
MIN_SETTLED_CONFIDENCE = 0.9
# Recognition time is proportional to a line's aspect ratio, so budgets are sums of aspect ratios.
BUDGET_PER_STEP = 12
BUDGET_PER_PASS = 280
# An NDC is small print of a fixed length, usually near the top of the label.
NDC_ASPECT_RATIO_RANGE = (4.5, 9)
NDC_BOX_COUNT = 3


class ReadingPass:
    def __init__(
        self, recognizer: TextRecognizer, image: MatLike, boxes: Sequence[TextBox], stretch: float
    ) -> None:
        self._recognizer = recognizer
        self._image = image
        self._stretch = stretch
        self._readings: dict[TextBox, Reading] = {}
        largest_first = sorted(boxes, key=lambda box: -box.height)
        self._angle = find_reading_angle(largest_first, self._recognize_box)
        self._unread_boxes = [box.align_direction(self._angle) for box in largest_first]
        self.lines: list[TextLine] = []

    def read_until(self, is_sufficient: StopCondition) -> bool:
        """Adds to `lines` and returns whether `is_sufficient` was met."""
        spent = checked_at = 0.0
        while self._unread_boxes and spent < BUDGET_PER_PASS:
            box = self._unread_boxes.pop(0)
            self._read_line(box)
            spent += box.aspect_ratio
            if spent - checked_at >= BUDGET_PER_STEP:
                checked_at = spent
                if is_sufficient(self.lines):
                    return True
        return is_sufficient(self.lines)

    def read_possible_ndcs(self) -> None:
        low, high = NDC_ASPECT_RATIO_RANGE
        boxes = [box for box in self._unread_boxes if low <= box.aspect_ratio <= high]
        boxes.sort(key=lambda box: rotate_point(box.center_x, box.center_y, self._angle)[1])
        for box in boxes[:NDC_BOX_COUNT]:
            self._read_line(box)

    def list_settled_boxes(self) -> list[TextBox]:
        """Returns the boxes that a second reading would not improve."""
        return [
            box
            for box, reading in self._readings.items()
            if reading.confidence >= MIN_SETTLED_CONFIDENCE
        ]

    def _read_line(self, box: TextBox) -> None:
        reading = self._recognize_box(box)
        # Text across the main direction, as on a carton's side, can run either way.
        if reading.confidence < MIN_SETTLED_CONFIDENCE and not box.is_parallel_to(self._angle):
            reversed_reading = self._recognize_box(box.reverse_direction())
            reading = max(reading, reversed_reading, key=lambda option: option.confidence)
        if reading.confidence >= MIN_CONFIDENCE:
            center = rotate_point(box.center_x, box.center_y, self._angle)
            self.lines.append(TextLine(*reading, box.height, box.width, *center))

    def _recognize_box(self, box: TextBox) -> Reading:
        if box not in self._readings:
            strip = box.crop_image(self._image)
            self._readings[box] = self._recognizer.recognize_line(strip, self._stretch)
        return self._readings[box]
