"""How well a listed card's flags and print run explain the wording, picture and serial number."""

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.schemas import CardFlag

# Factors for a card that has, or lacks, the flag whose guarantee was read.
GUARANTEED_FACTOR = 3.0
CONTRADICTED_FACTOR = 0.1
# Factors when no such wording was read. A label always has it, and a back nearly always.
PLAIN_CARD_FACTOR = 1.2
UNLABELLED_AUTOGRAPH_FACTOR = 1e-6
UNCERTIFIED_AUTOGRAPH_FACTOR = 0.15
FRONT_ONLY_AUTOGRAPH_FACTOR = 0.6
UNCERTIFIED_MEMORABILIA_FACTOR = 0.3
UNSEEN_WINDOW_FACTOR = 0.1
SEEN_WINDOW_FACTOR = 4
WINDOW_PRIOR = 0.15
ROOKIE_LOGO_FIRST_YEAR = 2006
ROOKIE_LOGO_FACTOR = 2.0
# Checklists often omit the rookie flag, and OCR often misses the logo.
UNFLAGGED_ROOKIE_FACTOR = 0.6
UNREAD_ROOKIE_LOGO_FACTOR = 0.5
SAME_PRINT_RUN_FACTOR = 5.0
OTHER_PRINT_RUN_FACTOR = 0.5


def weigh_flags(evidence: Evidence, card: ListedCard) -> float:
    return (
        _weigh_autograph(evidence, card)
        * _weigh_memorabilia(evidence, card)
        * _weigh_rookie(evidence, card)
        * _weigh_print_run(evidence, card)
    )


def _weigh_autograph(evidence: Evidence, card: ListedCard) -> float:
    if CardFlag.AUTOGRAPH in evidence.worded_flags:
        return GUARANTEED_FACTOR if card.autograph else CONTRADICTED_FACTOR
    if not card.autograph:
        return PLAIN_CARD_FACTOR
    if evidence.text.label:
        return UNLABELLED_AUTOGRAPH_FACTOR
    return UNCERTIFIED_AUTOGRAPH_FACTOR if evidence.text.back else FRONT_ONLY_AUTOGRAPH_FACTOR


def _weigh_memorabilia(evidence: Evidence, card: ListedCard) -> float:
    if CardFlag.MEMORABILIA in evidence.worded_flags:
        return GUARANTEED_FACTOR if card.memorabilia else CONTRADICTED_FACTOR
    window = evidence.material_window.probability if evidence.material_window else WINDOW_PRIOR
    if not card.memorabilia:
        return PLAIN_CARD_FACTOR - window
    factor = UNSEEN_WINDOW_FACTOR + SEEN_WINDOW_FACTOR * window
    return factor * UNCERTIFIED_MEMORABILIA_FACTOR if evidence.text.has_back_or_label else factor


def _weigh_rookie(evidence: Evidence, card: ListedCard) -> float:
    if CardFlag.ROOKIE in evidence.worded_flags:
        return ROOKIE_LOGO_FACTOR if card.rookie else UNFLAGGED_ROOKIE_FACTOR
    has_logo = card.rookie and card.year >= ROOKIE_LOGO_FIRST_YEAR
    return UNREAD_ROOKIE_LOGO_FACTOR if has_logo else 1.0


def _weigh_print_run(evidence: Evidence, card: ListedCard) -> float:
    if not card.print_run:
        return 1.0
    is_same = evidence.serial is not None and evidence.serial.total == card.print_run
    return SAME_PRINT_RUN_FACTOR if is_same else OTHER_PRINT_RUN_FACTOR
