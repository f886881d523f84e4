import json
from pathlib import Path
from typing import Annotated

import typer

from waxfolio.database import open_session
from waxfolio.pricing.importing import exchange_rates, sales
from waxfolio.pricing.titles.labels import label_titles
from waxfolio.tabular.report import list_import_files, print_report

commands = typer.Typer()

CsvPath = Annotated[Path, typer.Argument(exists=True, help="A CSV file or a directory of them.")]


@commands.command()
def import_sales(path: CsvPath) -> None:
    """Import sold listings, assign them to cards and update the cards' values."""
    with open_session() as session:
        report = sales.import_sales(session, paths=list_import_files(path, {".csv"}))
    typer.echo(
        f"{report.assigned_count:,} sales assigned, {report.unassigned_counts.total():,}"
        f" unassigned, {report.unchanged_count:,} already stored"
    )
    for reason, count in report.unassigned_counts.most_common():
        typer.echo(f"{count:10,} {reason}")
    print_report(report)


@commands.command()
def import_exchange_rates(path: CsvPath) -> None:
    """Import euro reference rates in the ECB's daily or historical CSV format."""
    with open_session() as session:
        report = exchange_rates.import_exchange_rates(
            session, paths=list_import_files(path, {".csv"})
        )
    print_report(report)


@commands.command()
def parse_titles(path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print one JSON line for each line of a text file of sale titles."""
    try:
        with path.open(encoding="utf-8-sig") as file:
            titles = [line.removesuffix("\n") for line in file]
    except UnicodeDecodeError as error:
        raise typer.BadParameter("the file is not UTF-8 text", param_hint="PATH") from error
    with open_session() as session:
        for label in label_titles(session, titles):
            typer.echo(json.dumps(label))
