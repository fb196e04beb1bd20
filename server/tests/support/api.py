"""Test clients for the HTTP API."""

from flask.testing import FlaskClient

from repbook.auth.sessions import issue_access_token, start_session
from repbook.clock import get_current_time
from repbook.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_signed_in_client(app, advisor):
    """Return a test client that sends the access token of a new session of `advisor`."""
    session = start_session(advisor, get_current_time())
    db.session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_access_token(session)}"
    return client
