import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet
from tests.factories.vet import build_vet_record_body


@pytest.fixture
def pet(owner):
    return create_pet(owner)


@pytest.fixture
def post_record(owner_client, pet):
    return lambda **fields: owner_client.post(
        f"/pets/{pet.id}/vet-records", json=build_vet_record_body(**fields)
    )


@pytest.fixture
def edit_record(owner_client):
    return lambda record, **fields: owner_client.patch(
        f"/vet-records/{record.id}", json=build_edit_body(**fields)
    )
