"""Import reference fronts from a JSON Lines file of labelled photos."""

from pathlib import Path

from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.orm import Session

from waxfolio.catalog.schemas import Name, Year
from waxfolio.catalog.vocabulary.products import get_product
from waxfolio.designs.service import Design, add_reference, is_design_covered
from waxfolio.errors import ApiError
from waxfolio.media.images import convert_to_bgr_array, decode_photo
from waxfolio.recognition.reader import CardReader
from waxfolio.recognition.reading import Verdict
from waxfolio.schemas import SafeText
from waxfolio.tabular.report import ImportReport, track_progress


class ReferenceLabel(BaseModel):
    # A path relative to the labels file.
    front: SafeText
    year: Year
    product: Name = Field(min_length=1)
    insert: Name | None = None


def import_reference_labels(
    session: Session, reader: CardReader, *, labels_path: Path
) -> ImportReport:
    report = ImportReport()
    try:
        lines = labels_path.read_text("utf-8-sig").split("\n")
    except (OSError, UnicodeDecodeError) as error:
        report.reject_file(labels_path, error)
        return report

    for line_number, line in enumerate(track_progress(lines, "References"), start=1):
        if not line.strip():
            continue
        try:
            _import_label(
                session, reader, ReferenceLabel.model_validate_json(line), labels_path.parent
            )
        except ValidationError as error:
            first = error.errors()[0]
            report.reject_row(
                labels_path, line_number, ": ".join([*map(str, first["loc"]), first["msg"]])
            )
        except (ApiError, OSError, ValueError) as error:
            report.reject_row(labels_path, line_number, error)
        else:
            report.accepted_count += 1
    return report


def _import_label(
    session: Session, reader: CardReader, label: ReferenceLabel, directory: Path
) -> None:
    design = Design(label.year, get_product(label.product, label.year).name, label.insert or "")
    if is_design_covered(session, design=design):
        return
    with (directory / label.front).open("rb") as file:
        photo = convert_to_bgr_array(decode_photo(file))
    # Reading the text turns the card upright, as it does for the scans that are looked up.
    reading = reader.read_side(photo)
    if reading.verdict is not Verdict.READABLE or reading.card_image is None:
        raise ValueError(f"{label.front} shows no readable card ({reading.verdict})")
    add_reference(session, card_image=reading.card_image, design=design, user_id=None)
