from typing import Annotated

import typer

from waxfolio.accounts.users import find_user
from waxfolio.billing import service
from waxfolio.database import open_session

commands = typer.Typer()


@commands.command()
def grant_pro(email: str, days: Annotated[int, typer.Option(min=0, max=36_500)] = 365) -> None:
    """Give an account Pro for a number of days from now. 0 days ends an earlier grant."""
    with open_session() as session:
        user = find_user(session, email=email.lower())
        if user is None:
            raise typer.BadParameter(f"no account has the address {email}", param_hint="EMAIL")
        service.grant_pro(session, user_id=user.id, day_count=days)
    typer.echo(f"Granted Pro to {email} for {days} days.")
