from datetime import UTC, datetime


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Match the precision of JavaScript's Date, so that clients compare timestamps exactly."""
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return datetime.now(UTC)
