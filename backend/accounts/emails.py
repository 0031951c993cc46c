from datetime import timedelta

from django.core.mail import EmailMessage

from accounts.codes import CODE_LIFETIME

SUBJECTS = {
    "en": "Your Aviso sign-in code",
    "fr": "Votre code de connexion Aviso",
    "es": "Tu código de acceso a Aviso",
}

BODIES = {
    "en": (
        "Your Aviso code is {code}\n\n"
        "Enter it in the app within {minutes} minutes. It works once, and we will never ask you to share it.\n\n"
        "If you didn’t ask for a code, you can ignore this message.\n"
    ),
    "fr": (
        "Votre code Aviso est {code}\n\n"
        "Saisissez-le dans l’application dans les {minutes}\u00a0minutes. "
        "Il ne sert qu’une fois, et nous ne vous demanderons jamais de le communiquer.\n\n"
        "Si vous n’avez pas demandé de code, vous pouvez ignorer ce message.\n"
    ),
    "es": (
        "Tu código de Aviso es {code}\n\n"
        "Introdúcelo en la aplicación en los próximos {minutes} minutos. "
        "Solo sirve una vez y nunca te pediremos que lo compartas.\n\n"
        "Si no has pedido ningún código, puedes ignorar este mensaje.\n"
    ),
}


def build_sign_in_email(email: str, code: str, language: str) -> EmailMessage:
    # The code is not in the subject, which mail servers log.
    body = BODIES[language].format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    headers = {"Content-Language": language, "Auto-Submitted": "auto-generated"}
    return EmailMessage(SUBJECTS[language], body, to=[email], headers=headers)
