from uuid import uuid4

import pytest

from tests.factories.accounts import create_user
from tests.factories.lost_reports import create_lost_report
from tests.factories.messages import build_message_body, contact_owner, get_first_thread_id
from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo, create_photo
from tests.factories.vet import create_vet_record
from trotback.clock import get_current_time
from trotback.database import db
from trotback.lost_reports.models import LostAlert, TagScan
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.vet.models import VetInfo


@pytest.fixture
def neighbour_pet():
    return create_pet(create_user(display_name="Priya"), name="Miso")


@pytest.fixture
def populate_account(client, owner, owner_client, neighbour_pet):
    """Return a function that gives `owner` a row in every table that depends on `users`."""

    def create_all_records():
        pet = create_pet(owner)
        create_cover_photo(pet)
        create_vet_record(pet, attachmentPhotoId=create_photo(pet, type="vet_attachment").id)
        db.session.add(TagScan(report_id=create_lost_report(pet).id, finder_token_hash="finder"))
        db.session.add(
            LostAlert(pet_id=neighbour_pet.id, user_id=owner.id, sent_at=get_current_time())
        )
        db.session.add(VetInfo(pet_id=pet.id, clinic_name="Riverside Vets"))
        db.session.commit()

        client.post("/auth/request-code", json={"email": owner.email})
        client.get(f"/public/{pet.tag.code}/photo?w=160")
        client.post(
            f"/public/{pet.tag.code}/abuse-reports", json={"id": uuid4(), "reason": "other"}
        )
        owner_client.put("/account/push-token", json={"pushToken": "ExponentPushToken[phone]"})
        contact_owner(client, pet.tag.code)
        deliver_pending_pushes()
        contact_owner(client, pet.tag.code, body="He is safe")
        thread_path = f"/threads/{get_first_thread_id(owner_client)}"
        owner_client.post(f"{thread_path}/messages", json=build_message_body(body="On my way"))
        owner_client.post(f"{thread_path}/abuse-reports")
        contact_owner(owner_client, neighbour_pet.tag.code, "o" * 43, body="Seen by the canal")
        return pet

    return create_all_records
