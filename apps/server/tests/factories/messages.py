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
