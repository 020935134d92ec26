from devtools.settings.development import *  # noqa: F403

ROOT_URLCONF = "devtools.urls"
