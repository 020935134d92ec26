from django.urls import path

from administration import password_views, user_views

urlpatterns = [
    path("auth/forgot-password", password_views.ResetRequestView.as_view()),
    path("auth/redeem-code", password_views.CodeRedemptionView.as_view()),
    path("auth/change-password", password_views.PasswordChangeView.as_view()),
    path("users", user_views.UserListView.as_view()),
    path("users/<uuid:user_id>", user_views.UserView.as_view()),
    path("users/<uuid:user_id>/deactivation", user_views.DeactivationView.as_view()),
    path("users/<uuid:user_id>/invitation", user_views.InvitationView.as_view()),
    path("users/<uuid:user_id>/reset-code", user_views.ResetCodeView.as_view()),
    path("users/<uuid:user_id>/sessions", user_views.SessionListView.as_view()),
]
