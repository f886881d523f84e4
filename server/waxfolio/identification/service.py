"""Identify a card from photos of one or both of its sides."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from waxfolio.catalog.index import CatalogIndex, KnownRelease, get_catalog_index
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.queries import get_player_cards, get_release_cards
from waxfolio.designs.service import find_design_matches
from waxfolio.identification.candidates import build_candidate
from waxfolio.identification.evidence import Evidence, add_design_clues, gather_evidence
from waxfolio.identification.hypotheses import Hypothesis, select_distinct
from waxfolio.identification.ranking import rank_hypotheses
from waxfolio.identification.schemas import (
    MIN_CONFIDENCE,
    Identification,
    IdentificationError,
    IdentificationStatus,
)
from waxfolio.identification.sides import sort_sides
from waxfolio.recognition.geometry import Image
from waxfolio.recognition.material import detect_material_window
from waxfolio.recognition.reader import CardReader
from waxfolio.recognition.reading import SideReading, Verdict

MAX_CANDIDATE_COUNT = 3
MAX_UNKNOWN_YEAR_PROBABILITY = 0.015
MIN_SETTLED_CONFIDENCE = 0.8


@dataclass(frozen=True)
class ScanOutcome:
    """`readings` are in upload order, and `front_index` is the real front's index among them."""

    identification: Identification
    readings: list[SideReading]
    front_index: int


def identify_scan(
    session: Session,
    *,
    reader: CardReader,
    front: Image | SideReading,
    back: Image | SideReading | None,
    owner_key: str,
    release_id: str | None = None,
) -> ScanOutcome:
    """Either side may be the stored reading of an earlier call, which is not read again."""
    readings = [
        side if isinstance(side, SideReading) else reader.read_side(side)
        for side in (front, back)
        if side is not None
    ]
    return identify_readings(session, readings=readings, owner_key=owner_key, release_id=release_id)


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
        return ScanOutcome(_build_failure(readings), readings, 0)
    text = sort_sides(readings)
    front = readings[text.front_index] = _add_material_window(readings[text.front_index])
    index = get_catalog_index(session)
    evidence = gather_evidence(text, front, index, index.releases.get(release_id or ""))
    hypotheses = _rank_cards(session, evidence, index)
    is_settled = hypotheses and hypotheses[0].confidence >= MIN_SETTLED_CONFIDENCE
    # Matching the design takes longer than all other steps, so it runs only when it can help.
    if not is_settled and front.card_image is not None:
        matches = find_design_matches(session, card_image=front.card_image)
        evidence = add_design_clues(evidence, matches)
        hypotheses = _rank_cards(session, evidence, index) if matches else hypotheses
    if hypotheses and (release := evidence.release):
        hypotheses = _narrow_to_release(hypotheses, release)
    candidates = [
        build_candidate(
            session,
            evidence=evidence,
            hypothesis=hypothesis,
            owner_key=owner_key,
        )
        for hypothesis in select_distinct(hypotheses, MAX_CANDIDATE_COUNT)
    ]
    if not candidates:
        return ScanOutcome(_build_failure(readings), readings, text.front_index)
    best = candidates[0]
    is_identified = best.confidence >= MIN_CONFIDENCE
    has_details = bool(text.back or text.label)
    identification = Identification(
        status=IdentificationStatus.IDENTIFIED if is_identified else IdentificationStatus.AMBIGUOUS,
        error_code=None,
        confidence=best.confidence,
        candidates=candidates,
        slab=text.label.slab if text.label else None,
        is_verified=has_details and best.confidence >= 0.9,
        is_back_helpful=len(readings) == 1 and not (text.label and is_identified),
    )
    return ScanOutcome(identification, readings, text.front_index)


def _add_material_window(front: SideReading) -> SideReading:
    if front.card_image is None:
        return front
    return front.model_copy(update={"material_window": detect_material_window(front.card_image)})


def _rank_cards(session: Session, evidence: Evidence, index: CatalogIndex) -> list[Hypothesis]:
    return rank_hypotheses(evidence, _load_cards(session, evidence, index), index)


def _load_cards(session: Session, evidence: Evidence, index: CatalogIndex) -> list[ListedCard]:
    """Return the cards of the players that were read, and those at the number that was read."""
    player_keys = [
        mention.key
        for mention in evidence.players[:4]
        if mention.known and mention.score > evidence.players[0].score - 5
    ]
    release_ids = [
        release.id
        for year in evidence.years.get_best_values(2)
        for set_key in evidence.sets.get_best_values(2)
        for release in index.get_releases(year=year, set_key=set_key)
    ]
    is_year_read = evidence.years.unknown_probability < MAX_UNKNOWN_YEAR_PROBABILITY
    years = evidence.years.get_best_values(4) if is_year_read else None
    cards = get_player_cards(session, player_keys=player_keys, years=years)
    cards += get_release_cards(
        session, release_ids=release_ids, number_keys=evidence.numbers.get_best_values(2)
    )
    return list(dict.fromkeys(cards))


def _narrow_to_release(ranked: list[Hypothesis], release: KnownRelease) -> list[Hypothesis]:
    """Keep the cards of `release`, unless the card's own text says that it is from another."""
    within = [
        item for item in ranked if (item.year, item.set_key) == (release.year, release.set_key)
    ]
    return within if ranked[0] in within else ranked


def _build_failure(readings: Sequence[SideReading]) -> Identification:
    is_blurry = any(reading.verdict is Verdict.BLURRY for reading in readings)
    return Identification(
        status=IdentificationStatus.FAILED,
        error_code=IdentificationError.BLURRY_IMAGE
        if is_blurry
        else IdentificationError.NO_CARD_FOUND,
        confidence=0,
        candidates=[],
        slab=None,
        is_verified=False,
        is_back_helpful=False,
    )
