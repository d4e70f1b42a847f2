from datetime import timedelta

import time_machine
from sqlalchemy import select

from tests.factories.accounts import create_push_token
from tests.factories.messages import contact_owner
from tests.factories.pets import create_pet
from tests.factories.photos import create_photo, upload_photo
from tests.support.concurrency import collect_concurrent_statuses
from trotback.database import Base, db
from trotback.notifications.email_delivery import deliver_pending_emails
from trotback.photos.jobs import delete_scheduled_media
from trotback.rate_limits.jobs import delete_expired_rate_limit_events

# These hold place data, or random identifiers with no link to a user.
IMPERSONAL_TABLE_NAMES = {"media_deletions", "postcodes", "tombstones", "town_names", "towns"}


def load_all_rows():
    """Return the rows of every table, by table name."""
    return {
        name: sorted(repr(tuple(row)) for row in db.session.execute(select(table)))
        for name, table in Base.metadata.tables.items()
    }


def run_worker_jobs_after_one_day():
    with time_machine.travel(timedelta(days=1, minutes=1)):
        deliver_pending_emails()
        delete_scheduled_media()
        delete_expired_rate_limit_events()


def test_populated_account_has_rows_in_every_personal_table(populate_account):
    populate_account()

    empty_table_names = {name for name, rows in load_all_rows().items() if not rows}

    assert empty_table_names == IMPERSONAL_TABLE_NAMES


def test_deletion_restores_every_table_to_its_rows_without_the_user(
    owner, owner_client, populate_account
):
    expected_rows = {
        name: [row for row in rows if owner.id not in row] for name, rows in load_all_rows().items()
    }
    populate_account()

    owner_client.delete("/account")
    run_worker_jobs_after_one_day()

    assert load_all_rows() == expected_rows


def test_deletion_removes_only_the_files_of_the_user(
    owner_client, populate_account, neighbour_pet, media_store
):
    expected_keys = [create_photo(neighbour_pet).storage_key]
    populate_account()

    owner_client.delete("/account")
    delete_scheduled_media()

    assert list(media_store.files) == expected_keys


def test_deletion_ends_the_other_sessions(owner, owner_client, create_client):
    other_client = create_client(owner)

    owner_client.delete("/account")

    assert other_client.get("/account").status_code == 401


def test_deletion_deactivates_tags(client, owner, owner_client):
    code = create_pet(owner).tag.code

    owner_client.delete("/account")

    assert client.get(f"/public/{code}").status_code == 404


def test_same_email_starts_a_new_account(client, owner, owner_client, sent_mails):
    owner_client.delete("/account")
    client.post("/auth/request-code", json={"email": owner.email})

    body = {"email": owner.email, "code": sent_mails[-1].subject[:6]}
    response = client.post("/auth/verify", json=body)

    assert response.json["user"]["id"] != owner.id


def test_deletion_during_messages_and_uploads_leaves_no_file(
    client, owner, owner_client, media_store
):
    pet = create_pet(owner)
    code = pet.tag.code
    create_push_token(owner)
    requests = [
        lambda: owner_client.delete("/account"),
        *[lambda: contact_owner(client, code), lambda: upload_photo(owner_client, pet)] * 3,
    ]

    statuses = collect_concurrent_statuses(lambda: requests.pop()(), len(requests))
    run_worker_jobs_after_one_day()

    assert 204 in statuses
    assert media_store.files == {}
