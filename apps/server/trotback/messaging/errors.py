from trotback.errors import ApiError


class ThreadNotFoundError(ApiError):
    status_code = 404
    code = "thread_not_found"
    user_message = "This conversation is no longer available"
