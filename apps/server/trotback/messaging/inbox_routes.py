from uuid import UUID

from trotback.auth.current_session import get_current_user_id, login_required
from trotback.database import db
from trotback.messaging import service
from trotback.messaging.inbox import list_inbox_threads
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.schemas import (
    InboxResponse,
    MessageCreateRequest,
    MessageResponse,
    ThreadResponse,
)
from trotback.messaging.threads import get_owned_thread
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("inbox", __name__)


@blueprint.get("/inbox")
@login_required
@blueprint.output(InboxResponse)
def get_inbox() -> InboxResponse:
    """List the user's threads, most recent message first."""
    return InboxResponse(items=list_inbox_threads(owner_id=get_current_user_id()))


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
