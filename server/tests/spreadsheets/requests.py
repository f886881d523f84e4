import json

from tests.support import get_page

HEADER = "Player,Year,Set,Card number"
TROUT = "Mike Trout,2020,Topps Chrome,1"


def post_file(client, *lines, name="cards.csv", **options):
    """Upload the lines as a file. A single `bytes` value is sent as it is."""
    content = lines[0] if isinstance(lines[0], bytes) else "\n".join(lines).encode()
    return client.post(
        "/imports", files={"file": (name, content)}, data={"options": json.dumps(options)}
    )


def preview_file(client, *lines, **options):
    return post_file(client, *lines, **options).raise_for_status().json()


def put_batch(client, preview, batch_index):
    return client.put(f"/imports/{preview['id']}/batches/{batch_index}")


def import_file(client, *lines, **options):
    """Import the lines and return the Vault's items."""
    preview = preview_file(client, *lines, **options)
    for batch_index in range(preview["batchCount"]):
        put_batch(client, preview, batch_index).raise_for_status()
    return get_page(client)["items"]


def export_vault(client):
    return client.get("/export").raise_for_status().json()["content"]
