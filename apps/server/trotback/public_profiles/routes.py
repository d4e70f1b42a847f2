from flask import Response

from trotback.photos.downloads import (
    BANNER_VARIANT,
    IMAGE_RESPONSE_DOCUMENTATION,
    build_photo_response,
    find_thumbnail_variant,
)
from trotback.photos.schemas import CoverPhotoQuery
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
@blueprint.input(CoverPhotoQuery, location="query", arg_name="query")
@blueprint.doc(responses=IMAGE_RESPONSE_DOCUMENTATION)
def get_public_photo(code: str, query: CoverPhotoQuery) -> Response:
    """Return the pet's cover photo."""
    variant = BANNER_VARIANT if query.crop == "banner" else find_thumbnail_variant(query.w)
    return build_photo_response(get_cover_storage_key(code), variant)
