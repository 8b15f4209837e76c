from django.urls import path

from laafi.reports.views import AtmDetailView, AtmListView, ReportView

urlpatterns = [
    path("atms", AtmListView.as_view()),
    path("atms/<uuid:pk>", AtmDetailView.as_view()),
    path("reports", ReportView.as_view()),
]
