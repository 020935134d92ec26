"""Builders for the settings that point at PostgreSQL and Redis."""

from typing import Any

import environ

REDIS_TIMEOUT_SECONDS = 1


def build_databases(database_url: str, pool_size: int) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_MAX_AGE"] = 0
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {**database.get("OPTIONS", {}), "pool": {"min_size": 1, "max_size": pool_size, "timeout": 10}}
    return {"default": database}


def build_redis_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": REDIS_TIMEOUT_SECONDS},
        }
    }


def build_redis_channel_layers(redis_url: str) -> dict[str, Any]:
    host = {"address": redis_url, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    return {"default": {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": {"hosts": [host]}}}
