"""The JSON log format. gunicorn loads it before gevent's patching, so it imports no Flask."""

import logging
import traceback
from typing import Any

from pythonjsonlogger.json import JsonFormatter

# gunicorn and Engine.IO continue these messages with the client's address, path or headers.
REQUEST_MESSAGE_PREFIXES = ("Invalid request", "Error handling request", "Invalid session")


class RedactingJsonFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__("%(levelname)s %(name)s %(message)s", timestamp=True)

    def format(self, record: logging.LogRecord) -> str:
        for prefix in REQUEST_MESSAGE_PREFIXES:
            if str(record.msg).startswith(prefix):
                record.msg, record.args = prefix, None
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        """Omit the exception's message, in which libraries quote the offending values."""
        error_type, _, error_traceback = ei
        if error_type is None:
            return ""
        return "".join([*traceback.format_tb(error_traceback), error_type.__name__])
