from functools import cache

from werkzeug.security import check_password_hash, generate_password_hash
from zxcvbn.frequency_lists import FREQUENCY_LISTS

from trotback.auth.errors import CommonPasswordError
from trotback.thread_pool import run_in_thread_pool
from trotback.tokens import generate_token

COMMON_PASSWORDS = frozenset(FREQUENCY_LISTS["passwords"])


def reject_common_password(password: str) -> None:
    if password.lower() in COMMON_PASSWORDS:
        raise CommonPasswordError("password is in COMMON_PASSWORDS")


def hash_password(password: str) -> str:
    return run_in_thread_pool(lambda: generate_password_hash(password))


@cache
def get_unmatchable_hash() -> str:
    return hash_password(generate_token())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    expected_hash = password_hash or get_unmatchable_hash()
    return run_in_thread_pool(lambda: check_password_hash(expected_hash, password))
