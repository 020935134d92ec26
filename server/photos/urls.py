from django.urls import path

from photos.views import PhotoUploadView, PhotoView

urlpatterns = [
    path("media", PhotoUploadView.as_view()),
    path("media/<uuid:key>", PhotoView.as_view()),
]
