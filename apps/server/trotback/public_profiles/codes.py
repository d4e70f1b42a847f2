"""Resolves the code in a public link: an active tag's, or an unresolved lost report's."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from trotback.database import db
from trotback.lost_reports.models import LostReport
from trotback.messaging.models import ThreadSource
from trotback.pets.models import Pet
from trotback.public_profiles.errors import InactiveCodeError
from trotback.tags.codes import parse_tag_code
from trotback.tags.models import QrTag


@dataclass(frozen=True)
class ActiveCode:
    code: str
    source: ThreadSource
    pet: Pet


def find_active_code(text: str) -> ActiveCode | None:
    code = parse_tag_code(text)
    if code is None:
        return None
    pets = select(Pet).outerjoin(Pet.lost_report).options(contains_eager(Pet.lost_report))
    pets = pets.where(~Pet.is_owner_disabled)
    if pet := db.session.scalar(pets.join(Pet.tag).where(QrTag.code == code)):
        return ActiveCode(code, ThreadSource.TAG, pet)
    if pet := db.session.scalar(pets.where(LostReport.public_code == code)):
        return ActiveCode(code, ThreadSource.LISTING, pet)
    return None


def get_active_code(text: str) -> ActiveCode:
    active_code = find_active_code(text)
    if active_code is None:
        raise InactiveCodeError("code is malformed, unknown or inactive")
    return active_code
