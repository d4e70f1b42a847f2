from trotback.auth.current_session import get_current_user_id, login_required
from trotback.lost_reports import nearby
from trotback.lost_reports.nearby_schemas import NearbyQuery, NearbyReportListResponse
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("lost_nearby", __name__)


@blueprint.get("/lost")
@login_required
@blueprint.input(NearbyQuery, location="query", arg_name="query")
@blueprint.output(NearbyReportListResponse)
def list_nearby_reports(query: NearbyQuery) -> NearbyReportListResponse:
    """List open lost reports near a point, by distance and then by recency."""
    return nearby.list_nearby_reports(query, viewer_id=get_current_user_id())
