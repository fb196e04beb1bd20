import pytest
from PIL import Image, ImageDraw, ImageFilter

from tests.check_images.helpers import (
    analyze_upload,
    encode_image,
    get_rejection,
    open_back,
    open_front,
)


def test_good_front_has_no_warnings():
    assert analyze_upload(open_front()).warnings == ()


def test_good_back_has_no_warnings():
    assert analyze_upload(open_back(), "back").warnings == ()


def test_slightly_underexposed_photo_is_accepted():
    assert analyze_upload(open_front().point(lambda level: level * 0.35)).warnings == ()


def test_underexposed_photo_is_refused():
    assert get_rejection(open_front().point(lambda level: level * 0.12)).reason == "underexposed"


def test_overexposed_photo_is_refused():
    assert get_rejection(open_front().point(lambda level: level + 190)).reason == "overexposed"


def test_black_and_white_scan_is_accepted():
    scan = open_front().convert("1", dither=Image.Dither.NONE)

    assert analyze_upload(encode_image(scan, "PNG")).warnings == ()


@pytest.mark.parametrize("color", ["white", "gray"])
def test_blank_photo_is_refused(color):
    assert get_rejection(Image.new("RGB", (1440, 660), color)).reason == "blank"


def test_slightly_blurred_photo_is_accepted():
    assert analyze_upload(open_front().filter(ImageFilter.GaussianBlur(2))).warnings == ()


@pytest.mark.parametrize(
    "blur",
    [
        pytest.param(ImageFilter.GaussianBlur(5), id="out of focus"),
        pytest.param(ImageFilter.BoxBlur((12, 0)), id="horizontal motion"),
        pytest.param(ImageFilter.BoxBlur((0, 12)), id="vertical motion"),
    ],
)
def test_blurred_photo_is_refused(blur):
    assert get_rejection(open_front().filter(blur)).reason == "blurred"


def test_glare_is_a_warning():
    photo = open_front().point(lambda level: level * 0.8)
    ImageDraw.Draw(photo).circle((700, 250), 90, "white")

    assert analyze_upload(photo).warnings == ("glare",)


@pytest.mark.parametrize("layout", ["personal", "business"])
def test_unsigned_back_is_a_warning(layout):
    back = open_back(layout=layout, endorsement=None)

    assert analyze_upload(back, "back").warnings == ("endorsement_missing",)


def test_endorsement_is_found_on_an_upside_down_back():
    assert analyze_upload(open_back().rotate(180), "back").warnings == ()
