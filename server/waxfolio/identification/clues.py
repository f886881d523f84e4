"""Probabilities for the value of one field, such as the year, from several uncertain clues."""

import math
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

Value = TypeVar("Value")

# A clue gives each value a probability. The remainder to 1 is the probability that the clue is
# misread or unrelated, and then says nothing.
Clue = Mapping[Value, float]
MIN_REMAINDER = 0.001


@dataclass(frozen=True)
class Estimate(Generic[Value]):
    """`probabilities` is sorted from the most probable value. `unknown_probability` is the
    probability that no clue is informative."""

    probabilities: dict[Value, float]
    unknown_probability: float
    get_prior: Callable[[Value], float]

    def get_likelihood_ratio(self, value: Value) -> float:
        """Return the factor by which the clues change the prior probability of `value`."""
        return self.probabilities.get(value, 0) / self.get_prior(value) + self.unknown_probability

    def add_clue(self, clue: Clue[Value]) -> "Estimate[Value]":
        return combine_clues([self.probabilities, clue], self.get_prior)

    def get_best_values(self, count: int) -> list[Value]:
        return list(self.probabilities)[:count]


def split_clue(value: Value, other: Value, probability: float, other_share: float) -> Clue[Value]:
    """Return a clue for `value`, which is a misreading of `other` in `other_share` of cases."""
    return {value: (1 - other_share) * probability, other: other_share * probability}


def combine_clues(
    clues: Iterable[Clue[Value]], get_prior: Callable[[Value], float]
) -> Estimate[Value]:
    """Apply Bayes' rule to independent clues: agreeing clues reinforce, conflicting ones share."""
    weighted_clues = [(clue, max(1 - sum(clue.values()), MIN_REMAINDER)) for clue in clues if clue]
    unknown_weight = math.prod(remainder for _, remainder in weighted_clues)
    weights = {}
    for value in dict.fromkeys(value for clue, _ in weighted_clues for value in clue):
        prior = get_prior(value)
        likelihood = math.prod(
            clue.get(value, 0) / prior + remainder for clue, remainder in weighted_clues
        )
        weights[value] = prior * (likelihood - unknown_weight)
    total = sum(weights.values()) + unknown_weight
    ranked = sorted(weights.items(), key=lambda item: -item[1])
    return Estimate(
        {value: weight / total for value, weight in ranked}, unknown_weight / total, get_prior
    )
