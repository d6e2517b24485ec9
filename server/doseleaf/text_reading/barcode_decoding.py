"""Decodes the UPC and EAN symbols in a photo."""

import cv2
from cv2.typing import MatLike

# OpenCV's four default scales miss some symbol sizes.
DETECTION_WINDOW_SCALES = (0.01, 0.02, 0.03, 0.045, 0.06, 0.08, 0.12)
MIN_SIDE_LENGTH = 64


def decode_barcodes(gray_image: MatLike) -> list[str]:
    if min(gray_image.shape) < MIN_SIDE_LENGTH:
        return []
    detector = cv2.barcode.BarcodeDetector()
    detector.setDetectorScales(DETECTION_WINDOW_SCALES)
    _, codes, _, _ = detector.detectAndDecodeWithType(gray_image)
    return list(dict.fromkeys(code for code in codes if code))
