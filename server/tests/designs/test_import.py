import json

import cv2
import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.card_images.design import CardDesign
from dev.card_images.front import render_front
from dev.card_images.photo import Camera, photograph_card
from waxfolio.designs import service
from waxfolio.designs.commands import commands
from waxfolio.designs.models import DesignReference

LABEL = {"front": "front.jpg", "year": 2019, "product": "Prizm", "insert": None}


@pytest.fixture
def import_lines(session, tmp_path):
    cv2.imwrite(str(tmp_path / "front.jpg"), photograph_card(render_front(CardDesign()), Camera()))
    cv2.imwrite(str(tmp_path / "table.jpg"), photograph_card(None, Camera()))

    def run(*lines):
        (tmp_path / "labels.jsonl").write_text("\r\n".join(lines), "utf-8-sig")
        return CliRunner().invoke(commands, [str(tmp_path)])

    return run


def test_front_is_indexed_under_the_canonical_set_name(session, import_lines):
    result = import_lines(json.dumps(LABEL), "")

    assert "1 rows accepted, 0 rejected" in result.output
    assert session.scalars(select(DesignReference.set_name)).all() == ["Panini Prizm"]


def test_photo_of_a_well_covered_design_is_not_read(import_lines, monkeypatch):
    monkeypatch.setattr(service, "MAX_REFERENCES_PER_DESIGN", 1)

    result = import_lines(json.dumps(LABEL), json.dumps(LABEL | {"front": "table.jpg"}))

    assert "2 rows accepted, 0 rejected" in result.output


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("not JSON", "Invalid JSON"),
        (json.dumps(LABEL | {"year": None}), "year"),
        (json.dumps(LABEL | {"year": 1700}), "year"),
        (json.dumps(LABEL | {"product": "\0"}), "product"),
        (json.dumps(LABEL | {"front": "missing.jpg"}), "missing.jpg"),
        (json.dumps(LABEL | {"front": "labels.jsonl"}), "JPEG"),
        (json.dumps(LABEL | {"front": "table.jpg"}), "no readable card"),
    ],
)
def test_bad_line_is_reported_and_the_rest_loads(import_lines, line, expected):
    result = import_lines(line, json.dumps(LABEL))

    assert result.stderr.startswith("labels.jsonl:1: ")
    assert expected in result.stderr
    assert "1 rows accepted, 1 rejected" in result.stdout
