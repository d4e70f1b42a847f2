from trotback.auth.current_session import get_current_session, login_required
from trotback.database import db
from trotback.notifications import service
from trotback.notifications.schemas import PushTokenRequest
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("notifications", __name__)


@blueprint.put("/account/push-token")
@login_required
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenRequest) -> None:
    """Send the user's pushes to this device, and stop those of its previous user."""
    service.register_push_token(body.push_token, get_current_session())
    db.session.commit()
