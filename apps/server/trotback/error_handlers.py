"""Converts exceptions to the error body `{code, message, fields?}`, or to an HTML page."""

import logging
from typing import Any, cast

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, g, jsonify, make_response, render_template, request
from psycopg.errors import ForeignKeyViolation
from pydantic.alias_generators import to_snake
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from werkzeug.exceptions import HTTPException

from trotback.errors import ApiError
from trotback.routing import JsonBlueprint
from trotback.schemas import ErrorResponse

logger = logging.getLogger(__name__)

BAD_REQUEST = ErrorResponse(code="bad_request", message="We couldn’t read that request")
HTTP_ERRORS = {
    404: ErrorResponse(code="not_found", message="We couldn’t find that page"),
    410: ErrorResponse(code="deleted", message="This has just been deleted"),
    413: ErrorResponse(code="body_too_large", message="That is too large to send"),
    500: ErrorResponse(code="internal_error", message="Something went wrong on our side"),
    503: ErrorResponse(code="unavailable", message="Trotback is unavailable. Try again shortly"),
}


def is_page_request() -> bool:
    if request.blueprint is None:
        return "text/html" in request.accept_mimetypes.values()
    return not isinstance(current_app.blueprints[request.blueprint], JsonBlueprint)


def build_error_response(status_code: int, body: ErrorResponse) -> Response:
    g.error_code = body.code
    if is_page_request():
        return make_response(render_template("error.html", message=body.message), status_code)
    return make_response(jsonify(body.model_dump(exclude_none=True)), status_code)


def handle_api_error(error: ApiError) -> Response:
    g.error_detail = str(error)
    fields = {error.field_name: error.user_message} if error.field_name else None
    body = ErrorResponse(code=error.code, message=error.user_message, fields=fields)
    response = build_error_response(error.status_code, body)
    response.headers.update(error.headers)
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """Flatten APIFlask's detail, `{location: {field: [message]}}`, to one message per field."""
    (messages_by_field,) = cast(dict[str, Any], error.detail).values()
    fields = {name: messages[0] for name, messages in messages_by_field.items()}
    first_name, first_message = next(iter(fields.items()))
    label = to_snake(first_name).replace("_", " ").capitalize()
    message = first_message if first_name == "_schema" else f"{label}: {first_message}"
    body = ErrorResponse(code="validation_error", message=message, fields=fields)
    return build_error_response(422, body)


def handle_http_exception(error: HTTPException) -> Response:
    status_code = error.code or 500
    response = build_error_response(status_code, HTTP_ERRORS.get(status_code, BAD_REQUEST))
    response.allow.update(error.get_response().allow)
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("Database is unavailable", exc_info=error)
    return build_error_response(503, HTTP_ERRORS[503])


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("Unhandled exception", exc_info=error)
    return build_error_response(500, HTTP_ERRORS[500])


def handle_concurrent_deletion(error: Exception) -> Response:
    """Another transaction deleted a row after this request read it."""
    g.error_detail = type(error).__name__
    return build_error_response(410, HTTP_ERRORS[410])


def handle_integrity_error(error: sqlalchemy_errors.IntegrityError) -> Response:
    if isinstance(error.orig, ForeignKeyViolation):
        return handle_concurrent_deletion(error.orig)
    return handle_unexpected_error(error)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.IntegrityError, handle_integrity_error)
    app.register_error_handler(ObjectDeletedError, handle_concurrent_deletion)
    app.register_error_handler(StaleDataError, handle_concurrent_deletion)
    app.register_error_handler(Exception, handle_unexpected_error)
