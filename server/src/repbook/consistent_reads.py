"""One database snapshot per request, for the routes that read imported data."""

from flask_openapi3.blueprint import APIBlueprint

from repbook.auth.guard import create_advisor_blueprint
from repbook.database import db


def create_client_data_blueprint(name: str) -> APIBlueprint:
    """Return an advisor blueprint whose routes each read from one database snapshot.

    Under READ COMMITTED, an import that commits between two statements would give a response
    that mixes both states, or a body that does not match its ETag.
    """
    blueprint = create_advisor_blueprint(name)
    blueprint.before_request(begin_consistent_read)
    return blueprint


def begin_consistent_read() -> None:
    """Start a REPEATABLE READ transaction. It lasts until the audit event is committed."""
    # The isolation level cannot change within the transaction that authenticated the request.
    db.session.commit()
    # One round trip, for one transaction. SQLAlchemy's `isolation_level` option takes four, and
    # raises the driver's own exception if the connection is lost during them.
    db.session.connection().exec_driver_sql("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
