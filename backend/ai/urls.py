from django.urls import path

from ai import views

urlpatterns = [
    path("usage", views.UsageView.as_view()),
    path("trip-suggestions", views.TripSuggestionsView.as_view()),
    path("document", views.DocumentView.as_view()),
]
