from datetime import timedelta

from trotback.clock import get_current_time


def build_edit_body(minutes_ago=0, **fields):
    return {"editedAt": (get_current_time() - timedelta(minutes=minutes_ago)).isoformat()} | fields
