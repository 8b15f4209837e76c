from django.urls import path

from laafi.privacy.views import DeviceCommentsView

urlpatterns = [path("device/comments", DeviceCommentsView.as_view())]
