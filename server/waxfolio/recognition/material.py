"""Find a memorabilia window on a card front from the picture alone."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from importlib.resources import files
from math import exp

from pydantic import BaseModel

from waxfolio.recognition.geometry import Image
from waxfolio.recognition.material_features import WindowCandidate, find_window_candidates

MODEL_FILE_NAME = "material_model.json"
# The odds that a card holds material although no region was proposed for its window.
UNSEEN_WINDOW_ODDS = 0.015
MIN_PATCH_COLOR_SHARE = 0.15


class MaterialKind(StrEnum):
    SWATCH = "swatch"
    PATCH = "patch"


@dataclass(frozen=True)
class MaterialWindow:
    probability: float
    # Meaningful only when the card holds material.
    kind: MaterialKind


class MaterialModel(BaseModel):
    """Log-odds of one candidate being a window, fitted by benchmarks.fit_material."""

    intercept: float
    weights: dict[str, float]

    def compute_odds(self, candidate: WindowCandidate) -> float:
        terms = (weight * candidate.features[name] for name, weight in self.weights.items())
        return exp(self.intercept + sum(terms))


def detect_material_window(card_image: Image) -> MaterialWindow:
    """`card_image` is a rectified BGR front in any orientation."""
    return classify_candidates(find_window_candidates(card_image), load_material_model())


def classify_candidates(candidates: list[WindowCandidate], model: MaterialModel) -> MaterialWindow:
    odds = UNSEEN_WINDOW_ODDS + sum(model.compute_odds(candidate) for candidate in candidates)
    best = max(candidates, key=model.compute_odds, default=None)
    is_patch = best is not None and best.second_color_share >= MIN_PATCH_COLOR_SHARE
    return MaterialWindow(
        probability=odds / (1 + odds),
        kind=MaterialKind.PATCH if is_patch else MaterialKind.SWATCH,
    )


@cache
def load_material_model() -> MaterialModel:
    model_file = files("waxfolio.recognition") / MODEL_FILE_NAME
    return MaterialModel.model_validate_json(model_file.read_bytes())
