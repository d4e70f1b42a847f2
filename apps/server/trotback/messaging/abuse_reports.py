from sqlalchemy import delete

from trotback.database import db
from trotback.messaging.models import ParticipantRole, Thread, ThreadAbuseReport
from trotback.messaging.notifications import publish_to_participants
from trotback.messaging.threads import lock_pet_threads


def create_abuse_report(thread: Thread, reporter_role: ParticipantRole) -> ThreadAbuseReport:
    lock_pet_threads(thread.pet_id)
    if report := db.session.get(ThreadAbuseReport, (thread.id, reporter_role)):
        return report
    report = ThreadAbuseReport(thread_id=thread.id, reporter_role=reporter_role)
    db.session.add(report)
    publish_to_participants(thread)
    return report


def delete_abuse_report(thread: Thread, reporter_role: ParticipantRole) -> None:
    lock_pet_threads(thread.pet_id)
    db.session.execute(
        delete(ThreadAbuseReport).filter_by(thread_id=thread.id, reporter_role=reporter_role)
    )
    publish_to_participants(thread)
