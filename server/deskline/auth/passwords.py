"""Argon2id password hashing."""

from functools import cache
from secrets import token_urlsafe

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from deskline.core.threads import run_in_thread

# OWASP's recommended Argon2id parameters.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return run_in_thread(password_hasher.hash, password)


def verify_password(password_hash: str | None, password: str) -> bool:
    """Takes as long without a `password_hash`, so that timing does not reveal an account."""
    return run_in_thread(_matches_hash, password_hash or _get_random_hash(), password)


def _matches_hash(password_hash: str, password: str) -> bool:
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_random_hash() -> str:
    return hash_password(token_urlsafe())
