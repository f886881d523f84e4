"""The `waxfolio` command."""

import json
from pathlib import Path

import typer

from waxfolio.app import build_openapi_document
from waxfolio.billing.commands import commands as billing_commands
from waxfolio.catalog.commands import commands as catalog_commands
from waxfolio.designs.commands import commands as design_commands
from waxfolio.pricing.commands import commands as pricing_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)
cli.add_typer(billing_commands)
cli.add_typer(catalog_commands)
cli.add_typer(design_commands)
cli.add_typer(pricing_commands)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description, from which the app's types are generated."""
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", "utf-8")
