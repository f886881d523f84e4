"""Settings, read from environment variables with the same names in upper case."""

from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """What commands, jobs and the API all need."""

    database_url: str = "postgresql://postgres@127.0.0.1:5432/waxfolio"
    broker_url: str | None = None
    feed_directory: Path = Path(".data/feeds")
    media_directory: Path = Path(".data/media")
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None


class ApiSettings(Settings):
    """What only the API process needs. `signing_secret` has no default on purpose."""

    signing_secret: SecretStr = Field(min_length=32)

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Waxfolio <no-reply@localhost>"

    scan_worker_count: PositiveInt = 2
    scan_queue_length: PositiveInt = 8

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_address_per_hour: PositiveInt = 30
    uncounted_uploads_per_owner_per_hour: PositiveInt = 120
    anonymous_uploads_per_address_per_hour: PositiveInt = 1000
