"""Decodes the UPC and EAN symbols in a photo."""

import cv2
from cv2.typing import MatLike

# OpenCV's defaults miss symbols that are small in the frame and tilted.
DETECTION_SIDE_LENGTH = 768
DETECTION_WINDOW_SCALES = (0.01, 0.02, 0.04, 0.08)
MIN_SIDE_LENGTH = 64


def decode_barcodes(gray_image: MatLike) -> list[str]:
    if min(gray_image.shape) < MIN_SIDE_LENGTH:
        return []
    detector = cv2.barcode.BarcodeDetector()
    detector.setDownsamplingThreshold(DETECTION_SIDE_LENGTH)
    detector.setDetectorScales(DETECTION_WINDOW_SCALES)
    _, codes, _, _ = detector.detectAndDecodeWithType(gray_image)
    return list(dict.fromkeys(code for code in codes if code))
