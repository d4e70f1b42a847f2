"""A valid request for every route, grouped by who may send it.

Within a group, the requests succeed when sent in order, so the deletions come last.
"""

import re
from uuid import uuid4

from tests.factories.edits import build_edit_body
from tests.factories.lost_reports import build_report_body
from tests.factories.messages import FINDER_TOKEN, build_message_body
from tests.factories.pets import build_pet_body
from tests.factories.vet import build_vet_record_body
from tests.support import markers
from tests.support.scenario import build_upload_form

# Only the owner of the row in the path.
OWNER_ROUTES = [
    "GET /pets/{pet_id}",
    "PATCH /pets/{pet_id}",
    "GET /pets/{pet_id}/photos",
    "POST /pets/{pet_id}/photos",
    "PUT /pets/{pet_id}/photo-order",
    "GET /photos/{photo_id}",
    "PATCH /photos/{photo_id}",
    "GET /pets/{pet_id}/vet-info",
    "PATCH /pets/{pet_id}/vet-info",
    "GET /pets/{pet_id}/vet-records",
    "POST /pets/{pet_id}/vet-records",
    "PATCH /vet-records/{record_id}",
    "GET /threads/{thread_id}",
    "POST /threads/{thread_id}/messages",
    "POST /threads/{thread_id}/read",
    "POST /threads/{thread_id}/abuse-reports",
    "DELETE /threads/{thread_id}/abuse-reports",
    "PATCH /lost-reports/{report_id}",
    "POST /lost-reports/{report_id}/renew",
    "POST /pets/{pet_id}/found",
    "POST /pets/{pet_id}/lost-reports",
    "POST /pets/{pet_id}/tags",
    "DELETE /vet-records/{record_id}",
    "DELETE /photos/{photo_id}",
    "DELETE /pets/{pet_id}",
]
# Any signed-in user, acting on their own account.
SESSION_ROUTES = [
    "GET /account",
    "PATCH /account",
    "POST /account/export",
    "PUT /account/push-token",
    "GET /inbox",
    "GET /lost",
    "GET /pets",
    "POST /pets",
    "POST /auth/logout",
    "DELETE /account",
]
# Anyone with the account's password or emailed code. The requests here have wrong ones.
CREDENTIAL_ROUTES = [
    "POST /auth/password",
    "POST /auth/verify",
    "POST /delete-account/confirm",
]
# Anyone with the code or thread token.
LINK_ROUTES = [
    "GET /find",
    "GET /t/{code}",
    "POST /t/{code}",
    "GET /report/{code}",
    "POST /report/{code}",
    "GET /public/{code}",
    "GET /public/{code}/photo",
    "GET /public/{code}/viewer",
    "POST /public/{code}/scans",
    "POST /public/{code}/messages",
    "POST /public/{code}/abuse-reports",
    "GET /conversations/{thread_token}",
    "POST /conversations/{thread_token}",
    "POST /conversations/{thread_token}/report",
    "POST /conversations/{thread_token}/undo-report",
    "GET /finder-threads/{thread_token}",
    "POST /finder-threads/{thread_token}/messages",
    "POST /finder-threads/{thread_token}/read",
    "POST /finder-threads/{thread_token}/abuse-reports",
    "DELETE /finder-threads/{thread_token}/abuse-reports",
]
PUBLIC_ROUTES = [
    "GET /",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /static/{filename}",
    "GET /health",
    "GET /privacy",
    "GET /terms",
    "GET /places",
    "GET /places/nearest",
    "GET /delete-account",
    "POST /delete-account",
    "POST /auth/request-code",
]
ALL_ROUTES = PUBLIC_ROUTES + CREDENTIAL_ROUTES + LINK_ROUTES + OWNER_ROUTES + SESSION_ROUTES


def list_registered_routes(app):
    return [
        re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", f"{method} {rule.rule}")
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def build_request_options(route, code):
    message = build_message_body(body=markers.NEIGHBOUR_MESSAGE)
    report = {"id": str(uuid4()), "reason": "scam", "details": markers.PROFILE_REPORT_DETAILS}
    owner_email = {"email": markers.OWNER_SIGN_UP["email"]}
    new_email = {"email": "new-user@example.com"}
    options_by_route = {
        "PATCH /pets/{pet_id}": {"json": build_edit_body(name="Renamed")},
        "POST /pets/{pet_id}/photos": {"data": build_upload_form()},
        "PUT /pets/{pet_id}/photo-order": {"json": build_edit_body(photoIds=[])},
        "PATCH /photos/{photo_id}": {"json": build_edit_body(caption="Changed")},
        "PATCH /pets/{pet_id}/vet-info": {"json": build_edit_body(clinicName="Changed")},
        "POST /pets/{pet_id}/vet-records": {"json": build_vet_record_body()},
        "PATCH /vet-records/{record_id}": {"json": build_edit_body(title="Changed")},
        "POST /threads/{thread_id}/messages": {"json": message},
        "PATCH /lost-reports/{report_id}": {"json": {"radiusKm": 25}},
        "POST /pets/{pet_id}/lost-reports": {"json": build_report_body()},
        "POST /pets/{pet_id}/tags": {"json": {"id": str(uuid4())}},
        "PATCH /account": {"json": {"alertRadiusKm": 25}},
        "PUT /account/push-token": {"json": {"pushToken": "ExponentPushToken[new]"}},
        "GET /lost": {"query_string": markers.SEARCH_POSITION},
        "POST /pets": {"json": build_pet_body()},
        "POST /auth/password": {"json": owner_email | {"password": "wrong password"}},
        "POST /auth/verify": {"json": owner_email | {"code": "000000"}},
        "POST /delete-account/confirm": {"data": new_email | {"code": "000000"}},
        "GET /find": {"query_string": {"code": code}},
        "POST /t/{code}": {"data": message},
        "POST /report/{code}": {"data": report},
        "POST /public/{code}/messages": {"json": message},
        "POST /public/{code}/abuse-reports": {"json": report},
        "POST /conversations/{thread_token}": {"data": message},
        "POST /finder-threads/{thread_token}/messages": {"json": message},
        "GET /places": {"query_string": {"q": markers.SEARCH_TEXT}},
        "GET /places/nearest": {"query_string": markers.SEARCH_POSITION},
        "POST /delete-account": {"data": new_email},
        "POST /auth/request-code": {"json": new_email},
    }
    return options_by_route.get(route, {})


def send_route_request(client, route, path_parameters):
    method, path = route.format(**path_parameters).split()
    options = build_request_options(route, path_parameters["code"])
    headers = {"X-Finder-Token": FINDER_TOKEN}
    return client.open(path, method=method, headers=headers, buffered=True, **options)
