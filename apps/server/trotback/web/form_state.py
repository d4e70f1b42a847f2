"""Parses a submitted HTML form, and holds its values and errors when it is refused."""

import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Self
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from flask import request
from pydantic import ValidationError

from trotback.errors import ApiError
from trotback.schemas import RequestSchema

# Pydantic error type -> text for the visitor. Other types have readable messages already.
ERROR_MESSAGES = {
    "string_too_long": "Keep this to {max_length} characters",
    "string_pattern_mismatch": "Remove any unusual characters",
}


@dataclass(frozen=True)
class FormState:
    """An empty form by default, or a refused submission with its errors."""

    values: Mapping[str, str] = field(default_factory=dict)
    # Field name, or "form" -> text for the visitor.
    errors: Mapping[str, str] = field(default_factory=dict)
    status_code: int = 200
    headers: Mapping[str, str] = field(default_factory=dict)
    id: UUID = field(default_factory=uuid4)

    @classmethod
    def from_validation_error(cls, error: ValidationError, *, missing_field_message: str) -> Self:
        templates = ERROR_MESSAGES | {"missing": missing_field_message}
        errors = {}
        for item in error.errors():
            field_name = str(item["loc"][0]) if item["loc"] else "form"
            template = templates.get(item["type"])
            errors[field_name] = template.format(**item.get("ctx", {})) if template else item["msg"]
        return cls(request.form, errors, status_code=422)

    @classmethod
    def from_api_error(cls, error: ApiError) -> Self:
        errors = {error.field_name or "form": error.user_message}
        return cls(request.form, errors, error.status_code, error.headers)


def read_submitted_fields(schema: type[RequestSchema]) -> dict[str, object]:
    """Return the non-blank form fields that `schema` declares, with an `id` for the new row."""
    field_names = {info.alias for info in schema.model_fields.values()}
    fields = {
        # Browsers submit a line break as CRLF, but count it as one character.
        name: value.replace("\r\n", "\n")
        for name, value in request.form.items()
        if name in field_names and value.strip()
    }
    # A repeated submission is a replay, but new text in a form reached with Back is not.
    submission = json.dumps([request.path, sorted(request.form.items())])
    return {**fields, "id": uuid5(NAMESPACE_URL, submission)}
