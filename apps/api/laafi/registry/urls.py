from django.urls import path

from laafi.registry import views

urlpatterns = [
    path("admin/atms", views.AdminAtmListView.as_view()),
    path("admin/atms/<uuid:pk>", views.AdminAtmView.as_view()),
    path("admin/banks", views.BankListView.as_view()),
    path("admin/banks/<uuid:pk>", views.BankView.as_view()),
    path("admin/params", views.AdminParamsView.as_view()),
]
