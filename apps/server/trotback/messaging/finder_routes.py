from trotback.auth.current_session import find_current_user_id
from trotback.database import db
from trotback.messaging.abuse_reports import create_abuse_report, delete_abuse_report
from trotback.messaging.models import ParticipantRole, ThreadAbuseReport
from trotback.messaging.schemas import (
    FinderMessageResponse,
    FinderThreadResponse,
    FinderTokenHeader,
    MessageCreateRequest,
    MessageResponse,
    ThreadAbuseReportResponse,
)
from trotback.messaging.service import mark_thread_read, send_finder_message
from trotback.messaging.threads import (
    Finder,
    build_finder_message,
    build_finder_thread,
    build_thread_token,
    get_thread_by_token,
    open_thread,
)
from trotback.public_profiles.codes import get_active_code
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("finder", __name__)


@blueprint.post("/public/<code>/messages")
@blueprint.input(FinderTokenHeader, location="headers", arg_name="headers")
@blueprint.input(MessageCreateRequest, arg_name="body")
@blueprint.output(FinderMessageResponse, status_code=201)
def contact_owner(
    code: str, headers: FinderTokenHeader, body: MessageCreateRequest
) -> FinderMessageResponse:
    """Send a message to the pet's owner, with or without an account. Idempotent by id."""
    finder = Finder(headers.x_finder_token, find_current_user_id())
    thread = open_thread(get_active_code(code), finder)
    message = send_finder_message(thread, body)
    db.session.commit()
    return FinderMessageResponse(
        thread_token=build_thread_token(thread), message=build_finder_message(message)
    )


@blueprint.get("/finder-threads/<thread_token>")
@blueprint.output(FinderThreadResponse)
def get_finder_thread(thread_token: str) -> FinderThreadResponse:
    """Return a thread as its finder sees it."""
    return build_finder_thread(get_thread_by_token(thread_token))


@blueprint.post("/finder-threads/<thread_token>/messages")
@blueprint.input(MessageCreateRequest, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
def send_finder_reply(thread_token: str, body: MessageCreateRequest) -> MessageResponse:
    """Send another message in a finder's thread. Idempotent by id."""
    message = send_finder_message(get_thread_by_token(thread_token), body)
    db.session.commit()
    return build_finder_message(message)


@blueprint.post("/finder-threads/<thread_token>/read")
@blueprint.output({}, status_code=204)
def mark_finder_thread_read(thread_token: str) -> None:
    """Mark the owner's replies as read."""
    mark_thread_read(get_thread_by_token(thread_token), ParticipantRole.FINDER)
    db.session.commit()


@blueprint.post("/finder-threads/<thread_token>/abuse-reports")
@blueprint.output(ThreadAbuseReportResponse, status_code=201)
def create_finder_abuse_report(thread_token: str) -> ThreadAbuseReport:
    """Report the owner, which closes the thread for both participants. Idempotent."""
    report = create_abuse_report(get_thread_by_token(thread_token), ParticipantRole.FINDER)
    db.session.commit()
    return report


@blueprint.delete("/finder-threads/<thread_token>/abuse-reports")
@blueprint.output({}, status_code=204)
def delete_finder_abuse_report(thread_token: str) -> None:
    """Undo the finder's report. A report by the owner keeps the thread closed."""
    delete_abuse_report(get_thread_by_token(thread_token), ParticipantRole.FINDER)
    db.session.commit()
