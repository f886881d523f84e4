"""Find the players that a card shows, whether or not the catalog knows them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from rapidfuzz import fuzz

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import NAME_SUFFIXES, compact_text, get_player_key, split_words
from waxfolio.catalog.players import KnownPlayer
from waxfolio.identification.lines import join_keys
from waxfolio.identification.name_recovery import recover_players
from waxfolio.identification.name_scores import score_label_names, score_side_names
from waxfolio.identification.names import has_first_name, is_full_name, is_team_or_title
from waxfolio.identification.sides import CardText

MIN_COMPANION_SCORE = 3.5
RECOVERED_SCORE = 2.8
# Shares of the best score, when the best name is known and when it is not.
MIN_COMPANION_SHARE = 0.55
MIN_UNKNOWN_COMPANION_SHARE = 0.8
MIN_CONFIRMING_SCORE = 2
CONFIRMED_NAME_SCORE = 3
BIOGRAPHY_WORD_SCORE = 1.2
BIOGRAPHY_NAME_SCORE = 1.5
BOTH_SIDES_SCORE = 0.8
MIN_FRAGMENT_SIMILARITY = 80
MAX_PLAYER_COUNT = 4
MAX_MENTION_COUNT = 6


@dataclass(frozen=True)
class PlayerMention:
    """`score` is the log-odds that the card shows this player."""

    name: str
    known: KnownPlayer | None
    score: float

    @property
    def card_count(self) -> int:
        return self.known.card_count if self.known else 0

    @cached_property
    def key(self) -> str:
        return get_player_key(self.name)


def find_players(text: CardText, index: CatalogIndex) -> list[PlayerMention]:
    """Return the mentions, best first. A name scores once on the label and once on each side."""
    names: dict[str, str] = {}
    scores: dict[str, list[float]] = defaultdict(list)
    for scored_names in (
        score_label_names(text.label_lines, index),
        score_side_names(text.back, index),
        score_side_names(text.front, index),
    ):
        ascending = sorted(scored_names, key=lambda item: item[1])
        for key, (name, score) in {get_player_key(item[0]): item for item in ascending}.items():
            names.setdefault(key, name)
            scores[key].append(score)
    mentions = [
        _build_mention(name, scores[key], text, index)
        for key, name in names.items()
        if not is_team_or_title(name)
    ]
    if not any(mention.known and mention.score > RECOVERED_SCORE for mention in mentions):
        mentions += [
            _build_mention(player.name, [RECOVERED_SCORE], text, index)
            for player in recover_players(text, index)
        ]
    return _drop_fragments(sorted(mentions, key=lambda mention: -mention.score))[:MAX_MENTION_COUNT]


def select_featured_players(mentions: Sequence[PlayerMention]) -> list[PlayerMention]:
    """Return the best mention and the others that the card shows about as prominently."""
    if not mentions:
        return []
    best = mentions[0]
    share = MIN_COMPANION_SHARE if best.known else MIN_UNKNOWN_COMPANION_SHARE
    minimum = max(MIN_COMPANION_SCORE, share * best.score)
    companions = [
        mention
        for mention in mentions[1:]
        if mention.score >= minimum
        and (mention.known or not best.known)
        and is_full_name(mention.name)
    ]
    return [best, *companions][:MAX_PLAYER_COUNT]


def _build_mention(
    name: str, scores: Sequence[float], text: CardText, index: CatalogIndex
) -> PlayerMention:
    known = index.players.get_player(name)
    score = sum(scores) + _score_support(name, text)
    # OCR rarely misreads a name the same way twice, so this is no typo of a similar known name.
    is_repeated = sum(side_score > MIN_CONFIRMING_SCORE for side_score in scores) > 1
    if known is None and is_repeated and has_first_name(name):
        score += CONFIRMED_NAME_SCORE
    return PlayerMention(name, known, score)


def _score_support(name: str, text: CardText) -> float:
    """A biography calls its subject by the first or the last name alone."""
    words = [word for word in split_words(name) if word not in NAME_SUFFIXES and len(word) > 2]
    is_in_prose = not text.biography_names.isdisjoint(words)
    is_on_both_sides = bool(words) and all(
        words[-1] in join_keys(side) for side in (text.front, text.back)
    )
    return (
        BIOGRAPHY_WORD_SCORE * is_in_prose
        + BOTH_SIDES_SCORE * is_on_both_sides
        + BIOGRAPHY_NAME_SCORE * (get_player_key(name) in compact_text(text.biography))
    )


def _drop_fragments(ranked_mentions: Sequence[PlayerMention]) -> list[PlayerMention]:
    """Drop misread or partial copies of a better mention."""
    kept: list[PlayerMention] = []
    for mention in ranked_mentions:
        if not any(
            fuzz.partial_ratio(mention.key, other.key) >= MIN_FRAGMENT_SIMILARITY
            or (
                not mention.known
                and set(split_words(mention.name)) & set(split_words(other.name)) - NAME_SUFFIXES
            )
            for other in kept
        ):
            kept.append(mention)
    return kept
