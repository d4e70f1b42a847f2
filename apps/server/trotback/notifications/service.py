from sqlalchemy import delete

from trotback.auth.sessions import ActiveSession
from trotback.database import acquire_transaction_lock, db
from trotback.notifications.models import PendingReceipt, PushToken


def register_push_token(token: str, session: ActiveSession) -> None:
    """Make `token` the one push token of `session`."""
    acquire_transaction_lock(token)
    # Deleting another user's row also deletes the pushes queued for that user on this device.
    belongs_to_other_user = (PushToken.token == token) & (PushToken.user_id != session.user_id)
    is_replaced = (PushToken.session_id == session.id) & (PushToken.token != token)
    db.session.execute(delete(PushToken).where(belongs_to_other_user | is_replaced))
    # The receipt of a push sent before a reinstallation must not remove the token again.
    db.session.execute(delete(PendingReceipt).where(PendingReceipt.push_token == token))
    db.session.merge(PushToken(token=token, user_id=session.user_id, session_id=session.id))
