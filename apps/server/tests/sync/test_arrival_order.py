"""Edits with distinct editedAt values give the same row in any arrival order, with replays."""

from datetime import UTC, date, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories.pets import create_pet
from tests.factories.vet import create_vet_record
from trotback.pets.models import PublicField, Sex, Species
from trotback.vet.models import VetRecordType

FIRST_EDIT_TIME = datetime(2025, 1, 1, tzinfo=UTC)
GENERATED_FIELDS = {"id", "petId", "tag", "createdAt", "updatedAt"}

# Each example creates its own rows, so examples can share the signed-in client.
property_settings = settings(
    derandomize=True,
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

texts = st.text("abcé🐕", min_size=1, max_size=4)
dates = st.dates(date(2000, 1, 1), date(2024, 12, 31)).map(date.isoformat)
pet_changes = st.one_of(
    st.fixed_dictionaries(
        {},
        optional={
            "name": texts,
            "species": st.sampled_from(Species),
            "sex": st.sampled_from(Sex),
            "breed": st.none() | texts,
            "temperamentTags": st.lists(texts, max_size=2),
            "publicFieldChanges": st.dictionaries(st.sampled_from(PublicField), st.booleans()),
        },
    ),
    # The app sends the age fields together.
    st.fixed_dictionaries(
        {
            "birthDate": st.none() | dates,
            "ageEstimateMonths": st.none() | st.integers(0, 240),
            "ageEstimatedOn": st.none() | dates,
        }
    ),
)
vet_record_changes = st.fixed_dictionaries(
    {},
    optional={
        "type": st.sampled_from(VetRecordType),
        "title": texts,
        "date": dates,
        "nextDue": st.none() | dates,
        "notes": st.none() | texts,
    },
)


@st.composite
def draw_edit_orders(draw, changes):
    """Return edits in chronological order, and the same edits shuffled with some repeated."""
    edits = [
        fields | {"editedAt": (FIRST_EDIT_TIME + timedelta(milliseconds=index)).isoformat()}
        for index, fields in enumerate(draw(st.lists(changes, min_size=2, max_size=5)))
    ]
    replayed_edits = draw(st.lists(st.sampled_from(edits), max_size=2))
    return edits, draw(st.permutations(edits + replayed_edits))


def send_edits(client, path, edits):
    """Return the editable fields of the row after the last edit."""
    for edit in edits:
        response = client.patch(path, json=edit)
        assert response.status_code == 200
    return {name: value for name, value in response.json.items() if name not in GENERATED_FIELDS}


@property_settings
@given(edit_orders=draw_edit_orders(pet_changes))
def test_pet_does_not_depend_on_arrival_order(owner, owner_client, edit_orders):
    expected_row, actual_row = (
        send_edits(owner_client, f"/pets/{create_pet(owner).id}", edits) for edits in edit_orders
    )

    assert actual_row == expected_row


@property_settings
@given(edit_orders=draw_edit_orders(vet_record_changes))
def test_vet_record_does_not_depend_on_arrival_order(owner, owner_client, edit_orders):
    pet = create_pet(owner)

    expected_row, actual_row = (
        send_edits(owner_client, f"/vet-records/{create_vet_record(pet).id}", edits)
        for edits in edit_orders
    )

    assert actual_row == expected_row
