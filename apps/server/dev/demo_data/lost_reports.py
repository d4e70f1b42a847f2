from datetime import timedelta
from uuid import uuid4

from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.schemas import LostReportCreateRequest
from trotback.lost_reports.service import open_lost_report
from trotback.pets.models import Pet


def create_demo_report(
    pet: Pet, *, lat: float, lng: float, elapsed_time: timedelta, description: str
) -> None:
    body = {
        "id": uuid4(),
        "lat": lat,
        "lng": lng,
        "radiusKm": 10,
        "lastSeenAt": get_current_time() - elapsed_time,
        "description": description,
    }
    report = open_lost_report(pet, LostReportCreateRequest.model_validate(body))
    report.opened_at = report.last_seen_at
    db.session.flush()


def create_demo_lost_reports(pets: dict[str, Pet]) -> None:
    """Report four pets as lost in and around Leeds."""
    create_demo_report(
        pets["Mango"],
        lat=53.8194,
        lng=-1.5804,
        elapsed_time=timedelta(hours=3),
        description="Slipped out of the back door. Shy, please don’t chase her.",
    )
    create_demo_report(
        pets["Rufus"],
        lat=53.8118,
        lng=-1.5655,
        elapsed_time=timedelta(minutes=40),
        description="Ran off after a squirrel. Red collar, comes to his name.",
    )
    create_demo_report(
        pets["Rio"],
        lat=53.8392,
        lng=-1.6318,
        elapsed_time=timedelta(hours=5),
        description="Flew out of a window. Whistles back.",
    )
    create_demo_report(
        pets["Pepper"],
        lat=53.7957,
        lng=-1.6613,
        elapsed_time=timedelta(days=3),
        description="Bolted at a loud noise. Please check sheds.",
    )
