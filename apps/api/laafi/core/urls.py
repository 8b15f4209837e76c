from django.urls import path

from laafi.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
