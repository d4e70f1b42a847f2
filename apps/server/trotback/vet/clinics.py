from trotback.database import db
from trotback.pets.models import Pet
from trotback.sync.service import apply_edit
from trotback.vet.models import VetInfo
from trotback.vet.schemas import VetInfoUpdateRequest


def get_vet_info(pet: Pet) -> VetInfo:
    """Return the stored row, or an empty transient one."""
    return db.session.get(VetInfo, pet.id) or VetInfo(pet_id=pet.id, updated_at=pet.created_at)


def update_vet_info(pet: Pet, body: VetInfoUpdateRequest) -> VetInfo:
    """The caller holds a lock on `pet`."""
    vet_info = get_vet_info(pet)
    db.session.add(vet_info)
    db.session.flush()
    apply_edit(vet_info, body.get_changes(), body.edited_at)
    return vet_info
