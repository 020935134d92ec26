from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

from config.settings.services import REDIS_TIMEOUT_SECONDS

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "regions",
    "accounts",
    "centres",
    "beneficiaries",
    "visits",
    "monitoring",
    "photos",
    "reports",
    "sync",
    "administration",
    "history",
    "imports",
    "live_updates",
]

MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", "core.middleware.NoStoreMiddleware"]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=10)

# Every date in a record is a calendar day in India, so timezone.localdate() is the rules' "today".
TIME_ZONE = "Asia/Kolkata"
USE_TZ = True
USE_I18N = False

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=1), "REFRESH_TOKEN_LIFETIME": timedelta(days=30)}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.ORJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Bagiya API",
    "DESCRIPTION": "Accounts, sync, photos and reports for the Bagiya app.",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enumerations stay inline: several records have a `type` or `status` field with different values.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
# A request that queues a task must not wait for an unreachable broker.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "max_retries": 0}
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "apply-automatic-status-changes": {
        "task": "beneficiaries.tasks.apply_automatic_status_changes",
        "schedule": crontab(hour=0, minute=5),
    },
    "refresh-outdated-summaries": {
        "task": "reports.tasks.refresh_outdated_summaries",
        "schedule": crontab(minute="*/15"),
    },
    "delete-expired-conflicts": {
        "task": "sync.tasks.delete_expired_conflicts",
        "schedule": crontab(hour=2, minute=0),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatter.RedactingFormatter",
            "format": "{asctime} {levelname} {name} {message}",
            "style": "{",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
