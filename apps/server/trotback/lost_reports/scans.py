"""Tells the owner of a lost pet that its tag was scanned."""

from datetime import timedelta

from pydantic import BaseModel, Field
from sqlalchemy import func, select

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.errors import ScanRateLimitError
from trotback.lost_reports.models import LostReport, TagScan
from trotback.messaging.models import ThreadSource
from trotback.messaging.schemas import FINDER_TOKEN_PATTERN
from trotback.messaging.threads import lock_pet_threads
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_push
from trotback.pets.models import Pet
from trotback.public_profiles.codes import ActiveCode
from trotback.public_profiles.errors import InactiveCodeError
from trotback.rate_limits.client_address import get_client_address_key
from trotback.rate_limits.service import RateLimit, consume_rate_limit
from trotback.realtime.events import publish_pet_change
from trotback.tokens import hash_token

MIN_SCAN_ALERT_INTERVAL = timedelta(minutes=10)
SCANS_PER_ADDRESS = RateLimit("scans_per_address", 100, timedelta(days=1), ScanRateLimitError)


class TagScanHeader(BaseModel):
    x_finder_token: str | None = Field(None, pattern=FINDER_TOKEN_PATTERN)


def has_recent_scan_alert(pet: Pet) -> bool:
    sent_at = db.session.scalar(
        select(func.max(LostReport.last_scan_alert_at)).where(LostReport.pet_id == pet.id)
    )
    return sent_at is not None and get_current_time() - sent_at < MIN_SCAN_ALERT_INTERVAL


def build_scan_alert(pet: Pet) -> Notification:
    return Notification(
        category=NotificationCategory.MESSAGES,
        title=f"Someone scanned {pet.name}’s tag",
        body="We’ll tell you as soon as they send a message.",
        data={"type": "pet", "petId": str(pet.id)},
    )


def record_tag_scan(active_code: ActiveCode, finder_token: str) -> None:
    pet, report = active_code.pet, active_code.pet.lost_report
    if report is None or active_code.source != ThreadSource.TAG:
        return
    lock_pet_threads(pet.id, InactiveCodeError)
    scan_key = {"report_id": report.id, "finder_token_hash": hash_token(finder_token)}
    if db.session.get(TagScan, scan_key):
        return

    consume_rate_limit(SCANS_PER_ADDRESS, get_client_address_key())
    db.session.add(TagScan(**scan_key))
    report.scan_count = LostReport.scan_count + 1
    if not has_recent_scan_alert(pet):
        report.last_scan_alert_at = get_current_time()
        enqueue_push(build_scan_alert(pet), User.id == pet.owner_id)
    publish_pet_change(pet.id, user_id=pet.owner_id)
