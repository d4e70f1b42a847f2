from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field

from trotback.photos.images import MAX_EDGE_PIXELS
from trotback.photos.models import MAX_PHOTO_COUNT, PhotoType
from trotback.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from trotback.sync.schemas import EditRequest

Caption = Annotated[Text, Field(max_length=200)]
AlbumName = Annotated[Text, Field(max_length=40)]


class PhotoUploadRequest(RequestSchema):
    id: UUID
    file: UploadFile
    type: PhotoType = PhotoType.GALLERY
    taken_at: Timestamp | None = None
    album: AlbumName | None = None


class PhotoUpdateRequest(EditRequest):
    caption: Caption | None = None
    album: AlbumName | None = None


class PhotoOrderRequest(EditRequest):
    # A client's list can also hold ids whose upload was rejected.
    photo_ids: list[UUID] = Field(max_length=2 * MAX_PHOTO_COUNT)


class PhotoSizeQuery(BaseModel):
    w: int = Field(MAX_EDGE_PIXELS, ge=1, description="Rounded up to 160, 320, 640, 1280 or 2048.")


class CoverPhotoQuery(PhotoSizeQuery):
    crop: Literal["none", "banner"] = Field("none", description="A banner is 8:5 and ignores w.")


class PhotoResponse(ResponseSchema):
    id: UUID
    pet_id: UUID
    type: PhotoType
    width: int
    height: int
    caption: str | None
    album: str | None
    sort_index: int
    taken_at: datetime | None
    uploaded_at: datetime
    updated_at: datetime


class PhotoListResponse(ResponseSchema):
    items: list[PhotoResponse]
