"""Typed access to the session that authenticates the current request."""

from collections.abc import Callable
from typing import Any, NoReturn, TypeVar, cast

import flask_login
from flask import Flask, Request
from flask.sessions import SecureCookieSessionInterface

from trotback.accounts.models import User
from trotback.auth.errors import UnauthenticatedError
from trotback.auth.sessions import ActiveSession, find_session
from trotback.database import db

View = TypeVar("View", bound=Callable[..., Any])


def find_bearer_token(request: Request) -> str | None:
    credentials = request.authorization
    return credentials.token if credentials is not None and credentials.type == "bearer" else None


def load_request_session(request: Request) -> ActiveSession | None:
    token = find_bearer_token(request)
    return find_session(token) if token else None


def reject_unauthenticated_request() -> NoReturn:
    raise UnauthenticatedError("Authorization header has no valid bearer token")


login_manager = flask_login.LoginManager()
login_manager.session_protection = None
login_manager.request_loader(load_request_session)
login_manager.unauthorized_handler(reject_unauthenticated_request)

login_required: Callable[[View], View] = flask_login.login_required


class NullSessionInterface(SecureCookieSessionInterface):
    """Skips Flask's unused cookie session, for which each request would build a serializer."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


def register_authentication(app: Flask) -> None:
    app.session_interface = NullSessionInterface()
    login_manager.init_app(app, add_context_processor=False)


def get_current_session() -> ActiveSession:
    return cast(ActiveSession, flask_login.current_user)


def get_current_user(*, for_update: bool = False) -> User:
    """Return the user. `for_update` locks the row FOR NO KEY UPDATE."""
    user_id = get_current_user_id()
    lock_options = {"key_share": True} if for_update else None
    user = db.session.get(User, user_id, with_for_update=lock_options)
    if user is None:
        raise UnauthenticatedError(f"User with id={user_id} was deleted during the request")
    return user


def get_current_user_id() -> str:
    return get_current_session().user_id


def find_current_user_id() -> str | None:
    """Return None for an anonymous caller, on a route where signing in is optional."""
    return get_current_user_id() if flask_login.current_user.is_authenticated else None
