import logging
from datetime import timedelta

from sqlalchemy import select

from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.photos.models import MediaDeletion

logger = logging.getLogger(__name__)

DELETION_BATCH_SIZE = 2000
RETRY_DELAY = timedelta(minutes=1)


def delete_scheduled_media() -> None:
    deletions = db.session.scalars(
        select(MediaDeletion)
        .where(MediaDeletion.due_at <= get_current_time())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for deletion in deletions:
        try:
            get_dependencies().media_store.delete_files(deletion.storage_key)
        except OSError:
            logger.exception("Cannot delete files of storage_key=%s", deletion.storage_key)
            deletion.due_at = get_current_time() + RETRY_DELAY
        else:
            db.session.delete(deletion)
    db.session.commit()
