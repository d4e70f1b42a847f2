"""Collects all of a user's records."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload, undefer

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
from trotback.tags.models import QrTag
from trotback.vet.models import VetInfo, VetRecord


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
    photos = select(Photo).where(Photo.pet_id.in_(pet_ids)).order_by(Photo.pet_id, Photo.sort_index)
    vet_info = select(VetInfo).where(VetInfo.pet_id.in_(pet_ids))
    vet_records = select(VetRecord).where(VetRecord.pet_id.in_(pet_ids)).order_by(VetRecord.date)
    lost_reports = (
        select(LostReport)
        .where(LostReport.pet_id.in_(pet_ids))
        .options(undefer(LostReport.sighting_count))
        .order_by(LostReport.opened_at)
    )
    threads = (
        select(Thread)
        .options(selectinload(Thread.messages), selectinload(Thread.abuse_reports))
        .options(joinedload(Thread.pet).undefer(Pet.is_owner_disabled))
        .order_by(Thread.created_at)
    )
    received_threads = threads.where(Thread.pet_id.in_(pet_ids))
    sent_threads = threads.where(Thread.finder_user_id == user.id)

    return AccountExportResponse.model_validate(
        {
            "exported_at": get_current_time(),
            "account": user,
            "pets": list_pets(owner_id=user.id),
            "qr_tags": db.session.scalars(qr_tags).all(),
            "photos": db.session.scalars(photos).all(),
            "vet_info": db.session.scalars(vet_info).all(),
            "vet_records": db.session.scalars(vet_records).all(),
            "lost_reports": db.session.scalars(lost_reports).all(),
            "threads": db.session.scalars(received_threads).all(),
            "sent_threads": list(map(build_sent_thread, db.session.scalars(sent_threads))),
        }
    )
