from io import BytesIO
from uuid import uuid4

from PIL import Image
from werkzeug.datastructures import FileStorage

from trotback.database import db
from trotback.photos.models import Photo, PhotoType
from trotback.photos.schemas import PhotoUploadRequest
from trotback.photos.uploads import store_photo


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (400, 300), "red")).save(output, image_format, **options)
    return output.getvalue()


def decode_response_image(response):
    return Image.open(BytesIO(response.data))


def upload_photo(client, pet, content=None, **fields):
    data = {"id": str(uuid4()), "file": (BytesIO(content or encode_image()), "photo.jpg")}
    return client.post(f"/pets/{pet.id}/photos", data=data | fields)


def create_photo(pet, content=None, **fields):
    file = FileStorage(BytesIO(content or encode_image()))
    body = PhotoUploadRequest.model_validate({"id": uuid4(), "file": file} | fields)
    photo = store_photo(pet.id, body, owner_id=pet.owner_id)
    db.session.commit()
    return photo


def create_cover_photo(pet, content=None):
    photo = create_photo(pet, content)
    pet.cover_photo_id = photo.id
    db.session.commit()
    return photo


def insert_photo_rows(pet, row_count):
    """Insert rows that have no files, which is much faster than uploading."""
    columns = {"pet_id": pet.id, "type": PhotoType.GALLERY, "width": 400, "height": 300}
    db.session.add_all(
        Photo(id=uuid4(), storage_key=uuid4().hex, sort_index=index, **columns)
        for index in range(row_count)
    )
    db.session.commit()
