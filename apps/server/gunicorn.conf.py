"""gunicorn settings. Override them with command-line options or GUNICORN_CMD_ARGS."""

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from trotback.operations.gunicorn_logs import configure_gunicorn_logging

bind = "127.0.0.1:8000"
worker_class = "gevent"
workers = 2
# Each open app holds one WebSocket.
worker_connections = 5000
graceful_timeout = 10
# The socket needs a writable home directory, and two servers would share its path.
control_socket_disable = True


def on_starting(server: Arbiter) -> None:
    configure_gunicorn_logging()


def post_fork(server: Arbiter, worker: Worker) -> None:
    # A reload replaces the log handler, and forks the new workers before calling on_reload.
    configure_gunicorn_logging()


on_reload = on_starting


def post_worker_init(worker: Worker) -> None:
    # Imported here because gevent must patch the standard library before psycopg loads.
    from trotback.realtime.relay import start_event_relay

    start_event_relay(worker.wsgi)
