from trotback.errors import ApiError


class RowDeletedError(ApiError):
    status_code = 410
    code = "deleted"
    user_message = "This was deleted on another device"


class IdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"
    user_message = "This couldn’t be saved. Please add it again"
