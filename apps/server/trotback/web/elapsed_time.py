from datetime import datetime, timedelta

from trotback.clock import get_current_time

UNIT_DURATIONS = {
    "day": timedelta(days=1),
    "hour": timedelta(hours=1),
    "minute": timedelta(minutes=1),
}


def format_time_ago(timestamp: datetime) -> str:
    """Return the time since `timestamp` in its largest whole unit, as in "3 hours ago"."""
    elapsed_time = get_current_time() - timestamp
    for unit_name, unit_duration in UNIT_DURATIONS.items():
        unit_count = elapsed_time // unit_duration
        if unit_count >= 1:
            return f"{unit_count} {unit_name}{'s' if unit_count > 1 else ''} ago"
    return "just now"
