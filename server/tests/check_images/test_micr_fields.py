import pytest

from repbook.check_images.micr_fields import MicrFields, parse_micr_text


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("T123456780T 55501267U 0101      ", id="personal"),
        pytest.param("T123456780T 555-012 67U0101      ", id="grouped account number"),
        pytest.param("T123456780T U55501267U 0101      ", id="leading on-us symbol"),
        pytest.param("T123456780T 55501267U 0101 A0000150000A", id="encoded amount"),
        pytest.param("2? T123456780T 55501267U 0101    ?2", id="decorative border"),
        pytest.param("T123456780T0101-555-01267U       ", id="check number, dash"),
        pytest.param("T123456780T 0101U 55501267U       ", id="check number, on-us symbol"),
        pytest.param("U0101U T123456780T 55501267U    ", id="business"),
        pytest.param("U0101U T123456780T 55501267U 300   ", id="business with a process code"),
    ],
)
def test_fields_are_parsed(text):
    assert parse_micr_text(text) == MicrFields("123456780", "55501267", "0101")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("T123456789T 55501267U 0101      ", id="failed checksum"),
        pytest.param("T000000000T 55501267U 0101      ", id="all-zero routing number"),
        pytest.param("T12345678T 55501267U 0101      ", id="short routing number"),
        pytest.param("T123456780T ?5501267U 0101      ", id="unreadable account digit"),
        pytest.param("T123456780T 55501267U 010?      ", id="unreadable check digit"),
        pytest.param("T123456780T 5550-1267U ????      ", id="unreadable check number"),
        pytest.param("U01?1U T123456780T 55501267U 300   ", id="unreadable business number"),
        pytest.param("U0101U T123456780T 3001U 55501267U  ", id="two account fields"),
        pytest.param("T123456780T 55501267U           ", id="no check number"),
        pytest.param("T123456780T 55501267U 010", id="truncated line"),
    ],
)
def test_invalid_or_ambiguous_line_is_not_parsed(text):
    assert parse_micr_text(text) is None


def test_repr_omits_the_account_number():
    assert "55501267" not in repr(MicrFields("123456780", "55501267", "0101"))
