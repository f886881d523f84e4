"""Requests and data that several test modules share."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

SAMPLES_DIRECTORY = Path(__file__).parents[2] / "dev" / "samples"


def run_concurrently(function, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(lambda _: function(), range(count)))


def read_sample(name):
    return (SAMPLES_DIRECTORY / f"{name}.jpg").read_bytes()


def post_scan(client, front="base-front", *, back=None, scan_id=None):
    """Upload a scan. A side is the name of a sample image, or the bytes of a file."""
    sides = {"front": front, "back": back}
    files = {
        side: read_sample(image) if isinstance(image, str) else image
        for side, image in sides.items()
        if image is not None
    }
    return client.post("/scans", data={"id": str(scan_id or uuid4())}, files=files)


def post_back(client, scan_id, back):
    return client.post(f"/scans/{scan_id}/back", files={"back": read_sample(back)})


def create_card(client, **details):
    """Add a card by hand and return its id."""
    defaults = {
        "sport": "baseball",
        "player": "Mike Trout",
        "year": 2011,
        "set": "Topps Update",
        "cardNumber": "US175",
    }
    return client.post("/cards/resolve", json=defaults | details).raise_for_status().json()["id"]


def build_change(kind, item_id=None, **fields):
    return {
        "changeId": str(uuid4()),
        "itemId": item_id or str(uuid4()),
        "kind": kind,
        "fields": fields,
    }


def put_changes(client, *changes, snapshots=()):
    response = client.put("/vault", json={"changes": changes, "snapshots": snapshots})
    return response.raise_for_status().json()["rejected"]


def save_item(client, card_ref_id=None, **fields):
    """Add an item to the Vault and return its id."""
    change = build_change("create", cardRefId=card_ref_id or create_card(client), **fields)
    assert put_changes(client, change) == []
    return change["itemId"]


def get_page(client, **parameters):
    return client.get("/vault", params=parameters).raise_for_status().json()


def get_only_item(client):
    [item] = get_page(client)["items"]
    return item
