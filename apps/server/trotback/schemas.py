"""Base classes and field types of the API's Pydantic schemas."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL. Pydantic trims first, then counts code points.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
]

# The default of a PATCH field that may be absent but not null.
OMITTED: Any = Field(default_factory=lambda: None)


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def convert_empty_text_to_none(cls, value: object) -> object:
        return None if value == "" else value


class ResponseSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, from_attributes=True, validate_by_name=True)


class ErrorResponse(BaseModel):
    code: str = Field(description="Stable identifier for clients to branch on.")
    message: str = Field(description="Text that is fit to show to the user.")
    fields: dict[str, str] | None = None
