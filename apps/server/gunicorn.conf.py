"""gunicorn settings. Override them with command-line options or GUNICORN_CMD_ARGS."""

import gc

from gunicorn.workers.base import Worker

bind = "127.0.0.1:8000"
worker_class = "gevent"
workers = 2
# Each open app holds one WebSocket.
worker_connections = 5000
graceful_timeout = 10
# Longer than clients keep an idle connection, so that none is closed just as it is reused.
keepalive = 75
# The socket needs a writable home directory, and two servers would share its path.
control_socket_disable = True
logger_class = "trotback.operations.gunicorn_logs.RedactingLogger"


def post_worker_init(worker: Worker) -> None:
    # Imported here because gevent must patch the standard library before psycopg loads.
    from trotback.realtime.relay import start_event_relay

    start_event_relay(worker.wsgi)
    # The loaded modules live as long as the worker, so garbage collections need not scan them.
    gc.freeze()
