import pytest

from dev.fakes import InMemoryMediaStore
from trotback.photos.media_store import DiskMediaStore


@pytest.fixture(params=["disk", "memory"])
def store(request, tmp_path):
    return DiskMediaStore(tmp_path) if request.param == "disk" else InMemoryMediaStore()


def test_read_file_returns_written_content(store):
    store.write_file("abcd", "original.jpg", b"content")

    assert store.read_file("abcd", "original.jpg") == b"content"


def test_delete_files_removes_only_files_of_storage_key(store):
    store.write_file("abcd", "original.jpg", b"deleted")
    store.write_file("abef", "original.jpg", b"kept")

    store.delete_files("abcd")

    assert [store.read_file(key, "original.jpg") for key in ("abcd", "abef")] == [None, b"kept"]
