from pathlib import Path
from uuid import uuid4

from werkzeug.datastructures import FileStorage

from trotback.database import db
from trotback.pets.models import Pet
from trotback.photos.models import Photo
from trotback.photos.schemas import PhotoUploadRequest
from trotback.photos.uploads import store_photo

IMAGE_DIRECTORY = Path(__file__).parent / "images"


def create_demo_photo(pet: Pet, file_name: str) -> Photo:
    with (IMAGE_DIRECTORY / file_name).open("rb") as file:
        body = PhotoUploadRequest.model_validate({"id": uuid4(), "file": FileStorage(file)})
        photo = store_photo(pet.id, body, owner_id=pet.owner_id)
    db.session.flush()
    return photo
