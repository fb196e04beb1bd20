"""The Socket.IO endpoint that carries deposit status changes."""

import structlog
from flask import Flask
from redis.backoff import ConstantBackoff
from redis.retry import Retry
from socketio import RedisManager, Server, exceptions  # type: ignore[import-untyped]
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from repbook.auth.errors import AuthError
from repbook.auth.models import AdvisorSession
from repbook.auth.tokens import authenticate_access_token
from repbook.clock import get_current_time
from repbook.database import db
from repbook.dependencies import Dependencies
from repbook.extensions import socketio

SESSION_CHECK_INTERVAL_SECONDS = 1
REDIS_RETRY_INTERVAL_SECONDS = 0.25
# A client sends nothing but its access token.
MAX_MESSAGE_BYTE_COUNT = 4096

logger = structlog.get_logger(__name__)


class SocketRegistry:
    """Admits this process's sockets, and disconnects each once its session has ended.

    It polls the database, so it sees a session end on any host, even while Redis is down.
    """

    def __init__(self, app: Flask, server: Server) -> None:
        self._app = app
        self._server = server
        self._session_ids_by_socket_id: dict[str, str] = {}
        self._is_polling = False

    def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        """Put the socket in the room that is named by the ID of its session."""
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            with self._app.app_context():
                session_id = authenticate_access_token(str(token), get_current_time()).id
        except AuthError as error:
            raise exceptions.ConnectionRefusedError(error.body.code) from error
        except SQLAlchemyError as error:
            # Any other exception gets no reply, and the app would wait instead of reconnecting.
            logger.error("database_unavailable", exc_info=error)
            raise exceptions.ConnectionRefusedError("database_unavailable") from error
        self._server.enter_room(socket_id, session_id)
        self._session_ids_by_socket_id[socket_id] = session_id
        if not self._is_polling:
            self._is_polling = True
            self._server.start_background_task(self._poll_sessions)

    def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._session_ids_by_socket_id.pop(socket_id, None)

    def _poll_sessions(self) -> None:
        while True:
            self._server.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                self._disconnect_ended_sessions()
            except SQLAlchemyError as error:
                logger.warning("socket_session_check_failed", error=type(error).__name__)

    def _disconnect_ended_sessions(self) -> None:
        session_ids_by_socket_id = self._session_ids_by_socket_id.copy()
        if not session_ids_by_socket_id:
            return
        statement = select(AdvisorSession.id).where(
            AdvisorSession.id.in_(session_ids_by_socket_id.values()),
            AdvisorSession.revoked_at.is_(None),
            AdvisorSession.expires_at > get_current_time(),
        )
        with self._app.app_context():
            open_session_ids = set(db.session.scalars(statement))
        for socket_id, session_id in session_ids_by_socket_id.items():
            if session_id not in open_session_ids:
                self._server.disconnect(socket_id, ignore_queue=True)


def init_sockets(app: Flask, dependencies: Dependencies) -> None:
    queue_url = dependencies.socket_message_queue_url
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=dependencies.socket_async_mode,
        client_manager=_create_redis_manager(queue_url) if queue_url else None,
        # A socket presents a token and no cookie, so a foreign page gains nothing by connecting.
        # An origin check would only refuse the app, since React Native also sends an Origin.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTE_COUNT,
        transports=["websocket"],
    )
    server = socketio.server  # type: ignore[attr-defined]  # The stubs omit `server`.
    registry = SocketRegistry(app, server)
    server.on("connect", registry.handle_connect)
    server.on("disconnect", registry.handle_disconnect)


def _create_redis_manager(url: str) -> RedisManager:
    """Return a message queue that retries at a short, fixed interval until Redis answers.

    By default a failed publish is dropped, and a subscriber backs off for up to a minute,
    during which it would miss the events that are redelivered after an outage.
    """
    retry = Retry(ConstantBackoff(REDIS_RETRY_INTERVAL_SECONDS), retries=-1)
    return RedisManager(url, channel="repbook:sockets", redis_options={"retry": retry})
