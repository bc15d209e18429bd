import pytest

from aangan.vendors.phone_numbers import normalize_mobile_number, normalize_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "9876543210",
        "+91 98765-43210",
        "098765 43210",
        "919876543210",
        "0091 98765 43210",
        "(+91) 098765.43210",
        "९८७६५ ४३२१०",
        "\u202a+91\u00a098765\u201143210\u202c",
    ],
)
def test_mobile_number_is_normalized(text):
    assert normalize_mobile_number(text) == "+919876543210"


def test_mobile_number_that_starts_with_91_keeps_all_digits():
    assert normalize_mobile_number("91234 56789") == "+919123456789"


@pytest.mark.parametrize(
    "text", ["+91", "98765 4321", "98765 432100", "+1 987 654 3210", "020 2555 0100", "98765x43210"]
)
def test_invalid_mobile_number_is_rejected(text):
    with pytest.raises(ValueError, match="10-digit Indian mobile number"):
        normalize_mobile_number(text)


def test_phone_number_accepts_landline_with_area_code():
    assert normalize_phone_number("020-2555 0100") == "+912025550100"


def test_phone_number_rejects_landline_without_area_code():
    with pytest.raises(ValueError, match="STD code"):
        normalize_phone_number("2555 0100")
