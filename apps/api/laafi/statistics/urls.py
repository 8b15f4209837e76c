from django.urls import path

from laafi.statistics.views import StatisticsView

urlpatterns = [path("operator/statistics", StatisticsView.as_view())]
