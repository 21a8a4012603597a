import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.core.errors import InvalidInputError
from deskline.dialing.numbers import format_number, normalize_number
from deskline.dialing.targets import (
    EmergencyNumber,
    Extension,
    ExternalNumber,
    StarCode,
    parse_dial_target,
)


@pytest.mark.parametrize(
    ("text", "region", "expected_target"),
    [
        ("204", "US", Extension("204")),
        ("999", "US", Extension("999")),
        ("999", "GB", EmergencyNumber("999")),
        ("988", "US", EmergencyNumber("988")),
        ("9-1-1", "DE", EmergencyNumber("911")),
        ("*73#", "US", StarCode("*73", "")),
        ("*731", "US", StarCode("*731", "")),
        ("*72 (202) 555-0142", "US", StarCode("*72", "2025550142")),
        ("\u202a(202) 555-0142\u202c", "US", ExternalNumber("+12025550142")),
        ("011 44 20 7946 0958", "US", ExternalNumber("+442079460958")),
        ("+44 (0)20 7946 0958", "US", ExternalNumber("+442079460958")),
        ("020 7946 0958", "GB", ExternalNumber("+442079460958")),
        ("٢٠٤", "US", Extension("204")),
    ],
)
def test_parse_dial_target(text, region, expected_target):
    assert parse_dial_target(text, region) == expected_target


@pytest.mark.parametrize("text", ["", "7", "5550142", "+", "204#", "2025550142\r\nVia: x", "a@b"])
def test_parse_rejects_incomplete_input(text):
    with pytest.raises(InvalidInputError):
        parse_dial_target(text, "US")


@given(st.from_regex(r"[0-9]{2,6}", fullmatch=True), st.sampled_from(["US", "DE", "AT", "NZ"]))
def test_extension_is_not_normalized_to_a_number(digits, region):
    assert normalize_number(digits, region) is None


@given(st.text(max_size=20) | st.text("0123456789+*# ()-", max_size=20))
def test_parsed_number_parses_to_itself(text):
    try:
        target = parse_dial_target(text, "US")
    except InvalidInputError as error:
        assert error.body.code == "invalid_number"
        return
    if isinstance(target, ExternalNumber):
        assert target.e164[1:].isascii() and target.e164[1:].isdigit()
        assert parse_dial_target(target.e164, "US") == target


@given(
    st.from_regex(r"[0-9]{2,6}|[2-9][0-9]{9}", fullmatch=True),
    st.lists(st.sampled_from(" -.()\u00a0\u200b\u202a\u2011"), min_size=10, max_size=10),
)
def test_separators_do_not_change_target(digits, separators):
    text = "".join(separator + digit for separator, digit in zip(separators, digits, strict=False))

    assert parse_dial_target(text, "US") == parse_dial_target(digits, "US")


@pytest.mark.parametrize(
    ("number", "expected_text"),
    [
        ("204", "Ext. 204"),
        ("+14155550142", "(415) 555-0142"),
        ("+442079460958", "+44 20 7946 0958"),
        ("*72", "*72"),
        ("911", "911"),
        ("", "Unknown caller"),
    ],
)
def test_format_number(number, expected_text):
    assert format_number(number, "US") == expected_text
