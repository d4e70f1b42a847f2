"""Generation and hashing of secrets."""

import hashlib
import hmac
import secrets

from trotback.dependencies import get_settings

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """Hash a high-entropy token. The result stays valid when SECRET_KEY changes."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hash a guessable `value`, such as a 6-digit code or an IP address, under SECRET_KEY."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
