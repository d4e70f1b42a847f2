"""Prints the OpenAPI document of the routes. Needs no database."""

import json

from dev.wsgi import app

with app.app_context():
    print(json.dumps(app.spec, indent=2, sort_keys=True, ensure_ascii=False))
