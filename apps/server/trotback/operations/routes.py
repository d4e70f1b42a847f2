from trotback.operations import commands
from trotback.operations.health import check_health
from trotback.operations.schemas import HealthResponse
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("operations", __name__, cli_group=None)
blueprint.cli.add_command(commands.list_abuse_reports)
blueprint.cli.add_command(commands.close_lost_report)
blueprint.cli.add_command(commands.disable_account)
blueprint.cli.add_command(commands.enable_account)
blueprint.cli.add_command(commands.send_test_email)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 503 without the database. A degraded server still serves tags, so it answers 200."""
    return check_health()
