from trotback.accounts.models import User
from trotback.accounts.schemas import AccountUpdateRequest


def update_account(user: User, body: AccountUpdateRequest) -> None:
    for field_name, value in body.model_dump(exclude_unset=True, by_alias=False).items():
        setattr(user, field_name, value)
