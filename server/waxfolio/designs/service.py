"""Add card fronts to the design index, and look a front up in it."""

import hashlib
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Integer, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.columns import unnest_arrays
from waxfolio.designs.features import DesignFeatures, extract_features
from waxfolio.designs.models import DesignReference, DesignWord
from waxfolio.designs.verification import measure_match_strength
from waxfolio.designs.visual_words import compute_index_words, compute_query_words
from waxfolio.recognition.geometry import Image

MIN_FEATURE_COUNT = 30
MIN_STRENGTH = 0.25
# These three limits bound a lookup's work, whatever the size of the index.
MAX_REFERENCES_PER_DESIGN = 20
MAX_REFERENCES_PER_WORD = 25
VERIFIED_REFERENCE_COUNT = 10


class Design(NamedTuple):
    year: int
    set_name: str
    # Empty for a base card.
    subset: str


class DesignMatch(NamedTuple):
    design: Design
    # The approximate probability that the front is of the design's year and set.
    strength: float


def is_design_covered(session: Session, *, design: Design) -> bool:
    same_design = select(func.count()).select_from(DesignReference).filter_by(**design._asdict())
    return session.execute(same_design).scalar_one() >= MAX_REFERENCES_PER_DESIGN


def add_reference(
    session: Session, *, card_image: Image, design: Design, user_id: UUID | None
) -> None:
    """Index an upright, rectified front, unless it is featureless or its design is well covered."""
    if is_design_covered(session, design=design):
        return
    features = extract_features(card_image)
    if len(features.records) >= MIN_FEATURE_COUNT:
        store_features(session, features=features, design=design, user_id=user_id)


def store_features(
    session: Session, *, features: DesignFeatures, design: Design, user_id: UUID | None
) -> None:
    content = features.to_bytes()
    fingerprint = hashlib.sha256(content).hexdigest()
    reference_id = session.scalar(
        insert(DesignReference)
        .values(**design._asdict(), user_id=user_id, fingerprint=fingerprint, features=content)
        .on_conflict_do_nothing()
        .returning(DesignReference.id)
    )
    if reference_id is not None:
        words = func.unnest(literal(compute_index_words(features), ARRAY(Integer)))
        rows = select(words, literal(reference_id))
        session.execute(insert(DesignWord).from_select(["word", "reference_id"], rows))


def find_design_matches(session: Session, *, card_image: Image) -> list[DesignMatch]:
    """Return the designs that an upright, rectified front may have, strongest first."""
    if session.scalar(select(DesignReference.id).limit(1)) is None:
        return []
    return match_features(session, features=extract_features(card_image))


def match_features(session: Session, *, features: DesignFeatures) -> list[DesignMatch]:
    strengths: dict[Design, float] = {}
    for reference in _find_similar_references(session, compute_query_words(features)):
        design = Design(reference.year, reference.set_name, reference.subset)
        strength = measure_match_strength(features, DesignFeatures.from_bytes(reference.features))
        if strength >= strengths.get(design, MIN_STRENGTH):
            strengths[design] = strength
    return sorted(
        (DesignMatch(*item) for item in strengths.items()), key=lambda match: -match.strength
    )


def _find_similar_references(session: Session, words: list[int]) -> list[DesignReference]:
    query = unnest_arrays(word=literal(words, ARRAY(Integer)))
    postings = (
        select(DesignWord.reference_id)
        .where(DesignWord.word == query.c.word)
        .order_by(DesignWord.reference_id.desc())
        .limit(MAX_REFERENCES_PER_WORD)
        .lateral()
    )
    most_voted = (
        select(postings.c.reference_id)
        .select_from(query.join(postings, true()))
        .group_by(postings.c.reference_id)
        .order_by(func.count().desc(), postings.c.reference_id)
        .limit(VERIFIED_REFERENCE_COUNT)
    )
    reference_ids = session.scalars(most_voted).all()
    return list(
        session.scalars(select(DesignReference).where(DesignReference.id.in_(reference_ids)))
    )
