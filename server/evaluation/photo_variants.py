"""Altered copies of a photo. Each is deterministic."""

from collections.abc import Callable

import cv2
import numpy as np
from cv2.typing import MatLike

from doseleaf.text_reading.image_decoding import decode_photo

Alteration = Callable[[MatLike], MatLike]

BLUR_SIDE_LENGTH = 1280
FRAME_SIZE = (1200, 1600)


def alter_photo(photo: bytes, alteration: Alteration) -> bytes:
    image = alteration(decode_photo(photo))
    return cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, 85])[1].tobytes()


def tilt_image(image: MatLike, degrees: float) -> MatLike:
    height, width = image.shape[:2]
    transform = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    size = np.abs(transform[:, :2]) @ (width, height)
    transform[:, 2] += (size - (width, height)) / 2
    return cv2.warpAffine(image, transform, size.astype(int).tolist(), borderValue=(150, 150, 150))


def defocus_image(image: MatLike, sigma: float) -> MatLike:
    return _add_noise(cv2.GaussianBlur(_scale_image(image, BLUR_SIDE_LENGTH), (0, 0), sigma), 2)


def add_motion_blur(image: MatLike, length: int) -> MatLike:
    return _add_noise(cv2.blur(_scale_image(image, BLUR_SIDE_LENGTH), (length, 1)), 2)


def degrade_photo(image: MatLike) -> MatLike:
    """Places the image off center and in perspective on a table, in dim and uneven light."""
    scaled = _scale_image(image, 900)
    height, width = scaled.shape[:2]
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    offsets = np.array([[190, 330], [130, 430], [50, 370], [150, 350]], np.float32)
    transform = cv2.getPerspectiveTransform(corners, corners + offsets)
    frame = cv2.warpPerspective(scaled, transform, FRAME_SIZE, borderValue=(90, 130, 170))
    light = np.linspace(0.75, 0.35, FRAME_SIZE[0], dtype=np.float32)[:, np.newaxis]
    return _add_noise(cv2.GaussianBlur(frame, (0, 0), 1) * light, 4)


def _scale_image(image: MatLike, side_length: int) -> MatLike:
    scale = side_length / max(image.shape)
    interpolation = cv2.INTER_CUBIC if scale > 1 else cv2.INTER_AREA
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=interpolation)


def _add_noise(image: MatLike, sigma: float) -> MatLike:
    noise = np.random.default_rng(0).standard_normal(image.shape, dtype=np.float32) * sigma
    noisy: MatLike = np.clip(image + noise, 0, 255).astype(np.uint8)
    return noisy
