"""The worker job that warns about stale lost reports and then cancels them."""

from datetime import timedelta

from sqlalchemy import and_

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.lost_reports.models import LostReport, LostReportStatus
from trotback.lost_reports.processing import process_open_reports
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_email, enqueue_push
from trotback.pets.models import Pet

EXPIRY_WARNING_PERIOD = timedelta(days=3)


def notify_owner(pet: Pet, *, title: str, body: str) -> None:
    data = {"type": "pet", "petId": str(pet.id)}
    notification = Notification(NotificationCategory.REMINDERS, title, body, data)
    enqueue_push(notification, User.id == pet.owner_id)
    enqueue_email(notification, pet.owner_id)


def send_expiry_warning(report: LostReport) -> None:
    report.is_expiry_warning_sent = True
    notify_owner(
        report.pet,
        title=f"Is {report.pet.name} still missing?",
        body="Your report leaves Lost Nearby within 3 days. Open Trotback to renew it.",
    )


def cancel_report(report: LostReport) -> None:
    report.status = LostReportStatus.CANCELLED
    report.closed_at = get_current_time()
    notify_owner(
        report.pet,
        title=f"{report.pet.name}’s report has left Lost Nearby",
        body="The tag and posters still work. Open Trotback to renew the report.",
    )


def expire_stale_reports() -> None:
    now = get_current_time()
    process_open_reports(LostReport.expires_at < now, cancel_report)
    process_open_reports(
        and_(
            LostReport.expires_at <= now + EXPIRY_WARNING_PERIOD,
            ~LostReport.is_expiry_warning_sent,
        ),
        send_expiry_warning,
    )
