"""Gives gunicorn's own log lines the application's format."""

from gunicorn.config import Config
from gunicorn.glogging import Logger

from trotback.log_format import RedactingJsonFormatter


class RedactingLogger(Logger):  # type: ignore[misc]
    def setup(self, config: Config) -> None:
        super().setup(config)
        for handler in self.error_log.handlers:
            handler.setFormatter(RedactingJsonFormatter())
