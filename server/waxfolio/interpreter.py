"""Interpreter settings for processes that handle hundreds of thousands of objects at once."""

import gc
import sys

# Collections of the middle generation per full collection. CPython's default is 10.
FULL_COLLECTION_THRESHOLD = 50
# A request regains the GIL dozens of times, and waits this long each time beside a busy thread.
SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Call after start-up. A full collection stops all threads, and skips what exists by now."""
    gc.freeze()
    gc.set_threshold(*gc.get_threshold()[:2], FULL_COLLECTION_THRESHOLD)
    sys.setswitchinterval(SWITCH_INTERVAL_SECONDS)
