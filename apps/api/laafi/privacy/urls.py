from django.urls import path

from laafi.privacy.pages import render_legal_page
from laafi.privacy.views import DeviceCommentsView

urlpatterns = [
    path("device/comments", DeviceCommentsView.as_view()),
    path("privacy", render_legal_page, {"page_name": "privacy"}),
    path("terms", render_legal_page, {"page_name": "terms"}),
]
