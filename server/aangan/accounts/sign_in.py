"""Sign-in with a mailed single-use code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, func, or_, select, update

from aangan.accounts.models import SignInChallenge
from aangan.api.errors import ApiError, RateLimitedError
from aangan.api.language import Language
from aangan.clock import get_current_time
from aangan.database import acquire_transaction_lock, db
from aangan.dependencies import get_dependencies
from aangan.mail import MailDeliveryError, MailMessage
from aangan.settings import get_settings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
LONGEST_RATE_LIMIT_WINDOW = timedelta(days=1)

MAIL_SUBJECTS: dict[Language, str] = {
    "en": "{code} is your Aangan sign-in code",
    "hi": "{code} आपका Aangan साइन-इन कोड है",
}
MAIL_BODIES: dict[Language, str] = {
    "en": (
        "Your Aangan sign-in code is {code}.\n\n"
        "It works once, for {minutes} minutes. If you didn't ask for it, ignore this email.\n"
    ),
    "hi": (
        "आपका Aangan साइन-इन कोड {code} है।\n\n"
        "यह {minutes} मिनट तक, एक ही बार काम करेगा। "
        "अगर आपने इसे नहीं माँगा था, तो इस ईमेल को अनदेखा करें।\n"
    ),
}


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def send_sign_in_code(email: str, client_ip: str, language: Language) -> UUID:
    """Mail a code to `email` and return the ID of its challenge."""
    _enforce_rate_limits(email, client_ip)
    dependencies = get_dependencies()
    challenge_id = uuid4()
    code = dependencies.generate_sign_in_code()
    challenge = SignInChallenge(
        id=challenge_id,
        email=email,
        client_ip=client_ip,
        code_hmac=_compute_code_hmac(challenge_id, code),
    )
    db.session.add(challenge)
    # Release the locks and the pooled connection: SMTP can block for SMTP_TIMEOUT_SECONDS.
    db.session.commit()

    message = MailMessage(
        recipient=email,
        subject=MAIL_SUBJECTS[language].format(code=code),
        text=MAIL_BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES),
    )
    try:
        dependencies.mailer.send(message)
    except MailDeliveryError as error:
        current_app.logger.error("Sign-in code not sent: %s", error)
        # An undelivered code must not count against the rate limits.
        db.session.delete(challenge)
        db.session.commit()
        raise ApiError(
            503, "mail_unavailable", "We couldn't send the email, try again shortly"
        ) from None
    return challenge_id


def redeem_sign_in_code(challenge_id: UUID, code: str) -> str:
    """Consume the challenge in the current transaction and return its email address."""
    issued_after = get_current_time() - timedelta(minutes=CODE_LIFETIME_MINUTES)
    attempt = db.session.execute(
        update(SignInChallenge)
        .where(
            SignInChallenge.id == challenge_id,
            SignInChallenge.created_at > issued_after,
            SignInChallenge.attempt_count < MAX_CODE_ATTEMPTS,
            ~SignInChallenge.consumed,
        )
        .values(
            attempt_count=SignInChallenge.attempt_count + 1,
            consumed=SignInChallenge.code_hmac == _compute_code_hmac(challenge_id, code),
        )
        .returning(SignInChallenge.email, SignInChallenge.consumed)
    ).first()
    if attempt is None or not attempt.consumed:
        # Commit so that the refused attempt counts.
        db.session.commit()
        raise ApiError(401, "sign_in_failed", "Sign-in failed, try again")
    email: str = attempt.email
    return email


def delete_expired_challenges() -> None:
    cutoff = get_current_time() - LONGEST_RATE_LIMIT_WINDOW
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.created_at < cutoff))
    db.session.commit()


def _compute_code_hmac(challenge_id: UUID, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{challenge_id}:{code}".encode(), "sha256").hexdigest()


def _enforce_rate_limits(email: str, client_ip: str) -> None:
    # The locks serialize count and insert. Their fixed order rules out a deadlock.
    acquire_transaction_lock(f"sign-in-address:{email}")
    acquire_transaction_lock(f"sign-in-ip:{client_ip}")
    now = get_current_time()
    matches_address = SignInChallenge.email == email
    matches_ip = SignInChallenge.client_ip == client_ip
    in_last_hour = SignInChallenge.created_at > now - timedelta(hours=1)
    address_and_ip_count, address_count, ip_count = db.session.execute(
        select(
            func.count().filter(matches_address, matches_ip, in_last_hour),
            func.count().filter(matches_address),
            func.count().filter(matches_ip, in_last_hour),
        ).where(
            or_(matches_address, matches_ip),
            SignInChallenge.created_at > now - LONGEST_RATE_LIMIT_WINDOW,
        )
    ).one()
    settings = get_settings()
    if (
        address_and_ip_count >= settings.sign_in_codes_per_address_and_ip_per_hour
        or address_count >= settings.sign_in_codes_per_address_per_day
        or ip_count >= settings.sign_in_codes_per_ip_per_hour
    ):
        raise RateLimitedError("Too many codes requested, try again later")
