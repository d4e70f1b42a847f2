from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base
from trotback.tags.codes import build_public_url, generate_tag_code


class QrTag(Base):
    __tablename__ = "qr_tags"
    __table_args__ = (
        Index("uq_qr_tags_active_pet_id", "pet_id", unique=True, postgresql_where=text("active")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"), index=True)
    code: Mapped[str] = mapped_column(unique=True, default=generate_tag_code)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def url(self) -> str:
        return build_public_url(self.code)
