"""The page on which anyone can report a public profile."""

from flask import Blueprint, Response, make_response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from trotback.database import db
from trotback.errors import ApiError
from trotback.profile_reports.schemas import ProfileReportCreateRequest
from trotback.profile_reports.service import create_profile_report
from trotback.public_profiles.codes import ActiveCode, get_active_code
from trotback.web.form_state import FormState, read_submitted_fields

blueprint = Blueprint("profile_report_pages", __name__)


def render_report_page(active_code: ActiveCode, form: FormState) -> Response:
    html = render_template(
        "profile_report.html",
        code=active_code.code,
        pet_name=active_code.pet.name,
        is_sent="sent" in request.args,
        form=form,
    )
    return make_response(html, form.status_code, form.headers)


@blueprint.get("/report/<code>")
def show_report_form(code: str) -> Response:
    return render_report_page(get_active_code(code), FormState())


@blueprint.post("/report/<code>")
def submit_report_form(code: str) -> ResponseReturnValue:
    active_code = get_active_code(code)
    fields = read_submitted_fields(ProfileReportCreateRequest)
    try:
        create_profile_report(active_code, ProfileReportCreateRequest.model_validate(fields))
    except ValidationError as error:
        form = FormState.from_validation_error(error, missing_field_message="Choose a reason")
        return render_report_page(active_code, form)
    except ApiError as error:
        return render_report_page(active_code, FormState.from_api_error(error))
    db.session.commit()
    return redirect(url_for(".show_report_form", code=active_code.code, sent=1), code=303)
