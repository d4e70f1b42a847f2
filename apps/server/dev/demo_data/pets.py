from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo_data.photos import create_demo_photo
from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.pets.models import DEFAULT_PUBLIC_FIELDS, Pet
from trotback.pets.schemas import PetCreateRequest
from trotback.pets.service import create_pet


def create_demo_pet(owner: User, cover_file_name: str, **fields: Any) -> Pet:
    pet = create_pet(PetCreateRequest.model_validate({"id": uuid4(), **fields}), owner_id=owner.id)
    pet.cover_photo_id = create_demo_photo(pet, cover_file_name).id
    return pet


def create_demo_pets(users: dict[str, User]) -> dict[str, Pet]:
    """Return the pets by name."""
    today = get_current_time().date()
    pets = [
        create_demo_pet(
            users["Alex"],
            "dog_golden_retriever.jpg",
            name="Biscuit",
            species="dog",
            breed="Golden Retriever",
            birthDate=today - timedelta(days=830),
            sex="male",
            colour="Golden, white chest",
            temperamentTags=["Friendly", "Playful", "Good with kids"],
            microchipNumber="985 112 004 567 321",
            medicalAlertPublic="Allergic to chicken.",
            publicFields=[*DEFAULT_PUBLIC_FIELDS, "sex", "medicalAlert"],
        ),
        create_demo_pet(
            users["Alex"],
            "cat_tabby.jpg",
            name="Mango",
            species="cat",
            breed="Domestic Shorthair",
            ageEstimateMonths=41,
            sex="female",
            colour="Brown tabby, white chin",
            temperamentTags=["Shy"],
            temperamentNote="Please don’t chase her. She comes to a rattled treat bag.",
            medicalAlertPublic="Needs a tablet every day.",
            publicFields=[*DEFAULT_PUBLIC_FIELDS, "medicalAlert"],
        ),
        create_demo_pet(
            users["Priya"],
            "dog_spaniel_1.jpg",
            name="Rufus",
            species="dog",
            breed="Cocker Spaniel",
            birthDate=today - timedelta(days=1900),
            temperamentTags=["Friendly", "Good with dogs"],
        ),
        create_demo_pet(
            users["Priya"], "bird_lorikeet.jpg", name="Rio", species="bird", breed="Lorikeet"
        ),
        create_demo_pet(
            users["Priya"],
            "reptile_chameleon.jpg",
            name="Fern",
            species="reptile",
            breed="Chameleon",
        ),
        create_demo_pet(
            users["Priya"],
            "dog_spaniel_2.jpg",
            name="Pepper",
            species="dog",
            breed="Cocker Spaniel",
            temperamentTags=["Nervous"],
        ),
    ]
    return {pet.name: pet for pet in pets}
