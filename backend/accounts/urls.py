from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/age-declaration", views.AgeDeclarationView.as_view()),
    path("account/receipt", views.ReceiptView.as_view()),
]
