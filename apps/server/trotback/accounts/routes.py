from trotback.accounts import service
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
    user = get_current_user()
    service.update_account(user, body)
    db.session.commit()
    return user
