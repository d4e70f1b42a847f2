from flask import request

from trotback.accounts.models import User
from trotback.accounts.schemas import AccountResponse
from trotback.auth.code_mails import build_sign_in_mail
from trotback.auth.codes import send_code
from trotback.auth.current_session import (
    find_bearer_token,
    get_current_session,
    load_request_session,
    login_required,
)
from trotback.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    PasswordSignInRequest,
    SessionResponse,
)
from trotback.auth.service import authenticate_with_code, authenticate_with_password
from trotback.auth.sessions import end_session, start_session
from trotback.database import db
from trotback.rate_limits.client_address import get_client_address_key
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("auth", __name__, url_prefix="/auth")


def commit_session(user: User, token: str) -> SessionResponse:
    db.session.commit()
    return SessionResponse(token=token, user=AccountResponse.model_validate(user))


@blueprint.post("/request-code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> None:
    """Email a 6-digit code. The answer is the same for known and unknown addresses."""
    send_code(body.email, build_sign_in_mail, client_address_key=get_client_address_key())


@blueprint.post("/verify")
@blueprint.input(CodeVerificationRequest, arg_name="body")
@blueprint.output(SessionResponse)
def verify_code(body: CodeVerificationRequest) -> SessionResponse:
    """Sign in or sign up by code. With a password, also set it and end the other sessions.

    A caller who is already signed in as that user keeps their session and push token.
    """
    token = find_bearer_token(request)
    session = load_request_session(request)
    user = authenticate_with_code(body, session)
    if token is None or session is None or session.user_id != user.id:
        token = start_session(user)
    return commit_session(user, token)


@blueprint.post("/password")
@blueprint.input(PasswordSignInRequest, arg_name="body")
@blueprint.output(SessionResponse)
def sign_in_with_password(body: PasswordSignInRequest) -> SessionResponse:
    """Sign in by password."""
    user = authenticate_with_password(body.email, body.password)
    return commit_session(user, start_session(user))


@blueprint.post("/logout")
@login_required
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    """End this session, remove its push token and close its sockets."""
    end_session(get_current_session().id)
    db.session.commit()
