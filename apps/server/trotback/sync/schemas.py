from typing import Any

from trotback.schemas import RequestSchema, Timestamp


class EditRequest(RequestSchema):
    """Base class of a PATCH body that may have waited in the app's outbox."""

    edited_at: Timestamp

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, exclude={"edited_at"}, by_alias=False)
