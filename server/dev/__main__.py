"""Development commands: `python -m dev --help`."""

import typer
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.app import create_development_app
from dev.databases import create_database, drop_database, migrate_database
from dev.seed import seed_database_once
from waxfolio.database import open_session
from waxfolio.settings import Settings

commands = typer.Typer(no_args_is_help=True, add_completion=False)


@commands.command("prepare")
def prepare_database() -> None:
    """Create and migrate the database at DATABASE_URL, and seed it once."""
    database_url = Settings().database_url
    try:
        create_database(database_url)
    except (OperationalError, ProgrammingError):
        typer.echo(
            f"PostgreSQL does not answer at {make_url(database_url)}, or its role cannot create "
            "databases: start it, or set DATABASE_URL.",
            err=True,
        )
        raise typer.Exit(1) from None
    migrate_database(database_url)
    with open_session() as session:
        seed_database_once(session)


@commands.command("drop")
def drop_development_database() -> None:
    """Drop the database at DATABASE_URL."""
    drop_database(Settings().database_url)


@commands.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the development API."""
    uvicorn.run(create_development_app(), host=host, port=port, access_log=False)


commands()
