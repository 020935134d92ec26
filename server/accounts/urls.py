from django.urls import path

from accounts.views import LoginView, LogoutView, RefreshView

urlpatterns = [
    path("login", LoginView.as_view()),
    path("refresh", RefreshView.as_view()),
    path("logout", LogoutView.as_view()),
]
