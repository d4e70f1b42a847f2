"""Development entry point: the production app with fake mail and push senders."""

import logging

from flask_cors import CORS

from dev.fakes import FakeMailSender, FakePushSender
from dev.mailbox import Mailbox, create_mailbox_blueprint
from dev.settings import DevSettings
from trotback.app import create_app
from trotback.photos.media_store import DiskMediaStore

logging.basicConfig(level=logging.ERROR)
settings = DevSettings()
mailbox = Mailbox(settings.data_directory / "mailbox.jsonl")
app = create_app(
    settings,
    mail_sender=FakeMailSender(mailbox.record_mail),
    push_sender=FakePushSender(mailbox.record_push),
    media_store=DiskMediaStore(settings.media_directory),
)
app.register_blueprint(create_mailbox_blueprint(mailbox))
CORS(app, origins=[settings.preview_url], expose_headers=["Retry-After"], max_age=3600)
