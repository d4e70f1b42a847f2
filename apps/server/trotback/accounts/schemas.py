from datetime import datetime
from typing import Annotated

from pydantic import Field

from trotback.accounts.models import MAX_DISPLAY_NAME_LENGTH, DistanceUnit
from trotback.schemas import OMITTED, RequestSchema, ResponseSchema, Text

DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]


class AccountUpdateRequest(RequestSchema):
    display_name: DisplayName = OMITTED
    notifications_enabled: bool = OMITTED
    distance_unit: DistanceUnit = OMITTED


class AccountResponse(ResponseSchema):
    id: str
    email: str
    display_name: str
    notifications_enabled: bool
    distance_unit: DistanceUnit
    created_at: datetime
