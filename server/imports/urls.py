from django.urls import path

from imports import views

urlpatterns = [
    path("columns", views.ColumnsView.as_view()),
    path("preview", views.PreviewView.as_view()),
    path("workers", views.WorkersView.as_view()),
]
