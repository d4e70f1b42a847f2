import pytest

from tests.factories.pets import create_pet


@pytest.fixture
def pet(owner):
    return create_pet(owner)
