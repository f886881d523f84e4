from pathlib import Path
from typing import Annotated

import typer

from waxfolio.catalog.importing import service
from waxfolio.database import open_session
from waxfolio.interpreter import tune_interpreter
from waxfolio.pricing.importing.sales import reassign_sales
from waxfolio.tabular.report import list_import_files, print_report, track_progress

commands = typer.Typer()


@commands.command()
def import_catalog(path: Annotated[Path, typer.Argument(exists=True)]) -> None:
    """Import a checklist CSV or CardLists JSON file, or all such files below a directory."""
    paths = list_import_files(path, service.CATALOG_SUFFIXES)
    if not paths:
        raise typer.BadParameter(f"{path} holds no .csv or .json file")
    tune_interpreter()
    with open_session() as session:
        report = service.import_catalog(session, paths=track_progress(paths, "Importing catalog"))
        reassign_sales(session)
    print_report(report)
