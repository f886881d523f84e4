"""Find a known player when no line holds a legible full name."""

from collections.abc import Iterator, Sequence

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import get_player_key
from waxfolio.catalog.players import KnownPlayer
from waxfolio.identification.card_words import CITY_KEYS, NON_NAME_TERMS
from waxfolio.identification.lines import Line
from waxfolio.identification.names import is_full_name, parse_name
from waxfolio.identification.sides import CardText

MAX_PHRASE_COUNT = 8
MIN_MISREAD_KEY_LENGTH = 9
MIN_MISREAD_SIMILARITY = 81
# Among all names with fewer cards, a chance match is too likely.
MIN_CARD_COUNT = 20
MIN_WORD_LENGTH = 3


def recover_players(text: CardText, index: CatalogIndex) -> Iterator[KnownPlayer]:
    names = [name for line in text.display_lines if (name := parse_name(line.text, index))]
    yield from _join_distant_words(names, text, index)
    yield from _find_misread_names(names, index)


def _join_distant_words(
    names: Sequence[str], text: CardText, index: CatalogIndex
) -> Iterator[KnownPlayer]:
    """A heading may hold one half of the name, and another heading or the biography the other."""
    lone_words = {get_player_key(name) for name in names if not is_full_name(name)}
    heading_words = _list_words(text.display_lines)
    words = heading_words | (text.biography_names - NON_NAME_TERMS)
    for word in sorted(words):
        for player in index.players.find_by_last_name(word):
            halves = set(player.words)
            if len(halves) != 2 or not halves <= words:
                continue
            is_likely = player.card_count >= MIN_CARD_COUNT and not halves.isdisjoint(heading_words)
            if is_likely or halves <= lone_words:
                yield player


def _list_words(lines: Sequence[Line]) -> set[str]:
    words = {word for line in lines for word in line.words if len(word) >= MIN_WORD_LENGTH}
    return words - NON_NAME_TERMS - CITY_KEYS


def _find_misread_names(names: Sequence[str], index: CatalogIndex) -> Iterator[KnownPlayer]:
    players = index.players.players_by_key
    keys = [key for key in map(get_player_key, names) if len(key) >= MIN_MISREAD_KEY_LENGTH]
    for key in keys[:MAX_PHRASE_COUNT]:
        nearest = process.extractOne(
            key, players.keys(), scorer=fuzz.ratio, score_cutoff=MIN_MISREAD_SIMILARITY
        )
        if nearest and players[nearest[0]].card_count >= MIN_CARD_COUNT:
            yield players[nearest[0]]
