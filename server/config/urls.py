from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("photos.urls")),
    path("auth/", include("accounts.urls")),
    path("sync/", include("sync.urls")),
    path("", include("administration.urls")),
    path("", include("history.urls")),
    path("imports/", include("imports.urls")),
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
