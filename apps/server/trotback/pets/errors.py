from trotback.errors import ApiError


class PetNotFoundError(ApiError):
    status_code = 404
    code = "pet_not_found"
    user_message = "This pet is no longer in your account"


class PetLimitError(ApiError):
    status_code = 422
    code = "pet_limit"
    user_message = "An account can have up to 500 pets"


class InvalidCoverPhotoError(ApiError):
    status_code = 422
    code = "invalid_cover_photo"
    user_message = "Choose a cover photo from this pet’s gallery"
    field_name = "coverPhotoId"
