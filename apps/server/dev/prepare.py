"""Creates, migrates and seeds the development database, then prints the addresses and logins."""

from dev.databases import prepare_database
from dev.demo_data.seed import find_demo_tag_url, seed_demo_data
from dev.demo_data.users import DEMO_NAMES_BY_EMAIL, DEMO_PASSWORD
from dev.wsgi import app, settings

settings.media_directory.mkdir(parents=True, exist_ok=True)
settings.data_directory.mkdir(parents=True, exist_ok=True)
prepare_database(settings.sqlalchemy_url)
with app.app_context():
    seed_demo_data()
    print(f"""
  Browser preview  {settings.preview_url}
  Server           {settings.public_base_url}
  Mailbox          http://localhost:{settings.port}/dev/mailbox
  Demo tag         {find_demo_tag_url() or "none: the demo pets were deleted"}
  Demo logins      {" or ".join(DEMO_NAMES_BY_EMAIL)}, password {DEMO_PASSWORD}
""")
