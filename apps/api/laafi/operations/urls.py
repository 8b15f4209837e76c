from django.urls import path

from laafi.operations import history_views, views

urlpatterns = [
    path("interventions", views.InterventionView.as_view()),
    path("operator/atms", views.OperatorAtmListView.as_view()),
    path("operator/atms/<uuid:pk>", views.OperatorAtmDetailView.as_view()),
    path("operator/interventions", history_views.InterventionHistoryView.as_view()),
    path("operator/reports", history_views.ReportHistoryView.as_view()),
    path("operator/reports/export", views.ReportExportView.as_view()),
]
