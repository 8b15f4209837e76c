from django.urls import path

from laafi.photos.views import AtmPhotoView

urlpatterns = [path("atms/<uuid:pk>/photo", AtmPhotoView.as_view())]
