"""The finder token of a browser: an HttpOnly cookie, repeated in the contact form."""

import re
from datetime import timedelta

from flask import Response, request

from trotback.dependencies import get_settings
from trotback.messaging.schemas import FINDER_TOKEN_PATTERN

COOKIE_NAME = "finder_token"
COOKIE_LIFETIME = timedelta(days=365)


def find_finder_token() -> str | None:
    """Return the cookie's token or, where the browser blocks cookies, the form's."""
    token = request.cookies.get(COOKIE_NAME) or request.form.get("finderToken", "")
    return token if re.fullmatch(FINDER_TOKEN_PATTERN, token) else None


def set_finder_cookie(response: Response, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=COOKIE_LIFETIME,
        httponly=True,
        samesite="Lax",
        secure=get_settings().public_base_url.startswith("https://"),
    )
