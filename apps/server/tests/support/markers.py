"""Unique values for every private field, grouped by who entered them."""

OWNER_SIGN_UP = {
    "email": "marker-owner@example.com",
    "password": "marker-owner-password",
    "displayName": "marker-owner-name",
}
NEIGHBOUR_SIGN_UP = {
    "email": "marker-neighbour@example.com",
    "displayName": "marker-neighbour-name",
}
OWNER_PUSH_TOKEN = "marker-owner-device"
NEIGHBOUR_PUSH_TOKEN = "marker-neighbour-device"

# Every coordinate exceeds 60, so that it cannot match the seconds of a timestamp.
OWNER_HOME = {"homeLat": 64.97, "homeLng": -122.71, "timeZone": "Pacific/Chatham"}
OWNER_TOWN = "marker-owner-town"
NEIGHBOUR_HOME = {"homeLat": 64.17, "homeLng": -121.63, "timeZone": "Pacific/Marquesas"}
LAST_SEEN_POSITION = {"lat": 64.137, "lng": -121.583}

PET = {"microchipNumber": "marker-microchip", "birthDate": "1913-07-19"}
OPTIONAL_PET_FIELDS = {
    "breed": "marker-breed",
    "colour": "marker-colour",
    "temperamentNote": "marker-temperament-note",
    "medicalAlertPublic": "marker-medical-alert",
    "sex": "female",
    # Hidden, because the species is not "other".
    "speciesOther": "marker-species",
}
TEMPERAMENT_TAG = "marker-temperament-tag"
LOST_DESCRIPTION = "marker-lost-description"
CLINIC = {"clinicName": "marker-clinic-name", "clinicPhone": "marker-clinic-phone"}
VET_RECORD = {"title": "marker-record-title", "notes": "marker-record-notes", "date": "1987-06-05"}
PHOTO = {"caption": "marker-caption", "album": "marker-album"}
IMAGE_METADATA = "marker-image-metadata"

FINDER_TOKEN = "marker-finder-token-of-at-least-32-characters"
FINDER_MESSAGE = {
    "body": "marker-finder-text",
    "senderName": "marker-finder-name",
    "contactShared": "marker-finder@example.com",
    "seenLocation": "marker-finder-location",
    "lat": 64.291,
    "lng": -121.437,
}
REPLY_TO_FINDER = "marker-reply-to-finder"
NEIGHBOUR_MESSAGE = "marker-neighbour-text"
REPLY_TO_NEIGHBOUR = "marker-reply-to-neighbour"
PROFILE_REPORT_DETAILS = "marker-profile-report"
SEARCH_TEXT = "marker-search-text"
SEARCH_POSITION = {"lat": 64.153, "lng": -121.597}

OWNER_ONLY = [
    *OWNER_SIGN_UP.values(),
    *OWNER_HOME.values(),
    *LAST_SEEN_POSITION.values(),
    *PET.values(),
    *OPTIONAL_PET_FIELDS.values(),
    *CLINIC.values(),
    *VET_RECORD.values(),
    *PHOTO.values(),
    OWNER_PUSH_TOKEN,
    OWNER_TOWN,
    TEMPERAMENT_TAG,
    LOST_DESCRIPTION,
    IMAGE_METADATA,
]
NEIGHBOUR_ONLY = [
    *NEIGHBOUR_SIGN_UP.values(),
    *NEIGHBOUR_HOME.values(),
    *SEARCH_POSITION.values(),
    NEIGHBOUR_PUSH_TOKEN,
    PROFILE_REPORT_DETAILS,
    SEARCH_TEXT,
]
FINDER_THREAD = [*FINDER_MESSAGE.values(), REPLY_TO_FINDER]
NEIGHBOUR_THREAD = [NEIGHBOUR_MESSAGE, REPLY_TO_NEIGHBOUR]
ALL = [*OWNER_ONLY, *NEIGHBOUR_ONLY, *FINDER_THREAD, *NEIGHBOUR_THREAD, FINDER_TOKEN]


def find_markers(output, markers):
    text = str(output).lower()
    return [marker for marker in markers if str(marker).lower() in text]
