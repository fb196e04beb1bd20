import numpy as np
import pytest

from benchmarks.check_images.photography import DESKS, photograph_check
from repbook.check_images.analysis import ImageRejectedError, require_different_sides
from repbook.check_images.similarity import is_same_side
from tests.check_images.helpers import analyze_upload, get_rejection, open_back, open_front


def test_front_and_back_are_different_sides():
    front, back = analyze_upload(open_front()), analyze_upload(open_back(), "back")

    assert not is_same_side(front.fingerprint, back.fingerprint)


@pytest.mark.parametrize("angle", [0, 180])
def test_photo_of_the_front_is_refused_as_a_back(angle):
    check = open_front().rotate(angle)
    photo, corners = photograph_check(check, DESKS["oak"], np.random.default_rng(2))

    assert get_rejection(photo, "back", corners).reason == "same_side"


def test_front_with_an_invalid_micr_line_is_refused_as_a_back():
    assert get_rejection(open_front(routing_number="000000000"), "back").reason == "same_side"


def test_front_with_a_hidden_micr_line_is_refused_as_a_back():
    photo = open_front()
    photo.paste(photo.getpixel((0, 0)), (60, 560, 1000, 610))
    front, back = analyze_upload(open_front()), analyze_upload(photo, "back")

    with pytest.raises(ImageRejectedError, match="The back photo shows the wrong side"):
        require_different_sides(front, back)


@pytest.mark.parametrize("angle", [0, 180])
def test_second_photo_of_the_back_is_refused_as_a_front(angle):
    check = open_back().rotate(angle)
    photo, corners = photograph_check(check, DESKS["oak"], np.random.default_rng(3))
    front, back = analyze_upload(photo, "front", corners), analyze_upload(open_back(), "back")

    with pytest.raises(ImageRejectedError, match="The front photo shows the wrong side"):
        require_different_sides(front, back)
