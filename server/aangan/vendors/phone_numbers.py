"""Normalization of Indian phone numbers to the E.164 format."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_INPUT_LENGTH = 32

# Whitespace, punctuation, Unicode dashes, and the directional marks that contact apps insert.
_SEPARATOR_PATTERN = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
_PREFIX_PATTERN = r"(?:\+91|0091|91)?0?"
_MOBILE_PATTERN = re.compile(_PREFIX_PATTERN + r"([6-9][0-9]{9})")
_MOBILE_OR_LANDLINE_PATTERN = re.compile(_PREFIX_PATTERN + r"([1-9][0-9]{9})")


def normalize_mobile_number(text: str) -> str:
    match = _MOBILE_PATTERN.fullmatch(_remove_formatting(text))
    if match is None:
        raise ValueError("Enter a 10-digit Indian mobile number")
    return f"+91{match[1]}"


def normalize_phone_number(text: str) -> str:
    match = _MOBILE_OR_LANDLINE_PATTERN.fullmatch(_remove_formatting(text))
    if match is None:
        raise ValueError("Enter a 10-digit mobile number, or a landline with its STD code")
    return f"+91{match[1]}"


def _remove_formatting(text: str) -> str:
    """Remove separators and convert the digits of any script to ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in _SEPARATOR_PATTERN.sub("", text)
    )


_BoundedText = Annotated[str, StringConstraints(max_length=MAX_INPUT_LENGTH)]
MobileNumber = Annotated[_BoundedText, AfterValidator(normalize_mobile_number)]
PhoneNumber = Annotated[_BoundedText, AfterValidator(normalize_phone_number)]
