from uuid import UUID

from flask import Response, request

from trotback.auth.current_session import get_current_user_id, login_required
from trotback.database import db
from trotback.pets.service import get_owned_pet
from trotback.photos import service
from trotback.photos.downloads import (
    IMAGE_RESPONSE_DOCUMENTATION,
    build_photo_response,
    find_thumbnail_variant,
)
from trotback.photos.models import Photo
from trotback.photos.schemas import (
    PhotoListResponse,
    PhotoOrderRequest,
    PhotoResponse,
    PhotoSizeQuery,
    PhotoUpdateRequest,
    PhotoUploadRequest,
)
from trotback.photos.uploads import store_photo
from trotback.routing import JsonBlueprint
from trotback.sync.service import apply_edit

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


@blueprint.put("/pets/<uuid:pet_id>/photo-order")
@login_required
@blueprint.input(PhotoOrderRequest, arg_name="body")
@blueprint.output(PhotoListResponse)
def reorder_photos(pet_id: UUID, body: PhotoOrderRequest) -> PhotoListResponse:
    """Apply the order unless a later one exists. Unknown ids are ignored; unlisted ones go last."""
    pet = get_owned_pet(pet_id, owner_id=get_current_user_id(), for_update=True)
    photos = service.reorder_photos(pet, body)
    db.session.commit()
    return PhotoListResponse(items=photos)


@blueprint.get("/photos/<uuid:photo_id>")
@login_required
@blueprint.input(PhotoSizeQuery, location="query", arg_name="query")
@blueprint.doc(responses=IMAGE_RESPONSE_DOCUMENTATION)
def get_photo(photo_id: UUID, query: PhotoSizeQuery) -> Response:
    """Return one of the user's photos."""
    storage_key = service.get_owned_storage_key(photo_id, owner_id=get_current_user_id())
    response = build_photo_response(storage_key, find_thumbnail_variant(query.w))
    # The pixels of an id never change, so the owner's session may reuse them without a connection.
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    response.vary.add("Authorization")
    return response


@blueprint.patch("/photos/<uuid:photo_id>")
@login_required
@blueprint.input(PhotoUpdateRequest, arg_name="body")
@blueprint.output(PhotoResponse)
def update_photo(photo_id: UUID, body: PhotoUpdateRequest) -> Photo:
    """Apply each given field that has no later edit, and return the current photo."""
    photo = service.lock_owned_photo(photo_id, owner_id=get_current_user_id())
    apply_edit(photo, body.get_changes(), body.edited_at)
    db.session.commit()
    return photo


@blueprint.delete("/photos/<uuid:photo_id>")
@login_required
@blueprint.output({}, status_code=204)
def delete_photo(photo_id: UUID) -> None:
    """Delete a photo and its files. A pet whose cover it was is left without one."""
    service.delete_photo(service.lock_owned_photo(photo_id, owner_id=get_current_user_id()))
    db.session.commit()
