"""The message form that the profile page and the conversation page share."""

from collections.abc import Callable, Mapping
from datetime import timedelta

from flask import redirect, request, url_for
from pydantic import Field, ValidationError
from werkzeug import Response
from werkzeug.exceptions import HTTPException

from trotback.clock import get_current_time
from trotback.database import db
from trotback.errors import ApiError
from trotback.messaging.models import Thread
from trotback.messaging.schemas import MessageCreateRequest
from trotback.messaging.service import send_finder_message
from trotback.messaging.threads import build_thread_token
from trotback.schemas import RequestSchema
from trotback.web.form_state import FormState, read_submitted_fields

MAX_SIGHTING_AGE_MINUTES = 7 * 24 * 60


class MessageForm(FormState):
    """The state of the fields in message_form.html."""


class SightingAge(RequestSchema):
    """The form asks for an age, because without a script the browser's time zone is unknown."""

    seen_minutes_ago: int = Field(ge=0, le=MAX_SIGHTING_AGE_MINUTES)


def parse_submitted_message() -> MessageCreateRequest:
    fields = read_submitted_fields(MessageCreateRequest)
    if minutes_text := request.form.get("seenMinutesAgo"):
        age = SightingAge.model_validate({"seenMinutesAgo": minutes_text})
        fields["seenAt"] = get_current_time() - timedelta(minutes=age.seen_minutes_ago)
    return MessageCreateRequest.model_validate(fields)


def find_unsent_message() -> Mapping[str, str] | None:
    """Return the message form that this request submitted, so that an error page can keep it."""
    try:
        return request.form if request.form.get("body") else None
    except HTTPException:
        return None


def submit_message_form(get_thread: Callable[[], Thread]) -> Response | MessageForm:
    """Send the message and point to its conversation, or return the form to show again."""
    try:
        body = parse_submitted_message()
        thread = get_thread()
        send_finder_message(thread, body)
    except ValidationError as error:
        return MessageForm.from_validation_error(
            error, missing_field_message="Write a message first"
        )
    except ApiError as error:
        db.session.rollback()
        return MessageForm.from_api_error(error)
    db.session.commit()

    is_location_missing = "shareLocation" in request.form and body.lat is None
    conversation_url = url_for(
        "conversation_pages.show_conversation",
        thread_token=build_thread_token(thread),
        location="missing" if is_location_missing else None,
    )
    # fetch() would follow a redirect, and the page's script would then load it a second time.
    if request.headers.get("X-Requested-With") == "fetch":
        return Response(status=201, headers={"Location": conversation_url})
    return redirect(conversation_url, code=303)
