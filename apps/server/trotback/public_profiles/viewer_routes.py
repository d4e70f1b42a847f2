"""The part of a public profile that depends on who opens it."""

from uuid import UUID

from pydantic import Field

from trotback.auth.current_session import find_current_user_id
from trotback.messaging.schemas import FinderTokenHeader
from trotback.messaging.threads import Finder, build_thread_token, find_finder_thread
from trotback.public_profiles.codes import get_active_code
from trotback.routing import JsonBlueprint
from trotback.schemas import ResponseSchema

blueprint = JsonBlueprint("profile_viewers", __name__)


class ProfileViewerResponse(ResponseSchema):
    own_pet_id: UUID | None = Field(description="Null unless the caller owns the pet.")
    thread_token: str | None = Field(description="The caller's thread about the pet.")


@blueprint.get("/public/<code>/viewer")
@blueprint.input(FinderTokenHeader, location="headers", arg_name="headers")
@blueprint.output(ProfileViewerResponse)
def get_profile_viewer(code: str, headers: FinderTokenHeader) -> ProfileViewerResponse:
    """Return how the caller, with or without an account, is related to the pet."""
    pet = get_active_code(code).pet
    user_id = find_current_user_id()
    thread = find_finder_thread(pet.id, Finder(headers.x_finder_token, user_id))
    if thread is None and user_id:
        # The caller may have written from this device before signing in.
        thread = find_finder_thread(pet.id, Finder(headers.x_finder_token))
    return ProfileViewerResponse(
        own_pet_id=pet.id if pet.owner_id == user_id else None,
        thread_token=build_thread_token(thread) if thread else None,
    )
