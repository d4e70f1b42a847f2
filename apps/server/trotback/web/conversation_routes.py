"""The finder's private page for one thread."""

from flask import Blueprint, Response, make_response, render_template, request
from flask.typing import ResponseReturnValue

from trotback.messaging.models import Thread
from trotback.messaging.threads import build_finder_thread, get_thread_by_token
from trotback.web.message_form import MessageForm, submit_message_form

blueprint = Blueprint("conversation_pages", __name__)


def render_conversation_page(thread: Thread, form: MessageForm) -> Response:
    html = render_template(
        "conversation.html",
        thread=build_finder_thread(thread),
        is_location_missing=request.args.get("location") == "missing",
        form=form,
    )
    return make_response(html, form.status_code, form.headers)


@blueprint.get("/conversations/<thread_token>")
def show_conversation(thread_token: str) -> Response:
    return render_conversation_page(get_thread_by_token(thread_token), MessageForm())


@blueprint.post("/conversations/<thread_token>")
def send_reply(thread_token: str) -> ResponseReturnValue:
    thread = get_thread_by_token(thread_token)
    result = submit_message_form(lambda: thread)
    if isinstance(result, MessageForm):
        return render_conversation_page(thread, result)
    return result
