"""The index of card front designs, which names the release of a front that prints none."""
