"""Analyze a scan: readings in, identification and condition estimate out."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from sqlalchemy.orm import Session

from waxfolio.grading.schemas import ConditionEstimate
from waxfolio.grading.service import estimate_condition
from waxfolio.identification.schemas import IdentificationStatus
from waxfolio.identification.service import ScanOutcome, identify_readings
from waxfolio.media.images import convert_to_bgr_array
from waxfolio.media.service import find_photo
from waxfolio.media.stores import MediaStore
from waxfolio.recognition.outline import rectify_card
from waxfolio.recognition.reading import SideReading
from waxfolio.scans.models import ScanRecord
from waxfolio.scans.picks import merge_back_result


@dataclass(frozen=True)
class ScanAnalysis(ScanOutcome):
    condition_estimate: ConditionEstimate | None


def analyze_sides(
    session: Session,
    *,
    readings: Sequence[SideReading],
    owner_key: str,
    release_id: str | None,
) -> ScanAnalysis:
    outcome = identify_readings(
        session, readings=readings, owner_key=owner_key, release_id=release_id
    )
    identification = outcome.identification
    front = outcome.readings[outcome.front_index]
    condition_estimate = None
    is_raw_card = identification.status != IdentificationStatus.FAILED and not identification.slab
    if is_raw_card and outcome.has_front:
        condition_estimate = estimate_condition(
            front.card_image if front.is_outline_found else None
        )
    return ScanAnalysis(**vars(outcome), condition_estimate=condition_estimate)


def merge_back_analysis(record: ScanRecord, both_sides: ScanAnalysis) -> ScanAnalysis:
    """The front keeps its first estimate, since its stored photo is recompressed or lost."""
    identification = merge_back_result(record.identification, both_sides.identification)
    condition_estimate = both_sides.condition_estimate
    if record.condition_estimate and both_sides.front_index == 0 and not identification.slab:
        condition_estimate = record.condition_estimate
    return replace(both_sides, identification=identification, condition_estimate=condition_estimate)


def restore_front_reading(record: ScanRecord, store: MediaStore) -> SideReading:
    """Return the stored reading with its card image, which is cut from the stored photo again."""
    reading = record.front_reading
    if not reading.card_corners:
        return reading
    photo = find_photo(store, image_id=record.front_image_id)
    if photo is None:
        return reading
    corners = np.array(reading.card_corners, np.float32)
    card_image = rectify_card(convert_to_bgr_array(photo), corners)
    return reading.model_copy(update={"card_image": card_image})
