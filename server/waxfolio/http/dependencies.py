"""Route dependencies on the application's settings and the client's address."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from waxfolio.settings import ApiSettings


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unix-socket"


AppSettings = Annotated[ApiSettings, Depends(get_settings)]
ClientAddress = Annotated[str, Depends(get_client_address)]
