"""The production application, for gunicorn and the `flask` commands."""

from deskline.production.app import create_production_app

app = create_production_app()
