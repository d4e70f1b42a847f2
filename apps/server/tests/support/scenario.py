"""A lost pet with every kind of record, created through the API and filled with markers."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image

from tests.factories.edits import build_edit_body
from tests.factories.lost_reports import build_report_body
from tests.factories.messages import build_message_body, contact_owner
from tests.factories.pets import build_pet_body
from tests.factories.photos import encode_image
from tests.factories.places import create_place
from tests.factories.vet import build_vet_record_body
from tests.support import markers
from trotback.clock import get_current_time


def read_success(response):
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def build_upload_form(**fields):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = markers.IMAGE_METADATA
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: markers.IMAGE_METADATA}
    content = encode_image(exif=exif, comment=markers.IMAGE_METADATA)
    file = (BytesIO(content), f"{markers.IMAGE_METADATA}.jpg")
    return {"id": str(uuid4()), "file": file} | fields


class Scenario:
    """An owner, an anonymous finder who scanned the tag, and a neighbour who saw the listing."""

    def __init__(self, app, sent_mails):
        self.app = app
        self.sent_mails = sent_mails
        self.sign_in_codes = []
        self.session_tokens = []
        home = markers.OWNER_HOME
        create_place(markers.OWNER_TOWN, home["homeLat"], home["homeLng"])
        create_place("Northfield", 64.1, -121.6)
        self.owner_id, self.owner_client = self.sign_up(
            markers.OWNER_SIGN_UP, home, markers.OWNER_PUSH_TOKEN
        )
        self.neighbour_id, self.neighbour_client = self.sign_up(
            markers.NEIGHBOUR_SIGN_UP, markers.NEIGHBOUR_HOME, markers.NEIGHBOUR_PUSH_TOKEN
        )
        self.pet = self.create_pet()
        self.pet_path = f"/pets/{self.pet['id']}"
        self.tag_code = self.pet["tag"]["code"]
        self.photo = self.create_cover_photo()
        self.vet_record = self.create_vet_record()
        self.report = self.create_lost_report()
        self.finder_thread = self.create_thread(
            app.test_client(),
            self.tag_code,
            markers.FINDER_MESSAGE | {"finder_token": markers.FINDER_TOKEN},
            markers.REPLY_TO_FINDER,
        )
        self.neighbour_thread = self.create_thread(
            self.neighbour_client,
            self.report["publicCode"],
            {"body": markers.NEIGHBOUR_MESSAGE},
            markers.REPLY_TO_NEIGHBOUR,
        )
        self.path_parameters = {
            "pet_id": self.pet["id"],
            "photo_id": self.photo["id"],
            "record_id": self.vet_record["id"],
            "report_id": self.report["id"],
            "thread_id": self.neighbour_thread["id"],
            "thread_token": self.neighbour_thread["threadToken"],
            "code": self.tag_code,
            "filename": "favicon.svg",
        }

    def sign_up(self, fields, home, push_token):
        client = self.app.test_client()
        read_success(client.post("/auth/request-code", json={"email": fields["email"]}))
        code = self.sent_mails.pop().subject[:6]
        session = read_success(client.post("/auth/verify", json=fields | {"code": code}))
        self.sign_in_codes.append(code)
        self.session_tokens.append(session["token"])
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session['token']}"
        read_success(client.patch("/account", json=home | {"lostAlertsEnabled": True}))
        body = {"pushToken": f"ExponentPushToken[{push_token}]"}
        read_success(client.put("/account/push-token", json=body))
        return session["user"]["id"], client

    def post_as_owner(self, path, **options):
        return read_success(self.owner_client.post(path, **options))

    def patch_as_owner(self, path, **fields):
        read_success(self.owner_client.patch(path, json=build_edit_body(**fields)))

    def create_pet(self):
        fields = markers.PET | markers.OPTIONAL_PET_FIELDS
        body = build_pet_body(publicFields=[], temperamentTags=[markers.TEMPERAMENT_TAG], **fields)
        return self.post_as_owner("/pets", json=body)

    def create_cover_photo(self):
        photo = self.post_as_owner(f"{self.pet_path}/photos", data=build_upload_form())
        self.patch_as_owner(f"/photos/{photo['id']}", **markers.PHOTO)
        self.patch_as_owner(self.pet_path, coverPhotoId=photo["id"])
        return photo

    def create_vet_record(self):
        self.patch_as_owner(f"{self.pet_path}/vet-info", **markers.CLINIC)
        next_due = get_current_time().date() + timedelta(days=30)
        body = build_vet_record_body(nextDue=next_due.isoformat(), **markers.VET_RECORD)
        return self.post_as_owner(f"{self.pet_path}/vet-records", json=body)

    def create_lost_report(self):
        body = build_report_body(description=markers.LOST_DESCRIPTION, **markers.LAST_SEEN_POSITION)
        return self.post_as_owner(f"{self.pet_path}/lost-reports", json=body)

    def create_thread(self, client, code, message_fields, reply_text):
        thread_token = read_success(contact_owner(client, code, **message_fields))["threadToken"]
        thread = read_success(client.get(f"/finder-threads/{thread_token}"))
        # The server must drop these details from an owner's reply.
        reply = build_message_body(
            body=reply_text,
            senderName=markers.OWNER_SIGN_UP["displayName"],
            contactShared=markers.OWNER_SIGN_UP["email"],
            **markers.LAST_SEEN_POSITION,
        )
        self.post_as_owner(f"/threads/{thread['id']}/messages", json=reply)
        return thread
