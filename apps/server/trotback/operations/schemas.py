from typing import Literal

from trotback.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
