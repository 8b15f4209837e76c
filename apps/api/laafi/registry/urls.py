from django.urls import path

from laafi.registry.views import atms, banks, params

urlpatterns = [
    path("admin/atms", atms.AdminAtmListView.as_view()),
    path("admin/atms/<uuid:pk>", atms.AdminAtmView.as_view()),
    path("admin/banks", banks.BankListView.as_view()),
    path("admin/banks/<uuid:pk>", banks.BankView.as_view()),
    path("admin/params", params.AdminParamsView.as_view()),
]
