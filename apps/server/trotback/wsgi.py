"""Production entry point: `gunicorn trotback.wsgi:app`."""

from trotback.app import create_app
from trotback.database import check_database_connection
from trotback.logs import configure_logging
from trotback.notifications.expo_push_sender import ExpoPushSender
from trotback.notifications.smtp_mail_sender import SmtpMailSender
from trotback.photos.media_store import DiskMediaStore
from trotback.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
check_database_connection(settings.sqlalchemy_url)
app = create_app(
    settings,
    mail_sender=SmtpMailSender(settings),
    push_sender=ExpoPushSender(settings),
    media_store=DiskMediaStore(settings.media_directory),
)
