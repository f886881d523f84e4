import pytest

from tests.catalog.checklists import import_checklist


@pytest.fixture
def collector(session, sign_in):
    """A signed-in client, with a small catalog."""
    import_checklist(
        session,
        "Baseball,2020,2020 Topps Chrome,Base,1,Mike Trout,Los Angeles Angels,",
        "Baseball,2020,2020 Topps Chrome,Base,60,Luis Robert,Chicago White Sox,RC",
        "Baseball,2020,2020 Topps Chrome,Gold Refractor,1,Mike Trout,Los Angeles Angels,",
        "Baseball,2020,2020 Topps Chrome,Gold Refractor,60,Luis Robert,Chicago White Sox,RC",
        "Baseball,2020,2020 Topps Chrome,Future Stars,FS-1,Pete Alonso,New York Mets,",
    )
    session.commit()
    return sign_in()
