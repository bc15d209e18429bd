import os
from pathlib import Path
from typing import Protocol
from uuid import uuid4


class MediaStorage(Protocol):
    def write(self, key: str, content: bytes) -> None: ...

    def read(self, key: str) -> bytes | None:
        """Return None if nothing is stored under `key`."""

    def delete(self, key: str) -> None:
        """Do nothing if nothing is stored under `key`."""


class DirectoryStorage:
    """Stores each key as a file, sharded into subdirectories by its first two characters."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        # Write, then rename, so that a concurrent reader never sees a partial file.
        temporary_path = path.with_name(f".{uuid4()}.tmp")
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)

    def read(self, key: str) -> bytes | None:
        try:
            return self._get_path(key).read_bytes()
        except FileNotFoundError:
            return None

    def delete(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self._root_directory / key[:2] / key
