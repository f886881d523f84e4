import pytest

from waxfolio.identification.clues import combine_clues


def combine(*clues):
    return combine_clues(clues, lambda _: 0.01)


def test_one_clue_keeps_its_probability():
    assert combine({"a": 0.8}).probabilities == {"a": pytest.approx(0.8)}


def test_agreeing_clues_reinforce_each_other():
    assert combine({"a": 0.6}, {"a": 0.6}).probabilities["a"] > 0.99


def test_conflicting_clues_share_the_probability():
    assert combine({"a": 0.9}, {"b": 0.9}).probabilities["a"] < 0.5


def test_no_clue_favours_no_value():
    assert combine().get_likelihood_ratio("a") == 1
