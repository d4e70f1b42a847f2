from datetime import timedelta

from trotback.database import db
from trotback.profile_reports.errors import ProfileReportRateLimitError
from trotback.profile_reports.models import ProfileAbuseReport
from trotback.profile_reports.schemas import ProfileReportCreateRequest
from trotback.public_profiles.codes import ActiveCode
from trotback.rate_limits.client_address import get_client_address_key
from trotback.rate_limits.service import RateLimit, consume_rate_limit
from trotback.sync.service import find_replayed_row

ADDRESS_LIMIT = RateLimit(
    "profile_reports_per_address", 10, timedelta(days=1), ProfileReportRateLimitError
)


def create_profile_report(
    active_code: ActiveCode, body: ProfileReportCreateRequest
) -> ProfileAbuseReport:
    if report := find_replayed_row(
        ProfileAbuseReport,
        body.id,
        belongs_to_caller=lambda row: row.public_code == active_code.code,
    ):
        return report
    consume_rate_limit(ADDRESS_LIMIT, get_client_address_key())
    report = ProfileAbuseReport(
        **body.model_dump(by_alias=False), pet_id=active_code.pet.id, public_code=active_code.code
    )
    db.session.add(report)
    return report
