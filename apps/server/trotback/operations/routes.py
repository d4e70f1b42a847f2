from sqlalchemy import select

from trotback.database import db
from trotback.operations.schemas import HealthResponse
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("operations", __name__, cli_group=None)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 200 if the database answers, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
