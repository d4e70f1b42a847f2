from uuid import uuid4

from trotback.accounts.models import User
from trotback.auth.sessions import start_session
from trotback.database import db
from trotback.notifications.models import PushToken


def create_user(**fields):
    user = User(**{"email": f"{uuid4().hex}@example.com", "display_name": "Alex"} | fields)
    db.session.add(user)
    db.session.commit()
    return user


def create_session_token(user):
    token = start_session(user)
    db.session.commit()
    return token


def create_push_token(user):
    token = f"ExponentPushToken[{uuid4().hex}]"
    db.session.add(PushToken(token=token, user_id=user.id))
    db.session.commit()
    return token
