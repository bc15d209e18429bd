from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from aangan.accounts.models import SignInChallenge, User
from aangan.accounts.sign_in import delete_expired_challenges, generate_random_code
from aangan.clock import get_current_time
from aangan.database import db
from tests.support import SIGN_IN_CODE, run_concurrently, sign_in

EMAIL = "meera@example.com"


def request_code(client, email=EMAIL, client_ip="192.0.2.1", headers=None):
    return client.post(
        "/auth/codes",
        json={"email": email},
        environ_overrides={"REMOTE_ADDR": client_ip},
        headers=headers,
    )


def redeem_code(client, challenge, code=SIGN_IN_CODE):
    return client.post("/auth/session", json={**challenge, "code": code})


def test_first_sign_in_creates_homeowner_without_profile(anonymous_client):
    session = sign_in(anonymous_client, EMAIL)

    assert session["user"] | {"id": None, "createdAt": None} == {
        "id": None,
        "email": EMAIL,
        "displayName": None,
        "role": "homeowner",
        "city": None,
        "climateZone": None,
        "budgetBand": None,
        "hasPets": False,
        "vendorId": None,
        "createdAt": None,
    }
    assert anonymous_client.get("/me").json == session["user"]


def test_email_comparison_ignores_case_and_surrounding_spaces(anonymous_client):
    first_session = sign_in(anonymous_client, EMAIL)
    second_session = sign_in(anonymous_client, " Meera@Example.com ")

    assert second_session["user"]["id"] == first_session["user"]["id"]


@pytest.mark.parametrize(
    "email", ["", "meera", "meera@", "a b@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_email_returns_field_error_and_sends_nothing(anonymous_client, mailer, email):
    response = request_code(anonymous_client, email)

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"email": "Enter a valid email address"}
    assert mailer.messages == []


@pytest.mark.parametrize(("language", "phrase"), [("en", "sign-in code"), ("hi", "साइन-इन कोड")])
def test_code_is_mailed_in_request_language(anonymous_client, mailer, language, phrase):
    request_code(anonymous_client, headers={"Accept-Language": language})

    [message] = mailer.messages
    assert message.recipient == EMAIL
    assert SIGN_IN_CODE in message.text
    assert phrase in message.subject


def test_code_is_not_stored_in_plain_text(anonymous_client):
    request_code(anonymous_client)

    assert SIGN_IN_CODE not in db.session.scalar(select(SignInChallenge.code_hmac))


def test_code_response_does_not_reveal_account_existence(anonymous_client, user):
    responses = [request_code(anonymous_client, email) for email in (user.email, EMAIL)]

    assert [(response.status_code, list(response.json)) for response in responses] == [
        (200, ["challengeId"])
    ] * 2


@pytest.mark.parametrize("code", ["482 913", " 482913 ", "482-913", "४८२९१३"])
def test_formatted_code_is_accepted(anonymous_client, code):
    challenge = request_code(anonymous_client).json

    assert redeem_code(anonymous_client, challenge, code).status_code == 200


@pytest.mark.parametrize("code", ["000000", "", "abcdef", "48291"])
def test_wrong_code_returns_sign_in_failed_and_creates_no_account(anonymous_client, code):
    response = redeem_code(anonymous_client, request_code(anonymous_client).json, code)

    assert response.status_code == 401
    assert response.json == {
        "code": "sign_in_failed",
        "message": "Sign-in failed, try again",
        "fieldErrors": {},
    }
    assert db.session.scalar(select(func.count(User.id))) == 0


def test_unknown_challenge_returns_sign_in_failed(anonymous_client):
    response = redeem_code(anonymous_client, {"challengeId": str(uuid4())})

    assert response.json["code"] == "sign_in_failed"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, wrong_attempt_count, expected_status):
    challenge = request_code(anonymous_client).json

    run_concurrently(
        [lambda: redeem_code(anonymous_client, challenge, "000000")] * wrong_attempt_count
    )

    assert redeem_code(anonymous_client, challenge).status_code == expected_status


def test_concurrent_redemptions_of_one_code_create_one_session(anonymous_client):
    challenge = request_code(anonymous_client).json

    responses = run_concurrently([lambda: redeem_code(anonymous_client, challenge)] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 4}


def test_concurrent_first_sign_ins_create_one_account(app):
    sessions = run_concurrently([lambda: sign_in(app.test_client(), EMAIL)] * 4)

    assert len({session["user"]["id"] for session in sessions}) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (11, 401)])
def test_code_expires_after_ten_minutes(anonymous_client, elapsed_minutes, expected_status):
    challenge = request_code(anonymous_client).json

    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert redeem_code(anonymous_client, challenge).status_code == expected_status


def test_concurrent_code_requests_respect_hourly_limit(anonymous_client):
    responses = run_concurrently([lambda: request_code(anonymous_client)] * 8)

    assert Counter(response.json.get("code") for response in responses) == {
        None: 5,
        "rate_limited": 3,
    }


def test_hourly_limit_is_per_ip_and_ends_after_an_hour(anonymous_client):
    for _ in range(5):
        request_code(anonymous_client)

    assert request_code(anonymous_client, client_ip="192.0.2.2").status_code == 200
    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert request_code(anonymous_client).status_code == 200


def test_address_receives_twenty_codes_a_day_across_ips(anonymous_client):
    responses = [
        request_code(anonymous_client, client_ip=f"192.0.2.{index}") for index in range(21)
    ]

    assert [response.status_code for response in responses] == [200] * 20 + [429]


@pytest.mark.parametrize(
    ("settings_overrides", "expected_status"),
    [
        ({"sign_in_codes_per_ip_per_hour": 1, "trusted_proxy_count": 0}, 429),
        ({"sign_in_codes_per_ip_per_hour": 1, "trusted_proxy_count": 1}, 200),
    ],
)
def test_ip_limit_reads_forwarded_for_only_behind_trusted_proxy(anonymous_client, expected_status):
    request_code(anonymous_client, "a@example.com", headers={"X-Forwarded-For": "192.0.2.7"})

    response = request_code(
        anonymous_client, "b@example.com", headers={"X-Forwarded-For": "192.0.2.7, 192.0.2.8"}
    )

    assert response.status_code == expected_status


def test_mail_failure_returns_503_and_does_not_count_against_limit(anonymous_client, mailer):
    mailer.is_available = False
    responses = [request_code(anonymous_client) for _ in range(5)]
    mailer.is_available = True

    assert {(response.status_code, response.json["code"]) for response in responses} == {
        (503, "mail_unavailable")
    }
    assert request_code(anonymous_client).status_code == 200


def test_delete_expired_challenges_keeps_rows_inside_rate_limit_window(anonymous_client):
    with time_machine.travel(get_current_time() - timedelta(hours=25)):
        request_code(anonymous_client, "old@example.com")
    with time_machine.travel(get_current_time() - timedelta(hours=23)):
        request_code(anonymous_client, "recent@example.com")

    delete_expired_challenges()

    assert db.session.scalars(select(SignInChallenge.email)).all() == ["recent@example.com"]


def test_generate_random_code_returns_varying_six_digit_codes():
    codes = {generate_random_code() for _ in range(200)}

    assert len(codes) > 190
    assert all(len(code) == 6 and code.isdigit() for code in codes)
