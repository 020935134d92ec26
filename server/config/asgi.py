import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# This sets Django up, which must precede any import of a model.
http_application = get_asgi_application()

from live_updates.consumers import HintConsumer  # noqa: E402
from live_updates.publishing import PublishAfterResponseMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": PublishAfterResponseMiddleware(http_application),
        "websocket": URLRouter([path("live", HintConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
