"""Errors that map to an HTTP response."""

from typing import ClassVar


class ApiError(Exception):
    """Base class of expected failures.

    `detail` goes to the log, so it names ids and limits but no personal data or secret.
    `user_message` goes to the client, and also under `field_name` if that is set.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]
    user_message: ClassVar[str]
    field_name: ClassVar[str | None] = None

    def __init__(self, detail: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(detail)
        self.headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else {}
