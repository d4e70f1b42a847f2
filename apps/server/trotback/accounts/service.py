from trotback.accounts.errors import HomeAreaRequiredError, LostAlertsDisabledError
from trotback.accounts.models import User
from trotback.accounts.schemas import AccountUpdateRequest
from trotback.geocoding.service import find_area_label


def update_account(user: User, body: AccountUpdateRequest) -> None:
    """The caller locks `user`, so that a concurrent opt-out cannot leave a home area behind."""
    for field_name, value in body.model_dump(exclude_unset=True, by_alias=False).items():
        setattr(user, field_name, value)
    reconcile_home_area(user, has_new_home=body.home_lat is not None)


def reconcile_home_area(user: User, *, has_new_home: bool) -> None:
    """Enforce that `user` has a home area if and only if lost alerts are enabled."""
    if not user.lost_alerts_enabled:
        if has_new_home:
            raise LostAlertsDisabledError("home_lat and home_lng require lost_alerts_enabled")
        user.home_lat = user.home_lng = user.home_area_label = None
    elif user.home_lat is None or user.home_lng is None:
        raise HomeAreaRequiredError("lost_alerts_enabled requires home_lat and home_lng")
    elif has_new_home:
        user.home_area_label = find_area_label(user.home_lat, user.home_lng)
