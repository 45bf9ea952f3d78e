"""Content-addressed files on disk, at `<directory>/<owner id>/<SHA-256 of the content>`."""

import hashlib
import os
import shutil
import tempfile
import time
from contextlib import suppress
from io import BufferedRandom
from pathlib import Path
from uuid import UUID, uuid4

MEDIA_KEY_PATTERN = r"^[0-9a-f]{64}$"
STAGING_FILE_MAX_AGE_SECONDS = 3600


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._staging_directory = directory / "staging"

    def prepare_directories(self) -> None:
        """Create the directories, and delete staging files that a killed process left."""
        self._staging_directory.mkdir(parents=True, exist_ok=True)
        for path in self._staging_directory.iterdir():
            # A recent file may belong to another worker, which can rename it at any moment.
            with suppress(FileNotFoundError):
                if time.time() - path.stat().st_mtime > STAGING_FILE_MAX_AGE_SECONDS:
                    path.unlink()

    def open_upload_file(self) -> BufferedRandom:
        """Return a file without a name, which the system frees even if the process is killed."""
        return tempfile.TemporaryFile(dir=self._staging_directory)

    def store_file(self, owner_id: UUID, upload_file: BufferedRandom) -> str:
        """Publish the content of `upload_file` atomically and durably. Return its key."""
        upload_file.seek(0)
        key = hashlib.file_digest(upload_file, "sha256").hexdigest()
        path = self.get_path(owner_id, key)
        path.parent.mkdir(exist_ok=True)

        # POSIX cannot give a name to a nameless file, so the content is copied.
        staging_path = self._staging_directory / uuid4().hex
        upload_file.seek(0)
        try:
            with staging_path.open("wb") as staging_file:
                shutil.copyfileobj(upload_file, staging_file)
            flush_to_disk(staging_path)
            staging_path.replace(path)
        finally:
            staging_path.unlink(missing_ok=True)
        flush_to_disk(path.parent)
        flush_to_disk(self._directory)
        return key

    def get_path(self, owner_id: UUID, key: str) -> Path:
        return self._directory / str(owner_id) / key

    def delete_owner_files(self, owner_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._directory / str(owner_id))


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
