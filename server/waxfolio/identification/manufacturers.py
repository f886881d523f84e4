"""Tell a card's manufacturer from its logo and legal notice."""

import re

from waxfolio.identification.sides import CardText

MANUFACTURER_PATTERNS = {
    "Topps": re.compile(r"t[oeu0]pp[s5]|bowman|tcgpr"),
    "Panini": re.compile(r"panini|[pf]amimi"),
    "Upper Deck": re.compile(r"up+erde?c|\dudc|cardhologram|caminoreal|mcwilliam"),
    "O-Pee-Chee": re.compile(r"opcp[rt]|opeecheeco"),
    "Fleer": re.compile(r"fleer"),
    "Donruss": re.compile(r"leafinc|donrussplayoff|donrusstrading"),
    "Leaf": re.compile(r"l[eo]a.tr.di.g"),
    "Pacific": re.compile(r"pacifictrading"),
    "In The Game": re.compile(r"inthegameinc"),
    "Pinnacle": re.compile(r"pinnaclebrand"),
    "SkyBox": re.compile(r"skybox"),
    "Press Pass": re.compile(r"presspass"),
    "Playoff": re.compile(r"playoffcorp"),
    "Pro Set": re.compile(r"proset"),
}
# Other brands have changed owner, so their maker's name rules no product out.
STABLE_MANUFACTURERS = frozenset({"Topps", "Panini", "Upper Deck", "Leaf"})


def find_manufacturer(text: CardText) -> str | None:
    """Prose comes second: it holds a garbled notice, but a biography may name another maker."""
    for key in (text.non_prose_key, text.key):
        counts = {name: len(item.findall(key)) for name, item in MANUFACTURER_PATTERNS.items()}
        name = max(counts, key=lambda name: counts[name])
        if counts[name]:
            return name
    return None


def is_other_manufacturer(read: str | None, product_manufacturer: str) -> bool:
    both = {read, product_manufacturer}
    is_comparable = both <= STABLE_MANUFACTURERS or ("Topps" in both and all(both))
    return len(both) == 2 and is_comparable
