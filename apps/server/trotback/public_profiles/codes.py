"""Resolves the code in a public link: an active tag's, or an unresolved lost report's."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Executable, bindparam, literal, literal_column, select, union_all

from trotback.autocommit_queries import fetch_first_row
from trotback.database import db
from trotback.lost_reports.models import LostReport
from trotback.messaging.models import ThreadSource
from trotback.pets.models import Pet
from trotback.public_profiles.errors import InactiveCodeError
from trotback.rows import AnyRow, AnySelect
from trotback.tags.codes import parse_tag_code
from trotback.tags.models import QrTag

# A prepared statement can use the partial index only if the status is a literal.
IS_REPORT_UNRESOLVED = LostReport.status != literal_column("'resolved'")
TAG_MATCH = select(QrTag.code, literal(ThreadSource.TAG.value).label("source"), QrTag.pet_id).where(
    QrTag.code == bindparam("code"), QrTag.active
)
REPORT_MATCH = select(
    LostReport.public_code, literal(ThreadSource.LISTING.value), LostReport.pet_id
).where(LostReport.public_code == bindparam("code"), IS_REPORT_UNRESOLVED)
CODE_MATCH = union_all(TAG_MATCH, REPORT_MATCH).limit(1).subquery()


def select_by_code(*columns: Any) -> AnySelect:
    """Select `code`, `source` and `columns` for the pet of the `code` parameter, if active."""
    return (
        select(CODE_MATCH.c.code, CODE_MATCH.c.source, *columns)
        .join_from(CODE_MATCH, Pet, Pet.id == CODE_MATCH.c.pet_id)
        .where(~Pet.is_owner_disabled)
    )


PET_STATEMENT = select_by_code(Pet)


@dataclass(frozen=True)
class ActiveCode:
    code: str
    source: ThreadSource
    pet: Pet


def find_active_code(text: str) -> ActiveCode | None:
    # A malformed code becomes NULL, which matches no row.
    row = db.session.execute(PET_STATEMENT, {"code": parse_tag_code(text)}).first()
    return ActiveCode(row.code, ThreadSource(row.source), row.Pet) if row else None


def get_active_code(text: str) -> ActiveCode:
    active_code = find_active_code(text)
    if active_code is None:
        raise InactiveCodeError("code is malformed, unknown or inactive")
    return active_code


def get_row_by_code(statement: Executable, text: str) -> AnyRow:
    """Run a `statement` from `select_by_code` that selects columns, not entities."""
    row = fetch_first_row(statement, {"code": parse_tag_code(text)})
    if row is None:
        raise InactiveCodeError("code is malformed, unknown or inactive")
    return row
