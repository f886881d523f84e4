import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from waxfolio.app import build_openapi_document

# These two revoke the token that the remaining examples need, and take no input.
schema = schemathesis.openapi.from_dict(build_openapi_document()).exclude(
    operation_id=["sign_out", "delete_account"]
)


@pytest.fixture
def pro_client(sign_in, seed_catalog):
    return sign_in(is_pro=True)


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_generated_request_gives_no_server_error(case, pro_client, api_url):
    headers = {
        name: pro_client.headers[name] for name in ("Authorization", "x-device-id", "x-time-zone")
    }

    assert case.call(base_url=api_url, headers=headers).status_code < 500
