"""Identify a card from the readings of one or both of its sides."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from waxfolio.catalog.index import get_catalog_index
from waxfolio.identification.candidates import create_candidates
from waxfolio.identification.evidence import gather_evidence
from waxfolio.identification.hypotheses import select_distinct
from waxfolio.identification.lines import Role
from waxfolio.identification.schemas import (
    MIN_CONFIDENCE,
    Identification,
    IdentificationError,
    IdentificationStatus,
)
from waxfolio.identification.search import find_hypotheses
from waxfolio.identification.sides import sort_sides
from waxfolio.recognition.material import detect_material_window
from waxfolio.recognition.reading import SideReading, Verdict

MAX_CANDIDATE_COUNT = 3
MIN_VERIFIED_CONFIDENCE = 0.9
ERROR_BY_VERDICT = {
    Verdict.BLURRY: IdentificationError.BLURRY_IMAGE,
    Verdict.NO_CARD: IdentificationError.NO_CARD_FOUND,
}


@dataclass(frozen=True)
class ScanOutcome:
    """`readings` are in upload order, and `front_index` is the real front's index among them."""

    identification: Identification
    readings: list[SideReading]
    front_index: int
    # False when the only photo shows the back, or nothing is readable.
    has_front: bool


def identify_readings(
    session: Session,
    *,
    readings: Sequence[SideReading],
    owner_key: str,
    release_id: str | None = None,
) -> ScanOutcome:
    """Add the candidates that the catalog lacks to `session` as unlisted cards of `owner_key`."""
    readings = list(readings)
    if all(reading.verdict is not Verdict.READABLE for reading in readings):
        return ScanOutcome(_build_failure(readings), readings, 0, has_front=False)
    text = sort_sides(readings)
    # A front may print its number too, but a lone side with sentences is surely the back.
    has_front = len(readings) > 1 or all(line.role is Role.DISPLAY for line in text.back)
    if has_front:
        readings[text.front_index] = _add_material_window(readings[text.front_index])
    front = readings[text.front_index] if has_front else SideReading()
    index = get_catalog_index(session)
    evidence = gather_evidence(text, front, index, index.releases.get(release_id or ""))
    hypotheses = find_hypotheses(
        session, evidence=evidence, index=index, card_image=front.card_image
    )
    best_hypotheses = select_distinct(hypotheses, MAX_CANDIDATE_COUNT)
    candidates = create_candidates(
        session, evidence=evidence, hypotheses=best_hypotheses, owner_key=owner_key
    )
    if not candidates:
        return ScanOutcome(_build_failure(readings), readings, text.front_index, has_front)
    best = candidates[0]
    is_identified = best.confidence >= MIN_CONFIDENCE
    is_confirmed = text.has_back_or_label and best.confidence >= MIN_VERIFIED_CONFIDENCE
    identification = Identification(
        status=IdentificationStatus.IDENTIFIED if is_identified else IdentificationStatus.AMBIGUOUS,
        error_code=None,
        confidence=best.confidence,
        candidates=candidates,
        slab=text.label.slab if text.label else None,
        is_verified=has_front and is_confirmed,
        is_back_helpful=len(readings) == 1 and not (text.label and is_identified),
    )
    return ScanOutcome(identification, readings, text.front_index, has_front)


def _add_material_window(front: SideReading) -> SideReading:
    if front.card_image is None:
        return front
    return front.model_copy(update={"material_window": detect_material_window(front.card_image)})


def _build_failure(readings: Sequence[SideReading]) -> Identification:
    is_blurry = any(reading.verdict is Verdict.BLURRY for reading in readings)
    return Identification(
        status=IdentificationStatus.FAILED,
        error_code=ERROR_BY_VERDICT[Verdict.BLURRY if is_blurry else Verdict.NO_CARD],
        confidence=0,
        candidates=[],
        slab=None,
        is_verified=False,
        is_back_helpful=False,
    )
