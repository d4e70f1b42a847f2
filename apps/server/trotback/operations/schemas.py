from typing import Literal

from pydantic import Field

from trotback.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok", "degraded"]
    database: Literal["ok"]
    media_volume: Literal["ok", "unwritable"]
    oldest_notification_age_seconds: int | None = Field(
        description="Null if no notification is unsent."
    )
