from tests.factories.lost_reports import create_lost_report, report_pet_lost
from tests.factories.messages import contact_owner, get_first_thread_id
from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo


def test_positions_in_one_cell_give_identical_public_output(client, owner, owner_client):
    def get_public_report(lat, lng):
        fields = {"lat": lat, "lng": lng, "lastSeenAt": "2025-01-01T00:00:00Z"}
        code = report_pet_lost(owner_client, create_pet(owner), **fields).json["publicCode"]
        return client.get(f"/public/{code}").text.replace(code, "")

    assert get_public_report(51.4761, -0.0041) == get_public_report(51.4839, 0.0041)


def test_description_is_hidden_unless_public(client):
    report = create_lost_report(create_pet(public_fields=[]), description="Shy")

    assert client.get(f"/public/{report.public_code}").json["lostReport"]["description"] is None


def test_cancelled_report_has_no_area(client):
    report = create_lost_report(status="cancelled")

    assert client.get(f"/public/{report.public_code}").json["lostReport"]["area"] is None


def test_report_code_serves_cover_photo(client):
    report = create_lost_report()
    create_cover_photo(report.pet)

    assert client.get(f"/public/{report.public_code}/photo").status_code == 200


def test_found_deactivates_report_code_but_not_tag_code(client, owner, owner_client):
    pet = create_pet(owner)
    report = create_lost_report(pet)

    owner_client.post(f"/pets/{pet.id}/found")

    assert client.get(f"/public/{report.public_code}").status_code == 404
    assert client.get(f"/public/{pet.tag.code}").json["lostReport"] is None


def test_message_through_report_code_has_listing_source(client, owner, owner_client):
    contact_owner(client, create_lost_report(create_pet(owner)).public_code)

    thread = owner_client.get(f"/threads/{get_first_thread_id(owner_client)}").json

    assert thread["source"] == "listing"
