from trotback.errors import ApiError


class PhotoNotFoundError(ApiError):
    status_code = 404
    code = "photo_not_found"
    user_message = "This photo is no longer available"


class UnsupportedImageError(ApiError):
    status_code = 415
    code = "unsupported_image"
    user_message = "Photos must be JPEG, PNG or HEIC"


class CorruptImageError(ApiError):
    status_code = 422
    code = "corrupt_image"
    user_message = "This photo is damaged and can’t be opened"


class ImageFileSizeError(ApiError):
    status_code = 413
    code = "image_file_size"
    user_message = "Photos must be 15 MB or less"


class ImagePixelCountError(ApiError):
    status_code = 422
    code = "image_pixel_count"
    user_message = "Photos must be 50 megapixels or less"


class PhotoLimitError(ApiError):
    status_code = 422
    code = "photo_limit"
    user_message = "A pet can have up to 500 photos. Delete some to add more"


class MediaUnavailableError(ApiError):
    status_code = 503
    code = "media_unavailable"
    user_message = "We can’t store photos right now. Try again shortly"
