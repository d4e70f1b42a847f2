"""The message form that the profile page and the conversation page share."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from uuid import UUID, uuid4, uuid5

from flask import redirect, request, url_for
from pydantic import ValidationError
from werkzeug import Response

from trotback.database import db
from trotback.errors import ApiError
from trotback.messaging.models import Thread
from trotback.messaging.schemas import MessageCreateRequest
from trotback.messaging.service import send_finder_message
from trotback.messaging.threads import build_thread_token

MESSAGE_FIELD_NAMES = {info.alias for info in MessageCreateRequest.model_fields.values()}
# Pydantic error type -> text for the finder. Other types have readable messages already.
ERROR_MESSAGES = {
    "missing": "Write a message first",
    "string_too_long": "Keep this to {max_length} characters",
    "string_pattern_mismatch": "Remove any unusual characters",
}


@dataclass(frozen=True)
class MessageForm:
    """The state of the form: empty by default, or a refused submission with its errors."""

    values: Mapping[str, str] = field(default_factory=dict)
    # Field name, or "form" -> text for the finder.
    errors: Mapping[str, str] = field(default_factory=dict)
    status_code: int = 200
    headers: Mapping[str, str] = field(default_factory=dict)
    id: UUID = field(default_factory=uuid4)


def parse_submitted_message() -> MessageCreateRequest:
    message = MessageCreateRequest.model_validate(
        {
            # Browsers submit a line break as CRLF, but count it as one character.
            name: value.replace("\r\n", "\n")
            for name, value in request.form.items()
            if name in MESSAGE_FIELD_NAMES and value.strip()
        }
    )
    # A repeated submission is a replay, but new text in a form reached with Back is not.
    return message.model_copy(update={"id": uuid5(message.id, message.model_dump_json())})


def collect_field_errors(error: ValidationError) -> dict[str, str]:
    errors = {}
    for item in error.errors():
        field_name = str(item["loc"][0]) if item["loc"] else "form"
        template = ERROR_MESSAGES.get(item["type"])
        errors[field_name] = template.format(**item.get("ctx", {})) if template else item["msg"]
    return errors


def submit_message_form(get_thread: Callable[[], Thread]) -> Response | MessageForm:
    """Send the message and redirect to its conversation, or return the form to show again."""
    try:
        body = parse_submitted_message()
        thread = get_thread()
        send_finder_message(thread, body)
    except ValidationError as error:
        return MessageForm(request.form, collect_field_errors(error), status_code=422)
    except ApiError as error:
        db.session.rollback()
        errors = {error.field_name or "form": error.user_message}
        return MessageForm(request.form, errors, error.status_code, error.headers)
    db.session.commit()

    is_location_missing = "shareLocation" in request.form and body.lat is None
    conversation_url = url_for(
        "conversation_pages.show_conversation",
        thread_token=build_thread_token(thread),
        location="missing" if is_location_missing else None,
    )
    return redirect(conversation_url, code=303)
