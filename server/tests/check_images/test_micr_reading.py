import pytest
from PIL import ImageDraw

from benchmarks.check_images.rendering import PrintStyle
from repbook.check_images.analysis import MicrFields
from tests.check_images.helpers import analyze_upload, open_front

EXPECTED_FIELDS = MicrFields("123456780", "5550126789", "1042")
# Indices in the line "T123456780T 5550126789U 1042".
DIGIT_INDICES = [
    pytest.param(12, id="first account digit"),
    pytest.param(16, id="middle account digit"),
    pytest.param(24, id="first check digit"),
    pytest.param(27, id="last check digit"),
]


def get_character_box(index):
    left = 87 + 30 * index
    return left, 565, left + 28, 603


@pytest.mark.parametrize("layout", ["personal", "personal_check_number_first", "business"])
def test_layout_is_read(layout):
    assert analyze_upload(open_front(layout=layout)).micr == EXPECTED_FIELDS


@pytest.mark.parametrize(
    "print_style",
    [
        pytest.param(PrintStyle(ink_spread=-0.2), id="thin"),
        pytest.param(PrintStyle(ink_spread=0.3), id="heavy"),
        pytest.param(PrintStyle(noise=0.25, position_jitter=0.5), id="noisy"),
    ],
)
def test_imperfect_print_is_read(print_style):
    assert analyze_upload(open_front(print_style=print_style)).micr == EXPECTED_FIELDS


def test_line_on_patterned_paper_is_read():
    assert analyze_upload(open_front(pattern_contrast=45)).micr == EXPECTED_FIELDS


def test_skewed_line_is_read():
    assert analyze_upload(open_front().rotate(2, fillcolor="gray")).micr == EXPECTED_FIELDS


@pytest.mark.parametrize("height", [570, 770])
def test_line_is_read_at_a_distorted_aspect_ratio(height):
    assert analyze_upload(open_front().resize((1440, height))).micr == EXPECTED_FIELDS


def test_failed_checksum_is_a_warning():
    result = analyze_upload(open_front(routing_number="123456789"))

    assert (result.micr, result.warnings) == (None, ("micr_unread",))


@pytest.mark.parametrize("index", DIGIT_INDICES)
def test_line_is_unread_when_glare_erases_a_digit(index):
    photo = open_front()
    ImageDraw.Draw(photo).rectangle(get_character_box(index), "white")

    assert analyze_upload(photo).micr is None


@pytest.mark.parametrize("index", DIGIT_INDICES)
def test_line_is_unread_when_ink_covers_a_digit(index):
    photo = open_front()
    ImageDraw.Draw(photo).rectangle(get_character_box(index), "black")

    assert analyze_upload(photo).micr is None


def test_line_is_unread_when_a_finger_covers_its_end():
    photo = open_front()
    left, _, _, _ = get_character_box(27)
    ImageDraw.Draw(photo).rounded_rectangle((left, 480, left + 170, 760), 80, (190, 140, 120))

    assert analyze_upload(photo).micr is None
