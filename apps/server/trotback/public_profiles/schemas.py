"""The public shape. It shares no class with the owner's schemas, so no field leaks by default."""

from pydantic import Field

from trotback.messaging.models import ThreadSource
from trotback.pets.models import Sex, Species
from trotback.schemas import ResponseSchema


class PublicProfileResponse(ResponseSchema):
    code: str
    source: ThreadSource
    name: str
    species: Species
    species_other: str | None
    photo_path: str | None = Field(description="Relative to the server's address; accepts ?w=.")
    breed: str | None
    temperament_tags: list[str]
    temperament_note: str | None
    colour: str | None
    age_months: int | None
    sex: Sex | None
    medical_alert: str | None
