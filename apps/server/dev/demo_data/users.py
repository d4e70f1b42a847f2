from trotback.accounts.models import User
from trotback.auth.passwords import hash_password
from trotback.database import db
from trotback.geocoding.service import find_area_label

DEMO_NAMES_BY_EMAIL = {"alex@example.com": "Alex", "priya@example.com": "Priya"}
DEMO_PASSWORD = "walkies-at-noon"
HOME_LAT, HOME_LNG = 53.82, -1.58


def create_demo_users() -> dict[str, User]:
    """Return the users by display name."""
    password_hash = hash_password(DEMO_PASSWORD)
    users = {
        name: User(
            email=email,
            display_name=name,
            password_hash=password_hash,
            lost_alerts_enabled=True,
            home_lat=HOME_LAT,
            home_lng=HOME_LNG,
            home_area_label=find_area_label(HOME_LAT, HOME_LNG),
        )
        for email, name in DEMO_NAMES_BY_EMAIL.items()
    }
    db.session.add_all(users.values())
    db.session.flush()
    return users
