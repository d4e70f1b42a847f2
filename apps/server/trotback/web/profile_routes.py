"""The page that a QR code opens."""

from flask import Blueprint, Response, make_response, render_template, request
from flask.typing import ResponseReturnValue

from trotback.dependencies import get_settings
from trotback.messaging.threads import Finder, build_thread_token, find_finder_thread, open_thread
from trotback.public_profiles.codes import get_active_code
from trotback.public_profiles.service import build_public_profile, get_profile_row
from trotback.tokens import generate_token
from trotback.web.finder_cookie import find_finder_token, set_finder_cookie
from trotback.web.message_form import MessageForm, submit_message_form

blueprint = Blueprint("profile_pages", __name__)


def render_profile_page(
    code: str, finder: Finder, form: MessageForm, *, is_new_finder: bool = False
) -> Response:
    row = get_profile_row(code)
    thread = None if is_new_finder else find_finder_thread(row.pet_id, finder)
    html = render_template(
        "profile.html",
        profile=build_public_profile(row),
        finder_token=finder.token,
        thread_token=build_thread_token(thread) if thread else None,
        form=form,
        public_base_url=get_settings().public_base_url,
        is_finder_visit=request.method == "GET" and "preview" not in request.args,
    )
    return make_response(html, form.status_code, form.headers)


@blueprint.get("/t/<path:code>")
def show_profile(code: str) -> Response:
    token = find_finder_token()
    finder = Finder(token or generate_token())
    response = render_profile_page(code.rstrip("/"), finder, MessageForm(), is_new_finder=not token)
    set_finder_cookie(response, finder.token)
    return response


@blueprint.post("/t/<path:code>")
def contact_owner(code: str) -> ResponseReturnValue:
    active_code = get_active_code(code)
    finder = Finder(find_finder_token() or generate_token())
    result = submit_message_form(lambda: open_thread(active_code, finder))
    if isinstance(result, MessageForm):
        return render_profile_page(code, finder, result)
    return result
