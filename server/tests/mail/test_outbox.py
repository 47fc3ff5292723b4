import smtplib

import pytest

from app.mail.service import deliver_due_messages
from dev.recording_mailer import RecordingMailer
from tests.support import count_rows


class MailerThatRefuses(RecordingMailer):
    def __init__(self, refused_recipient):
        super().__init__()
        self.refused_recipient = refused_recipient

    def send_mail(self, recipient, subject, body):
        if recipient == self.refused_recipient:
            raise smtplib.SMTPRecipientsRefused({recipient: (450, b"Try later")})
        super().send_mail(recipient, subject, body)


def queue_mail(device):
    device.post("/auth/password-reset", {"email": device.email})


@pytest.fixture
def fail_delivery(device, run_with_db):
    queue_mail(device)
    return lambda: run_with_db(deliver_due_messages, MailerThatRefuses(device.email))


def test_delivered_message_is_deleted(device, collect_mail, sql):
    queue_mail(device)

    assert len(collect_mail()) == 1
    assert count_rows(sql, "outbox_messages") == 0


def test_failed_message_is_postponed(fail_delivery, sql):
    fail_delivery()

    (delay,) = sql.execute(
        "SELECT next_attempt_at - (expires_at - interval '30 minutes') FROM outbox_messages"
    ).fetchone()
    assert delay.total_seconds() >= 10


def test_failed_message_is_retried_when_due(fail_delivery, collect_mail, sql):
    fail_delivery()
    sql.execute("UPDATE outbox_messages SET next_attempt_at = now()")

    assert len(collect_mail()) == 1


def test_failure_log_omits_the_recipient(device, fail_delivery, caplog):
    fail_delivery()

    assert "SMTPRecipientsRefused" in caplog.text
    assert device.email not in caplog.text


def test_failed_message_does_not_block_later_ones(device, other_account, run_with_db):
    queue_mail(device)
    queue_mail(other_account)
    mailer = MailerThatRefuses(device.email)

    run_with_db(deliver_due_messages, mailer)

    assert [mail["recipient"] for mail in mailer.mails] == [other_account.email]


def test_expired_message_is_not_sent(device, collect_mail, sql):
    queue_mail(device)
    sql.execute("UPDATE outbox_messages SET expires_at = now()")

    assert collect_mail() == []


def test_message_locked_by_another_worker_is_skipped(device, collect_mail, sql):
    queue_mail(device)

    with sql.transaction():
        sql.execute("SELECT FROM outbox_messages FOR UPDATE")

        assert collect_mail() == []
