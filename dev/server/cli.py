"""`flask --app dev.server.cli` runs the server's commands against the development database."""

from flask import Flask

from dev.server.application import create_development_app
from dev.server.database import load_database_url, prepare_database


def create_app() -> Flask:
    app = create_development_app(load_database_url())
    with app.app_context():
        prepare_database()
    return app
