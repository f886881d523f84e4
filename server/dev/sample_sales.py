"""Generated sales for the seed catalog. They are marked as samples, and no price here is real."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from math import exp
from random import Random

from sqlalchemy import insert
from sqlalchemy.orm import Session

from dev.sample_values import list_sample_values
from waxfolio.catalog.listed_card import build_card_ref
from waxfolio.catalog.queries import get_parallels, load_cards, select_cards
from waxfolio.catalog.schemas import CardRef
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.estimator import Observation, estimate_value
from waxfolio.pricing.grade_ratios import get_era
from waxfolio.pricing.importing.exchange_rates import store_exchange_rates
from waxfolio.pricing.models import Sale
from waxfolio.pricing.valuation import announce_values, update_card_values
from waxfolio.schemas import Currency, round_amount

HISTORY_DAY_COUNT = 365


def generate_sales(value: float, *, sale_count: int, today: date, seed: str) -> list[Observation]:
    """Return a noisy random walk, newest first, scaled so that the estimator gives `value`."""
    random = Random(seed)
    ages = [random.randint(0, 12), *random.sample(range(13, HISTORY_DAY_COUNT), sale_count - 1)]
    trend = random.gauss(-0.1, 0.3) / sale_count
    level = 0.0
    sales = []
    for age in sorted(ages):
        level += random.gauss(trend, 0.03)
        price = exp(random.gauss(level, 0.08))
        sales.append(Observation(today - timedelta(age), price, random.random() < 0.1))
    scale = value / estimate_value(sales, as_of=today).mid
    return [sale._replace(price=sale.price * scale) for sale in sales]


def format_title(card: CardRef, condition: Condition) -> str:
    parts = [
        card.season,
        card.set,
        card.subset,
        card.player,
        card.card_number and f"#{card.card_number}",
        card.parallel,
        card.serial_total and f"/{card.serial_total}",
        card.rookie and "RC",
        condition != RAW and f"{condition.grader} {condition.grade:g}",
    ]
    return " ".join(str(part) for part in parts if part)


def generate_sale_rows(card: CardRef, *, era: str, today: date) -> Iterator[dict[str, object]]:
    for condition, value, sale_count in list_sample_values(card):
        seed = f"{card.id}:{condition.grader}:{condition.grade}"
        sales = generate_sales(value, sale_count=sale_count, today=today, seed=seed)
        for index, sale in enumerate(sales):
            yield {
                "marketplace": "sample",
                "listing_id": f"{seed}:{index}",
                "sold_at": sale.sold_at,
                "title": format_title(card, condition),
                "price": round_amount(sale.price),
                "currency": Currency.USD,
                "is_best_offer": sale.is_best_offer,
                "is_sample": True,
                "card_ref_id": card.id,
                "is_listed": True,
                "era": era,
                "condition": condition,
            }


def seed_sample_sales(session: Session) -> None:
    """Add sales for the cards in the database, which holds only the seed catalog at this point."""
    today = datetime.now(UTC).date()
    cards = load_cards(session, select_cards())
    parallels = get_parallels(session, card_ids=[card.id for card in cards])
    rows = [
        row
        for card in cards
        for parallel in [None, *parallels[card.id]]
        for row in generate_sale_rows(
            build_card_ref(card, parallel), era=get_era(card.year), today=today
        )
    ]
    session.execute(insert(Sale), rows)
    update_card_values(session, list({str(row["card_ref_id"]) for row in rows}))
    announce_values(session)


def seed_sample_exchange_rates(session: Session) -> None:
    today = datetime.now(UTC).date()
    store_exchange_rates(
        session, {(Currency.USD, today): Decimal("1.10"), (Currency.GBP, today): Decimal("0.85")}
    )
