"""The Socket.IO server. A client's session selects its rooms."""

import logging

from flask import Flask
from flask_socketio import SocketIO, join_room

from trotback.auth.sessions import find_session
from trotback.realtime.events import get_session_room, get_user_room

# Clients send only the handshake with their token.
MAX_PACKET_BYTES = 4096


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(get_user_room(session.user_id))
    join_room(get_session_room(session.id))
    return True


def register_socket_server(app: Flask) -> None:
    socketio = SocketIO(
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions across gunicorn workers.
        transports=["websocket"],
        # The token authenticates a socket, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
        # Without these, each library adds a handler that bypasses RedactingJsonFormatter.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    socketio.on_event("connect", accept_connection)
