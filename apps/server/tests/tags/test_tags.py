from uuid import uuid4

import pytest

from tests.factories.pets import create_pet
from trotback.tags.codes import parse_tag_code


@pytest.mark.parametrize("text", ["7k3mq 9xwol", "7K3MQ-9XW0I", " 7K3MQ\u20139XW01\n"])
def test_parse_tag_code_normalizes_typed_code(text):
    assert parse_tag_code(text) == "7K3MQ9XW01"


@pytest.mark.parametrize("text", ["", "7K3MQ", "7K3MQ9XW0U", "7K3MQ9XW012"])
def test_parse_tag_code_returns_none_if_malformed(text):
    assert parse_tag_code(text) is None


def test_regenerate_replaces_active_code(client, owner, owner_client):
    pet = create_pet(owner)
    old_code = pet.tag.code

    new_code = owner_client.post(f"/pets/{pet.id}/tags", json={"id": str(uuid4())}).json["code"]

    assert client.get(f"/public/{old_code}").status_code == 404
    assert client.get(f"/public/{new_code}").status_code == 200


def test_replayed_regenerate_returns_same_code(owner, owner_client):
    path, body = f"/pets/{create_pet(owner).id}/tags", {"id": str(uuid4())}
    expected_tag = owner_client.post(path, json=body).json

    assert owner_client.post(path, json=body).json == expected_tag
