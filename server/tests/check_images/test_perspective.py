import math

import numpy as np
import pytest
from PIL import ImageChops, ImageOps, ImageStat

from benchmarks.check_images.photography import DESKS, photograph_check
from tests.check_images.helpers import analyze_upload, get_rejection, open_front, open_stored_image


def compute_mean_difference(first, second):
    difference = ImageChops.difference(first.convert("L"), second.convert("L"))
    return ImageStat.Stat(difference).mean[0]


def test_tilted_check_on_a_desk_is_read():
    photo, corners = photograph_check(open_front(), DESKS["walnut"], np.random.default_rng(1))

    assert analyze_upload(photo, corners=corners).micr.check_number == "1042"


def test_stored_image_excludes_the_background():
    photo = ImageOps.expand(open_front(), 100, "brown")

    result = analyze_upload(photo, corners=((100, 100), (1540, 100), (1540, 760), (100, 760)))

    assert compute_mean_difference(open_stored_image(result), open_front()) < 2


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_front_is_stored_upright(angle):
    result = analyze_upload(open_front().rotate(angle, expand=True))

    assert compute_mean_difference(open_stored_image(result), open_front()) < 2


def test_crop_above_the_micr_line_is_extended_to_store_it():
    photo = ImageOps.expand(open_front(), 200, "brown")

    result = analyze_upload(photo, corners=((200, 200), (1640, 200), (1640, 740), (200, 740)))

    assert analyze_upload(result.jpeg).micr.check_number == "1042"


def test_large_photo_is_stored_at_the_maximum_width():
    assert open_stored_image(analyze_upload(ImageOps.scale(open_front(), 3))).size == (1920, 880)


def test_check_of_the_minimum_width_is_accepted():
    assert open_stored_image(analyze_upload(open_front().resize((1200, 550)))).width == 1200


def test_narrower_check_is_refused():
    assert get_rejection(open_front().resize((1199, 550))).reason == "undersized"


def test_minimum_width_applies_to_the_check_within_the_photo():
    corners = ((100, 50), (1200, 50), (1200, 550), (100, 550))

    assert get_rejection(open_front(), corners=corners).reason == "undersized"


def test_height_of_a_portrait_photo_does_not_count_as_width():
    assert get_rejection(ImageOps.pad(open_front(), (1080, 1920))).reason == "undersized"


@pytest.mark.parametrize(
    "corners",
    [
        pytest.param(((5, 5),) * 4, id="coincident"),
        pytest.param(((0, 0), (700, 0), (1400, 0), (0, 600)), id="collinear"),
        pytest.param(((0, 0), (1400, 0), (0, 600), (1400, 600)), id="crossing"),
        pytest.param(((0, 0), (0, 600), (1400, 600), (1400, 0)), id="mirrored"),
        pytest.param(((0, 0), (1400, 0), (300, 200), (0, 600)), id="concave"),
        pytest.param(((0, 0), (1400, 0), (1400, 3), (0, 3)), id="too thin"),
        pytest.param(((0, 0), (1500, 0), (1500, 600), (0, 600)), id="out of range"),
        pytest.param(((0, 0), (math.nan, 0), (1400, 600), (0, 600)), id="not a number"),
    ],
)
def test_invalid_corners_are_refused(corners):
    assert get_rejection(open_front(), corners=corners).reason == "invalid_corners"
