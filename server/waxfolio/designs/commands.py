from pathlib import Path
from typing import Annotated

import typer

from waxfolio.database import open_session
from waxfolio.designs.importing import import_reference_labels
from waxfolio.recognition.reader import CardReader
from waxfolio.tabular.report import print_report

commands = typer.Typer()


@commands.command()
def import_references(path: Annotated[Path, typer.Argument(exists=True)]) -> None:
    """Index the designs of labelled card fronts. PATH is a labels.jsonl or its directory."""
    labels_path = path / "labels.jsonl" if path.is_dir() else path
    with open_session() as session:
        report = import_reference_labels(session, CardReader(), labels_path=labels_path)
    print_report(report)
