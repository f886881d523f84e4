"""One clue to a card's set."""

from dataclasses import dataclass

from waxfolio.catalog.vocabulary.products import Product

MIN_RELIABLE_PROBABILITY = 0.9


@dataclass(frozen=True)
class ProductMention:
    """`season` is the first year and the label, when the text names the whole release."""

    product: Product
    probability: float
    season: tuple[int, str] | None = None

    @property
    def is_reliable_release(self) -> bool:
        return self.season is not None and self.probability >= MIN_RELIABLE_PROBABILITY
