from uuid import UUID

from trotback.auth.current_session import get_current_user_id, login_required
from trotback.database import db
from trotback.messaging import service
from trotback.messaging.abuse_reports import create_abuse_report, delete_abuse_report
from trotback.messaging.inbox import list_inbox_threads
from trotback.messaging.models import Message, ParticipantRole, Thread, ThreadAbuseReport
from trotback.messaging.schemas import (
    InboxResponse,
    MessageCreateRequest,
    MessageResponse,
    ThreadAbuseReportResponse,
    ThreadResponse,
)
from trotback.messaging.threads import get_owned_thread
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("inbox", __name__)


@blueprint.get("/inbox")
@login_required
@blueprint.output(InboxResponse)
def get_inbox() -> InboxResponse:
    """List the user's threads as owner and as finder, most recent message first."""
    return InboxResponse(items=list_inbox_threads(user_id=get_current_user_id()))


@blueprint.get("/threads/<uuid:thread_id>")
@login_required
@blueprint.output(ThreadResponse)
def get_thread(thread_id: UUID) -> Thread:
    """Return a thread with its messages, oldest first."""
    return get_owned_thread(thread_id, owner_id=get_current_user_id())


@blueprint.post("/threads/<uuid:thread_id>/messages")
@login_required
@blueprint.input(MessageCreateRequest, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
def send_reply(thread_id: UUID, body: MessageCreateRequest) -> Message:
    """Reply under the pet's name. Idempotent by id."""
    thread = get_owned_thread(thread_id, owner_id=get_current_user_id())
    message = service.send_owner_message(thread, body)
    db.session.commit()
    return message


@blueprint.post("/threads/<uuid:thread_id>/read")
@login_required
@blueprint.output({}, status_code=204)
def mark_thread_read(thread_id: UUID) -> None:
    """Mark the other participant's messages as read."""
    thread = get_owned_thread(thread_id, owner_id=get_current_user_id())
    service.mark_thread_read(thread, ParticipantRole.OWNER)
    db.session.commit()


@blueprint.post("/threads/<uuid:thread_id>/abuse-reports")
@login_required
@blueprint.output(ThreadAbuseReportResponse, status_code=201)
def create_owner_abuse_report(thread_id: UUID) -> ThreadAbuseReport:
    """Report the finder, which closes the thread for both participants. Idempotent."""
    thread = get_owned_thread(thread_id, owner_id=get_current_user_id())
    report = create_abuse_report(thread, ParticipantRole.OWNER)
    db.session.commit()
    return report


@blueprint.delete("/threads/<uuid:thread_id>/abuse-reports")
@login_required
@blueprint.output({}, status_code=204)
def delete_owner_abuse_report(thread_id: UUID) -> None:
    """Undo the owner's report. A report by the finder keeps the thread closed."""
    thread = get_owned_thread(thread_id, owner_id=get_current_user_id())
    delete_abuse_report(thread, ParticipantRole.OWNER)
    db.session.commit()
