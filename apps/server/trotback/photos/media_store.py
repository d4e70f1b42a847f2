"""Storage of image files. A storage key groups the files of one photo."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import uuid4


class MediaStore(Protocol):
    def write_file(self, storage_key: str, file_name: str, content: bytes) -> None:
        """Store `content` atomically and durably, or raise OSError."""

    def read_file(self, storage_key: str, file_name: str) -> bytes | None:
        """Return None if the file does not exist."""

    def delete_files(self, storage_key: str) -> None:
        """Delete every file of `storage_key`. Succeeds if there is none."""


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DiskMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_directory(self, storage_key: str) -> Path:
        return self.root_directory / storage_key[:2] / storage_key

    def write_file(self, storage_key: str, file_name: str, content: bytes) -> None:
        directory = self.get_directory(storage_key)
        directory.mkdir(parents=True, exist_ok=True)
        temporary_path = directory / f"{uuid4().hex}.tmp"
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(directory / file_name)
        finally:
            temporary_path.unlink(missing_ok=True)
        for changed_directory in (directory, directory.parent, self.root_directory):
            sync_directory(changed_directory)

    def read_file(self, storage_key: str, file_name: str) -> bytes | None:
        try:
            return (self.get_directory(storage_key) / file_name).read_bytes()
        except FileNotFoundError:
            return None

    def delete_files(self, storage_key: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.get_directory(storage_key))
