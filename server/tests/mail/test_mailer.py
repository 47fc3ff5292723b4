import smtplib
import ssl
from unittest.mock import create_autospec

import pytest

from app.mail.mailer import SmtpMailer
from app.settings import SmtpSettings


@pytest.fixture
def connection(monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    smtp_class.return_value.__enter__.return_value = smtp_class.return_value
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    return smtp_class.return_value


def send_mail(**settings):
    smtp_settings = SmtpSettings(host="localhost", sender="App <app@example.com>", **settings)
    SmtpMailer(smtp_settings).send_mail("user@example.com", "Subject", "Body")


def test_credentials_are_sent_only_after_starttls(connection):
    send_mail(username="name", password="smtp password")

    assert [call[0] for call in connection.method_calls] == ["starttls", "login", "send_message"]


def test_starttls_verifies_the_certificate(connection):
    send_mail()

    context = connection.starttls.call_args.kwargs["context"]
    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)


def test_message_has_the_sender_recipient_and_body(connection):
    send_mail()

    (message,) = connection.send_message.call_args.args
    assert (message["From"], message["To"]) == ("App <app@example.com>", "user@example.com")
    assert message.get_content() == "Body\n"
