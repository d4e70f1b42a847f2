"""Finds threads and authorizes access to them."""

from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager, joinedload, undefer

from trotback.database import acquire_transaction_lock, db
from trotback.dependencies import get_settings
from trotback.errors import ApiError
from trotback.messaging.errors import ThreadNotFoundError
from trotback.messaging.limits import count_remaining_messages
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.schemas import FinderThreadResponse, MessageResponse
from trotback.pets.models import Pet, PetStatus
from trotback.public_profiles.codes import ActiveCode
from trotback.public_profiles.errors import InactiveCodeError
from trotback.public_profiles.service import build_photo_path
from trotback.tokens import hash_token

# Loads what find_thread_code reads together with the thread.
PET_LOCK_STATEMENT = (
    select(Pet.id).where(Pet.id == bindparam("pet_id")).with_for_update(read=True, key_share=True)
)
THREAD_PET_OPTIONS = (
    joinedload(Pet.tag),
    joinedload(Pet.lost_report),
    undefer(Pet.is_owner_disabled),
)


@dataclass(frozen=True)
class Finder:
    token: str
    user_id: str | None = None

    @property
    def thread_key(self) -> dict[str, str]:
        """The Thread column and value that identify this finder."""
        if self.user_id:
            return {"finder_user_id": self.user_id}
        return {"finder_token_hash": hash_token(self.token)}


def find_finder_thread(pet_id: UUID, finder: Finder) -> Thread | None:
    return db.session.scalar(select(Thread).filter_by(pet_id=pet_id, **finder.thread_key))


def lock_pet_threads(pet_id: UUID, error_type: type[ApiError] = ThreadNotFoundError) -> None:
    """Serialize writes to the pet's threads, and delay the pet's deletion until the commit.

    Each writer takes this lock before any other. Raise `error_type` if the pet is deleted.
    """
    acquire_transaction_lock(f"threads:{pet_id}")
    if db.session.scalar(PET_LOCK_STATEMENT, {"pet_id": pet_id}) is None:
        raise error_type(f"Pet with id={pet_id} was deleted during the request")


def open_thread(active_code: ActiveCode, finder: Finder) -> Thread:
    """Return the finder's one thread about the pet, creating it if there is none."""
    pet = active_code.pet
    lock_pet_threads(pet.id, InactiveCodeError)
    thread = find_finder_thread(pet.id, finder) or Thread(pet=pet, **finder.thread_key)
    thread.public_code = active_code.code
    thread.source = active_code.source
    db.session.add(thread)
    db.session.flush()
    return thread


def get_owned_thread(thread_id: UUID, *, owner_id: str) -> Thread:
    thread = db.session.scalar(
        select(Thread)
        .join(Thread.pet)
        .where(Thread.id == thread_id, Pet.owner_id == owner_id)
        .options(contains_eager(Thread.pet).undefer(Pet.is_owner_disabled))
    )
    if thread is None:
        raise ThreadNotFoundError(f"No thread with id={thread_id} and owner_id={owner_id}")
    return thread


def create_thread_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), "thread", digest_method=sha256)


def build_thread_token(thread: Thread) -> str:
    return create_thread_signer().sign(thread.id.hex).decode()


def get_thread_by_token(thread_token: str) -> Thread:
    try:
        thread_id = UUID(create_thread_signer().unsign(thread_token).decode())
    except BadSignature as error:
        raise ThreadNotFoundError("thread_token has an invalid signature") from error
    options = [joinedload(Thread.pet).options(*THREAD_PET_OPTIONS)]
    thread = db.session.get(Thread, thread_id, options=options)
    if thread is None:
        raise ThreadNotFoundError(f"No thread with id={thread_id}")
    return thread


def find_thread_code(thread: Thread) -> ActiveCode | None:
    """Return the code that the finder wrote through, unless it has become inactive."""
    pet = thread.pet
    report_code = pet.lost_report.public_code if pet.lost_report else None
    if pet.is_owner_disabled or thread.public_code not in (pet.tag.code, report_code):
        return None
    return ActiveCode(thread.public_code, thread.source, pet)


def build_finder_message(message: Message) -> MessageResponse:
    """Omit the time at which the owner read `message`: it shows when they use their phone."""
    response = MessageResponse.model_validate(message)
    if message.sender_role == ParticipantRole.FINDER:
        response.read_at = None
    return response


def build_finder_thread(thread: Thread) -> FinderThreadResponse:
    # A thread is stored together with its first message.
    if not thread.messages:
        raise ThreadNotFoundError(f"Thread with id={thread.id} was deleted during the request")
    active_code = find_thread_code(thread)
    thread_token = build_thread_token(thread)
    return FinderThreadResponse(
        id=thread.id,
        thread_token=thread_token,
        url=f"{get_settings().public_base_url}/conversations/{thread_token}",
        source=thread.source,
        pet_name=thread.pet.name,
        species=thread.pet.species,
        photo_path=build_photo_path(active_code) if active_code else None,
        is_pet_lost=active_code is not None and thread.pet.status == PetStatus.LOST,
        is_closed=thread.is_closed,
        reported_by=thread.reported_by,
        remaining_message_count=count_remaining_messages(thread),
        messages=[build_finder_message(message) for message in thread.messages],
    )
