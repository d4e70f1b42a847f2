"""The JSON log format. gunicorn loads it before gevent's patching, so it imports no Flask."""

import traceback
from typing import Any

from pythonjsonlogger.json import JsonFormatter


class RedactingJsonFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__("%(levelname)s %(name)s %(message)s", timestamp=True)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        """Omit the exception's message, in which libraries quote the offending values."""
        error_type, _, error_traceback = ei
        if error_type is None:
            return ""
        return "".join([*traceback.format_tb(error_traceback), error_type.__name__])
