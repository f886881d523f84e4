"""Reads the grader and grade from a sale title."""

import re
from dataclasses import dataclass

from waxfolio.schemas import Grader

GRADERS_BY_NAME = {
    "psa": Grader.PSA,
    "bgs": Grader.BGS,
    "bvg": Grader.BGS,
    "beckett": Grader.BGS,
    "sgc": Grader.SGC,
    "cgc": Grader.CGC,
    "csg": Grader.CGC,
}
OTHER_GRADER_NAMES = (
    "ags|arena club|bccg|ccg|cga|dga|fcg|fgs|gai|gas|gem grading|gma|hga|isa|ksa|mgc|mnt|pgi|pgs"
    "|pgx|pxg|rcg|spa|tag(?! ?[0-9]+/)|tcc|wcg"
)
GRADER = rf"(?<![a-z])(?P<grader>{'|'.join(GRADERS_BY_NAME)}|{OTHER_GRADER_NAMES})"
MAJOR_GRADER = rf"(?<![a-z])(?P<grader>{'|'.join(GRADERS_BY_NAME)})"
GRADE_WORDS = (
    r"(?:graded?|card|gem|mint|mt|mnt|gm|near|nm|ex|excellent|vg|very|good|gd|fair|fr|poor|pr"
    r"|pristine|perfect|black label|gold label)"
)
GAP = r"[\s\-:+*()!,|'\"]*"
GRADE = r"(?P<grade>10(?:\.0)?|[1-9](?:[.,][05])?)(?![\d%]|[.,]\d|st\b|nd\b|rd\b|th\b|x\b)"
# Old SGC labels use a 100-point scale.
SGC_GRADES_BY_SCORE = {
    **{100: 10, 98: 10, 96: 9, 92: 8.5, 88: 8, 86: 7.5, 84: 7, 82: 6.5, 80: 6},
    **{70: 5.5, 60: 5, 55: 4.5, 50: 4, 45: 3.5, 40: 3, 35: 2.5, 30: 2, 20: 1.5},
}

# "BGS 9.5/10" and "PSA 9 Auto 10" give the card's grade first and the autograph's second.
CARD_GRADE = re.compile(rf"{GRADER}(?:{GAP}{GRADE_WORDS})*{GAP}{GRADE}(?: ?/ ?(?:10|9)\b)?")
SGC_SCORE = re.compile(rf"\bsgc{GAP}(?P<score>{'|'.join(map(str, SGC_GRADES_BY_SCORE))})\b")
GRADE_BEFORE_GRADER = re.compile(
    rf"\b(?<!auto )(?<!auto grade )(?:(?:{GRADE_WORDS}{GAP})+|(?<![#/.])(?=10 gem))"
    rf"{GRADE}(?:{GAP}{GRADE_WORDS})*"
    rf"{GAP}(?:by )?{MAJOR_GRADER}\b"
)
UNKNOWN_GRADER = re.compile(
    rf"\b(?:graded|mint|gem{GAP}mt|nm-mt)(?:{GAP}{GRADE_WORDS})*{GAP}{GRADE}"
)
GRADER_ALONE = re.compile(rf"{MAJOR_GRADER}(?![a-z])")
SPECULATION = re.compile(
    rf"\b(?:possible|potential|likely|easy|future|like|same as|not|ready for|send to){GAP}"
    rf"{MAJOR_GRADER}(?:{GAP}(?:10|9)\b)?"
    r"|\b(?:psa|bgs|sgc|cgc)[\s-]*(?:10|9\.5|9)?(?: ?/ ?10)?[\s-]*"
    r"(?:\?|(?:ready|worthy|candidate|potential|quality|gradable|it)\b)"
)
UNGRADED = re.compile(r"\b(?:raw|ungraded|not graded)\b")
AUTOGRAPH_ONLY_GRADE = re.compile(r"\bauth auto psa|\bauto(?:graph)? (?:grade )?only")
AUTOGRAPH_GRADE = re.compile(r"(?<=auto)(?: grade)? (?:10|9)\b(?![/.]\d)|\bdna(?: (?:10|9)\b)?")


@dataclass(frozen=True)
class TitleGrade:
    """`grader` without `grade` is a slab that is only authenticated, or whose grade is unstated."""

    grader: Grader | None
    grade: float | None
    has_several_grades: bool
    remaining_text: str


def parse_grade(text: str) -> TitleGrade:
    """Read a lower-case title. `remaining_text` lacks the numbers that belong to the grade."""
    text = SPECULATION.sub(" ", text)
    grades: list[tuple[Grader, float]] = []

    def take_grade(match: re.Match[str]) -> str:
        grader = GRADERS_BY_NAME.get(match.groupdict().get("grader", ""), Grader.OTHER)
        grades.append((grader, float(match["grade"].replace(",", "."))))
        return " "

    def take_sgc_score(match: re.Match[str]) -> str:
        grades.append((Grader.SGC, SGC_GRADES_BY_SCORE[int(match["score"])]))
        return " "

    remaining_text = CARD_GRADE.sub(take_grade, SGC_SCORE.sub(take_sgc_score, text))
    if not grades:
        remaining_text = GRADE_BEFORE_GRADER.sub(take_grade, remaining_text)
    mention = None if UNGRADED.search(text) else GRADER_ALONE.search(text)
    if not grades and not mention and not UNGRADED.search(text):
        remaining_text = UNKNOWN_GRADER.sub(take_grade, remaining_text)
    remaining_text = AUTOGRAPH_GRADE.sub(" ", remaining_text)

    if not grades:
        grader = GRADERS_BY_NAME[mention["grader"]] if mention else None
        return TitleGrade(grader, None, False, remaining_text)
    grader, grade = grades[0]
    if AUTOGRAPH_ONLY_GRADE.search(text):
        return TitleGrade(grader, None, False, remaining_text)
    return TitleGrade(grader, grade, len(set(grades)) > 1, remaining_text)
