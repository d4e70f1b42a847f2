from trotback.accounts.models import User
from trotback.database import db
from trotback.notifications.models import NotificationCategory, PushToken
from trotback.notifications.outbox import Notification, enqueue_push


def create_push_tokens(user, token_count):
    db.session.add_all(
        PushToken(token=f"ExponentPushToken[{user.id}-{index}]", user_id=user.id)
        for index in range(token_count)
    )
    db.session.commit()


def commit_push(user, category=NotificationCategory.MESSAGES):
    enqueue_push(Notification(category, "Title", "Body", {}), User.id == user.id)
    db.session.commit()
