"""The geometry of one detected line of text."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

MIN_ELONGATED_ASPECT_RATIO = 1.5


def rotate_point(x: float, y: float, angle: float) -> tuple[float, float]:
    """Returns the point's coordinates in a frame whose x axis has the direction `angle`."""
    cosine, sine = math.cos(angle), math.sin(angle)
    return x * cosine + y * sine, y * cosine - x * sine


@dataclass(frozen=True)
class TextBox:
    """A band of `width` by `height` pixels around a parabola.

    `angle` is the reading direction in radians, clockwise from the x axis. `bend` is how far the
    band's ends lie below its center, as on a round bottle seen from below.
    """

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float
    bend: float = 0

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @property
    def is_elongated(self) -> bool:
        """A box that is nearly square does not show which way its text runs."""
        return self.aspect_ratio >= MIN_ELONGATED_ASPECT_RATIO

    def is_parallel_to(self, angle: float) -> bool:
        return abs(math.cos(self.angle - angle)) >= math.cos(math.pi / 4)

    def contains_center(self, other: "TextBox") -> bool:
        along, across = rotate_point(
            other.center_x - self.center_x, other.center_y - self.center_y, self.angle
        )
        return abs(along) <= self.width / 2 and abs(across) <= self.height / 3

    def reverse_direction(self) -> "TextBox":
        return replace(self, angle=self.angle + math.pi, bend=-self.bend)

    def align_direction(self, angle: float) -> "TextBox":
        """Returns the same region, read in the direction that is nearest to `angle`."""
        box = self
        if not box.is_elongated and not box.is_parallel_to(angle):
            box = replace(box, width=box.height, height=box.width, angle=box.angle + math.pi / 2)
        return box if math.cos(box.angle - angle) >= 0 else box.reverse_direction()

    def crop_image(self, image: MatLike) -> MatLike:
        """Returns the band's pixels as a straight, horizontal strip."""
        position = np.linspace(-1, 1, math.ceil(self.width), dtype=np.float32)
        along = position * (self.width / 2)
        rows = np.linspace(-0.5, 0.5, math.ceil(self.height), dtype=np.float32) * self.height
        across = rows[:, np.newaxis] + self.bend * position**2
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        map_x = self.center_x + along * cosine - across * sine
        map_y = self.center_y + along * sine + across * cosine
        return cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def exclude_overlapping_boxes(boxes: Sequence[TextBox], others: Sequence[TextBox]) -> list[TextBox]:
    return [box for box in boxes if not any(other.contains_center(box) for other in others)]
