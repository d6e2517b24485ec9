"""How lines lie relative to each other."""

from doseleaf.text_reading.reader import TextLine

MAX_LINE_SPACING_RATIO = 1.6


def is_next_line(upper: TextLine, lower: TextLine) -> bool:
    """Returns whether `lower` lies directly below `upper`."""
    mean_height = (upper.height + lower.height) / 2
    return (
        mean_height / 3 < lower.center_y - upper.center_y <= MAX_LINE_SPACING_RATIO * mean_height
        and abs(lower.center_x - upper.center_x) < (upper.width + lower.width) / 2
    )


def is_same_row(first: TextLine, second: TextLine) -> bool:
    return abs(first.center_y - second.center_y) <= min(first.height, second.height) / 2
