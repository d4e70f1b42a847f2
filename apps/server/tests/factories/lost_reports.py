from uuid import uuid4

from tests.factories.pets import create_pet
from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.models import LocationSource, LostReport, LostReportStatus
from trotback.pets.models import PetStatus


def build_report_body(**fields):
    return {"id": str(uuid4()), "lat": 53.8194, "lng": -1.5804, "radiusKm": 10} | fields


def report_pet_lost(client, pet, **fields):
    return client.post(f"/pets/{pet.id}/lost-reports", json=build_report_body(**fields))


def create_lost_report(pet=None, lat=53.8194, lng=-1.5804, **columns):
    pet = pet or create_pet()
    defaults = {
        "id": uuid4(),
        "last_seen_at": get_current_time(),
        "public_lat": round(lat, 2),
        "public_lng": round(lng, 2),
        "location_source": LocationSource.DEVICE,
        "area_label": "Headingley",
        "radius_km": 10,
    }
    report = LostReport(pet_id=pet.id, species=pet.species, lat=lat, lng=lng, **defaults | columns)
    if report.status != LostReportStatus.RESOLVED:
        pet.status = PetStatus.LOST
    db.session.add(report)
    db.session.commit()
    return report
