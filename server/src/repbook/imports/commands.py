"""The `import` commands."""

from flask.cli import AppGroup

import_group = AppGroup("import", help="Load back-office files.")
