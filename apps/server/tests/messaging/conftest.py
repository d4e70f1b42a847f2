import pytest

from tests.factories.messages import contact_owner
from tests.factories.pets import create_pet


@pytest.fixture
def pet(owner):
    return create_pet(owner)


@pytest.fixture
def thread_token(client, pet):
    """The token of a thread that holds one message from an anonymous finder."""
    return contact_owner(client, pet.tag.code).json["threadToken"]
