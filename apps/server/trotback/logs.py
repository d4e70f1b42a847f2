"""JSON logs that hold route templates and request ids, and no request data."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

from trotback.log_format import RedactingJsonFormatter

logger = logging.getLogger("trotback.request")


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingJsonFormatter())
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("trotback").setLevel(logging.INFO)
    # APScheduler warns at every tick that it skips while a long job is still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


def start_request_log() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()


def write_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "Request completed",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
            "error_code": g.get("error_code"),
            "error_detail": g.get("error_detail"),
        },
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(write_request_log)
