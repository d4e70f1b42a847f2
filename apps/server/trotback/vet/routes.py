from uuid import UUID

from trotback.auth.current_session import get_current_user_id, login_required
from trotback.database import db
from trotback.pets.service import get_owned_pet
from trotback.routing import JsonBlueprint
from trotback.vet import clinics, records
from trotback.vet.models import VetInfo, VetRecord
from trotback.vet.schemas import (
    VetInfoResponse,
    VetInfoUpdateRequest,
    VetRecordCreateRequest,
    VetRecordListResponse,
    VetRecordResponse,
    VetRecordUpdateRequest,
)

blueprint = JsonBlueprint("vet", __name__)


@blueprint.get("/pets/<uuid:pet_id>/vet-info")
@login_required
@blueprint.output(VetInfoResponse)
def get_vet_info(pet_id: UUID) -> VetInfo:
    """Return the pet's clinic details, which are null until they are edited."""
    return clinics.get_vet_info(get_owned_pet(pet_id, owner_id=get_current_user_id()))


@blueprint.patch("/pets/<uuid:pet_id>/vet-info")
@login_required
@blueprint.input(VetInfoUpdateRequest, arg_name="body")
@blueprint.output(VetInfoResponse)
def update_vet_info(pet_id: UUID, body: VetInfoUpdateRequest) -> VetInfo:
    """Apply each given field that has no later edit, and return the current clinic details."""
    pet = get_owned_pet(pet_id, owner_id=get_current_user_id(), for_update=True)
    vet_info = clinics.update_vet_info(pet, body)
    db.session.commit()
    return vet_info


@blueprint.get("/pets/<uuid:pet_id>/vet-records")
@login_required
@blueprint.output(VetRecordListResponse)
def list_vet_records(pet_id: UUID) -> VetRecordListResponse:
    """List the pet's vet records, newest first by date and then by createdAt."""
    pet = get_owned_pet(pet_id, owner_id=get_current_user_id())
    return VetRecordListResponse(items=records.list_records(pet))


@blueprint.post("/pets/<uuid:pet_id>/vet-records")
@login_required
@blueprint.input(VetRecordCreateRequest, arg_name="body")
@blueprint.output(VetRecordResponse, status_code=201)
def create_vet_record(pet_id: UUID, body: VetRecordCreateRequest) -> VetRecord:
    """Create a vet record. Idempotent by id."""
    pet = get_owned_pet(pet_id, owner_id=get_current_user_id(), for_update=True)
    record = records.create_record(pet, body)
    db.session.commit()
    return record


@blueprint.patch("/vet-records/<uuid:record_id>")
@login_required
@blueprint.input(VetRecordUpdateRequest, arg_name="body")
@blueprint.output(VetRecordResponse)
def update_vet_record(record_id: UUID, body: VetRecordUpdateRequest) -> VetRecord:
    """Apply each given field that has no later edit. A replaced attachment is deleted."""
    record = records.lock_owned_record(record_id, owner_id=get_current_user_id())
    records.update_record(record, body)
    db.session.commit()
    return record


@blueprint.delete("/vet-records/<uuid:record_id>")
@login_required
@blueprint.output({}, status_code=204)
def delete_vet_record(record_id: UUID) -> None:
    """Delete a vet record with its attachment."""
    records.delete_record(records.lock_owned_record(record_id, owner_id=get_current_user_id()))
    db.session.commit()
