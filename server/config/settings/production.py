from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import DATABASE_POOL_SIZE, MIDDLEWARE, env
from config.settings.services import build_databases, build_redis_caches, build_redis_channel_layers

REQUIRED_VARIABLES = ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL"]

if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(
        f"Missing environment variables: {', '.join(missing_variables)}. "
        "Set them, or for development set DJANGO_SETTINGS_MODULE=config.settings.development."
    )

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = build_databases(env.str("DATABASE_URL"), DATABASE_POOL_SIZE)

REDIS_URL = env.str("REDIS_URL")
CACHES = build_redis_caches(REDIS_URL)
CHANNEL_LAYERS = build_redis_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="bagiya@localhost")

MIDDLEWARE = [*MIDDLEWARE, "django.middleware.clickjacking.XFrameOptionsMiddleware"]

# TLS ends at a reverse proxy, which must overwrite X-Forwarded-Proto on every request.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# W003 asks for CSRF middleware, which protects cookies. The API sets none and accepts only bearer tokens.
SILENCED_SYSTEM_CHECKS = ["security.W003"]
