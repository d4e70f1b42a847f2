"""The worker job that alerts the users who live near a lost report."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, Float, Text, and_, any_, exists, literal, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY, insert

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.geocoding.geometry import build_bounding_box_filter, build_distance_km_expression
from trotback.geocoding.schemas import RadiusKm
from trotback.lost_reports.models import LostAlert, LostReport
from trotback.lost_reports.processing import process_open_reports
from trotback.notifications.models import NotificationCategory, PushToken
from trotback.notifications.outbox import Notification, enqueue_push
from trotback.pets.models import Species

MIN_ALERT_INTERVAL = timedelta(days=1)


def build_recipient_filter(report: LostReport) -> ColumnElement[bool]:
    home_lat, home_lng = type_coerce(User.home_lat, Float), type_coerce(User.home_lng, Float)
    positions = (home_lat, home_lng, report.public_lat, report.public_lng)
    return and_(
        User.lost_alerts_enabled,
        User.notifications_enabled,
        User.id != report.pet.owner_id,
        build_bounding_box_filter(*positions, max(RadiusKm)),
        build_distance_km_expression(*positions) <= User.alert_radius_km,
        exists().where(PushToken.user_id == User.id),
    )


def record_recipients(report: LostReport) -> Sequence[str]:
    """Return the ids of the users to alert: each once per report, and once per pet a day."""
    now = get_current_time()
    rows = (
        select(User.id, literal(report.pet_id), literal(now))
        .where(build_recipient_filter(report))
        # Skips a user whose account is being deleted, instead of failing the foreign key.
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    return db.session.scalars(
        insert(LostAlert)
        .from_select(["user_id", "pet_id", "sent_at"], rows)
        .on_conflict_do_update(
            index_elements=["pet_id", "user_id"],
            set_={"sent_at": now},
            where=LostAlert.sent_at < min(report.opened_at, now - MIN_ALERT_INTERVAL),
        )
        .returning(LostAlert.user_id)
    ).all()


def build_lost_alert(report: LostReport) -> Notification:
    pet = report.pet
    species_name = "pet" if pet.species == Species.OTHER else pet.species
    return Notification(
        category=NotificationCategory.LOST_ALERTS,
        title=f"Lost {species_name} near {report.area_label or 'you'}",
        body=f"Have you seen {pet.name}? Tap to take a look.",
        data={"type": "lost_alert", "code": report.public_code},
    )


def enqueue_report_alerts(report: LostReport) -> None:
    user_ids = record_recipients(report)
    enqueue_push(build_lost_alert(report), User.id == any_(literal(user_ids, ARRAY(Text))))
    report.alerted_count += len(user_ids)
    report.has_pending_alerts = False


def enqueue_lost_alerts() -> None:
    process_open_reports(LostReport.has_pending_alerts.expression, enqueue_report_alerts)
