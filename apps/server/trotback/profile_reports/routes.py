from trotback.database import db
from trotback.profile_reports.models import ProfileAbuseReport
from trotback.profile_reports.schemas import ProfileReportCreateRequest, ProfileReportResponse
from trotback.profile_reports.service import create_profile_report
from trotback.public_profiles.codes import get_active_code
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("profile_reports", __name__)


@blueprint.post("/public/<code>/abuse-reports")
@blueprint.input(ProfileReportCreateRequest, arg_name="body")
@blueprint.output(ProfileReportResponse, status_code=201)
def report_profile(code: str, body: ProfileReportCreateRequest) -> ProfileAbuseReport:
    """Report a public profile to the operator, with or without an account. Idempotent by id."""
    report = create_profile_report(get_active_code(code), body)
    db.session.commit()
    return report
