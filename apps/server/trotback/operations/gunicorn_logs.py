"""Gives gunicorn's own log lines the application's format, without request data."""

import logging

from trotback.log_format import RedactingJsonFormatter

# gunicorn continues these messages with the client's address, the path or a header.
REQUEST_MESSAGE_PREFIXES = ("Invalid request", "Error handling request")


def remove_request_data(record: logging.LogRecord) -> bool:
    for prefix in REQUEST_MESSAGE_PREFIXES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, None
    return True


def configure_gunicorn_logging() -> None:
    logger = logging.getLogger("gunicorn.error")
    logger.addFilter(remove_request_data)
    for handler in logger.handlers:
        handler.setFormatter(RedactingJsonFormatter())
