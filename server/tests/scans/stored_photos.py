def truncate_stored_photos(settings):
    for path in settings.media_directory.rglob("*.jpg"):
        path.write_bytes(path.read_bytes()[:1000])
