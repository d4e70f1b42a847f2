"""Prints the emails and pushes of the server and the worker, and lists them on a page."""

import json
from pathlib import Path
from typing import Any

from flask import Blueprint, abort, render_template, request
from flask.typing import ResponseReturnValue

from trotback.notifications.mail_sender import Mail
from trotback.notifications.push_sender import PushMessage


class Mailbox:
    """A JSON Lines file, so that the server and the worker share it."""

    def __init__(self, path: Path) -> None:
        self.path = path

    def append_entry(self, **entry: object) -> None:
        print("[{type}] to {recipient}: {title}".format(**entry), flush=True)
        with self.path.open("a") as file:
            file.write(json.dumps(entry) + "\n")

    def record_mail(self, mail: Mail) -> None:
        self.append_entry(
            type="email", recipient=mail.recipient, title=mail.subject, body=mail.body
        )

    def record_push(self, push: PushMessage) -> None:
        self.append_entry(
            type="push", recipient=push.push_token, title=push.title, body=push.body, data=push.data
        )

    def list_entries(self) -> list[dict[str, Any]]:
        """Return the entries, newest first."""
        lines = self.path.read_text().splitlines() if self.path.exists() else []
        return [json.loads(line) for line in reversed(lines)]


def create_mailbox_blueprint(mailbox: Mailbox) -> Blueprint:
    blueprint = Blueprint("mailbox", __name__, template_folder="templates")

    @blueprint.get("/dev/mailbox")
    def show_mailbox() -> ResponseReturnValue:
        # The server listens on the LAN, and the entries hold sign-in codes.
        if request.remote_addr != "127.0.0.1":
            abort(404)
        if "text/html" in request.accept_mimetypes.values():
            return render_template("mailbox.html", entries=mailbox.list_entries())
        return mailbox.list_entries()

    return blueprint
