"""Run as a process: imports a positions file, and pauses before the first matching statement.

Arguments: the file's path and the statement's prefix. A line on standard input resumes it.
"""

import sys
from pathlib import Path

from sqlalchemy import event

from repbook.database import db
from repbook.imports.service import import_files
from repbook.wsgi import app

path, statement_prefix = sys.argv[1:]


def pause_before_statement(_connection, _cursor, statement, *_):
    if statement.startswith(statement_prefix):
        print("paused", flush=True)
        sys.stdin.readline()


with app.app_context():
    event.listen(db.engine, "before_cursor_execute", pause_before_statement)
    import_files({"positions": Path(path)})
