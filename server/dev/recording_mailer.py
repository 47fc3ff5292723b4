class RecordingMailer:
    """Keeps mails in memory for tests."""

    def __init__(self) -> None:
        self.mails: list[dict[str, str]] = []

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.mails.append({"recipient": recipient, "subject": subject, "body": body})
