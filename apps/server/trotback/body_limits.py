from flask import Flask, request

MAX_BODY_BYTES = 64 * 1024


def reject_oversized_chunked_body() -> None:
    """Answer 413 where Werkzeug would truncate a chunked body at the limit and parse the rest.

    The multipart parser streams its input, and answers 413 by itself.
    """
    if "Transfer-Encoding" in request.headers and request.mimetype != "multipart/form-data":
        request.get_data()
        # Raises RequestEntityTooLarge if get_data stopped at the limit.
        request.stream.read(1)


def register_body_limits(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.before_request(reject_oversized_chunked_body)
