from config.settings.base import *  # noqa: F403
from config.settings.base import DATABASE_POOL_SIZE, INSTALLED_APPS, MIDDLEWARE, env
from config.settings.services import build_databases, build_redis_caches, build_redis_channel_layers

# DEBUG stays off: the server listens on the local network, and debug pages list its environment.
SECRET_KEY = env.str("SECRET_KEY", default="development-only-key-that-production-never-reads")
ALLOWED_HOSTS = ["*"]

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///bagiya"), DATABASE_POOL_SIZE)

# The browser preview runs on another origin.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))

if REDIS_URL := env.str("REDIS_URL", default=""):
    CACHES = build_redis_caches(REDIS_URL)
    CHANNEL_LAYERS = build_redis_channel_layers(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_TASK_ALWAYS_EAGER = True
