"""Where image files live: a directory, or an S3-compatible bucket."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

import aiofiles
import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from waxfolio.settings import Settings

# A request holds a database connection during a call. By default boto3 tries 5 times for 60 s.
S3_CONFIG = Config(connect_timeout=3, read_timeout=3, retries={"total_max_attempts": 2})


class MediaStore(Protocol):
    """Methods block and raise OSError. Only loading a missing file raises FileNotFoundError."""

    def save_file(self, name: str, content: bytes) -> None: ...

    def load_file(self, name: str) -> bytes: ...

    def delete_file(self, name: str) -> None: ...


@dataclass(frozen=True)
class DiskMediaStore:
    directory: Path

    def save_file(self, name: str, content: bytes) -> None:
        path = self.get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        asyncio.run(write_file_durably(path, content))

    def load_file(self, name: str) -> bytes:
        return self.get_path(name).read_bytes()

    def delete_file(self, name: str) -> None:
        self.get_path(name).unlink(missing_ok=True)

    def get_path(self, name: str) -> Path:
        return self.directory / name[:2] / name


async def write_file_durably(path: Path, content: bytes) -> None:
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        os.fsync(file.fileno())


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"The S3 request failed: {error}") from error


class S3MediaStore:
    """Credentials come from boto3's usual sources, such as AWS_ACCESS_KEY_ID."""

    def __init__(self, *, bucket: str, endpoint_url: str | None) -> None:
        self.bucket = bucket
        self.client = boto3.client("s3", endpoint_url=endpoint_url, config=S3_CONFIG)

    def save_file(self, name: str, content: bytes) -> None:
        with convert_s3_errors():
            self.client.put_object(Bucket=self.bucket, Key=name, Body=content)

    def load_file(self, name: str) -> bytes:
        with convert_s3_errors():
            try:
                return self.client.get_object(Bucket=self.bucket, Key=name)["Body"].read()
            except self.client.exceptions.NoSuchKey as error:
                raise FileNotFoundError(f"Bucket {self.bucket} has no key {name}.") from error

    def delete_file(self, name: str) -> None:
        with convert_s3_errors():
            self.client.delete_object(Bucket=self.bucket, Key=name)


def create_media_store(settings: Settings) -> MediaStore:
    if settings.s3_bucket:
        return S3MediaStore(bucket=settings.s3_bucket, endpoint_url=settings.s3_endpoint_url)
    return DiskMediaStore(settings.media_directory)
