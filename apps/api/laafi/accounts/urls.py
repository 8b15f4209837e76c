from django.urls import path

from laafi.accounts.views import operators, passwords, sessions
from laafi.accounts.views.password_page import render_password_page

urlpatterns = [
    path("auth/login", sessions.LoginView.as_view()),
    path("auth/logout", sessions.LogoutView.as_view()),
    path("auth/me", sessions.AccountView.as_view()),
    path("auth/password", passwords.PasswordChangeView.as_view()),
    path("auth/password-reset", passwords.PasswordResetView.as_view()),
    path("password", render_password_page, name="password-page"),
    path("admin/operators", operators.OperatorListView.as_view()),
    path("admin/operators/<uuid:pk>", operators.OperatorDetailView.as_view()),
    path("admin/operators/<uuid:pk>/invitation", operators.OperatorInvitationView.as_view()),
]
