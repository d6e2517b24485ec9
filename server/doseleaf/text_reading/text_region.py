"""The parts of a photo that are cropped and turned upright for a closer look."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from doseleaf.text_reading.reader import TextLine
from doseleaf.text_reading.text_box import TextBox, rotate_point

MARGIN_RATIO = 0.12
HEADER_ASPECT_RATIO = 4


def find_text_region(boxes: Sequence[TextBox], angle: float, width: int, height: int) -> TextBox:
    """Returns the region around `boxes`, or the whole `width` by `height` photo without any."""
    corners = np.array([rotate_point(x, y, angle) for x in (0, width) for y in (0, height)])
    start, end = corners.min(axis=0), corners.max(axis=0)
    if boxes:
        centers = np.array([rotate_point(box.center_x, box.center_y, angle) for box in boxes])
        extents = np.array([(box.width / 2, box.height / 2) for box in boxes])
        extents += MARGIN_RATIO * max(width, height)
        start = np.maximum(start, (centers - extents).min(axis=0))
        end = np.minimum(end, (centers + extents).max(axis=0))
    along, across = ((start + end) / 2).tolist()
    center_x, center_y = rotate_point(along, across, -angle)
    region_width, region_height = (end - start).tolist()
    return TextBox(center_x, center_y, region_width, region_height, angle)


def find_header_region(title: TextLine, angle: float) -> TextBox:
    """Returns the band above `title`, where a U.S. drug package prints its NDC."""
    height = max(title.height, title.width / HEADER_ASPECT_RATIO)
    center_y = title.center_y - title.height / 4 - height / 2
    center = rotate_point(title.center_x, center_y, -angle)
    return TextBox(*center, title.width + title.height, height, angle)


def convert_to_photo_box(box: TextBox, region: TextBox) -> TextBox:
    """Converts `box` from the coordinates of `region`'s crop to those of the photo."""
    offset_x, offset_y = rotate_point(
        box.center_x - region.width / 2, box.center_y - region.height / 2, -region.angle
    )
    return replace(
        box,
        center_x=region.center_x + offset_x,
        center_y=region.center_y + offset_y,
        angle=box.angle + region.angle,
    )
