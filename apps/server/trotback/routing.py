from collections.abc import Callable
from typing import Any

from apiflask import APIBlueprint
from flask.typing import RouteCallable


class JsonBlueprint(APIBlueprint):
    """An APIBlueprint whose `output` tells mypy that it converts any result to a response."""

    def output(  # type: ignore[override]
        self, schema: Any, status_code: int = 200
    ) -> Callable[[Callable[..., object]], RouteCallable]:
        decorator: Callable[[Any], Any] = super().output(schema, status_code)
        return decorator
