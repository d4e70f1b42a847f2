from datetime import timedelta
from uuid import uuid4

from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.schemas import LostReportCreateRequest
from trotback.lost_reports.service import open_lost_report
from trotback.pets.models import Pet

LEEDS_POSITIONS_BY_AREA = {
    "Headingley": {"lat": 53.8194, "lng": -1.5804},
    "Hyde Park": {"lat": 53.8118, "lng": -1.5655},
    "Chapel Allerton": {"lat": 53.8291, "lng": -1.5378},
    "Pudsey": {"lat": 53.7957, "lng": -1.6613},
}


def create_demo_report(pet: Pet, area: str, elapsed_time: timedelta, description: str) -> None:
    body = {
        "id": uuid4(),
        "radiusKm": 10,
        "lastSeenAt": get_current_time() - elapsed_time,
        "description": description,
        **LEEDS_POSITIONS_BY_AREA[area],
    }
    report = open_lost_report(pet, LostReportCreateRequest.model_validate(body))
    report.area_label = area
    report.opened_at = report.last_seen_at
    db.session.flush()


def create_demo_lost_reports(pets: dict[str, Pet]) -> None:
    create_demo_report(
        pets["Mango"],
        "Headingley",
        timedelta(hours=3),
        "Slipped out of the back door. Shy, please don’t chase her.",
    )
    create_demo_report(
        pets["Rufus"],
        "Hyde Park",
        timedelta(minutes=40),
        "Ran off after a squirrel. Red collar, comes to his name.",
    )
    create_demo_report(
        pets["Rio"], "Chapel Allerton", timedelta(hours=5), "Flew out of a window. Whistles back."
    )
    create_demo_report(
        pets["Pepper"], "Pudsey", timedelta(days=3), "Bolted at a loud noise. Please check sheds."
    )
