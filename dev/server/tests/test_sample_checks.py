import pytest

from dev.server import sample_checks
from repbook.check_images.analysis import analyze_check_image

# A personal check at the renderer's resolution, centered and level.
CORNERS = ((210, 910), (1650, 910), (1650, 1570), (210, 1570))


@pytest.fixture(autouse=True)
def remove_tilt(monkeypatch):
    monkeypatch.setattr(sample_checks, "MAX_TILT_DEGREES", 0)


def analyze_sample(side):
    return analyze_check_image(sample_checks.get_sample_check(side).data, side, CORNERS)


@pytest.mark.parametrize("side", ["front", "back"])
def test_sample_is_accepted_without_warnings(side):
    assert analyze_sample(side).warnings == ()


def test_each_front_is_a_different_check():
    assert analyze_sample("front").micr != analyze_sample("front").micr
