"""Gives gunicorn's own log lines the application's format, without request data."""

import logging

from gunicorn.config import Config
from gunicorn.glogging import Logger

from trotback.log_format import RedactingJsonFormatter

# gunicorn continues these messages with the client's address, the path or a header.
REQUEST_MESSAGE_PREFIXES = ("Invalid request", "Error handling request")


def remove_request_data(record: logging.LogRecord) -> bool:
    for prefix in REQUEST_MESSAGE_PREFIXES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, None
    return True


class RedactingLogger(Logger):  # type: ignore[misc]
    def setup(self, config: Config) -> None:
        super().setup(config)
        self.error_log.addFilter(remove_request_data)
        for handler in self.error_log.handlers:
            handler.setFormatter(RedactingJsonFormatter())
