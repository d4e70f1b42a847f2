from collections.abc import Callable
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import Response
from flask.typing import RouteCallable
from pydantic import BaseModel

View = Callable[..., object]


def serialize_view_result(view: View, schema: type[BaseModel], status_code: int) -> View:
    """Let Pydantic write the JSON. APIFlask would build a dict first and then encode that."""

    @wraps(view)
    def build_response(**arguments: object) -> Response:
        body = schema.model_validate(view(**arguments)).model_dump_json(by_alias=True)
        return Response(body, status_code, content_type="application/json")

    return build_response


class JsonBlueprint(APIBlueprint):
    def output(  # type: ignore[override]
        self, schema: Any, status_code: int = 200
    ) -> Callable[[View], RouteCallable]:
        """Document the response, and convert the view's result to it. `{}` means no body."""
        document_response: Callable[[Any], Any] = super().output(schema, status_code)
        if schema == {}:
            return document_response
        return lambda view: document_response(serialize_view_result(view, schema, status_code))
