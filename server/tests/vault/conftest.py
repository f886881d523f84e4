import pytest


@pytest.fixture
def phone(sign_in):
    return sign_in()
