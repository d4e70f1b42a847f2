from trotback.errors import ApiError


class HomeAreaRequiredError(ApiError):
    status_code = 422
    code = "home_area_required"
    user_message = "Choose your home area to turn on alerts"


class LostAlertsDisabledError(ApiError):
    status_code = 422
    code = "lost_alerts_disabled"
    user_message = "We only keep a home area while alerts are on"
