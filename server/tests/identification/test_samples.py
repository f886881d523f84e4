"""The sample photos, through the real reader and the seed catalog."""

import json
from pathlib import Path

import cv2
import pytest

from tests.identification.written_cards import get_identity, identify
from waxfolio.catalog.normalization import get_player_key
from waxfolio.recognition.reader import CardReader

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"
SAMPLES = json.loads((SAMPLE_DIRECTORY / "manifest.json").read_text())

pytestmark = pytest.mark.usefixtures("seed_catalog")


@pytest.fixture(scope="module")
def reader():
    return CardReader()


def scan(session, reader, name, with_back=False):
    sides = ["front", "back"] if with_back else ["front"]
    photos = [cv2.imread(str(SAMPLE_DIRECTORY / f"{name}-{side}.jpg")) for side in sides]
    return identify(session, *map(reader.read_side, photos))


@pytest.mark.parametrize(
    "sample",
    [sample for sample in SAMPLES if sample["identifiesFromFront"]],
    ids=lambda sample: sample["name"],
)
def test_the_front_identifies_the_sample(session, reader, sample):
    result = scan(session, reader, sample["name"])
    player, *release_and_number = get_identity(result.candidates[0])
    assert result.status == "identified"
    assert get_player_key(player) == get_player_key(sample["player"])
    assert release_and_number == [sample["year"], sample["set"], sample["cardNumber"]]


def test_the_patch_sample_is_a_patch(session, reader):
    assert scan(session, reader, "patch").candidates[0].memorabilia_kind == "patch"


def test_the_serial_sample_has_its_parallel_and_number(session, reader):
    card = scan(session, reader, "serial").candidates[0].card
    assert (card.parallel, card.serial_number, card.serial_total) == ("Blue", 42, 199)


def test_the_ambiguous_sample_offers_three_listed_cards(session, reader):
    result = scan(session, reader, "ambiguous")
    assert result.status == "ambiguous"
    assert [candidate.card.is_listed for candidate in result.candidates] == [True] * 3


def test_the_back_settles_the_ambiguous_sample(session, reader):
    result = scan(session, reader, "ambiguous", with_back=True)
    assert (result.status, result.candidates[0].card.card_number) == ("identified", "150")


@pytest.mark.parametrize(
    ("name", "expected"), [("blurry", "blurry_image"), ("no-card", "no_card_found")]
)
def test_an_unusable_sample_fails_with_its_reason(session, reader, name, expected):
    assert scan(session, reader, name).error_code == expected
