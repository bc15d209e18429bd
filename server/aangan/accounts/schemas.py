import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from aangan.api.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from aangan.enums import BudgetBand, ClimateZone, Role


def normalize_email(email: str) -> str:
    try:
        # test_environment only admits the reserved .test domain to the syntax check.
        address = validate_email(
            email.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise ValueError("Enter a valid email address") from None
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _extract_digits(code: str) -> str:
    """Drop separators and convert the digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(digit)) for digit in code if digit.isdecimal())


class SignInCodeRequest(RequestSchema):
    email: Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]


class SignInChallengeSchema(ResponseSchema):
    challenge_id: UUID


class SessionRequest(RequestSchema):
    challenge_id: UUID
    code: Annotated[Text, Field(max_length=32), AfterValidator(_extract_digits)]


class UserSchema(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None
    role: Role
    city: str | None
    climate_zone: ClimateZone | None
    budget_band: BudgetBand | None
    has_pets: bool
    vendor_id: UUID | None
    created_at: Timestamp


class SessionSchema(ResponseSchema):
    token: str
    user: UserSchema


class ProfileUpdate(RequestSchema):
    display_name: Annotated[Text, Field(min_length=1, max_length=60)]
    city: Annotated[Text, Field(min_length=1, max_length=60)]
    climate_zone: ClimateZone
    budget_band: BudgetBand
    has_pets: bool
