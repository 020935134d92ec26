from django.apps import AppConfig


class LiveUpdatesConfig(AppConfig):
    name = "live_updates"

    def ready(self) -> None:
        from live_updates import receivers  # noqa: F401
