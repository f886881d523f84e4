"""The result of identifying a scan, as the API sends it."""

from enum import StrEnum

from waxfolio.catalog.schemas import CardRef
from waxfolio.schemas import ApiModel, Grade, Grader

MIN_CONFIDENCE = 0.6


class IdentificationStatus(StrEnum):
    IDENTIFIED = "identified"
    AMBIGUOUS = "ambiguous"
    FAILED = "failed"


class IdentificationError(StrEnum):
    BLURRY_IMAGE = "blurry_image"
    NO_CARD_FOUND = "no_card_found"


class CardFlag(StrEnum):
    ROOKIE = "rookie"
    AUTOGRAPH = "autograph"
    MEMORABILIA = "memorabilia"
    INSERT = "insert"
    SHORT_PRINT = "short_print"
    PARALLEL = "parallel"
    SERIAL = "serial"


class FlagSource(StrEnum):
    CHECKLIST = "checklist"
    CARD_WORDING = "card_wording"
    SLAB_LABEL = "slab_label"
    MATERIAL_WINDOW = "material_window"
    CARD_NUMBER = "card_number"
    BACK_CODE = "back_code"
    PRINT_RUN = "print_run"
    BORDER_COLOR = "border_color"
    ROOKIE_YEAR = "rookie_year"


class MemorabiliaKind(StrEnum):
    SWATCH = "swatch"
    PATCH = "patch"
    MANUFACTURED = "manufactured"


class FlagReason(ApiModel):
    flag: CardFlag
    reason: FlagSource


class Slab(ApiModel):
    grader: Grader
    grade: Grade
    cert_number: str | None


class Candidate(ApiModel):
    """A card that the scan may show, with the flags, parallel and serial of the scanned copy."""

    confidence: float
    card: CardRef
    parallel_confidence: float
    is_parallel_unsure: bool
    memorabilia_kind: MemorabiliaKind | None
    short_print_variation: CardRef | None
    flag_reasons: list[FlagReason]


class Identification(ApiModel):
    """`confidence` is the probability that the first candidate's player, year, set and number are
    all right. `is_verified` means that a back or a slab label gave that identity."""

    status: IdentificationStatus
    error_code: IdentificationError | None
    confidence: float
    candidates: list[Candidate]
    slab: Slab | None
    is_verified: bool
    is_back_helpful: bool
