"""The application factory."""

from apiflask import APIFlask
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from trotback.auth.current_session import register_authentication
from trotback.blueprints import BLUEPRINTS
from trotback.body_limits import register_body_limits
from trotback.database import AUTOCOMMIT_BIND_KEY, AUTOCOMMIT_ENGINE_OPTIONS, ENGINE_OPTIONS, db
from trotback.dependencies import EXTENSION_NAME, Dependencies
from trotback.error_handlers import register_error_handlers
from trotback.logs import register_request_logging
from trotback.notifications.mail_sender import MailSender
from trotback.notifications.push_sender import PushSender
from trotback.openapi import configure_openapi
from trotback.photos.media_store import MediaStore
from trotback.realtime.sockets import register_socket_server
from trotback.settings import Settings
from trotback.web.security_headers import add_security_headers
from trotback.web.templating import configure_templates


def create_app(
    settings: Settings, mail_sender: MailSender, push_sender: PushSender, media_store: MediaStore
) -> APIFlask:
    app = APIFlask(
        "trotback",
        title="Trotback API",
        version="1.0.0",
        enable_openapi=False,
        static_folder="web/static",
        template_folder="web/templates",
    )
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        SQLALCHEMY_BINDS={
            AUTOCOMMIT_BIND_KEY: {"url": settings.sqlalchemy_url, **AUTOCOMMIT_ENGINE_OPTIONS}
        },
        # The default levels take up to three times as long, and save at most 15% of the bytes.
        COMPRESS_LEVEL=1,
        COMPRESS_BR_LEVEL=1,
        COMPRESS_ZSTD_LEVEL=1,
        # Pages and JSON have no ETag, so no request for them is conditional.
        COMPRESS_MIMETYPES=["text/html", "application/json"],
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    app.extensions[EXTENSION_NAME] = Dependencies(settings, mail_sender, push_sender, media_store)

    db.init_app(app)
    register_authentication(app)
    Compress(app)
    configure_openapi(app)
    configure_templates(app)
    register_request_logging(app)
    register_body_limits(app)
    register_error_handlers(app)
    register_socket_server(app)
    app.after_request(add_security_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
