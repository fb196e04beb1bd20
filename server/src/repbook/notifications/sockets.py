"""The Socket.IO endpoint that carries deposit status changes."""

from flask import Flask

from repbook.dependencies import Dependencies
from repbook.extensions import socketio


def init_sockets(app: Flask, dependencies: Dependencies) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=dependencies.socket_async_mode,
        message_queue=dependencies.socket_message_queue_url,
        transports=["websocket"],
    )
