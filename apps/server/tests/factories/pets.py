from uuid import uuid4

from tests.factories.accounts import create_user
from trotback.database import db
from trotback.pets import service
from trotback.pets.schemas import PetCreateRequest


def build_pet_body(**fields):
    return {"id": str(uuid4()), "name": "Biscuit", "species": "dog"} | fields


def create_pet(owner=None, **columns):
    body = PetCreateRequest.model_validate(build_pet_body())
    pet = service.create_pet(body, owner_id=(owner or create_user()).id)
    for name, value in columns.items():
        setattr(pet, name, value)
    db.session.commit()
    return pet
