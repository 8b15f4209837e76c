from django.urls import path

from laafi.overview.views import OverviewView

urlpatterns = [path("admin/overview", OverviewView.as_view())]
