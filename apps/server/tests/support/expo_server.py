from threading import Thread
from uuid import uuid4

from flask import Flask, request
from werkzeug.serving import make_server


class FakeExpoServer:
    """A local HTTP server with the responses that Expo documents for its push API.

    Append `(body, status_code)` to `scripted_responses` to replace the next response.
    """

    def __init__(self):
        self.messages = []
        self.authorization = None
        self.scripted_responses = []
        app = Flask(__name__)
        app.post("/push/send")(self.send_pushes)
        self.server = make_server("127.0.0.1", 0, app, threaded=True)
        self.base_url = f"http://127.0.0.1:{self.server.port}/push"

    def __enter__(self):
        Thread(target=self.server.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *_):
        self.server.shutdown()

    def send_pushes(self):
        self.authorization = request.headers.get("Authorization")
        if self.scripted_responses:
            return self.scripted_responses.pop(0)
        self.messages.extend(request.json)
        return {"data": [{"status": "ok", "id": str(uuid4())} for _ in request.json]}
