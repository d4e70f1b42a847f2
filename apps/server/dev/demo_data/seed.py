from sqlalchemy import select

from dev.demo_data.lost_reports import create_demo_lost_reports
from dev.demo_data.pets import create_demo_pets
from dev.demo_data.photos import create_demo_galleries
from dev.demo_data.threads import create_demo_threads
from dev.demo_data.users import DEMO_NAMES_BY_EMAIL, create_demo_users
from dev.demo_data.vet import create_demo_vet_data
from trotback.accounts.models import User
from trotback.database import db
from trotback.pets.models import Pet


def seed_demo_data() -> None:
    """Fill a database that has no users."""
    if db.session.scalar(select(User).limit(1)):
        return
    users = create_demo_users()
    pets = create_demo_pets(users)
    create_demo_lost_reports(pets)
    create_demo_vet_data(pets)
    create_demo_galleries(pets)
    create_demo_threads(pets)
    db.session.commit()


def find_demo_tag_url() -> str | None:
    pet = db.session.scalar(
        select(Pet).join(User).where(User.email.in_(DEMO_NAMES_BY_EMAIL)).order_by(Pet.created_at)
    )
    return pet.tag.url if pet else None
