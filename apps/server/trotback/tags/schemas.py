from uuid import UUID

from trotback.schemas import RequestSchema, ResponseSchema


class QrTagCreateRequest(RequestSchema):
    id: UUID


class QrTagResponse(ResponseSchema):
    code: str
    url: str
