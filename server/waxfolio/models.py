"""Imports every table, so that `metadata` is complete for migrations."""

from importlib import import_module
from pathlib import Path

from waxfolio.database import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"waxfolio.{models_path.parent.name}.models")

metadata = Base.metadata
