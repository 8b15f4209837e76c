from config.settings.test import *  # noqa: F403

# live_server always mounts handlers for static and media files, and needs their prefixes.
STATIC_URL = "/static/"
MEDIA_URL = "/media/"
