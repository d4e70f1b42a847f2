from trotback.errors import ApiError


class VetRecordNotFoundError(ApiError):
    status_code = 404
    code = "vet_record_not_found"
    user_message = "This vet record is no longer in your account"


class VetRecordLimitError(ApiError):
    status_code = 422
    code = "vet_record_limit"
    user_message = "A pet can have up to 1,000 vet records. Delete some to add more"


class InvalidAttachmentError(ApiError):
    status_code = 422
    code = "invalid_attachment"
    user_message = "This photo can’t be attached to the record. Please add it again"
    field_name = "attachmentPhotoId"
