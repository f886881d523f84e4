import socket
import time

import boto3
import pytest
from moto.server import ThreadedMotoServer

from waxfolio.media.stores import DiskMediaStore, S3MediaStore


@pytest.fixture(autouse=True)
def aws_environment(monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture
def s3_store():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint_url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    boto3.client("s3", endpoint_url=endpoint_url).create_bucket(Bucket="media")
    yield S3MediaStore(bucket="media", endpoint_url=endpoint_url)
    server.stop()


@pytest.fixture
def disk_store(tmp_path):
    return DiskMediaStore(tmp_path)


@pytest.fixture(params=["disk_store", "s3_store"])
def store(request):
    return request.getfixturevalue(request.param)


def test_saved_file_loads_unchanged(store):
    store.save_file("photo.jpg", b"content")

    assert store.load_file("photo.jpg") == b"content"


def test_deleted_file_does_not_load(store):
    store.save_file("photo.jpg", b"content")

    store.delete_file("photo.jpg")

    with pytest.raises(FileNotFoundError):
        store.load_file("photo.jpg")


def test_deleting_a_missing_file_keeps_other_files(store):
    store.save_file("photo.jpg", b"content")

    store.delete_file("missing.jpg")

    assert store.load_file("photo.jpg") == b"content"


def test_unresponsive_s3_server_fails_within_the_timeout_of_an_upload():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        endpoint_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        store = S3MediaStore(bucket="media", endpoint_url=endpoint_url)
        start_time = time.monotonic()

        with pytest.raises(OSError, match="timeout"):
            store.load_file("photo.jpg")

    assert time.monotonic() - start_time < 30
