"""Typed access to the settings and outside systems that `create_app` received."""

from dataclasses import dataclass

from flask import current_app

from trotback.notifications.mail_sender import MailSender
from trotback.notifications.push_sender import PushSender
from trotback.photos.media_store import MediaStore
from trotback.settings import Settings

EXTENSION_NAME = "trotback"


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    mail_sender: MailSender
    push_sender: PushSender
    media_store: MediaStore


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies


def get_settings() -> Settings:
    return get_dependencies().settings
