from uuid import uuid4

FINDER_TOKEN = "f" * 43


def build_message_body(**fields):
    return {"id": str(uuid4()), "body": "Found near the park"} | fields


def contact_owner(client, code, finder_token=FINDER_TOKEN, **fields):
    return client.post(
        f"/public/{code}/messages",
        json=build_message_body(**fields),
        headers={"X-Finder-Token": finder_token},
    )


def get_first_thread_id(client):
    return client.get("/inbox").json["items"][0]["id"]


def send_finder_reply(client, thread_token, **fields):
    return client.post(
        f"/finder-threads/{thread_token}/messages", json=build_message_body(**fields)
    )


def send_owner_reply(owner_client, **fields):
    thread_id = get_first_thread_id(owner_client)
    return owner_client.post(f"/threads/{thread_id}/messages", json=build_message_body(**fields))
