from datetime import date, timedelta
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from werkzeug.datastructures import FileStorage

from trotback.clock import get_current_time
from trotback.pets.models import Pet
from trotback.photos.schemas import PhotoUploadRequest
from trotback.photos.uploads import store_photo
from trotback.vet.clinics import update_vet_info
from trotback.vet.records import create_record
from trotback.vet.schemas import VetInfoUpdateRequest, VetRecordCreateRequest

CLINIC_NAME = "Riverside Vets"
# In a range that the UK reserves for fiction.
CLINIC_PHONE = "01632 960123"


def get_relative_date(day_offset: int) -> date:
    return get_current_time().date() + timedelta(days=day_offset)


def draw_certificate(lines: list[str]) -> BytesIO:
    image = Image.new("RGB", (1200, 900), "ivory")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((40, 40, 1160, 860), outline="teal", width=8)
    canvas.text((600, 220), "Vaccination certificate", "teal", anchor="mm", font_size=76)
    canvas.text((220, 350), "\n".join(lines), "black", spacing=44, font_size=48)
    file = BytesIO()
    image.save(file, "PNG")
    file.seek(0)
    return file


def create_demo_certificate(pet: Pet, vaccine: str, day_offset: int) -> UUID:
    file = draw_certificate(
        [
            f"Patient: {pet.name}",
            f"Vaccine: {vaccine}",
            f"Given: {get_relative_date(day_offset):%d %B %Y}",
            f"Clinic: {CLINIC_NAME}",
        ]
    )
    fields = {"id": uuid4(), "file": FileStorage(file), "type": "vet_attachment"}
    return store_photo(pet.id, PhotoUploadRequest.model_validate(fields), owner_id=pet.owner_id).id


def create_demo_record(
    pet: Pet, record_type: str, title: str, day_offset: int, **fields: Any
) -> None:
    fields |= {"type": record_type, "title": title, "date": get_relative_date(day_offset)}
    create_record(pet, VetRecordCreateRequest.model_validate({"id": uuid4(), **fields}))


def create_demo_vet_data(pets: dict[str, Pet]) -> None:
    biscuit, mango = pets["Biscuit"], pets["Mango"]
    clinic = VetInfoUpdateRequest.model_validate(
        {"clinicName": CLINIC_NAME, "clinicPhone": CLINIC_PHONE, "editedAt": get_current_time()}
    )
    update_vet_info(biscuit, clinic)
    update_vet_info(mango, clinic)

    create_demo_record(biscuit, "medication", "Worming tablet", -18, nextDue=get_relative_date(12))
    create_demo_record(
        biscuit,
        "visit",
        "Yearly check",
        -160,
        nextDue=get_relative_date(205),
        notes="29.5 kg. Teeth and heart are fine.",
    )
    create_demo_record(
        biscuit,
        "vaccination",
        "Rabies booster",
        -373,
        nextDue=get_relative_date(-8),
        attachmentPhotoId=create_demo_certificate(biscuit, "Rabies", -373),
    )
    create_demo_record(biscuit, "allergy", "Chicken", -510, notes="Itchy paws and ears.")
    create_demo_record(mango, "condition", "Epilepsy", -240, notes="One tablet with breakfast.")
    create_demo_record(mango, "vaccination", "Cat flu", -75, nextDue=get_relative_date(290))
    create_demo_record(mango, "vaccination", "Cat flu", -445, nextDue=get_relative_date(-80))
