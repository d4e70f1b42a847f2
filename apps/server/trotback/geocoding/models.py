"""The place tables. `import-places` fills them, and nothing else writes to them."""

from typing import Annotated

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from trotback.database import Base

# With the C collation, keys that share a prefix are one range of a btree index.
SearchKey = Annotated[str, mapped_column(Text(collation="C"), primary_key=True)]


class Town(Base):
    __tablename__ = "towns"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    country_code: Mapped[str]
    name: Mapped[str]
    district: Mapped[str]
    region: Mapped[str]
    area_keys: Mapped[list[str]]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]


class TownName(Base):
    """One spelling of a town.

    The ranking columns are repeated in the primary key, so a prefix scan reads only that index.
    """

    __tablename__ = "town_names"

    key: Mapped[SearchKey]
    town_id: Mapped[int] = mapped_column(primary_key=True)
    is_alternate: Mapped[bool] = mapped_column(primary_key=True)
    country_code: Mapped[str] = mapped_column(primary_key=True)
    population: Mapped[int] = mapped_column(primary_key=True)


class Postcode(Base):
    __tablename__ = "postcodes"

    key: Mapped[SearchKey]
    country_code: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
    town: Mapped[str]
    region: Mapped[str]
    region_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
