from threading import Thread
from uuid import uuid4

from flask import Flask, request
from werkzeug.serving import make_server

DEFAULT_PROJECT = "@trotback/trotback"


def build_error_result(error_code):
    return {"status": "error", "message": error_code, "details": {"error": error_code}}


def build_rejection(code, **fields):
    return {"errors": [{"code": code, "message": code} | fields]}, 400


class FakeExpoServer:
    """A local HTTP server with the responses that Expo documents for its push API.

    Append `(body, status_code)` to `scripted_responses` to replace the next response, or None to
    leave one unchanged.
    """

    def __init__(self, port=0):
        self.messages = []
        self.authorization = None
        self.scripted_responses = []
        self.projects_by_token = {}
        self.receipts = {}
        self.receipt_requests = []
        app = Flask(__name__)
        app.before_request(self.pop_scripted_response)
        app.post("/push/send")(self.send_pushes)
        app.post("/push/getReceipts")(self.get_receipts)
        self.server = make_server("127.0.0.1", port, app, threaded=True)
        self.base_url = f"http://127.0.0.1:{self.server.port}/push"

    def __enter__(self):
        Thread(target=self.server.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *_):
        self.server.shutdown()
        self.server.server_close()

    def pop_scripted_response(self):
        return self.scripted_responses.pop(0) if self.scripted_responses else None

    def send_pushes(self):
        self.authorization = request.headers.get("Authorization")
        if len(request.json) > 100:
            return build_rejection("PUSH_TOO_MANY_NOTIFICATIONS")
        tokens_by_project = {}
        for message in request.json:
            project = self.projects_by_token.get(message["to"], DEFAULT_PROJECT)
            tokens_by_project.setdefault(project, []).append(message["to"])
        if len(tokens_by_project) > 1:
            return build_rejection("PUSH_TOO_MANY_EXPERIENCE_IDS", details=tokens_by_project)

        self.messages.extend(request.json)
        ticket_ids = [str(uuid4()) for _ in request.json]
        self.receipts.update({ticket_id: {"status": "ok"} for ticket_id in ticket_ids})
        return {"data": [{"status": "ok", "id": ticket_id} for ticket_id in ticket_ids]}

    def get_receipts(self):
        ticket_ids = request.json["ids"]
        if len(ticket_ids) > 1000:
            return build_rejection("PUSH_TOO_MANY_RECEIPTS")
        self.receipt_requests.append(ticket_ids)
        return {"data": {key: self.receipts[key] for key in ticket_ids if key in self.receipts}}
