from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from trotback.database import Base


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
