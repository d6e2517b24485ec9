import cv2
import numpy as np
import pytest

from doseleaf.text_reading.sharpness import MIN_SHARPNESS, MIN_TRUSTED_SHARPNESS, measure_sharpness
from tests.text_reading.drawn_photos import draw_label

LABEL = np.asarray(draw_label(("Ibuprofen", 120), ("200 mg tablets", 50)).convert("L"))


def test_a_sharp_label_is_trusted():
    assert measure_sharpness(LABEL) >= MIN_TRUSTED_SHARPNESS


def test_dim_light_does_not_lower_sharpness():
    assert measure_sharpness(LABEL // 5) == pytest.approx(measure_sharpness(LABEL), rel=0.02)


def test_a_defocused_label_is_rejected():
    assert measure_sharpness(cv2.GaussianBlur(LABEL, (0, 0), 6)) < MIN_SHARPNESS


@pytest.mark.parametrize("kernel", [np.ones((1, 35)), np.ones((35, 1)), np.eye(35)])
def test_motion_blur_is_not_trusted_in_any_direction(kernel):
    blurred = cv2.filter2D(LABEL, -1, kernel / kernel.sum())

    assert measure_sharpness(blurred) < MIN_TRUSTED_SHARPNESS


def test_a_uniform_image_is_rejected():
    assert measure_sharpness(np.zeros((50, 50), np.uint8)) < MIN_SHARPNESS
