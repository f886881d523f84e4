"""The outcome and the progress bar that all import commands share."""

from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

import typer
from rich.console import Console
from rich.progress import track

Item = TypeVar("Item")

MAX_LISTED_REJECTIONS = 1000


@dataclass
class ImportReport:
    accepted_count: int = 0
    rejected_count: int = 0
    rejections: list[str] = field(default_factory=list)
    file_errors: list[str] = field(default_factory=list)

    def reject_row(self, path: Path, line_number: int, reason: object) -> None:
        self.reject_record(f"{path.name}:{line_number}", reason)

    def reject_record(self, location: str, reason: object) -> None:
        self.rejected_count += 1
        if len(self.rejections) < MAX_LISTED_REJECTIONS:
            self.rejections.append(f"{location}: {reason}")

    def reject_file(self, path: Path, reason: object) -> None:
        self.file_errors.append(f"{path.name}: {reason}")


def list_import_files(path: Path, suffixes: Collection[str]) -> list[Path]:
    """Return `path` if it is a file, else the files below it that have one of `suffixes`."""
    if not path.is_dir():
        return [path]
    files = (file for file in path.rglob("*") if file.is_file())
    return sorted(file for file in files if file.suffix.lower() in suffixes)


def track_progress(
    items: Iterable[Item], description: str, total: int | None = None
) -> Iterator[Item]:
    """Yield `items`, with a progress bar if standard error is a terminal."""
    console = Console(stderr=True)
    yield from track(items, description, total, console=console, disable=not console.is_terminal)


def print_report(report: ImportReport) -> None:
    """Print the rejections and the totals. Exit with status 1 if a whole file was unreadable."""
    for message in report.rejections + report.file_errors:
        typer.echo(message, err=True)
    if unlisted_count := report.rejected_count - len(report.rejections):
        typer.echo(f"... and {unlisted_count:,} more rejected rows", err=True)
    typer.echo(f"{report.accepted_count:,} rows accepted, {report.rejected_count:,} rejected")
    if report.file_errors:
        raise typer.Exit(1)
