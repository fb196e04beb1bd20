"""Production entry for gunicorn and the `flask` CLI."""

from repbook.production import create_production_app

app = create_production_app()
