"""Read the label of a PSA, BGS, SGC or CGC slab."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from waxfolio.identification.lines import Line, join_keys
from waxfolio.identification.schemas import Slab
from waxfolio.schemas import Grader

TITLE_PATTERN = re.compile(r"(18[89]\d|19\d\d|20\d\d)(?:[-/]\d{2,4})? ?(?=\d?[A-Za-z])")
CERT_PATTERN = re.compile(r"\d{7,11}|\d{7}-\d{3}")
GRADE_NAMES = {
    "PRISTINE": 10,
    "GEMMT": 10,
    "GEMMINT": 10,
    "GM": 10,
    "MINT": 9,
    "MT": 9,
    "NMMT": 8,
    "NMMINT": 8,
    "NM": 7,
    "NEARMINT": 7,
    "EXMT": 6,
    "EXNM": 6,
    "EX": 5,
    "EXCELLENT": 5,
    "VGEX": 4,
    "VG": 3,
    "VERYGOOD": 3,
    "GOOD": 2,
    "GD": 2,
    "FR": 1.5,
    "FAIR": 1.5,
    "PR": 1,
    "POOR": 1,
}
GRADE_NAME_PATTERN = re.compile(rf"({'|'.join(GRADE_NAMES)})(\+?)(10|[1-9](?:\.5)?)?")
# SGC prints an autograph's grade directly before the card's.
GRADE_PATTERN = re.compile(r"(?:10|9)??(10|[1-9](?:\.5)?)")
GRADER_PATTERNS = {
    Grader.BGS: re.compile(r"beckett|centering|corners|mosttrusted"),
    Grader.CGC: re.compile(r"cgc|certifiedguaranty"),
    Grader.SGC: re.compile(r"sgc|sportscardguaranty"),
}
FORM_WORDS_PATTERN = re.compile(
    r"(centering|corners|edges|surface|grade|auto|beckett|[pf]s?a|psadna.*|sgc|.*cgc.*|"
    r"certifiedguaranty.*)\d*"
)
LABEL_HEIGHT_IN_LINES = 6.5
MAX_TITLE_TOP = 0.4
REVERSE_LABEL_LINE_COUNT = 4
MIN_DESCRIPTION_CONFIDENCE = 0.7


@dataclass(frozen=True)
class SlabLabel:
    """`slab` is None when the label has no numeric grade, as for an authenticated card."""

    slab: Slab | None
    grader: Grader
    year: int
    title: Line
    description: list[Line]
    lines: list[Line]


def read_slab_label(lines: Sequence[Line], reverse_lines: Sequence[Line]) -> SlabLabel | None:
    """Return the label on the side with `lines`. The reverse may show the grader or certificate."""
    reverse_label = reverse_lines[:REVERSE_LABEL_LINE_COUNT]
    for title in lines:
        match = TITLE_PATTERN.match(title.text)
        if not match or title.box.top > MAX_TITLE_TOP or title.rotation:
            continue
        bottom = title.box.top + LABEL_HEIGHT_IN_LINES * title.height
        label_lines = [line for line in lines if line.center_y < bottom]
        cert_line = _find_cert_line(label_lines)
        grade_name = next(filter(None, map(_match_grade_name, label_lines)), None)
        has_number = any("#" in line.text for line in label_lines)
        has_grade = grade_name or any(GRADE_PATTERN.fullmatch(line.text) for line in label_lines)
        has_grader = _find_named_grader(label_lines)
        if not (
            (cert_line and (has_grade or has_number or has_grader))
            or (grade_name and (has_number or has_grader))
        ):
            continue
        if cert_line:
            label_lines = [line for line in label_lines if line.box.top < cert_line.box.bottom]
        cert_line = cert_line or _find_cert_line(reverse_label)
        cert_number = cert_line.text if cert_line else None
        grader = _find_named_grader([*label_lines, *reverse_label]) or _infer_grader(cert_number)
        grade = _read_grade(label_lines, grade_name, grader)
        return SlabLabel(
            slab=Slab(grader=grader, grade=grade, cert_number=cert_number) if grade else None,
            grader=grader,
            year=int(match[1]),
            title=title,
            description=[line for line in label_lines if _is_description(line, title)],
            lines=label_lines,
        )
    return None


def _find_cert_line(lines: Sequence[Line]) -> Line | None:
    return next((line for line in lines if CERT_PATTERN.fullmatch(line.text)), None)


def _match_grade_name(line: Line) -> re.Match[str] | None:
    return GRADE_NAME_PATTERN.fullmatch(re.sub(r"[ /-]", "", line.text.upper()))


def _find_named_grader(lines: Sequence[Line]) -> Grader | None:
    key = join_keys(lines)
    return next((name for name, pattern in GRADER_PATTERNS.items() if pattern.search(key)), None)


def _infer_grader(cert_number: str | None) -> Grader:
    """Tell the grader by its certificate format, since OCR often misses a logo."""
    if cert_number and len(cert_number) >= 10 and cert_number.isdigit():
        return Grader.BGS if cert_number.startswith("00") else Grader.CGC
    return Grader.SGC if cert_number and len(cert_number) in (7, 11) else Grader.PSA


def _read_grade(
    lines: Sequence[Line], grade_name: re.Match[str] | None, grader: Grader
) -> float | None:
    if grade_name and grade_name[3]:
        return float(grade_name[3])
    # The overall grade is printed larger than any subgrade.
    largest_first = sorted(lines, key=lambda line: -line.height)
    matches = (GRADE_PATTERN.fullmatch(line.text.replace(" ", "")) for line in largest_first)
    printed_grades = [float(match[1]) for match in matches if match]
    if not grade_name:
        is_autograph_grade = "authenticautograph" in join_keys(lines)
        return printed_grades[0] if printed_grades and not is_autograph_grade else None
    named_grade = GRADE_NAMES[grade_name[1]] + (0.5 if grade_name[2] else 0)
    if grader is Grader.BGS and grade_name[1].startswith("GEM"):
        return 9.5
    # A 9 is easily read as a 6, so the digits only refine the name.
    is_refined = printed_grades and abs(printed_grades[0] - named_grade) == 0.5
    return printed_grades[0] if is_refined and grader is not Grader.BGS else min(named_grade, 10)


def _is_description(line: Line, title: Line) -> bool:
    return (
        line.center_y > title.box.bottom - title.height / 2
        and line is not title
        and abs(line.box.left - title.box.left) < 2 * title.height
        and not FORM_WORDS_PATTERN.fullmatch(line.key)
        and not CERT_PATTERN.fullmatch(line.text)
        and line.confidence > MIN_DESCRIPTION_CONFIDENCE
    )
