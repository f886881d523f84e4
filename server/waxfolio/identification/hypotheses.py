"""One possible identity of the scanned card."""

from collections.abc import Sequence
from dataclasses import dataclass

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.vocabulary.products import Product
from waxfolio.identification.players import PlayerMention
from waxfolio.identification.set_keys import remove_league

# Applies for each of year, set and number that is unread; some cards do lack a number.
MISSING_FIELD_FACTOR = 0.15
# A bare name gives the user nothing to choose by, so it follows that player's listed cards.
PLAYER_ONLY_FACTOR = 0.001
# Inserts repeat the numbers of the base set, so a number alone never identifies a card.
NUMBER_ONLY_FACTOR = 0.55


@dataclass(frozen=True)
class Hypothesis:
    """A listed `card`, or else the fields of an unlisted one, of which None means unread."""

    probability: float
    players: tuple[PlayerMention, ...]
    year: int | None
    set_key: str | None
    number_key: str | None
    card: ListedCard | None = None
    product: Product | None = None

    @property
    def identity(self) -> tuple[str | None, int | None, str | None, str | None]:
        player_key = self.players[0].key if self.players else None
        return player_key, self.year, self.set_key and remove_league(self.set_key), self.number_key

    @property
    def confidence(self) -> float:
        """The probability that the card is exactly right, which an unread field rarely is."""
        if not self.players:
            return self.probability * NUMBER_ONLY_FACTOR
        if self.year is None and self.set_key is None:
            return self.probability * PLAYER_ONLY_FACTOR
        return self.probability * MISSING_FIELD_FACTOR ** self.identity[1:].count(None)


def select_distinct(ranked: Sequence[Hypothesis], count: int) -> list[Hypothesis]:
    """Return the first `count`, without those that add no real choice to a better one."""
    selected: list[Hypothesis] = []
    for hypothesis in ranked:
        if len(selected) < count and not any(
            _is_part_of(hypothesis, better) or _is_probable_heading(hypothesis, better)
            for better in selected
        ):
            selected.append(hypothesis)
    return selected


def _is_probable_heading(hypothesis: Hypothesis, better: Hypothesis) -> bool:
    """An unknown name that ranks below a known player is usually an insert's title."""
    has_only_unknown_names = bool(hypothesis.players) and not _has_known_player(hypothesis)
    return has_only_unknown_names and _has_known_player(better)


def _has_known_player(hypothesis: Hypothesis) -> bool:
    return hypothesis.card is not None or any(player.known for player in hypothesis.players)


def _is_part_of(part: Hypothesis, whole: Hypothesis) -> bool:
    pairs = zip(part.identity, whole.identity, strict=True)
    return part.card is None and all(value in (None, other) for value, other in pairs)
