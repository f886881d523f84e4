"""Recognises listings that are not one original sports card."""

import re
from enum import StrEnum


class Exclusion(StrEnum):
    NOT_SPORTS = "not_sports"
    DIGITAL = "digital"
    REPRINT = "reprint"
    LOT = "lot"
    NOT_A_CARD = "not_a_card"


def compile_phrases(*phrases: str) -> re.Pattern[str]:
    return re.compile(rf"(?<![a-z0-9])(?:{'|'.join(phrases)})(?![a-z0-9])")


NON_SPORT_FRANCHISE = compile_phrases(
    r"pokemon\w*|yu[ -]?gi[ -]?oh\w*|ygo|konami|mtg|magic:? (?:the )?gather\w*",
    r"final fantasy|secret lair|lorcana",
    r"one piece|dragon ?ball|digimon|weiss schwarz|union arena|flesh and blood|metazoo|naruto",
    r"star ?wars|star trek|dc comics|disney|pixar|garbage pail kids series",
    r"vee ?friends|wacky packages|harry potter|game of thrones|lord of the rings|stranger things",
    r"spongebob|simpsons|fortnite|minecraft|hello kitty|kakawow|x-men|spider-?man|batman",
    r"pikachu|charizard|mewtwo|eevee|umbreon|dark magician|blue[ -]eyes|red[ -]eyes|exodia",
    r"non[ -]?sports?|playboy|pop century",
)
# Sports releases borrow some of these, so they count only where no athlete is named.
NON_SPORT_TERM = compile_phrases(
    r"(?:secret|ultra|super|ultimate|illustration|art|hyper|ghost|starlight|collector'?s) rare",
    r"vmax|vstar|gx|full art|alt art|reverse holo|holo rare|1st ed(?:ition)?",
    r"borderless|mythic|japanese|jpn",
    r"coins?|dollar|comics?|tcg|ccg|anime|marvel|garbage pail|gpk|\w{2,4}-(?:en|jp)?\d{3}",
)
DIGITAL = compile_phrases(
    r"digital\w*(?! camo)|nft|topps (?:bunt|kick|skate|huddle|slam) app|top ?shot|blockchain",
    r"nba collect|panini dunk|sorare",
)
REPRINT = compile_phrases(
    r"re-?prints?(?:ed)?|(?<![#-])rp(?![ ]?-[a-z0-9])|repro(?:duction)?|replica|custom(?:s|ized)?",
    r"aceo|novelty|facsimile|fan[ -]?(?:art|made)|art card|home ?made|unlicensed|counterfeit|fake",
    r"proxy",
)
QUANTITY = r"(?:[2-9]|[1-9]\d{1,2}|\d,\d{3}|\d[05]00|two|three|four|five|six|ten)"
LOT = compile_phrases(
    r"lots?|bundle|bulk|repack|mystery|grab bag|(?:hot|chaser?) packs?|pyc|singles",
    r"(?:you|u)[ -]?(?:pick|choose)|(?:pick|choose|select) (?:your|ur|a card|from|any|one)",
    r"(?<!premium )(?:complete|full|team|factory|master|partial|starter) (?:\w+ )?set(?! break| #)",
    r"complete your|set of (?:\d+|two|three)|^two|pair of|(?:&|and|\+) (?:more|bonus|extras)",
    rf"(?<![#/.-]){QUANTITY}(?<!2000)[+)]?(?: ?x)?[ -](?:different |rookie |graded )?"
    r"(?:cards|slabs)",
    rf"^{QUANTITY}(?<!2000)\+?[ -]card",
    rf"^\W*(?:\({QUANTITY}\)|{QUANTITY} ?x|x ?{QUANTITY})",
    r"\+ (?:\d |base|paper|topps|panini|bowman|1st)\w*|#\d+ #\d+ #\d+",
    r"^\d{1,2} (?:\S+ ){1,4}cards",
    r"\(x ?[2-9]\d?\)|\([2-9]\d? ?x\)|x ?[2-9]$|(?<![#-])x[2-9]|qty:? ?[2-9]",
    r"(?<![#/.-])[2-9]x(?! (?:mvp|all|champ|nba|nfl|mlb|ws|super|world|cy|gold|pro|patch|relic))",
)
NOT_A_CARD = compile_phrases(
    r"(?:factory )?sealed (?:\w+ ){0,3}(?:box|pack|case|tin)(?:es|s)?|factory sealed|unopened",
    r"(?:hobby|blaster|hanger|booster|wax) (?:box|case)(?! (?:exclusive|pull|hit|topper))",
    r"(?:wax|cello|rack|fat|foil) pack|(?:box|case|team|player|group|live) break",
    r"(?<!fast )(?<!set )break #\d+|pyt",
    r"key ?chain|magazine|poster|funko|bobblehead|figure",
    r"ticket stub|full ticket|8 ?x ?10|11 ?x ?14",
    r"empty box|wrapper|(?:signed|autographed) (?:helmet|puck|photo)(?!.*card)",
)


def find_exclusion(text: str) -> Exclusion | None:
    """Return why a lower-case title without its grade is excluded, from its wording alone."""
    for exclusion, pattern in (
        (Exclusion.NOT_SPORTS, NON_SPORT_FRANCHISE),
        (Exclusion.DIGITAL, DIGITAL),
        (Exclusion.REPRINT, REPRINT),
        (Exclusion.LOT, LOT),
        (Exclusion.NOT_A_CARD, NOT_A_CARD),
    ):
        if pattern.search(text):
            return exclusion
    return None
