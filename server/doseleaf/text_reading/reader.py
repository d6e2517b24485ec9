"""The interface through which the server reads the text of a photo."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class TextLine:
    """One printed line. Lengths are in pixels of the photo, turned so that the text is upright."""

    text: str
    confidence: float
    height: float
    width: float
    center_x: float
    center_y: float
    digit_confidence: float = 1
    """The lowest confidence among the digits of `text`."""


@dataclass(frozen=True)
class PhotoText:
    lines: Sequence[TextLine] = ()
    barcodes: Sequence[str] = ()
    is_blurry: bool = False


StopCondition = Callable[[Sequence[TextLine]], bool]


class TextReader(Protocol):
    async def read_text(self, photo: bytes, is_sufficient: StopCondition) -> PhotoText:
        """Reads the lines of the encoded image `photo`, largest first.

        Reading may stop once `is_sufficient` returns True for the lines read so far. It is called
        on a worker thread. Raises NotAnImageError, PhotoTooLargeError or ServerBusyError.
        """
