"""The finder's private page for one thread."""

from flask import Blueprint, Response, make_response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from trotback.database import db
from trotback.messaging.abuse_reports import create_abuse_report, delete_abuse_report
from trotback.messaging.models import ParticipantRole, Thread
from trotback.messaging.threads import build_finder_thread, get_thread_by_token
from trotback.web.message_form import MessageForm, find_unsent_message, submit_message_form

blueprint = Blueprint("conversation_pages", __name__)
blueprint.add_app_template_global(find_unsent_message)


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


@blueprint.post("/conversations/<thread_token>/report")
def report_abuse(thread_token: str) -> ResponseReturnValue:
    create_abuse_report(get_thread_by_token(thread_token), ParticipantRole.FINDER)
    db.session.commit()
    return redirect(url_for(".show_conversation", thread_token=thread_token), code=303)


@blueprint.post("/conversations/<thread_token>/undo-report")
def undo_abuse_report(thread_token: str) -> ResponseReturnValue:
    delete_abuse_report(get_thread_by_token(thread_token), ParticipantRole.FINDER)
    db.session.commit()
    return redirect(url_for(".show_conversation", thread_token=thread_token), code=303)
