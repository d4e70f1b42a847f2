from uuid import uuid4

import pytest

from tests.factories.lost_reports import create_lost_report
from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo, insert_photo_rows
from tests.factories.places import create_place
from tests.factories.vet import create_vet_record
from tests.support.queries import count_queries
from trotback.database import db
from trotback.messaging.models import Message, ParticipantRole, Thread, ThreadSource
from trotback.messaging.threads import build_thread_token

LIST_ROUTES = [
    "GET /pets",
    "GET /pets/{pet_id}/photos",
    "GET /pets/{pet_id}/vet-records",
    "GET /inbox",
    "GET /threads/{thread_id}",
    "GET /finder-threads/{thread_token}",
    "GET /conversations/{thread_token}",
    "GET /lost?lat=53.82&lng=-1.58",
    "GET /places?q=Newt",
    "POST /account/export",
]


def create_messages(thread):
    for role in ParticipantRole:
        db.session.add(Message(id=uuid4(), thread_id=thread.id, sender_role=role, body="Hello"))
    db.session.commit()


def create_thread(pet, **finder_columns):
    thread = Thread(pet=pet, public_code=pet.tag.code, source=ThreadSource.TAG, **finder_columns)
    db.session.add(thread)
    db.session.flush()
    create_messages(thread)
    return thread


def add_row_to_every_list(owner, thread):
    create_messages(thread)
    insert_photo_rows(thread.pet, row_count=1)
    create_vet_record(thread.pet)
    create_place(f"Newton {uuid4().hex}", 53.8, -1.5)
    own_pet, other_pet = create_pet(owner), create_pet()
    for pet in (own_pet, other_pet):
        create_cover_photo(pet)
        create_lost_report(pet)
    create_thread(own_pet, finder_token_hash="finder")
    create_thread(other_pet, finder_user_id=owner.id)


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_query_count_is_constant_as_rows_grow(owner, owner_client, route):
    thread = create_thread(create_pet(owner), finder_token_hash="finder")
    method, path = route.format(
        pet_id=thread.pet_id, thread_id=thread.id, thread_token=build_thread_token(thread)
    ).split()
    add_row_to_every_list(owner, thread)
    expected_query_count = count_queries(owner_client, path, method)

    for _ in range(4):
        add_row_to_every_list(owner, thread)

    assert count_queries(owner_client, path, method) == expected_query_count
