"""Sending and checking of emailed one-time codes."""

import hmac
from datetime import timedelta
from secrets import randbelow

from deskline.auth.emails import build_code_email
from deskline.auth.models import CodePurpose, OneTimeCode
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_settings
from deskline.mail.service import send_email

MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.MFA: timedelta(minutes=5),
    CodePurpose.PASSWORD_RESET: timedelta(minutes=15),
    CodePurpose.INVITATION: timedelta(days=7),
}


def send_code(record: OneTimeCode) -> None:
    """Email a new code, which replaces the previous code of `record`."""
    code = f"{randbelow(1_000_000):06d}"
    lifetime = CODE_LIFETIMES[record.purpose]
    record.code_hash = _hash_code(record, code)
    record.attempt_count = 0
    record.sent_at = get_current_time()
    record.expires_at = record.sent_at + lifetime
    db.session.add(record)
    email = build_code_email(record, code, lifetime)
    send_email(email, is_bulk=record.purpose is CodePurpose.INVITATION)


def is_code_expired(record: OneTimeCode) -> bool:
    return record.attempt_count >= MAX_ATTEMPT_COUNT or record.expires_at <= get_current_time()


def attempt_code(record: OneTimeCode, code: str) -> bool:
    """Count an attempt and return whether `code` matches. The caller must lock `record`."""
    record.attempt_count += 1
    return hmac.compare_digest(record.code_hash, _hash_code(record, code))


def _hash_code(record: OneTimeCode, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    message = f"one-time-code:{record.id}:{code}".encode()
    return hmac.digest(get_settings().secret_key.encode(), message, "sha256").hex()
