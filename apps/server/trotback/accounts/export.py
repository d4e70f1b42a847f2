"""Collects all of a user's records."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload, subqueryload, undefer

from trotback.accounts.export_schemas import AccountExportResponse, ExportedSentThread
from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.models import LostReport
from trotback.messaging.models import Thread
from trotback.messaging.threads import build_finder_message
from trotback.pets.models import Pet
from trotback.pets.service import list_pets
from trotback.photos.models import Photo
from trotback.photos.schemas import PhotoResponse
from trotback.rows import fetch_dicts, select_schema_columns
from trotback.tags.models import QrTag
from trotback.vet.models import VetInfo, VetRecord
from trotback.vet.schemas import VetRecordResponse


def build_sent_thread(thread: Thread) -> ExportedSentThread:
    return ExportedSentThread(
        id=thread.id,
        pet_name=thread.pet.name,
        source=thread.source,
        reported_by=thread.reported_by,
        messages=[build_finder_message(message) for message in thread.messages],
    )


def build_account_export(user: User) -> AccountExportResponse:
    pet_ids = select(Pet.id).where(Pet.owner_id == user.id)
    qr_tags = select(QrTag).where(QrTag.pet_id.in_(pet_ids)).order_by(QrTag.created_at)
    photos = (
        select_schema_columns(Photo, PhotoResponse)
        .where(Photo.pet_id.in_(pet_ids))
        .order_by(Photo.pet_id, Photo.sort_index)
    )
    vet_info = select(VetInfo).where(VetInfo.pet_id.in_(pet_ids))
    vet_records = (
        select_schema_columns(VetRecord, VetRecordResponse)
        .where(VetRecord.pet_id.in_(pet_ids))
        .order_by(VetRecord.date)
    )
    lost_reports = (
        select(LostReport)
        .where(LostReport.pet_id.in_(pet_ids))
        .options(undefer(LostReport.sighting_count))
        .order_by(LostReport.opened_at)
    )
    threads = (
        select(Thread)
        .options(subqueryload(Thread.messages), subqueryload(Thread.abuse_reports))
        .order_by(Thread.created_at)
    )
    received_threads = threads.where(Thread.pet_id.in_(pet_ids)).options(
        selectinload(Thread.pet).undefer(Pet.is_owner_disabled)
    )
    sent_threads = threads.where(Thread.finder_user_id == user.id).options(joinedload(Thread.pet))

    return AccountExportResponse.model_validate(
        {
            "exported_at": get_current_time(),
            "account": user,
            "pets": list_pets(owner_id=user.id),
            "qr_tags": db.session.scalars(qr_tags).all(),
            "photos": fetch_dicts(photos),
            "vet_info": db.session.scalars(vet_info).all(),
            "vet_records": fetch_dicts(vet_records),
            "lost_reports": db.session.scalars(lost_reports).all(),
            "threads": db.session.scalars(received_threads).all(),
            "sent_threads": list(map(build_sent_thread, db.session.scalars(sent_threads))),
        }
    )
