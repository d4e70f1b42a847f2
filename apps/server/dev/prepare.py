"""Creates, migrates and seeds the development database, then prints the addresses and logins."""

import argparse

from sqlalchemy import select

from dev.databases import prepare_database
from dev.demo_data.seed import find_demo_tag_url, seed_demo_data
from dev.demo_data.users import DEMO_NAMES_BY_EMAIL, DEMO_PASSWORD
from dev.wsgi import app, settings
from trotback.database import db
from trotback.geocoding.importer import import_places
from trotback.geocoding.models import Town

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--country", action="append", default=[], help="import only these places")
country_codes = tuple(parser.parse_args().country)

settings.media_directory.mkdir(parents=True, exist_ok=True)
settings.data_directory.mkdir(parents=True, exist_ok=True)
prepare_database(settings.sqlalchemy_url)
with app.app_context():
    if db.session.scalar(select(Town.id).limit(1)) is None:
        print("Importing towns and postcodes (first start only)", flush=True)
        import_places(country_codes)
        db.session.commit()
    seed_demo_data()
    print(f"""
  Browser preview  {settings.preview_url}/?location=leeds (omit the query for your own location)
  Server           {settings.public_base_url}
  Mailbox          http://localhost:{settings.port}/dev/mailbox
  Demo tag         {find_demo_tag_url() or "none: the demo pets were deleted"}
  Demo logins      {" or ".join(DEMO_NAMES_BY_EMAIL)}, password {DEMO_PASSWORD}
""")
