import asyncio

from waxfolio.errors import ApiError
from waxfolio.scans.scheduler import ScanScheduler


def run_scans(names, *, queue_length, cancelled_name=None):
    """Submit scans to one worker, in order. Return the names that ran and that were refused."""
    completed, refused = [], []

    async def run_scan(scheduler, name):
        try:
            async with scheduler.acquire_worker(is_pro=name.startswith("pro")):
                await asyncio.sleep(0.01)
                completed.append(name)
        except ApiError:
            refused.append(name)

    async def run_all():
        scheduler = ScanScheduler(worker_count=1, queue_length=queue_length)
        tasks = {name: asyncio.create_task(run_scan(scheduler, name)) for name in names}
        await asyncio.sleep(0)
        if cancelled_name:
            tasks[cancelled_name].cancel()
        await asyncio.wait(tasks.values())

    asyncio.run(run_all())
    return completed, refused


def test_pro_scan_runs_before_earlier_free_scans():
    completed, _ = run_scans(["free-1", "free-2", "pro-1"], queue_length=2)

    assert completed == ["free-1", "pro-1", "free-2"]


def test_full_queue_refuses_a_free_scan():
    _, refused = run_scans(["free-1", "free-2", "free-3"], queue_length=1)

    assert refused == ["free-3"]


def test_pro_scan_replaces_the_newest_free_scan_in_a_full_queue():
    _, refused = run_scans(["free-1", "free-2", "free-3", "pro-1"], queue_length=2)

    assert refused == ["free-3"]


def test_queue_full_of_pro_scans_refuses_a_pro_scan():
    _, refused = run_scans(["pro-1", "pro-2", "pro-3"], queue_length=1)

    assert refused == ["pro-3"]


def test_cancelled_scan_does_not_block_the_queue():
    completed, _ = run_scans(
        ["free-1", "free-2", "free-3"], queue_length=2, cancelled_name="free-2"
    )

    assert completed == ["free-1", "free-3"]
