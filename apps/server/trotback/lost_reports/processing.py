"""The loop that the lost report jobs share."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, select

from trotback.database import db
from trotback.lost_reports.models import LostReport, LostReportStatus
from trotback.realtime.events import publish_pet_change


def process_open_reports(
    condition: ColumnElement[bool], process_report: Callable[[LostReport], None]
) -> None:
    """Process each matching report in its own transaction.

    `process_report` must make `condition` false for the report. The pet's row is locked too, as
    in the owner's requests, and a report that one of them holds is left for the next run.
    """
    statement = (
        select(LostReport)
        .join(LostReport.pet)
        .where(LostReport.status == LostReportStatus.OPEN, condition)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while report := db.session.scalar(statement):
        process_report(report)
        publish_pet_change(report.pet_id, user_id=report.pet.owner_id)
        db.session.commit()
        db.session.expire(report)
