from uuid import UUID

from flask import Response, request

from trotback.auth.current_session import get_current_user_id, login_required
from trotback.database import db
from trotback.pets.service import get_owned_pet
from trotback.photos import service
from trotback.photos.downloads import IMAGE_RESPONSE_DOCUMENTATION, build_photo_response
from trotback.photos.models import Photo
from trotback.photos.schemas import (
    PhotoListResponse,
    PhotoResponse,
    PhotoSizeQuery,
    PhotoUploadRequest,
)
from trotback.photos.uploads import store_photo
from trotback.routing import JsonBlueprint

MAX_UPLOAD_BODY_BYTES = 16 * 1024 * 1024

blueprint = JsonBlueprint("photos", __name__)


@blueprint.before_request
def set_upload_body_limit() -> None:
    if request.endpoint == "photos.upload_photo":
        request.max_content_length = MAX_UPLOAD_BODY_BYTES


@blueprint.get("/pets/<uuid:pet_id>/photos")
@login_required
@blueprint.output(PhotoListResponse)
def list_photos(pet_id: UUID) -> PhotoListResponse:
    """List the pet's gallery photos and vet attachments by sortIndex."""
    pet = get_owned_pet(pet_id, owner_id=get_current_user_id())
    return PhotoListResponse(items=service.list_photos(pet))


@blueprint.post("/pets/<uuid:pet_id>/photos")
@login_required
@blueprint.input(PhotoUploadRequest, location="files", arg_name="body")
@blueprint.output(PhotoResponse, status_code=201)
def upload_photo(pet_id: UUID, body: PhotoUploadRequest) -> Photo:
    """Store a JPEG, PNG or HEIC photo, re-encoded without metadata. Idempotent by id."""
    photo = store_photo(pet_id, body, owner_id=get_current_user_id())
    db.session.commit()
    return photo


@blueprint.get("/photos/<uuid:photo_id>")
@login_required
@blueprint.input(PhotoSizeQuery, location="query", arg_name="query")
@blueprint.doc(responses=IMAGE_RESPONSE_DOCUMENTATION)
def get_photo(photo_id: UUID, query: PhotoSizeQuery) -> Response:
    """Return one of the user's photos."""
    photo = service.get_owned_photo(photo_id, owner_id=get_current_user_id())
    return build_photo_response(photo, query.w)
