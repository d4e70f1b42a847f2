from trotback.accounts import deletion, service
from trotback.accounts.export import build_account_export
from trotback.accounts.export_schemas import AccountExportResponse
from trotback.accounts.models import User
from trotback.accounts.schemas import AccountResponse, AccountUpdateRequest
from trotback.auth.current_session import get_current_user, login_required
from trotback.database import db
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("accounts", __name__)


@blueprint.get("/account")
@login_required
@blueprint.output(AccountResponse)
def get_account() -> User:
    """Return the signed-in user's account."""
    return get_current_user()


@blueprint.patch("/account")
@login_required
@blueprint.input(AccountUpdateRequest, arg_name="body")
@blueprint.output(AccountResponse)
def update_account(body: AccountUpdateRequest) -> User:
    """Change the given account settings."""
    user = get_current_user(for_update=True)
    service.update_account(user, body)
    db.session.commit()
    return user


@blueprint.post("/account/export")
@login_required
@blueprint.output(AccountExportResponse)
def export_account() -> AccountExportResponse:
    """Return all of the user's records."""
    return build_account_export(get_current_user())


@blueprint.delete("/account")
@login_required
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    """Delete all of the user's records at once, and their files within the hour."""
    deletion.delete_account(get_current_user())
    db.session.commit()
