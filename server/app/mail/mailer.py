"""The interface that sends one mail, and its SMTP implementation."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from app.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Block until the mail is accepted for delivery; raise if it is not."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)

        with self.open_connection() as connection:
            if self.settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.username is not None:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.host, self.settings.port
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
