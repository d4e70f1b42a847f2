"""The pages that delete an account by emailed code, for a user who no longer has the app."""

from flask import Blueprint, Response, make_response, render_template, request
from pydantic import TypeAdapter, ValidationError

from trotback.accounts.deletion import delete_account_by_code
from trotback.auth.code_mails import build_deletion_mail
from trotback.auth.codes import send_code
from trotback.auth.schemas import Email, EmailedCode
from trotback.database import db
from trotback.errors import ApiError
from trotback.rate_limits.client_address import get_client_address_key

blueprint = Blueprint("account_deletion_pages", __name__, url_prefix="/delete-account")

EMAIL_ADAPTER = TypeAdapter(Email)
CODE_ADAPTER = TypeAdapter(EmailedCode)
EMAIL_TEMPLATE = "delete_account_email.html"
CODE_TEMPLATE = "delete_account_code.html"


def render_form(template_name: str, error: str | None = None, status_code: int = 200) -> Response:
    html = render_template(template_name, email=request.form.get("email", "").strip(), error=error)
    return make_response(html, status_code)


def render_api_error(template_name: str, error: ApiError) -> Response:
    response = render_form(template_name, error.user_message, error.status_code)
    response.headers.update(error.headers)
    return response


@blueprint.get("")
def show_deletion_form() -> Response:
    return render_form(EMAIL_TEMPLATE)


@blueprint.post("")
def request_deletion_code() -> Response:
    try:
        email = EMAIL_ADAPTER.validate_python(request.form.get("email"))
        send_code(email, build_deletion_mail, client_address_key=get_client_address_key())
    except ValidationError:
        return render_form(EMAIL_TEMPLATE, "Enter an email like name@example.com", 422)
    except ApiError as error:
        return render_api_error(EMAIL_TEMPLATE, error)
    return render_form(CODE_TEMPLATE)


@blueprint.post("/confirm")
def confirm_deletion() -> Response:
    try:
        email = EMAIL_ADAPTER.validate_python(request.form.get("email"))
        code = CODE_ADAPTER.validate_python(request.form.get("code"))
        was_deleted = delete_account_by_code(email, code)
    except ValidationError:
        return render_form(CODE_TEMPLATE, "Enter the 6 digits from the email", 422)
    except ApiError as error:
        return render_api_error(CODE_TEMPLATE, error)
    db.session.commit()
    return make_response(render_template("delete_account_result.html", was_deleted=was_deleted))
