"""Flask extension instances; `create_app` binds them to the application."""

from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO

from repbook.smtp import StrictMail

compress = Compress()
jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = StrictMail()
migrate = Migrate()
socketio = SocketIO()
