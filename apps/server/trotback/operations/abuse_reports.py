"""Collects thread and profile abuse reports for the operator."""

from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from trotback.database import db
from trotback.messaging.models import Thread, ThreadAbuseReport
from trotback.pets.models import Pet
from trotback.profile_reports.models import ProfileAbuseReport
from trotback.tags.codes import build_public_url

EXCERPT_MESSAGE_COUNT = 10


def list_thread_reports(since: datetime) -> list[dict[str, Any]]:
    rows = db.session.execute(
        select(ThreadAbuseReport, Thread)
        .join_from(ThreadAbuseReport, Thread)
        .where(ThreadAbuseReport.created_at >= since)
        .options(joinedload(Thread.pet), selectinload(Thread.messages))
    )
    return [
        {
            "type": "thread",
            "reported_at": report.created_at,
            "reporter_role": report.reporter_role,
            "pet_name": thread.pet.name,
            "owner_id": thread.pet.owner_id,
            "finder_user_id": thread.finder_user_id,
            "latest_messages": [
                f"{message.sender_role}: {message.body}"
                for message in thread.messages[-EXCERPT_MESSAGE_COUNT:]
            ],
        }
        for report, thread in rows
    ]


def list_profile_reports(since: datetime) -> list[dict[str, Any]]:
    rows = db.session.execute(
        select(ProfileAbuseReport, Pet)
        .join_from(ProfileAbuseReport, Pet)
        .where(ProfileAbuseReport.created_at >= since)
    )
    return [
        {
            "type": "profile",
            "reported_at": report.created_at,
            "reason": report.reason,
            "details": report.details,
            "pet_name": pet.name,
            "owner_id": pet.owner_id,
            "url": build_public_url(report.public_code),
        }
        for report, pet in rows
    ]


def collect_abuse_reports(since: datetime) -> list[dict[str, Any]]:
    """Return the reports of both types, oldest first."""
    reports = list_thread_reports(since) + list_profile_reports(since)
    return sorted(reports, key=lambda report: report["reported_at"])
