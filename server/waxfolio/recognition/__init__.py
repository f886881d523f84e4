"""Image in, text lines and visual features out; no database and no HTTP."""
