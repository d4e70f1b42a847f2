from trotback.errors import ApiError


class InactiveCodeError(ApiError):
    status_code = 404
    code = "inactive_code"
    user_message = "This tag is no longer active"
