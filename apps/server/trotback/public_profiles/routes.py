from flask import Response

from trotback.photos.downloads import IMAGE_RESPONSE_DOCUMENTATION, build_photo_response
from trotback.photos.schemas import PhotoSizeQuery
from trotback.public_profiles.schemas import PublicProfileResponse
from trotback.public_profiles.service import (
    build_public_profile,
    get_cover_storage_key,
    get_profile_row,
)
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("public_profiles", __name__)


@blueprint.get("/public/<code>")
@blueprint.output(PublicProfileResponse)
def get_public_profile(code: str) -> PublicProfileResponse:
    """Return what anyone with an active code may see of the pet."""
    return build_public_profile(get_profile_row(code))


@blueprint.get("/public/<code>/photo")
@blueprint.input(PhotoSizeQuery, location="query", arg_name="query")
@blueprint.doc(responses=IMAGE_RESPONSE_DOCUMENTATION)
def get_public_photo(code: str, query: PhotoSizeQuery) -> Response:
    """Return the pet's cover photo."""
    return build_photo_response(get_cover_storage_key(code), query.w)
