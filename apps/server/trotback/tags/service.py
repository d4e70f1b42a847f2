from uuid import UUID

from sqlalchemy import update

from trotback.database import db
from trotback.pets.models import Pet
from trotback.realtime.events import publish_pet_change
from trotback.sync.service import find_replayed_row
from trotback.tags.models import QrTag


def regenerate_tag(pet: Pet, tag_id: UUID) -> None:
    if find_replayed_row(QrTag, tag_id, belongs_to_caller=lambda row: row.pet_id == pet.id):
        return
    db.session.execute(
        update(QrTag).where(QrTag.pet_id == pet.id, QrTag.active).values(active=False)
    )
    db.session.add(QrTag(id=tag_id, pet_id=pet.id))
    publish_pet_change(pet.id, user_id=pet.owner_id)
