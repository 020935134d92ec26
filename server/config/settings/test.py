from config.settings.base import *  # noqa: F403
from config.settings.base import DATABASE_POOL_SIZE, env
from config.settings.services import build_databases

SECRET_KEY = "test-only-key-that-production-never-reads"

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///bagiya"), DATABASE_POOL_SIZE)

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
