"""Relays events from PostgreSQL to the sockets of this process."""

import logging
import time

import psycopg
from flask import Flask
from flask_socketio import SocketIO

from trotback.dependencies import get_settings
from trotback.realtime.events import CHANNEL_NAME, Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


def dispatch_event(socketio: SocketIO, event: Event) -> None:
    if event.name != "session_ended":
        socketio.emit(event.name, event.payload, to=event.room)
        return
    server = socketio.server
    for socket_id, _ in list(server.manager.get_participants("/", event.room)):
        server.disconnect(socket_id)


def relay_events(socketio: SocketIO, database_url: str) -> None:
    while True:
        try:
            with psycopg.connect(database_url, autocommit=True, keepalives_idle=30) as connection:
                connection.execute(f"LISTEN {CHANNEL_NAME}")
                # Events published while no connection listened are lost, so clients refetch.
                socketio.emit("resync")
                for notification in connection.notifies():
                    dispatch_event(socketio, Event.model_validate_json(notification.payload))
        except Exception:
            logger.exception("Event relay failed; reconnecting in %d s", RECONNECT_DELAY_SECONDS)
            time.sleep(RECONNECT_DELAY_SECONDS)


def start_event_relay(app: Flask) -> None:
    socketio: SocketIO = app.extensions["socketio"]
    with app.app_context():
        socketio.start_background_task(relay_events, socketio, get_settings().database_url)
