"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

from trotback.schemas import ErrorResponse

# APIFlask registers a nested schema once per parent, as "Parent.Child".
NESTED_SCHEMA_REFERENCE = re.compile(r"(#/components/schemas/)\w+\.")
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    merged: dict[str, Any] = json.loads(NESTED_SCHEMA_REFERENCE.sub(r"\1", json.dumps(document)))
    schemas = merged["components"]["schemas"]
    merged["components"]["schemas"] = {name.split(".")[-1]: schemas[name] for name in schemas}
    return merged


def complete_document(document: dict[str, Any]) -> dict[str, Any]:
    document = merge_nested_schemas(document)
    document["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    document["security"] = [{"sessionToken": []}, {}]
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            for parameter in operation["parameters"]:
                if parameter["name"].endswith("_id"):
                    parameter["schema"]["format"] = "uuid"
    return document


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"sessionToken": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(complete_document)  # type: ignore[arg-type]
