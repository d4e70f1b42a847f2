from pathlib import Path
from uuid import uuid4

from werkzeug.datastructures import FileStorage

from trotback.database import db
from trotback.pets.models import Pet
from trotback.photos.models import Photo
from trotback.photos.schemas import PhotoUploadRequest
from trotback.photos.uploads import store_photo

IMAGE_DIRECTORY = Path(__file__).parent / "images"
# Pet name -> file name, album and caption of each photo after the cover.
GALLERIES = {
    "Biscuit": [
        ("dog_spaniel_1.jpg", "Friends", "Rufus from next door, waiting for Biscuit to come out"),
        ("cat_tabby.jpg", "Home", "Mango has taken the sunny spot again"),
        ("dog_spaniel_pair.jpg", "Friends", "The welcoming committee"),
        ("bird_lorikeet.jpg", "Days out", "Not impressed by the barking"),
        ("dog_spaniel_2.jpg", "Friends", None),
        ("reptile_chameleon.jpg", "Days out", "Met in the vet’s waiting room"),
    ],
    "Rufus": [
        ("dog_spaniel_pair.jpg", "Family", "With his brother"),
        ("dog_spaniel_2.jpg", "Family", None),
    ],
}


def create_demo_photo(pet: Pet, file_name: str) -> Photo:
    with (IMAGE_DIRECTORY / file_name).open("rb") as file:
        body = PhotoUploadRequest.model_validate({"id": uuid4(), "file": FileStorage(file)})
        photo = store_photo(pet.id, body, owner_id=pet.owner_id)
    db.session.flush()
    return photo


def create_demo_galleries(pets: dict[str, Pet]) -> None:
    for pet_name, gallery in GALLERIES.items():
        for file_name, album, caption in gallery:
            photo = create_demo_photo(pets[pet_name], file_name)
            photo.album = album
            photo.caption = caption
