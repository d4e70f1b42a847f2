from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from uuid import uuid4

import httpx
import psycopg

from tests.factories.messages import contact_owner
from tests.factories.pets import build_pet_body
from tests.factories.photos import encode_image
from tests.support.concurrency import wait_until
from tests.support.database_locks import count_blocked_connections
from trotback.notifications.leases import LEASE_DURATION


class Workload:
    """Sends messages and uploads for one pet, and checks that none of them is lost."""

    def __init__(self, client, token):
        self.client = client
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}
        self.pet = client.post("/pets", json=build_pet_body(), headers=self.headers).json()
        self.photos_path = f"/pets/{self.pet['id']}/photos"
        body = {"pushToken": "ExponentPushToken[phone]"}
        client.put("/account/push-token", json=body, headers=self.headers).raise_for_status()

    def send_message(self, write_id):
        # Each message opens a thread of its own, so each causes a push and an email.
        return contact_owner(self.client, self.pet["tag"]["code"], write_id, id=write_id)

    def upload_photo(self, write_id, content=None):
        files = {"file": ("photo.jpg", content or encode_image())}
        data = {"id": write_id}
        return self.client.post(self.photos_path, data=data, files=files, headers=self.headers)

    def send_writes(self, write_ids=None):
        """Store a message and a photo. Return their ids."""
        message_id, photo_id = write_ids or (str(uuid4()), str(uuid4()))
        assert self.send_message(message_id).status_code == 201
        assert self.upload_photo(photo_id).status_code == 201
        return message_id, photo_id

    def interrupt_writes(self, database_url, inject_fault):
        """Call `inject_fault` while a message and an upload are inside their transactions.

        Return their ids, and the error code or "disconnected" that each request ended with.
        """
        message_id, photo_id = str(uuid4()), str(uuid4())
        with ThreadPoolExecutor() as executor, closing(psycopg.connect(database_url)) as connection:
            connection.execute("LOCK TABLE messages, photos IN SHARE MODE")
            requests = [executor.submit(self.upload_photo, photo_id)]
            wait_until(lambda: count_blocked_connections(database_url) >= 1)
            requests.append(executor.submit(self.send_message, message_id))
            wait_until(lambda: count_blocked_connections(database_url) >= 2)
            inject_fault()
            return (message_id, photo_id), [get_error_code(request) for request in requests]

    def list_items(self, path):
        return self.client.get(path, headers=self.headers).json()["items"]

    def assert_stored_once(self, *write_ids):
        message_ids, photo_ids = zip(*write_ids, strict=True)
        threads, photos = self.list_items("/inbox"), self.list_items(self.photos_path)
        assert sorted(thread["lastMessage"]["id"] for thread in threads) == sorted(message_ids)
        assert sorted(photo["id"] for photo in photos) == sorted(photo_ids)
        for photo_id in photo_ids:
            response = self.client.get(f"/photos/{photo_id}?w=160", headers=self.headers)
            assert response.status_code == 200

    def wait_for_notifications(self, smtp_server, expo_server):
        thread_ids = {thread["id"] for thread in self.list_items("/inbox")}
        assert thread_ids
        wait_until(
            lambda: {push["data"]["threadId"] for push in expo_server.messages} == thread_ids
        )
        wait_until(lambda: len(smtp_server.messages) >= len(thread_ids))


def get_error_code(request):
    try:
        return request.result().json()["code"]
    except httpx.TransportError:
        return "disconnected"


def expire_leases(database_url):
    """Stand in for waiting LEASE_DURATION, after which an interrupted delivery is repeated."""
    with psycopg.connect(database_url) as connection:
        statement = "UPDATE notification_outbox SET next_attempt_at = next_attempt_at - %s"
        connection.execute(statement, [LEASE_DURATION])
