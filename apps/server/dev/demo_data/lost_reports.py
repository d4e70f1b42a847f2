from datetime import timedelta
from uuid import uuid4

from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.schemas import LostReportCreateRequest
from trotback.lost_reports.service import open_lost_report
from trotback.pets.models import Pet

# Pet name, position in Leeds, time since the pet was last seen, description.
DEMO_REPORTS = [
    (
        "Mango",
        (53.8194, -1.5804),
        timedelta(hours=3),
        "Slipped out of the back door. Shy, please don’t chase her.",
    ),
    (
        "Rufus",
        (53.8118, -1.5655),
        timedelta(minutes=40),
        "Ran off after a squirrel in the park. Red collar, comes to his name.",
    ),
    ("Rio", (53.8291, -1.5378), timedelta(hours=5), "Flew out of a window. Whistles back."),
    (
        "Pepper",
        (53.7957, -1.6613),
        timedelta(days=3),
        "Bolted at a loud noise. Please check sheds and garages.",
    ),
]


def create_demo_lost_reports(pets: dict[str, Pet]) -> None:
    for pet_name, (lat, lng), elapsed_time, description in DEMO_REPORTS:
        body = {
            "id": uuid4(),
            "lat": lat,
            "lng": lng,
            "radiusKm": 10,
            "lastSeenAt": get_current_time() - elapsed_time,
            "description": description,
        }
        open_lost_report(pets[pet_name], LostReportCreateRequest.model_validate(body))
    db.session.flush()
