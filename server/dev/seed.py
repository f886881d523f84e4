"""The development database's catalog, sample prices and test logins."""

from sqlalchemy.orm import Session

from dev.sample_sales import seed_sample_exchange_rates, seed_sample_sales
from dev.seed_catalog import import_seed_catalog
from waxfolio.accounts.users import find_user, get_or_create_user
from waxfolio.billing.service import grant_pro
from waxfolio.schemas import Currency, Language

FREE_LOGIN = "free@example.com"
PRO_LOGIN = "pro@example.com"


def seed_database_once(session: Session) -> None:
    """Seed the database unless a test login exists. The logins come last, to mark completion."""
    if find_user(session, email=FREE_LOGIN) or find_user(session, email=PRO_LOGIN):
        return
    import_seed_catalog(session)
    seed_sample_sales(session)
    seed_sample_exchange_rates(session)
    get_or_create_user(session, email=FREE_LOGIN, language=Language.EN, currency=Currency.USD)
    pro_user = get_or_create_user(
        session, email=PRO_LOGIN, language=Language.EN, currency=Currency.USD
    )
    grant_pro(session, user_id=pro_user.id, day_count=365)
