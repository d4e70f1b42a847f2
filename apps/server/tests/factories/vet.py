from uuid import uuid4

from trotback.database import db
from trotback.vet.records import create_record
from trotback.vet.schemas import VetRecordCreateRequest


def build_vet_record_body(**fields):
    defaults = {"id": str(uuid4()), "type": "vaccination", "title": "Rabies", "date": "2024-03-01"}
    return defaults | fields


def create_vet_record(pet, **fields):
    body = VetRecordCreateRequest.model_validate(build_vet_record_body(**fields))
    record = create_record(pet, body)
    db.session.commit()
    return record
